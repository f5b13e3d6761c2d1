import type { Head } from './remote-store';
import type { Reader } from '@/lib/database/database';
import { syncState } from '@/lib/database/sync-tables';

export type SyncState = typeof syncState.$inferSelect;

export async function getSyncState(reader: Reader): Promise<SyncState> {
  const [state] = await reader.select().from(syncState);
  if (state === undefined) {
    throw new Error('syncState has 0 rows, expected 1');
  }
  return state;
}

export function isCursorAtHead(state: SyncState, head: Head): boolean {
  return state.pullCursor === head.revision && state.epoch === head.epoch;
}
