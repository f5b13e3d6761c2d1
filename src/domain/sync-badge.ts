export type SyncBadge = { state: 'synced' | 'pending' | 'error'; pendingCount: number };

/** Error if any outbox item is in error, else Pending while any item waits, else Synced. */
export function getSyncBadge({ pendingCount, errorCount }: { pendingCount: number; errorCount: number }): SyncBadge {
  if (errorCount > 0) {
    return { state: 'error', pendingCount };
  }
  return { state: pendingCount > 0 ? 'pending' : 'synced', pendingCount };
}
