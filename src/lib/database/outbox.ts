import type { SQL } from 'drizzle-orm';
import type { Transaction } from './database';
import type { EntityName } from '@/domain/records';
import { sql } from 'drizzle-orm';
import { ENTITIES } from './entities';
import { outboxItems } from './sync-tables';

type QueueOptions = {
  entity: EntityName;
  where: SQL;
  op: 'upsert' | 'delete';
  timestamp: string;
  /** True for records that were created in this transaction. */
  isUnsent?: boolean;
  heldUntil?: string;
};

/** Creates or renews the outbox item of each row that matches `where`. A renewed item leaves its backoff. */
export async function queueRecords(transaction: Transaction, options: QueueOptions): Promise<void> {
  const { entity, where, op, timestamp, isUnsent = false, heldUntil = null } = options;
  const { table, auditIdColumn } = ENTITIES[entity];
  await transaction.run(sql`
    insert into ${outboxItems} (recordId, entity, auditId, op, nextTryAt, heldUntil, isUnsent)
    select ${table.id}, ${entity}, ${auditIdColumn}, ${op}, ${timestamp}, ${heldUntil}, ${Number(isUnsent)}
    from ${table} where ${where}
    on conflict (recordId) do update set
      op = excluded.op, nextTryAt = excluded.nextTryAt, attempts = 0, lastError = null, changeCount = changeCount + 1`);
}
