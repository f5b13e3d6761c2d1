import type { EntityName } from '@/domain/records';

/** A missing head reads as revision 0 with no epoch. */
export type Head = {
  revision: number;
  /** Changes when the server's history is replaced, so that revisions of two histories are never compared. */
  epoch: string | null;
};

/** `fields` is not validated. */
export type RemoteDocument = { id: string; revision: number; fields: Record<string, unknown> };

/** Selects the documents after `revision`, or after (`revision`, `documentId`) when `documentId` is set. */
export type PageStart = { revision: number; documentId: string | null };

/** The synced fields of a record. */
export type SyncedRecord = Record<string, unknown> & { id: string; updatedAt: string; deleted: boolean };

export type Batch = {
  /** The server refuses the whole batch unless this is its head's revision plus 1. */
  revision: number;
  epoch: string;
  deviceId: string;
  /** The audits for which this device still has outbox items once the batch has landed. */
  pendingAuditIds: string[];
  sentAt: string;
  writes: { entity: EntityName; record: SyncedRecord }[];
};

/** One account's documents on the server. Each call is one request, with no cache, retry or timeout. */
export type RemoteStore = {
  readHead: () => Promise<Head>;
  /** Ordered by revision, then by document id. */
  readPage: (entity: EntityName, start: PageStart, pageSize: number) => Promise<RemoteDocument[]>;
  readDocument: (entity: EntityName, id: string) => Promise<RemoteDocument | null>;
  /** Writes the records and the head atomically. */
  writeBatch: (batch: Batch) => Promise<void>;
  /** Reports the current revision and each later one. `onError` ends the subscription. Returns the unsubscribe function. */
  subscribeToHead: (onRevision: (revision: number) => void, onError: () => void) => () => void;
};

/** The server replied with an error. Any other rejection of a `RemoteStore` call means that it is unreachable. */
export class ServerError extends Error {
  override name = 'ServerError';
}
