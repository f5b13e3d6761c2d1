import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';

type SyncBadgeProps = { pendingCount: number; errorCount: number };

export function SyncBadge({ pendingCount, errorCount }: SyncBadgeProps) {
  const { t } = useTranslation('sync');
  const isDownloading = useSyncOverview().data?.hasCompletedFirstDownload === false;
  if (errorCount > 0) {
    return <Badge tone="danger" icon="cloud-alert-outline" label={t('badge.error')} />;
  }
  if (pendingCount > 0) {
    return <Badge tone="info" icon="cloud-upload-outline" label={t('badge.pending', { count: pendingCount })} />;
  }
  if (isDownloading) {
    return <Badge tone="info" icon="cloud-download-outline" label={t('badge.downloading')} />;
  }
  return <Badge tone="success" icon="cloud-check-outline" label={t('badge.synced')} />;
}
