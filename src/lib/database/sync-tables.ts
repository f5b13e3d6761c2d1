import type { EntityName } from '@/domain/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One item for each record that has an unacknowledged change. */
export const outboxItems = sqliteTable('outboxItems', {
  recordId: text().primaryKey(),
  entity: text().$type<EntityName>().notNull(),
  auditId: text().notNull(),
  op: text({ enum: ['upsert', 'delete'] }).notNull(),
  attempts: integer().notNull().default(0),
  lastError: text(),
  nextTryAt: text().notNull(),
  /** End of the Undo period. No sync trigger sends the record earlier. */
  heldUntil: text(),
  /** Rises with each local change, so an acknowledgement can detect a change made after the send. */
  changeCount: integer().notNull().default(1),
  /** True from the record's creation until its first send. */
  isUnsent: integer({ mode: 'boolean' }).notNull(),
});
