import type { TextInput } from 'react-native';
import type { AuditDetails } from '@/lib/database/repositories/audit-repository';
import { useForm, useStore } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '@/components/ui/field';
import { getFieldError } from '@/components/ui/get-field-error';
import { OptionTiles } from '@/components/ui/option-tiles';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useSheet } from '@/components/ui/use-sheet';
import { BUILDING_TYPES } from '@/domain/enums';
import { BUILDING_ICONS } from '@/features/audits/building-icons';

type AuditFormSheetProps = {
  title: string;
  initialDetails: AuditDetails;
  /** The sheet closes when the promise resolves. */
  onSubmit: (details: AuditDetails) => Promise<unknown>;
};

const optionalTextSchema = z.string().trim().transform(text => text === '' ? null : text);

export function AuditFormSheet({ title, initialDetails: { siteName, client, addressText, buildingType }, onSubmit }: AuditFormSheetProps) {
  const { t } = useTranslation(['audits', 'common']);
  const { closeSheet } = useSheet();
  const clientRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);
  const schema = z.object({
    siteName: z.string().trim().min(1, t('form.siteNameRequired')),
    client: optionalTextSchema,
    addressText: optionalTextSchema,
    buildingType: z.enum(BUILDING_TYPES),
  });
  const form = useForm({
    defaultValues: { siteName, client: client ?? '', addressText: addressText ?? '', buildingType },
    validators: { onSubmit: schema },
    async onSubmit({ value }) {
      await onSubmit(schema.parse(value));
      closeSheet();
    },
  });
  const hasUnsavedInput = useStore(form.store, state => !state.isDefaultValue);
  const buildingOptions = BUILDING_TYPES.map(value => ({ value, label: t(`buildingTypes.${value}`), icon: BUILDING_ICONS[value] }));

  return (
    <Sheet title={title} submitLabel={t('common:save')} onSubmit={form.handleSubmit} hasUnsavedInput={hasUnsavedInput}>
      <form.Field name="siteName">
        {field => (
          <TextField
            label={t('form.siteName')}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={getFieldError(field.state.meta)}
            autoFocus={siteName === ''}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => clientRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="client">
        {field => (
          <TextField
            ref={clientRef}
            label={t('form.client')}
            value={field.state.value}
            onChangeText={field.handleChange}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => addressRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="addressText">
        {field => <TextField ref={addressRef} label={t('form.address')} value={field.state.value} onChangeText={field.handleChange} autoCapitalize="words" returnKeyType="done" />}
      </form.Field>
      <form.Field name="buildingType">
        {field => (
          <Field label={t('form.buildingType')}>
            <OptionTiles label={t('form.buildingType')} options={buildingOptions} value={field.state.value} onChange={field.handleChange} />
          </Field>
        )}
      </form.Field>
    </Sheet>
  );
}
