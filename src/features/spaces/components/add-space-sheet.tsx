import type { NewSpaceContext } from '@/lib/database/repositories/space-repository';
import { useForm, useStore } from '@tanstack/react-form';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup } from '@/components/ui/chip-row';
import { Field } from '@/components/ui/field';
import { getFieldError } from '@/components/ui/get-field-error';
import { ErrorState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useSheet } from '@/components/ui/use-sheet';
import { getNextUnusedNames, hasNumber } from '@/domain/name-sequence';
import { getInheritedSchedule, listScheduleChoices } from '@/domain/schedules';
import { spaceKeys } from '@/features/spaces/space-keys';
import { getScheduleLabel } from '@/features/spaces/space-labels';
import { createSpace, readNewSpaceContext } from '@/lib/database/repositories/space-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { usePreferences } from '@/stores/preferences-store';

type AddSpaceSheetProps = { floorId: string; title?: string; onAdded: (spaceId: string) => void };

export function AddSpaceSheet({ floorId, title, onAdded }: AddSpaceSheetProps) {
  const { t } = useTranslation('spaces');
  // Read once for each opening: neither a cached result nor a sync may change the prefilled form.
  const query = useStoreQuery({ queryKey: spaceKeys.newSpaceContext(useId()), tables: [], read: reader => readNewSpaceContext(reader, floorId) });
  const sheetTitle = title ?? t('add.title');

  if (query.isError) {
    return <Sheet title={sheetTitle}><ErrorState onRetry={query.refetch} /></Sheet>;
  }
  return query.isSuccess && <AddSpaceForm title={sheetTitle} context={query.data} onAdded={onAdded} />;
}

function suggestName({ previousSpace, usedNames }: NewSpaceContext): string {
  const [name = ''] = previousSpace !== null && hasNumber(previousSpace.name) ? getNextUnusedNames(previousSpace.name, 1, usedNames) : [];
  return name;
}

function AddSpaceForm({ title, context, onAdded }: { title: string; context: NewSpaceContext; onAdded: (spaceId: string) => void }) {
  const { t } = useTranslation(['spaces', 'common']);
  const { closeSheet } = useSheet();
  const { areaUnit, heightUnit, lightUnit } = usePreferences();
  const creation = useStoreMutation(createSpace);
  const { floor, previousSpace, recentSchedules } = context;
  const voltage = previousSpace?.voltage ?? null;
  const initialSchedule = getInheritedSchedule(previousSpace);
  const schedules = listScheduleChoices(initialSchedule, recentSchedules);

  const form = useForm({
    defaultValues: { name: suggestName(context), scheduleIndex: 0 },
    async onSubmit({ value }) {
      const schedule = schedules[value.scheduleIndex] ?? initialSchedule;
      const spaceId = await creation.mutateAsync({ floorId: floor.id, name: value.name, voltage, areaUnit, heightUnit, lightUnit, ...schedule });
      closeSheet();
      onAdded(spaceId);
    },
  });
  const hasUnsavedInput = useStore(form.store, state => !state.isDefaultValue);
  const hint = voltage === null ? floor.name : t('add.inheritedVoltage', { floorName: floor.name, voltage, spaceName: previousSpace?.name });

  return (
    <Sheet title={title} submitLabel={t('add.submit')} onSubmit={form.handleSubmit} hasUnsavedInput={hasUnsavedInput}>
      <form.Field name="name" validators={{ onSubmit: z.string().trim().min(1, t('common:nameRequired')) }}>
        {field => (
          <TextField
            label={t('common:name')}
            placeholder={t('add.namePlaceholder')}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={getFieldError(field.state.meta)}
            autoCorrect={false}
            autoFocus
            selectTextOnFocus
            shouldSubmitSheet
          />
        )}
      </form.Field>
      <form.Field name="scheduleIndex">
        {field => (
          <Field label={t('schedule.label')} hint={hint}>
            <ChipGroup
              label={t('schedule.label')}
              options={schedules.map((schedule, index) => ({ value: index, label: getScheduleLabel(schedule) }))}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Field>
        )}
      </form.Field>
    </Sheet>
  );
}
