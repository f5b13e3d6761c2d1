import type { EntityName } from '@/domain/records';
import type { Batch, Head, RemoteDocument } from '@/lib/sync/remote-store';
import { cloneDeep } from 'es-toolkit';
import { ENTITIES } from '@/lib/database/entities';
import { ServerError } from '@/lib/sync/remote-store';

/** One account's data. A test can edit it directly, as an administrator would. */
export type FakeAccount = {
  head: Head;
  /** The head's `pendingUploads`, as audit ids by device id. */
  pendingAuditIds: Record<string, string[]>;
  documents: Record<EntityName, Record<string, RemoteDocument>>;
};

export type FakeRemoteServer = ReturnType<typeof createFakeRemoteServer>;

function createEmptyAccount(): FakeAccount {
  return {
    head: { revision: 0, epoch: null },
    pendingAuditIds: {},
    documents: { audit: {}, floor: {}, space: {}, fixtureLine: {}, control: {}, photo: {} },
  };
}

/** Mirrors the record checks of `firestore.rules`. */
function isWriteAllowed({ entity, record }: Batch['writes'][number], stored: RemoteDocument | undefined): boolean {
  const { schema, auditIdColumn, parentLinks } = ENTITIES[entity];
  if (!schema.safeParse(record).success || !Object.keys(record).every(field => field in schema.shape)) {
    return false;
  }
  if (stored === undefined) {
    return true;
  }
  const linkFields = [auditIdColumn.name, ...parentLinks.map(link => link.column.name)];
  const isPhotoRevived = entity === 'photo' && stored.fields.deleted === true && !record.deleted;
  return record.updatedAt >= String(stored.fields.updatedAt) && linkFields.every(field => record[field] === stored.fields[field]) && !isPhotoRevived;
}

/** An in-memory Firestore that any number of devices and accounts share. Connect with `createFakeRemoteStore`. */
export function createFakeRemoteServer() {
  const accounts = new Map<string, FakeAccount>();
  const headListeners = new Set<(ownerId: string) => void>();
  /** A batch that holds one of these records is refused. */
  const refusedRecordIds = new Set<string>();

  function getAccount(ownerId: string): FakeAccount {
    const account = accounts.get(ownerId) ?? createEmptyAccount();
    accounts.set(ownerId, account);
    return account;
  }

  function commitBatch(ownerId: string, batch: Batch): void {
    const account = getAccount(ownerId);
    if (batch.revision !== account.head.revision + 1) {
      throw new ServerError(`revision must be ${account.head.revision + 1}, received ${batch.revision}`);
    }
    const refusedWrite = batch.writes.find(write =>
      refusedRecordIds.has(write.record.id) || !isWriteAllowed(write, account.documents[write.entity][write.record.id]));
    if (refusedWrite !== undefined) {
      throw new ServerError(`write of ${refusedWrite.entity} ${refusedWrite.record.id} is denied`);
    }

    const { revision, epoch, deviceId, pendingAuditIds } = batch;
    for (const { entity, record } of batch.writes) {
      const fields = { ...account.documents[entity][record.id]?.fields, ...record, ownerId, revision };
      account.documents[entity][record.id] = { id: record.id, revision, fields };
    }
    account.head = { revision, epoch };
    account.pendingAuditIds[deviceId] = pendingAuditIds;
    headListeners.forEach(listener => listener(ownerId));
  }

  return {
    refusedRecordIds,
    getAccount,
    commitBatch,
    createBackup: (ownerId: string) => cloneDeep(getAccount(ownerId)),
    /** With no `backup`, it erases the account. */
    restoreBackup(ownerId: string, backup = createEmptyAccount()): void {
      accounts.set(ownerId, backup);
    },
    /** Calls `listener` after each commit. Returns the unsubscribe function. */
    subscribe(listener: (ownerId: string) => void): () => void {
      headListeners.add(listener);
      return () => headListeners.delete(listener);
    },
  };
}
