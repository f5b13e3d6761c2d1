import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';
import { SyncBadge } from './sync-badge';

/** Shown only while something is waiting. */
export function AccountSyncBadge() {
  const { data } = useSyncOverview();
  return data === undefined || data.pendingCount === 0 ? null : <SyncBadge pendingCount={data.pendingCount} errorCount={data.errorCount} />;
}
