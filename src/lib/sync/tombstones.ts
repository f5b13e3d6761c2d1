import type { SQL } from 'drizzle-orm';
import type { EntityName } from '@/domain/records';
import type { Database, Reader, Transaction } from '@/lib/database/database';
import type { RecordStore } from '@/lib/database/record-store';
import { inArray, or, sql } from 'drizzle-orm';
import { formatTimestamp } from '@/lib/clock';
import { ENTITIES, ENTITY_NAMES, getChildLinks } from '@/lib/database/entities';
import { queueRecords } from '@/lib/database/outbox';
import { outboxItems } from '@/lib/database/sync-tables';

const CHUNK_SIZE = 200;

// A photo has no children, and the photo transfer purges its row after removing the file.
const ENTITIES_CHILDREN_FIRST = ENTITY_NAMES.filter(entity => entity !== 'photo').reverse();

async function findEntitiesWithTombstones(reader: Reader): Promise<EntityName[]> {
  const queries = ENTITIES_CHILDREN_FIRST.map(entity =>
    sql`select ${entity} where exists (select 1 from ${ENTITIES[entity].table} where deleted = 1)`);
  const rows = await reader.all<[EntityName]>(sql.join(queries, sql` union all `));
  return ENTITIES_CHILDREN_FIRST.filter(entity => rows.flat().includes(entity));
}

type TombstoneUpdate = (transaction: Transaction, where: SQL) => Promise<unknown>;

/** Applies `update`, which must make a row stop matching, to the tombstones that match `where`, in short transactions. */
async function updateTombstones(database: Database, entity: EntityName, where: SQL, update: TombstoneUpdate): Promise<void> {
  const { table } = ENTITIES[entity];
  let rowCount;
  do {
    rowCount = await database.runTransaction('sync', async (transaction) => {
      const rows = await transaction.select({ id: table.id }).from(table).where(sql`${table.deleted} = 1 and ${where}`).limit(CHUNK_SIZE);
      if (rows.length > 0) {
        await update(transaction, inArray(table.id, rows.map(row => row.id)));
      }
      return rows.length;
    });
  } while (rowCount === CHUNK_SIZE);
}

/**
 * A live row under a tombstone is work that the deleting device never saw, so its ancestors return.
 * `updatedAt` stays unchanged, so a restore never beats a real edit. Call it only after a complete pull.
 */
export async function restoreDeletedAncestors({ database, clock }: RecordStore): Promise<void> {
  const timestamp = formatTimestamp(clock.getTimeMs());
  for (const entity of await findEntitiesWithTombstones(database.reader)) {
    const { table } = ENTITIES[entity];
    const hasLiveChild = or(...getChildLinks(entity).map(({ entity: childEntity, column }) => {
      const childTable = ENTITIES[childEntity].table;
      return sql`exists (select 1 from ${childTable} where ${column} = ${table.id} and ${childTable.deleted} = 0)`;
    }));
    if (hasLiveChild !== undefined) {
      await updateTombstones(database, entity, hasLiveChild, async (transaction, where) => {
        await queueRecords(transaction, { entity, where, op: 'upsert', timestamp });
        await transaction.update(table).set({ deleted: false }).where(where);
      });
    }
  }
}

/** Call it only after `restoreDeletedAncestors`, which needs the tombstones' fields. */
export async function purgeAcknowledgedTombstones(database: Database): Promise<void> {
  for (const entity of await findEntitiesWithTombstones(database.reader)) {
    const { table } = ENTITIES[entity];
    const isAcknowledged = sql`not exists (select 1 from ${outboxItems} where ${outboxItems.recordId} = ${table.id})`;
    await updateTombstones(database, entity, isAcknowledged, (transaction, where) => transaction.delete(table).where(where));
  }
}
