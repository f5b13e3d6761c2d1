import type { CopySource } from '@/lib/database/repositories/copy-source-repository';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { formatContents } from '@/features/spaces/space-labels';
import { copyFixtures, undoCopyFixtures } from '@/lib/database/repositories/copy-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

/** Returns a function that fills the space from a source, and offers Undo. */
export function useCopyFixtures(targetId: string): (source: CopySource) => void {
  const { t } = useTranslation(['spaces', 'common']);
  const undo = useStoreMutation(undoCopyFixtures);
  // The toast is part of the mutation, because the copied lines unmount the component that started it.
  return useStoreMutation(async (store, source: CopySource) => {
    const copied = await copyFixtures(store, { sourceId: source.id, targetId });
    if (copied !== null) {
      const contents = formatContents({ fixtures: sumBy(source.counts, count => count.quantity), controls: copied.controlIds.length });
      showToast({ message: t('sameAs.copied', { contents, name: source.name }), actions: [{ label: t('common:undo'), onPress: () => undo.mutate(copied) }] });
    }
  }).mutate;
}
