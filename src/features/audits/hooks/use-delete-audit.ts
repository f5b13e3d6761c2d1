import type { Audit } from '@/domain/records';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/use-confirm';
import { formatContents } from '@/features/spaces/space-labels';
import { deleteAudit } from '@/lib/database/repositories/audit-repository';
import { listTreeFloors, readAuditTotals } from '@/lib/database/repositories/audit-tree-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

/** Asks first. `onConfirmed` runs before the write, so that a screen can leave before its audit disappears. */
export function useDeleteAudit(onConfirmed?: () => void) {
  const { t } = useTranslation(['audits', 'common']);
  const confirm = useConfirm();
  return useStoreMutation(async (store, audit: Audit) => {
    const { fixtureCount, photoCount } = await readAuditTotals(store.database.reader, audit.id);
    const floors = await listTreeFloors(store.database.reader, audit.id);
    const contents = formatContents({ floors: floors.length, spaces: sumBy(floors, floor => floor.spaceCount), fixtures: fixtureCount, photos: photoCount });
    const message = contents === '' ? t('delete.emptyAuditMessage') : t('delete.message', { contents });
    if (await confirm({ title: t('delete.title', { name: audit.siteName }), message, confirmLabel: t('common:delete') })) {
      onConfirmed?.();
      await deleteAudit(store, audit.id);
    }
  });
}
