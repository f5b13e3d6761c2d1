import type { SQL } from 'drizzle-orm';
import type { RecordTable } from './entities';
import type { RecordWriter } from './record-store';
import type { EntityName, RecordByEntity } from '@/domain/records';
import { eq, inArray, sql } from 'drizzle-orm';
import { chunk, pickBy } from 'es-toolkit';
import { UNDO_PERIOD_MS } from '@/domain/limits';
import { formatTimestamp } from '@/lib/clock';
import { ENTITIES, getChildLinks } from './entities';
import { queueRecords } from './outbox';
import { getLiveRecord, matchLiveRows, RecordNotFoundError } from './record-reads';
import { outboxItems } from './sync-tables';

type GeneratedField = 'id' | 'createdAt' | 'updatedAt' | 'deleted';
type ParentField = 'auditId' | 'floorId' | 'spaceId' | 'fixtureLineId';

/** `id` is optional, for a caller that must link children or files to the record before it is inserted. */
export type NewRecord<Entity extends EntityName> = Omit<RecordByEntity[Entity], GeneratedField> & { id?: string };

/** A record's parent never changes: the sync protocol depends on it. */
export type RecordChanges<Entity extends EntityName> = Partial<Omit<RecordByEntity[Entity], GeneratedField | ParentField>>;

type Row = Record<string, unknown>;

// Keeps the widest table under SQLite's limit of 32,766 parameters in one statement.
const INSERT_CHUNK_SIZE = 500;

/** `max(now, previous + 1 ms)`, so an edit beats the version it was made on even if the clock is slow. */
function getNextUpdatedAt(table: RecordTable, timestamp: string): SQL {
  return sql`max(${timestamp}, strftime('%Y-%m-%dT%H:%M:%fZ', ${table.updatedAt}, '+0.001 seconds'))`;
}

async function assertParentsAreLive({ transaction }: RecordWriter, entity: EntityName, rows: Row[]): Promise<void> {
  for (const link of ENTITIES[entity].parentLinks) {
    const { table } = ENTITIES[link.entity];
    const parentIds = [...new Set(rows.map(row => row[link.column.name]).filter(id => typeof id === 'string'))];
    const liveParents = await transaction.select({ id: table.id }).from(table).where(matchLiveRows(table, inArray(table.id, parentIds)));
    const liveParentIds = new Set(liveParents.map(parent => parent.id));
    const missingParentId = parentIds.find(id => !liveParentIds.has(id));
    if (missingParentId !== undefined) {
      throw new RecordNotFoundError(link.entity, missingParentId);
    }
  }
}

export type InsertOptions = {
  /** Keeps the records off the server for the Undo period, so that `undoInsert` can remove them without a trace. */
  isUndoable?: boolean;
};

/** Validates, inserts and queues the records, and returns their ids in order. */
export async function insertRecords<Entity extends EntityName>(
  writer: RecordWriter,
  entity: Entity,
  records: NewRecord<Entity>[],
  { isUndoable = false }: InsertOptions = {},
): Promise<string[]> {
  const { table, schema } = ENTITIES[entity];
  const timestamp = formatTimestamp(writer.timeMs);
  const heldUntil = isUndoable ? formatTimestamp(writer.timeMs + UNDO_PERIOD_MS) : undefined;
  const rows = records.map((record) => {
    const id = record.id ?? writer.createId();
    return { ...record, ...schema.parse({ ...record, id, createdAt: timestamp, updatedAt: timestamp, deleted: false }), id };
  });

  for (const chunkRows of chunk(rows, INSERT_CHUNK_SIZE)) {
    await assertParentsAreLive(writer, entity, chunkRows);
    await writer.transaction.insert(table).values(chunkRows);
    const where = inArray(table.id, chunkRows.map(row => row.id));
    await queueRecords(writer.transaction, { entity, where, op: 'upsert', timestamp, isUnsent: true, heldUntil });
  }
  return rows.map(row => row.id);
}

export async function insertRecord<Entity extends EntityName>(
  writer: RecordWriter,
  entity: Entity,
  record: NewRecord<Entity>,
  options?: InsertOptions,
): Promise<string> {
  const id = record.id ?? writer.createId();
  await insertRecords(writer, entity, [{ ...record, id }], options);
  return id;
}

/** Sets `values`, which the caller has validated, on each live row that matches `where`, and queues those rows. */
export async function updateMatchingRecords<Entity extends EntityName>(
  { transaction, timeMs }: RecordWriter,
  entity: Entity,
  where: SQL,
  values: RecordChanges<Entity>,
): Promise<void> {
  const { table } = ENTITIES[entity];
  const timestamp = formatTimestamp(timeMs);
  const liveRows = matchLiveRows(table, where);
  await queueRecords(transaction, { entity, where: liveRows, op: 'upsert', timestamp });
  await transaction.update(table).set({ ...values, updatedAt: getNextUpdatedAt(table, timestamp) }).where(liveRows);
}

/** Validates `changes` and writes the fields that differ from the stored record. Writes nothing if none differs. */
export async function updateRecord<Entity extends EntityName>(
  writer: RecordWriter,
  entity: Entity,
  id: string,
  changes: RecordChanges<Entity>,
): Promise<void> {
  const { table, schema } = ENTITIES[entity];
  const storedRecord: Row = await getLiveRecord(writer.transaction, entity, id);
  const nextRecord = schema.parse({ ...storedRecord, ...changes });
  const changedValues = pickBy(nextRecord, (value, field) => value !== storedRecord[field]);
  if (Object.keys(changedValues).length > 0) {
    await updateMatchingRecords(writer, entity, eq(table.id, id), changedValues as RecordChanges<Entity>);
  }
}

async function tombstoneDescendants(writer: RecordWriter, entity: EntityName, where: SQL): Promise<void> {
  const { table } = ENTITIES[entity];
  const parentIds = writer.transaction.select({ id: table.id }).from(table).where(where);
  for (const child of getChildLinks(entity)) {
    await tombstoneMatchingRecords(writer, child.entity, inArray(child.column, parentIds));
  }
}

async function tombstoneMatchingRecords(writer: RecordWriter, entity: EntityName, where: SQL): Promise<void> {
  const { table } = ENTITIES[entity];
  const timestamp = formatTimestamp(writer.timeMs);
  const liveRows = matchLiveRows(table, where);
  await tombstoneDescendants(writer, entity, where);
  await queueRecords(writer.transaction, { entity, where: liveRows, op: 'delete', timestamp });
  await writer.transaction.update(table).set({ deleted: true, updatedAt: getNextUpdatedAt(table, timestamp) }).where(liveRows);
}

/** Tombstones the record and every descendant that this device knows. */
export function deleteRecord(writer: RecordWriter, entity: EntityName, id: string): Promise<void> {
  return tombstoneMatchingRecords(writer, entity, eq(ENTITIES[entity].table.id, id));
}

/** Removes a record that was never sent, with its outbox item. A record that was ever sent gets a tombstone. */
export async function undoInsert(writer: RecordWriter, entity: EntityName, id: string): Promise<void> {
  const { transaction } = writer;
  const { table } = ENTITIES[entity];
  const [outboxItem] = await transaction.select().from(outboxItems).where(eq(outboxItems.recordId, id));
  await deleteRecord(writer, entity, id);
  if (outboxItem?.isUnsent) {
    await transaction.delete(outboxItems).where(eq(outboxItems.recordId, id));
    await transaction.delete(table).where(eq(table.id, id));
  }
}
