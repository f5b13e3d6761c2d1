import type { DuplicableEntity } from '@/lib/database/repositories/copy-repository';
import { useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { ListRow } from '@/components/ui/list-row';
import { PresetNumberField } from '@/components/ui/preset-number-field';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useSheet } from '@/components/ui/use-sheet';
import { spaceKeys } from '@/features/spaces/space-keys';
import { floors, spaces } from '@/lib/database/record-tables';
import { COPY_COUNT_RANGES, duplicateFloor, duplicateSpace, listCopyNames } from '@/lib/database/repositories/copy-repository';
import { createRequiredNumberSchema, parseNumberInput } from '@/lib/i18n/number-input';
import { useStoreMutation } from '@/lib/query/use-store-mutation';
import { useStoreQuery } from '@/lib/query/use-store-query';

const COPY_COUNT_PRESETS = [1, 2, 3, 5, 10];

type DuplicateSheetProps = { entity: DuplicableEntity; id: string; name: string };

export function DuplicateSheet({ entity, id, name }: DuplicateSheetProps) {
  const { t } = useTranslation('spaces');
  const { closeSheet } = useSheet();
  const range = COPY_COUNT_RANGES[entity];
  const duplication = useStoreMutation(entity === 'space' ? duplicateSpace : duplicateFloor);
  const { data: copyNames } = useStoreQuery({
    queryKey: spaceKeys.copyNames(entity, id),
    tables: [floors, spaces],
    read: reader => listCopyNames(reader, entity, id),
    // Keeps the preview still while the sheet closes.
    isEnabled: duplication.isIdle,
  });

  function formatCopyNames(copyCount: number): string {
    const [firstName = name] = copyNames ?? [];
    return copyCount === 1 ? firstName : t('duplicate.nameRange', { firstName, lastName: copyNames?.[copyCount - 1] });
  }

  const form = useForm({
    defaultValues: { copyCount: '1' },
    async onSubmit({ value }) {
      const copyCount = createRequiredNumberSchema(range).parse(value.copyCount);
      const message = t('duplicate.done', { names: formatCopyNames(copyCount) });
      await duplication.mutateAsync({ id, copyCount });
      closeSheet();
      showToast({ message });
    },
  });
  const copyCount = useStore(form.store, state => parseNumberInput(state.values.copyCount, range).value);

  return (
    <Sheet
      title={t('duplicate.title', { name })}
      submitLabel={copyCount === null ? t('duplicate.submitWithoutCount') : t('duplicate.submit', { count: copyCount })}
      isSubmitDisabled={copyCount === null}
      onSubmit={form.handleSubmit}
    >
      <form.Field name="copyCount">
        {field => (
          <PresetNumberField
            label={t('duplicate.copyCount')}
            hint={t('duplicate.limit', { max: range.max })}
            presets={COPY_COUNT_PRESETS}
            range={range}
            value={field.state.value}
            onChangeText={field.handleChange}
            isRequired
          />
        )}
      </form.Field>
      {copyNames !== undefined && copyCount !== null && <Banner tone="accent" icon="content-copy" message={t('duplicate.preview', { names: formatCopyNames(copyCount) })} />}
      <View>
        <ListRow icon="check" iconTone="success" title={t('duplicate.included')} subtitle={t(`duplicate.includedItems.${entity}`)} className="px-0 py-1.5" />
        <ListRow icon="close" iconTone="neutral" title={t('duplicate.excluded')} subtitle={t('duplicate.excludedItems')} className="px-0 py-1.5" />
      </View>
    </Sheet>
  );
}
