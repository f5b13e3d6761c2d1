import type { TreeFloor } from '@/lib/database/repositories/audit-tree-repository';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/use-confirm';
import { formatContents } from '@/features/spaces/space-labels';
import { readFloorTotals } from '@/lib/database/repositories/audit-tree-repository';
import { deleteFloor } from '@/lib/database/repositories/floor-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

/** Asks first, and says what goes with the floor. */
export function useDeleteFloor() {
  const { t } = useTranslation(['audits', 'common']);
  const confirm = useConfirm();
  return useStoreMutation(async (store, floor: TreeFloor) => {
    const { fixtureCount, photoCount } = await readFloorTotals(store.database.reader, floor.id);
    const contents = formatContents({ spaces: floor.spaceCount, fixtures: fixtureCount, photos: photoCount });
    const message = contents === '' ? t('delete.emptyFloorMessage') : t('delete.message', { contents });
    if (await confirm({ title: t('delete.title', { name: floor.name }), message, confirmLabel: t('common:delete') })) {
      await deleteFloor(store, floor.id);
    }
  });
}
