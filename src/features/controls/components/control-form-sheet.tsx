import type { ReactNode } from 'react';
import type { Control } from '@/domain/records';
import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup } from '@/components/ui/chip-row';
import { QuantityField } from '@/components/ui/quantity-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useSheet } from '@/components/ui/use-sheet';
import { CONTROL_KINDS, CONTROL_TYPES } from '@/domain/enums';
import { MAX_NOTES_LENGTH, NUMBER_RANGES } from '@/domain/limits';
import { CONTROL_ICONS, getControlKindLabel, getControlTypeLabel } from '@/features/controls/control-labels';
import { createRequiredNumberSchema } from '@/lib/i18n/number-input';

const controlFormSchema = z.object({
  kind: z.enum(CONTROL_KINDS),
  controlType: z.enum(CONTROL_TYPES),
  quantity: createRequiredNumberSchema(NUMBER_RANGES.quantity),
  note: z.string().trim().transform(text => text || null),
});

type ControlFormSheetProps = {
  title: string;
  submitLabel: string;
  defaultValues: z.input<typeof controlFormSchema>;
  /** The sheet closes when the promise resolves. */
  onSubmit: (values: Pick<Control, 'kind' | 'controlType' | 'quantity' | 'note'>) => Promise<unknown>;
  shouldFocusQuantity?: boolean;
  children?: ReactNode;
};

export function ControlFormSheet({ title, submitLabel, defaultValues, onSubmit, shouldFocusQuantity, children }: ControlFormSheetProps) {
  const { t } = useTranslation('controls');
  const { closeSheet } = useSheet();
  const form = useForm({
    defaultValues,
    async onSubmit({ value }) {
      await onSubmit(controlFormSchema.parse(value));
      closeSheet();
    },
  });
  const values = useStore(form.store, state => state.values);
  const isComplete = controlFormSchema.safeParse(values).success;

  return (
    <Sheet
      title={title}
      submitLabel={isComplete ? submitLabel : t('enterCount')}
      isSubmitDisabled={!isComplete}
      onSubmit={form.handleSubmit}
      hasUnsavedInput={values.quantity !== defaultValues.quantity || values.note !== defaultValues.note}
      footer={<QuantityField autoFocus={shouldFocusQuantity} value={values.quantity} onChangeText={text => form.setFieldValue('quantity', text)} />}
    >
      <SegmentedControl
        label={t('kind')}
        options={CONTROL_KINDS.map(value => ({ value, label: getControlKindLabel(value) }))}
        value={values.kind}
        onChange={kind => form.setFieldValue('kind', kind)}
      />
      <ChipGroup
        isWrapping
        label={t('type')}
        options={CONTROL_TYPES.map(value => ({ value, label: getControlTypeLabel(value), icon: CONTROL_ICONS[value] }))}
        value={values.controlType}
        onChange={controlType => form.setFieldValue('controlType', controlType)}
      />
      <TextField label={t('note')} maxLength={MAX_NOTES_LENGTH} value={values.note} onChangeText={text => form.setFieldValue('note', text)} />
      {children}
    </Sheet>
  );
}
