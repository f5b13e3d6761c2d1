import type { SQL } from 'drizzle-orm';
import type { Transaction } from './database';
import type { EntityName } from '@/domain/records';
import { sql } from 'drizzle-orm';
import { ENTITIES } from './entities';
import { photos } from './record-tables';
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

/**
 * Creates or renews the outbox item of each row that matches `where`. A renewed item leaves its backoff.
 * Call it before updating the rows: a row that has no item yet shows the server's state.
 */
export async function queueRecords(transaction: Transaction, options: QueueOptions): Promise<void> {
  const { entity, where, op, timestamp, isUnsent = false, heldUntil = null } = options;
  const { table, auditIdColumn } = ENTITIES[entity];
  const isLiveOnServer = isUnsent ? sql`0` : sql`not ${table.deleted}`;
  await transaction.run(sql`
    insert into ${outboxItems} (recordId, entity, auditId, op, nextTryAt, heldUntil, isUnsent, isLiveOnServer)
    select ${table.id}, ${entity}, ${auditIdColumn}, ${op}, ${timestamp}, ${heldUntil}, ${Number(isUnsent)}, ${isLiveOnServer}
    from ${table} where ${where}
    on conflict (recordId) do update set
      op = excluded.op, nextTryAt = excluded.nextTryAt, attempts = 0, lastError = null, changeCount = changeCount + 1`);
}

/** Matches the items of live photos whose file is not uploaded yet. The photo transfer owns their attempts. */
export function matchItemsAwaitingUpload(): SQL {
  return sql`(${outboxItems.entity} = 'photo' and ${outboxItems.op} = 'upsert' and exists (
    select 1 from ${photos} where ${photos.id} = ${outboxItems.recordId} and ${photos.remotePath} is null))`;
}
