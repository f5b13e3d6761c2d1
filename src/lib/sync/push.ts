import type { SQL } from 'drizzle-orm';
import type { CycleContext } from './cycle-context';
import type { OutboxBatch } from './outbox-batch';
import type { RecordStore } from '@/lib/database/record-store';
import { eq, sql } from 'drizzle-orm';
import { outboxItems } from '@/lib/database/sync-tables';
import { matchDueRecordItems, selectBatchItems } from './batch-selection';
import { matchUnchangedItems, prepareBatch, prepareEmptyBatch, sendBatch } from './outbox-batch';
import { isPendingReportStale } from './pending-audits';
import { RequestError } from './request-sender';
import { halveSize } from './request-size';
import { clearFailures, recordFailure } from './retry-policy';

/** Bounds the requests of one cycle when the server refuses many records. Isolating one takes up to 8 refused batches. */
const MAX_REFUSED_BATCH_COUNT = 40;

/** `incomplete`: the refused batch limit left due items unsent. */
export type PushResult = 'complete' | 'incomplete' | 'head_moved';

type PushRun = {
  /** Records that this push has sent and that are still in the outbox. They wait for the next cycle. */
  deferredIds: string[];
  refusedBatchCount: number;
  uploadedCount: number;
  totalCount: number;
};

/** A server that refuses a batch with no record fails every write, so no record is to blame. */
async function pushEmptyBatch(context: CycleContext): Promise<PushResult> {
  const { status } = await sendBatch(context, await prepareEmptyBatch(context));
  if (status === 'refused') {
    throw new RequestError('server_error');
  }
  return status === 'head_moved' ? 'head_moved' : 'complete';
}

function recordRefusal({ database, clock }: CycleContext, { items }: OutboxBatch): Promise<void> {
  const where = matchUnchangedItems(items);
  return database.runTransaction('sync', async (transaction) => {
    await clearFailures(transaction, sql`${where} and ${eq(outboxItems.lastError, 'server_error')}`);
    await recordFailure(transaction, { where, cause: 'refused', timeMs: clock.getTimeMs() });
  });
}

/** Sends the due items that match `where` in serial batches, and bisects a refused batch down to one record. */
async function pushMatchingItems(context: CycleContext, run: PushRun, where?: SQL): Promise<PushResult> {
  // The refused record is among the next `suspectCount` items. Zero outside a bisection.
  let suspectCount = 0;
  while (run.refusedBatchCount < MAX_REFUSED_BATCH_COUNT) {
    const bisectionLimit = suspectCount > 0 ? halveSize(suspectCount) : Infinity;
    const batch = await prepareBatch(context, (transaction, sizeLimit) => selectBatchItems(transaction, {
      timeMs: context.clock.getTimeMs(),
      maxSize: Math.min(sizeLimit, bisectionLimit),
      excludedIds: run.deferredIds,
      where,
    }));
    if (batch === null) {
      return 'complete';
    }

    const itemCount = batch.items.length;
    run.totalCount = Math.max(run.totalCount, run.uploadedCount + itemCount);
    context.reportProgress({ phase: 'uploading', uploadedCount: run.uploadedCount, totalCount: run.totalCount });
    const result = await sendBatch(context, batch);
    if (result.status === 'head_moved') {
      return 'head_moved';
    }
    if (result.status === 'acknowledged') {
      run.deferredIds.push(...result.changedIds);
      run.uploadedCount += itemCount;
      suspectCount = Math.max(0, suspectCount - itemCount);
      continue;
    }

    run.refusedBatchCount += 1;
    if (run.refusedBatchCount === 1 && await pushEmptyBatch(context) === 'head_moved') {
      return 'head_moved';
    }
    suspectCount = itemCount > 1 ? itemCount : 0;
    if (itemCount === 1) {
      await recordRefusal(context, batch);
      run.deferredIds.push(...batch.items.map(item => item.record.id));
    }
  }
  return 'incomplete';
}

async function pushDueItems(context: CycleContext): Promise<PushResult> {
  const totalCount = await context.database.reader.$count(outboxItems, matchDueRecordItems(context.clock.getTimeMs()));
  if (totalCount === 0) {
    return 'complete';
  }
  const run: PushRun = { deferredIds: [], refusedBatchCount: 0, uploadedCount: 0, totalCount };
  // Records that were refused before go last, so that they cannot use up the limit ahead of the others.
  const result = await pushMatchingItems(context, run, sql`${outboxItems.lastError} is not 'refused'`);
  return result === 'complete' && run.uploadedCount < totalCount ? pushMatchingItems(context, run) : result;
}

/** Call it only after a complete pull and a restore. */
export async function pushOutbox(context: CycleContext): Promise<PushResult> {
  const result = await pushDueItems(context);
  const shouldReport = result === 'complete' && await isPendingReportStale(context.database.reader, context.clock.getTimeMs());
  return shouldReport ? pushEmptyBatch(context) : result;
}

/** True if `pushOutbox` would send a request now. It reads SQLite only. */
export async function hasChangesToPush({ database, clock }: RecordStore): Promise<boolean> {
  const timeMs = clock.getTimeMs();
  const items = await selectBatchItems(database.reader, { timeMs, maxSize: 1 });
  return items.length > 0 || isPendingReportStale(database.reader, timeMs);
}
