import { getSyncBadge } from '@/domain/sync-badge';
import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';
import { SyncStateBadge } from './sync-state-badge';

/** Shown only while something is waiting. */
export function AccountSyncBadge() {
  const { data } = useSyncOverview();
  return data === undefined || data.pendingCount === 0 ? null : <SyncStateBadge {...getSyncBadge(data)} />;
}
