import type { CycleContext } from './cycle-context';
import type { Head } from './remote-store';
import type { SyncState } from './sync-state';
import { sql } from 'drizzle-orm';
import { formatTimestamp } from '@/lib/clock';
import { ENTITIES, ENTITY_NAMES } from '@/lib/database/entities';
import { queueRecords } from '@/lib/database/outbox';
import { outboxItems, pullPositions, skippedDocuments, syncState } from '@/lib/database/sync-tables';

/** True if the server no longer holds the history that `pullCursor` counts. */
export function isServerReset(state: SyncState, head: Head): boolean {
  return head.revision < state.pullCursor || (state.epoch !== null && head.epoch !== state.epoch);
}

/** Rewinds the cursor and queues every row. The next pull drops the items whose version the server still has. */
export function recoverFromServerReset({ database, clock }: CycleContext, state: SyncState, head: Head): Promise<void> {
  const timestamp = formatTimestamp(clock.getTimeMs());
  return database.runTransaction('sync', async (transaction) => {
    for (const entity of ENTITY_NAMES) {
      const { table } = ENTITIES[entity];
      await queueRecords(transaction, { entity, where: sql`${table.deleted} = 0`, op: 'upsert', timestamp });
      await queueRecords(transaction, { entity, where: sql`${table.deleted} = 1`, op: 'delete', timestamp });
    }
    await transaction.update(outboxItems).set({ isLiveOnServer: false });
    await transaction.delete(pullPositions);
    await transaction.delete(skippedDocuments);
    await transaction.update(syncState).set({
      pullCursor: 0,
      epoch: head.epoch,
      // A new epoch reaches the devices that reconnect only after the head has passed their cursor again.
      shouldRenewEpoch: head.epoch === state.epoch,
      reportedAuditIds: null,
    });
  });
}
