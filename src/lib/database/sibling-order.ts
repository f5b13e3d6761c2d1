import type { Reader } from './database';
import type { RecordStore, RecordWriter } from './record-store';
import type { SortKey } from '@/domain/sort-order';
import { eq, max } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import { getAppendSortOrder, planInsertion } from '@/domain/sort-order';
import { matchLiveRows, RecordNotFoundError } from './record-reads';
import { writeLocalChange } from './record-store';
import { floors, spaces } from './record-tables';
import { updateRecord } from './record-writes';

/** The floors of an audit, or the spaces of a floor. */
export type SiblingGroup = { entity: 'floor' | 'space'; parentId: string };

export type Sibling = SortKey & { name: string };

const SIBLING_TABLES = {
  floor: { table: floors, parentColumn: floors.auditId },
  space: { table: spaces, parentColumn: spaces.floorId },
};

export function listSiblings(reader: Reader, { entity, parentId }: SiblingGroup): Promise<Sibling[]> {
  const { table, parentColumn } = SIBLING_TABLES[entity];
  return reader
    .select({ id: table.id, name: table.name, sortOrder: table.sortOrder })
    .from(table)
    .where(matchLiveRows(table, eq(parentColumn, parentId)))
    .orderBy(table.sortOrder, table.id);
}

export async function readAppendSortOrder(reader: Reader, { entity, parentId }: SiblingGroup): Promise<number> {
  const { table, parentColumn } = SIBLING_TABLES[entity];
  const [last] = await reader.select({ sortOrder: max(table.sortOrder) }).from(table).where(matchLiveRows(table, eq(parentColumn, parentId)));
  return getAppendSortOrder(last?.sortOrder ?? null);
}

function getSiblingIndex(siblings: SortKey[], { entity }: SiblingGroup, id: string): number {
  const index = siblings.findIndex(sibling => sibling.id === id);
  if (index === -1) {
    throw new RecordNotFoundError(entity, id);
  }
  return index;
}

async function writeSortKeys(writer: RecordWriter, { entity }: SiblingGroup, sortKeys: SortKey[]): Promise<void> {
  for (const { id, sortOrder } of sortKeys) {
    await updateRecord(writer, entity, id, { sortOrder });
  }
}

/** Returns ascending sort orders for `rowCount` new rows that directly follow the sibling `afterId`. */
export async function reserveSortOrdersAfter(writer: RecordWriter, group: SiblingGroup, afterId: string, rowCount: number): Promise<number[]> {
  const siblings = await listSiblings(writer.transaction, group);
  const { sortOrders, shiftedSiblings } = planInsertion(siblings, getSiblingIndex(siblings, group, afterId) + 1, rowCount);
  await writeSortKeys(writer, group, shiftedSiblings);
  return sortOrders;
}

/** A negative `offset` moves the row towards the start. It stops at either end. */
type SiblingMove = { group: SiblingGroup; id: string; offset: number };

/** Writes only the moved row while its target has a gap, so that a move cannot overwrite another device's edit of a sibling. */
export function moveSibling(store: RecordStore, { group, id, offset }: SiblingMove): Promise<void> {
  return writeLocalChange(store, async (writer) => {
    const siblings = await listSiblings(writer.transaction, group);
    const fromIndex = getSiblingIndex(siblings, group, id);
    const toIndex = clamp(fromIndex + offset, 0, siblings.length - 1);
    if (toIndex !== fromIndex) {
      const { sortOrders, shiftedSiblings } = planInsertion(siblings.filter(sibling => sibling.id !== id), toIndex, 1);
      await writeSortKeys(writer, group, [...sortOrders.map(sortOrder => ({ id, sortOrder })), ...shiftedSiblings]);
    }
  });
}
