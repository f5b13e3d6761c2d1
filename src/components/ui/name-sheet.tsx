import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getFieldError } from './get-field-error';
import { Sheet } from './sheet';
import { TextField } from './text-field';
import { useSheet } from './use-sheet';

type NameSheetProps = {
  title: string;
  initialName: string;
  submitLabel: string;
  /** Receives the trimmed name. The sheet closes when the promise resolves. */
  onSubmit: (name: string) => Promise<unknown>;
};

export function NameSheet({ title, initialName, submitLabel, onSubmit }: NameSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const form = useForm({
    defaultValues: { name: initialName },
    validators: { onSubmit: z.object({ name: z.string().trim().min(1, t('nameRequired')) }) },
    async onSubmit({ value }) {
      await onSubmit(value.name.trim());
      closeSheet();
    },
  });
  const hasUnsavedInput = useStore(form.store, state => !state.isDefaultValue);

  return (
    <Sheet title={title} submitLabel={submitLabel} onSubmit={form.handleSubmit} hasUnsavedInput={hasUnsavedInput}>
      <form.Field name="name">
        {field => <TextField label={t('name')} value={field.state.value} onChangeText={field.handleChange} error={getFieldError(field.state.meta)} autoFocus selectTextOnFocus shouldSubmitSheet />}
      </form.Field>
    </Sheet>
  );
}
