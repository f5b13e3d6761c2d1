import type { SQL } from 'drizzle-orm';
import type { BatchItem } from './batch-selection';
import type { CycleContext } from './cycle-context';
import type { Batch } from './remote-store';
import type { Transaction } from '@/lib/database/database';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { formatTimestamp } from '@/lib/clock';
import { outboxItems, skippedDocuments, syncState } from '@/lib/database/sync-tables';
import { listPendingAuditIds } from './pending-audits';
import { hasFailureReason } from './request-sender';
import { getSizeAfterSuccess, halveSize, MAX_BATCH_SIZE } from './request-size';
import { getSyncState, isCursorAtHead } from './sync-state';

export type OutboxBatch = { items: BatchItem[]; request: Batch; sizeLimit: number };

type BatchResult
  = | { status: 'acknowledged'; changedIds: string[] }
    | { status: 'head_moved' }
    | { status: 'refused' };

function selectIds(items: BatchItem[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(items.map(item => item.record.id))}))`;
}

/** Matches the outbox items of `items` whose row has not changed since it was selected. */
export function matchUnchangedItems(items: BatchItem[]): SQL {
  const changeCounts = JSON.stringify(Object.fromEntries(items.map(item => [item.record.id, item.changeCount])));
  return sql`(${outboxItems.recordId}, ${outboxItems.changeCount}) in (select key, value from json_each(${changeCounts}))`;
}

type SelectItems = (transaction: Transaction, sizeLimit: number) => Promise<BatchItem[]>;

async function createRequest({ clock, createId }: CycleContext, transaction: Transaction, items: BatchItem[]): Promise<Batch> {
  const state = await getSyncState(transaction);
  const isInBatch = inArray(outboxItems.recordId, selectIds(items));
  const pendingAuditIds = await listPendingAuditIds(transaction, not(isInBatch));

  // Both writes precede the send, because a request can land without its reply arriving.
  await transaction.update(outboxItems).set({ isUnsent: false }).where(and(isInBatch, eq(outboxItems.isUnsent, true)));
  if (!isEqual(pendingAuditIds, state.reportedAuditIds)) {
    await transaction.update(syncState).set({ reportedAuditIds: null });
  }

  return {
    revision: state.pullCursor + 1,
    epoch: state.epoch === null || state.shouldRenewEpoch ? createId() : state.epoch,
    deviceId: state.deviceId,
    pendingAuditIds,
    sentAt: formatTimestamp(clock.getTimeMs()),
    writes: items.map(({ entity, record }) => ({ entity, record })),
  };
}

/** Selects records and marks them as sent in one transaction, so that no Undo comes between. Null if none is selected. */
export function prepareBatch(context: CycleContext, selectItems: SelectItems): Promise<OutboxBatch | null> {
  return context.database.runTransaction('sync', async (transaction) => {
    const sizeLimit = (await getSyncState(transaction)).batchSize ?? MAX_BATCH_SIZE;
    const items = await selectItems(transaction, sizeLimit);
    return items.length === 0 ? null : { items, sizeLimit, request: await createRequest(context, transaction, items) };
  });
}

/** A batch that writes the head and no record. */
export function prepareEmptyBatch(context: CycleContext): Promise<OutboxBatch> {
  return context.database.runTransaction('sync', async transaction => ({
    items: [],
    sizeLimit: (await getSyncState(transaction)).batchSize ?? MAX_BATCH_SIZE,
    request: await createRequest(context, transaction, []),
  }));
}

/** Returns the ids of the records that changed during the request. Their items stay in the outbox. */
async function acknowledgeBatch(transaction: Transaction, { items, request, sizeLimit }: OutboxBatch): Promise<string[]> {
  await transaction.update(syncState).set({
    pullCursor: request.revision,
    epoch: request.epoch,
    shouldRenewEpoch: false,
    reportedAuditIds: request.pendingAuditIds,
    batchSize: getSizeAfterSuccess(sizeLimit, items.length, MAX_BATCH_SIZE),
  });
  await transaction.delete(skippedDocuments).where(inArray(skippedDocuments.documentId, selectIds(items)));
  await transaction.delete(outboxItems).where(matchUnchangedItems(items));
  const changedItems = await transaction
    .update(outboxItems)
    .set({ isLiveOnServer: inArray(outboxItems.recordId, selectIds(items.filter(item => !item.record.deleted))) })
    .where(inArray(outboxItems.recordId, selectIds(items)))
    .returning({ recordId: outboxItems.recordId });
  return changedItems.map(item => item.recordId);
}

export async function sendBatch(context: CycleContext, batch: OutboxBatch): Promise<BatchResult> {
  const { database, remoteStore, sendRequest } = context;
  try {
    await sendRequest(() => remoteStore.writeBatch(batch.request));
  }
  catch (error) {
    if (hasFailureReason(error, 'timeout') && batch.items.length > 0) {
      await database.runTransaction('sync', transaction => transaction.update(syncState).set({ batchSize: halveSize(batch.items.length) }));
    }
    if (!hasFailureReason(error, 'unreachable', 'server_error')) {
      throw error;
    }
    // The error code of a failed batch is unreliable, so the head tells a conflict from a refusal.
    const head = await sendRequest(() => remoteStore.readHead());
    return { status: isCursorAtHead(await getSyncState(database.reader), head) ? 'refused' : 'head_moved' };
  }
  return { status: 'acknowledged', changedIds: await database.runTransaction('sync', transaction => acknowledgeBatch(transaction, batch)) };
}
