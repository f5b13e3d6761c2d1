import type { FailureCause } from '@/lib/database/sync-tables';

/** `offline` and `signed_out` stop a cycle without counting an attempt. */
export type CycleFailure = Exclude<FailureCause, 'refused'> | 'offline' | 'signed_out';

export type SyncProgress
  = | { phase: 'idle' }
    | { phase: 'checking' }
    | { phase: 'downloading' }
    | { phase: 'uploading'; uploadedCount: number; totalCount: number };

export type SyncActivity = {
  progress: SyncProgress;
  /** Why the last finished cycle stopped early. Null after a complete cycle. */
  failure: CycleFailure | null;
};
