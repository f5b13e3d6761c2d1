import type { EntityName } from '@/domain/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * `timeout`: no reply in time. `unreachable`: the request failed with no reply from the server.
 * `server_error`: the server fails every request, as with an exhausted quota.
 * `refused`: the server refuses this item only. `other`: a fault on the device.
 */
export type FailureCause = 'timeout' | 'unreachable' | 'server_error' | 'refused' | 'other';

/** One item for each record that has an unacknowledged change. */
export const outboxItems = sqliteTable('outboxItems', {
  recordId: text().primaryKey(),
  entity: text().$type<EntityName>().notNull(),
  auditId: text().notNull(),
  op: text({ enum: ['upsert', 'delete'] }).notNull(),
  attempts: integer().notNull().default(0),
  lastError: text().$type<FailureCause>(),
  nextTryAt: text().notNull(),
  /** End of the Undo period. No sync trigger sends the record earlier. */
  heldUntil: text(),
  /** Rises with each local change, so an acknowledgement can detect a change made after the send. */
  changeCount: integer().notNull().default(1),
  /** True from the record's creation until its first send. */
  isUnsent: integer({ mode: 'boolean' }).notNull(),
  /** Whether the server held a live version of the record at `pullCursor`. It decides the push order. */
  isLiveOnServer: integer({ mode: 'boolean' }).notNull(),
});

/** Has exactly one row. */
export const syncState = sqliteTable('syncState', {
  deviceId: text().notNull(),
  pullCursor: integer().notNull(),
  /** The head's `epoch` that `pullCursor` belongs to. */
  epoch: text(),
  /** True after this device detected a server reset that the head does not announce yet. */
  shouldRenewEpoch: integer({ mode: 'boolean' }).notNull(),
  /** The pending audits that the head lists for this device. Null while a write of them is unacknowledged. */
  reportedAuditIds: text({ mode: 'json' }).$type<string[]>(),
  /** Null means the maximum. Both sizes are stored so that a background task resumes with the reduced size. */
  pageSize: integer(),
  batchSize: integer(),
  hasCompletedFirstPull: integer({ mode: 'boolean' }).notNull(),
  lastSuccessAt: text(),
});

/** The last merged document of each collection in an unfinished pull. */
export const pullPositions = sqliteTable('pullPositions', {
  entity: text().$type<EntityName>().primaryKey(),
  revision: integer().notNull(),
  documentId: text().notNull(),
});

/** Pulled documents that failed validation. */
export const skippedDocuments = sqliteTable('skippedDocuments', {
  entity: text().$type<EntityName>().notNull(),
  documentId: text().notNull(),
  auditId: text(),
  validationError: text().notNull(),
});
