import type { CycleContext } from './cycle-context';
import type { Head, PageStart, RemoteDocument } from './remote-store';
import type { SyncState } from './sync-state';
import type { EntityName } from '@/domain/records';
import { chunk } from 'es-toolkit';
import { ENTITY_NAMES } from '@/lib/database/entities';
import { pullPositions, skippedDocuments, syncState } from '@/lib/database/sync-tables';
import { mergeDocuments } from './merge';
import { hasFailureReason } from './request-sender';
import { getSizeAfterSuccess, halveSize, MAX_PAGE_SIZE } from './request-size';
import { isServerReset, recoverFromServerReset } from './server-reset';
import { replaceSkippedDocuments } from './skipped-documents';
import { getSyncState, isCursorAtHead } from './sync-state';

// A tap waits for at most one transaction of this many documents.
const MERGE_CHUNK_SIZE = 50;
const PARALLEL_READ_COUNT = 20;

async function readPage(context: CycleContext, entity: EntityName, start: PageStart, pageSize: number): Promise<RemoteDocument[]> {
  try {
    return await context.sendRequest(() => context.remoteStore.readPage(entity, start, pageSize));
  }
  catch (error) {
    if (hasFailureReason(error, 'timeout')) {
      await context.database.runTransaction('sync', transaction => transaction.update(syncState).set({ pageSize: halveSize(pageSize) }));
    }
    throw error;
  }
}

/** Like `Promise.all`, but it rejects only after every task has ended, so no merge outlives its cycle. */
async function waitForAll<Tasks extends Promise<unknown>[]>(tasks: [...Tasks]) {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

async function mergePage({ database }: CycleContext, entity: EntityName, documents: RemoteDocument[]): Promise<void> {
  for (const chunkDocuments of chunk(documents, MERGE_CHUNK_SIZE)) {
    await database.runTransaction('sync', transaction => mergeDocuments(transaction, entity, chunkDocuments));
  }
}

function savePosition({ database }: CycleContext, position: typeof pullPositions.$inferInsert, pageSize: number): Promise<void> {
  return database.runTransaction('sync', async (transaction) => {
    await transaction.insert(pullPositions).values(position).onConflictDoUpdate({ target: pullPositions.entity, set: position });
    await transaction.update(syncState).set({ pageSize });
  });
}

/** Merges each page while the next one downloads. */
async function pullCollection(context: CycleContext, entity: EntityName, start: PageStart, firstPageSize: number): Promise<void> {
  let pageSize = firstPageSize;
  let documents = await readPage(context, entity, start, pageSize);
  for (let lastDocument = documents[pageSize - 1]; lastDocument !== undefined; lastDocument = documents[pageSize - 1]) {
    const position = { entity, revision: lastDocument.revision, documentId: lastDocument.id };
    const nextPageSize = getSizeAfterSuccess(pageSize, documents.length, MAX_PAGE_SIZE);
    [documents] = await waitForAll([
      readPage(context, entity, position, nextPageSize),
      mergePage(context, entity, documents).then(() => savePosition(context, position, nextPageSize)),
    ]);
    pageSize = nextPageSize;
  }
  await mergePage(context, entity, documents);
}

async function pullCollections(context: CycleContext, state: SyncState, head: Head): Promise<void> {
  const { database } = context;
  if (state.epoch !== head.epoch) {
    // Stored before the first page, because the pull positions belong to this epoch too.
    await database.runTransaction('sync', transaction => transaction.update(syncState).set({ epoch: head.epoch }));
  }
  const positions = await database.reader.select().from(pullPositions);
  await waitForAll(ENTITY_NAMES.map((entity) => {
    const start = positions.find(position => position.entity === entity) ?? { revision: state.pullCursor, documentId: null };
    return pullCollection(context, entity, start, state.pageSize ?? MAX_PAGE_SIZE);
  }));

  await database.runTransaction('sync', async (transaction) => {
    await transaction.delete(pullPositions);
    await transaction.update(syncState).set({ pullCursor: head.revision });
  });
}

/** Returns once the head equals the cursor. Only then do the rows hold one consistent revision of the server. */
export async function pullRemoteChanges(context: CycleContext): Promise<void> {
  const { database, remoteStore, sendRequest } = context;
  while (true) {
    const head = await sendRequest(() => remoteStore.readHead());
    const state = await getSyncState(database.reader);
    if (isCursorAtHead(state, head)) {
      return;
    }
    if (isServerReset(state, head)) {
      await recoverFromServerReset(context, state, head);
    }
    else {
      context.reportProgress({ phase: 'downloading' });
      await pullCollections(context, state, head);
    }
  }
}

/** Reads each skipped document again, since an app update or a repair on the server can make it valid. */
export async function pullSkippedDocuments({ database, remoteStore, sendRequest }: CycleContext): Promise<void> {
  for (const entries of chunk(await database.reader.select().from(skippedDocuments), PARALLEL_READ_COUNT)) {
    const results = await Promise.all(entries.map(async entry =>
      ({ ...entry, document: await sendRequest(() => remoteStore.readDocument(entry.entity, entry.documentId)) })));
    for (const { entity, documentId, document } of results) {
      await database.runTransaction('sync', transaction => document === null
        ? replaceSkippedDocuments(transaction, entity, [documentId], [])
        : mergeDocuments(transaction, entity, [document]));
    }
  }
}
