import type { PendingAudit } from '@/lib/database/repositories/sync-status-repository';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { getSyncBadge } from '@/domain/sync-badge';
import { SyncStateBadge } from './sync-state-badge';

export function AuditSyncRow({ audit }: { audit: PendingAudit }) {
  const { t } = useTranslation(['sync', 'common']);
  const { changeCount, photoCount } = audit;

  function getWaitingText(): string {
    const changes = t('waiting.changes', { count: changeCount });
    const photos = t('common:counts.photos', { count: photoCount });
    if (audit.isDeleted) {
      return t('waiting.deletion');
    }
    if (changeCount > 0 && photoCount > 0) {
      return t('waiting.both', { changes, photos });
    }
    return changeCount + photoCount > 0 ? t('waiting.single', { items: changeCount > 0 ? changes : photos }) : t('waiting.none');
  }

  return (
    <ListRow
      className="py-3.5"
      title={audit.siteName ?? t('deletedAudit')}
      subtitle={getWaitingText()}
      trailing={<SyncStateBadge {...getSyncBadge({ pendingCount: changeCount + photoCount, errorCount: audit.errorCount })} />}
    />
  );
}
