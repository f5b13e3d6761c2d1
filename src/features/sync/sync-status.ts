import type { SyncOverview } from '@/lib/database/repositories/sync-status-repository';
import type { CycleFailure, SyncActivity } from '@/lib/sync/sync-activity';
import { getSyncBadge } from '@/domain/sync-badge';

export type SyncStatus
  = | { kind: 'uploading' | 'uploadingPhotos'; uploadedCount: number; totalCount: number }
    | { kind: Exclude<CycleFailure, 'signed_out'> | 'expired' | 'downloading' | 'checking' | 'error' | 'pending' | 'synced' };

type SyncStatusSources = {
  isOnline: boolean;
  isExpired: boolean;
  activity: SyncActivity;
  photoProgress: { uploadedCount: number; totalCount: number };
  overview: Pick<SyncOverview, 'pendingCount' | 'errorCount'>;
};

/** Picks the one fact that matters most to the auditor right now. */
export function getSyncStatus({ isOnline, isExpired, activity: { progress, failure }, photoProgress, overview }: SyncStatusSources): SyncStatus {
  if (isExpired) {
    return { kind: 'expired' };
  }
  if (!isOnline) {
    return { kind: 'offline' };
  }
  if (photoProgress.totalCount > 0) {
    return { kind: 'uploadingPhotos', ...photoProgress };
  }
  if (progress.phase === 'uploading') {
    return { kind: 'uploading', uploadedCount: progress.uploadedCount, totalCount: progress.totalCount };
  }
  if (progress.phase !== 'idle') {
    return { kind: progress.phase };
  }
  if (failure !== null && failure !== 'offline' && failure !== 'signed_out') {
    return { kind: failure };
  }
  return { kind: getSyncBadge(overview).state };
}
