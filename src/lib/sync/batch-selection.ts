import type { SQL } from 'drizzle-orm';
import type { SyncedRecord } from './remote-store';
import type { EntityName } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import { and, eq, getTableColumns, not, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { pick } from 'es-toolkit';
import { ENTITIES, ENTITY_NAMES, getChildLinks } from '@/lib/database/entities';
import { matchItemsAwaitingUpload } from '@/lib/database/outbox';
import { outboxItems } from '@/lib/database/sync-tables';
import { matchDueItems } from './retry-policy';

export type BatchItem = { entity: EntityName; record: SyncedRecord; changeCount: number };

type ItemGroup = Pick<typeof outboxItems.$inferSelect, 'op' | 'entity'>;

/** With this order, no prefix of a push leaves a live document under a missing or deleted parent. */
const PUSH_ORDER: ItemGroup[] = [
  ...ENTITY_NAMES.map(entity => ({ op: 'upsert' as const, entity })),
  ...ENTITY_NAMES.map(entity => ({ op: 'delete' as const, entity })).reverse(),
];

const otherItems = alias(outboxItems, 'otherItems');

/** Matches the items that the record engine sends: all but the photos whose file must upload first. */
export function matchRecordItems(): SQL {
  return not(matchItemsAwaitingUpload());
}

export function matchDueRecordItems(timeMs: number): SQL {
  return sql`(${matchDueItems(timeMs)} and ${matchRecordItems()})`;
}

function matchGroup({ op, entity }: ItemGroup): SQL {
  return sql`${outboxItems.op} = ${op} and ${outboxItems.entity} = ${entity}`;
}

/**
 * A live row waits for a parent that is not live on the server, and a tombstone for a child that still is,
 * unless that record is in `selectedIds`. Direct links suffice, since the server never holds an orphan.
 */
function getDependencyConditions({ op, entity }: ItemGroup, selectedIds: string[]): SQL[] {
  const { table, parentLinks } = ENTITIES[entity];
  const isUnselected = sql`${otherItems.recordId} not in (select value from json_each(${JSON.stringify(selectedIds)}))`;
  if (op === 'upsert') {
    return parentLinks.map(({ column }) => sql`not exists (
      select 1 from ${outboxItems} as ${otherItems}
      where ${otherItems.recordId} = ${column} and not ${otherItems.isLiveOnServer} and ${isUnselected})`);
  }
  return getChildLinks(entity).map(({ entity: childEntity, column }) => {
    const childTable = ENTITIES[childEntity].table;
    return sql`not exists (
      select 1 from ${childTable} join ${outboxItems} as ${otherItems} on ${otherItems.recordId} = ${childTable.id}
      where ${column} = ${table.id} and ${otherItems.isLiveOnServer} and ${isUnselected})`;
  });
}

async function findPendingGroups(reader: Reader): Promise<ItemGroup[]> {
  const groups = await reader.selectDistinct({ op: outboxItems.op, entity: outboxItems.entity }).from(outboxItems);
  return PUSH_ORDER.filter(({ op, entity }) => groups.some(group => group.op === op && group.entity === entity));
}

type BatchCriteria = { timeMs: number; maxSize: number; excludedIds?: string[]; where?: SQL };

/** Selects the next due records in push order, with their synced fields. */
export async function selectBatchItems(reader: Reader, { timeMs, maxSize, excludedIds = [], where }: BatchCriteria): Promise<BatchItem[]> {
  const items: BatchItem[] = [];
  for (const group of await findPendingGroups(reader)) {
    const { table, schema } = ENTITIES[group.entity];
    const rows = await reader
      .select({ record: pick(getTableColumns(table), Object.keys(schema.shape)), changeCount: outboxItems.changeCount })
      .from(outboxItems)
      .innerJoin(table, eq(table.id, outboxItems.recordId))
      .where(and(
        matchGroup(group),
        matchDueRecordItems(timeMs),
        notInArray(outboxItems.recordId, excludedIds),
        where,
        ...getDependencyConditions(group, items.map(item => item.record.id)),
      ))
      .limit(maxSize - items.length);
    items.push(...rows.map(row => ({ entity: group.entity, record: row.record as SyncedRecord, changeCount: row.changeCount })));
    if (items.length === maxSize) {
      break;
    }
  }
  return items;
}
