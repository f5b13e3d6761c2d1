import type { SyncBadge } from '@/domain/sync-badge';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';

const APPEARANCES = {
  error: { tone: 'danger', icon: 'cloud-alert-outline' },
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  downloading: { tone: 'info', icon: 'cloud-download-outline' },
  synced: { tone: 'success', icon: 'cloud-check-outline' },
} as const;

export function SyncStateBadge({ state, pendingCount }: SyncBadge) {
  const { t } = useTranslation('sync');
  // Until the first download ends, an audit with nothing to upload may still lack records.
  const isDownloading = useSyncOverview().data?.hasCompletedFirstDownload === false;
  const shownState = state === 'synced' && isDownloading ? 'downloading' : state;
  return <Badge {...APPEARANCES[shownState]} label={t(`badge.${shownState}`, { count: pendingCount })} />;
}
