import type { CycleContext } from './cycle-context';
import type { PushResult } from './push';
import type { CycleFailure } from './sync-activity';
import { and, inArray } from 'drizzle-orm';
import { formatTimestamp } from '@/lib/clock';
import { outboxItems, syncState } from '@/lib/database/sync-tables';
import { matchDueRecordItems, matchRecordItems } from './batch-selection';
import { pullRemoteChanges, pullSkippedDocuments } from './pull';
import { pushOutbox } from './push';
import { RequestError } from './request-sender';
import { clearFailures, recordFailure } from './retry-policy';
import { getSyncState } from './sync-state';
import { purgeAcknowledgedTombstones, restoreDeletedAncestors } from './tombstones';

export type CycleOutcome = CycleFailure | 'success' | 'stopped';

/** The server has answered, so the items that failed for lack of an answer are due again, even from Error. */
async function recordCompletePull({ database }: CycleContext): Promise<void> {
  const hasConnectionFailure = and(inArray(outboxItems.lastError, ['timeout', 'unreachable']), matchRecordItems());
  await database.runTransaction('sync', async (transaction) => {
    if (await transaction.$count(outboxItems, hasConnectionFailure) > 0) {
      await clearFailures(transaction, hasConnectionFailure);
    }
    if (!(await getSyncState(transaction)).hasCompletedFirstPull) {
      await transaction.update(syncState).set({ hasCompletedFirstPull: true });
    }
  });
}

async function pullAndPush(context: CycleContext): Promise<PushResult> {
  await pullRemoteChanges(context);
  await restoreDeletedAncestors(context);
  await recordCompletePull(context);
  const result = await pushOutbox(context);
  await purgeAcknowledgedTombstones(context.database);
  return result === 'head_moved' ? pullAndPush(context) : result;
}

async function recordCycleFailure({ database, clock }: CycleContext, { reason }: RequestError): Promise<void> {
  if (reason === 'timeout' || reason === 'unreachable' || reason === 'server_error') {
    const timeMs = clock.getTimeMs();
    await database.runTransaction('sync', transaction => recordFailure(transaction, { where: matchDueRecordItems(timeMs), cause: reason, timeMs }));
  }
}

/** Runs one cycle. A failed request is an outcome. It rejects only for a fault on the device, such as a full disk. */
export async function runSyncCycle(context: CycleContext, shouldPullSkippedDocuments: boolean): Promise<CycleOutcome> {
  try {
    if (await pullAndPush(context) === 'incomplete') {
      return 'server_error';
    }
    // After the push, so that many skipped documents never delay a count.
    if (shouldPullSkippedDocuments) {
      await pullSkippedDocuments(context);
    }
    const lastSuccessAt = formatTimestamp(context.clock.getTimeMs());
    await context.database.runTransaction('sync', transaction => transaction.update(syncState).set({ lastSuccessAt }));
    return 'success';
  }
  catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    await recordCycleFailure(context, error);
    return error.reason;
  }
}
