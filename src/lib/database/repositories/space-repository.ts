import type { SQL } from 'drizzle-orm';
import type { Space } from '@/domain/records';
import type { Schedule } from '@/domain/schedules';
import type { Reader } from '@/lib/database/database';
import type { RecordStore } from '@/lib/database/record-store';
import type { RecordChanges } from '@/lib/database/record-writes';
import { asc, count, desc, eq, isNotNull, max, sql } from 'drizzle-orm';
import { calculateAnnualHours } from '@/domain/totals';
import { LINE_TOTALS } from '@/lib/database/line-aggregates';
import { findLiveRecord, getLiveRecord, matchLiveRows } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { controls, fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';
import { deleteRecord, insertRecord, updateRecord } from '@/lib/database/record-writes';
import { listSiblings, readAppendSortOrder } from '@/lib/database/sibling-order';
import { outboxItems } from '@/lib/database/sync-tables';

const RECENT_SCHEDULE_LIMIT = 4;

export type SpaceDetail = { space: Space; floorName: string };
type SpaceTotals = Record<'fixtureCount' | 'connectedWatts' | 'lineCount' | 'controlCount' | 'photoCount', number>;
export type SpaceChanges = Omit<RecordChanges<'space'>, 'annualHours'>;
type NewSpace = Pick<Space, 'floorId' | 'name' | 'areaUnit' | 'heightUnit' | 'lightUnit' | 'voltage'> & Schedule;
export type SpaceSortKey = Pick<Space, 'id' | 'floorId' | 'sortOrder'>;

/** Returns null if the space is deleted. */
export async function findSpaceDetail(reader: Reader, id: string): Promise<SpaceDetail | null> {
  const [detail] = await reader
    .select({ space: spaces, floorName: floors.name })
    .from(spaces)
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .where(matchLiveRows(spaces, eq(spaces.id, id)));
  return detail ?? null;
}

/** True while this device's own deletion of the space is waiting to sync. */
export async function isSpaceDeletedLocally(reader: Reader, id: string): Promise<boolean> {
  const [outboxItem] = await reader.select({ op: outboxItems.op }).from(outboxItems).where(eq(outboxItems.recordId, id));
  return outboxItem?.op === 'delete';
}

export async function readSpaceTotals(reader: Reader, spaceId: string): Promise<SpaceTotals> {
  const [totals] = await reader
    .select({
      ...LINE_TOTALS,
      lineCount: count(),
      controlCount: reader.$count(controls, matchLiveRows(controls, eq(controls.spaceId, spaceId))),
      photoCount: reader.$count(photos, matchLiveRows(photos, eq(photos.spaceId, spaceId))),
    })
    .from(fixtureLines)
    .where(matchLiveRows(fixtureLines, eq(fixtureLines.spaceId, spaceId)));
  // An aggregate with no grouping always yields one row.
  return totals as SpaceTotals;
}

async function findFirstOnFloor(reader: Reader, floorId: string, where: SQL, order: typeof asc): Promise<Space | null> {
  const [space] = await reader
    .select()
    .from(spaces)
    .where(matchLiveRows(spaces, sql`${spaces.floorId} = ${floorId} and ${where}`))
    .orderBy(order(spaces.sortOrder), order(spaces.id))
    .limit(1);
  return space ?? null;
}

export function findFollowingSpace(reader: Reader, { id, floorId, sortOrder }: SpaceSortKey): Promise<Space | null> {
  return findFirstOnFloor(reader, floorId, sql`(${spaces.sortOrder}, ${spaces.id}) > (${sortOrder}, ${id})`, asc);
}

/** For each measurement, the nearest earlier space on the floor that has it. */
export async function findMeasurementSources(reader: Reader, { id, floorId, sortOrder }: SpaceSortKey) {
  const isEarlier = sql`(${spaces.sortOrder}, ${spaces.id}) < (${sortOrder}, ${id})`;
  return {
    ceilingSource: await findFirstOnFloor(reader, floorId, sql`${isEarlier} and ${isNotNull(spaces.ceilingHeight)}`, desc),
    colorTempSource: await findFirstOnFloor(reader, floorId, sql`${isEarlier} and ${isNotNull(spaces.colorTempK)}`, desc),
  };
}

export type NewSpaceContext = Awaited<ReturnType<typeof readNewSpaceContext>>;

/** What the add sheet prefills from: the floor's last space and the audit's recent schedules. */
export async function readNewSpaceContext(reader: Reader, floorId: string) {
  const floor = await getLiveRecord(reader, 'floor', floorId);
  const siblings = await listSiblings(reader, { entity: 'space', parentId: floorId });
  const lastSibling = siblings.at(-1);
  const recentSchedules = await reader
    .select({ hoursPerDay: spaces.hoursPerDay, daysPerWeek: spaces.daysPerWeek })
    .from(spaces)
    .where(matchLiveRows(spaces, sql`${spaces.auditId} = ${floor.auditId} and ${isNotNull(spaces.annualHours)}`))
    .groupBy(spaces.hoursPerDay, spaces.daysPerWeek)
    .orderBy(desc(max(spaces.updatedAt)))
    .limit(RECENT_SCHEDULE_LIMIT);
  return {
    floor,
    previousSpace: lastSibling === undefined ? null : await findLiveRecord(reader, 'space', lastSibling.id),
    usedNames: siblings.map(sibling => sibling.name),
    recentSchedules,
  };
}

/** Appends the space to its floor, and returns its id. */
export function createSpace(store: RecordStore, space: NewSpace): Promise<string> {
  return writeLocalChange(store, async (writer) => {
    const floor = await getLiveRecord(writer.transaction, 'floor', space.floorId);
    return insertRecord(writer, 'space', {
      areaValue: null,
      ceilingHeight: null,
      colorTempK: null,
      lightLevel: null,
      notes: null,
      skipReason: null,
      ...space,
      auditId: floor.auditId,
      annualHours: calculateAnnualHours(space),
      sortOrder: await readAppendSortOrder(writer.transaction, { entity: 'space', parentId: floor.id }),
    });
  });
}

export function applySpaceChanges(space: Space, changes: SpaceChanges): Space {
  const changedSpace = { ...space, ...changes };
  return { ...changedSpace, annualHours: calculateAnnualHours(changedSpace) };
}

export function updateSpace(store: RecordStore, { id, changes }: { id: string; changes: SpaceChanges }): Promise<void> {
  return writeLocalChange(store, async (writer) => {
    const { annualHours } = applySpaceChanges(await getLiveRecord(writer.transaction, 'space', id), changes);
    await updateRecord(writer, 'space', id, { ...changes, annualHours });
  });
}

export function deleteSpace(store: RecordStore, id: string): Promise<void> {
  return writeLocalChange(store, writer => deleteRecord(writer, 'space', id));
}
