import type { Floor, Space } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import { foldSearchText } from '@/domain/search';
import { LINE_TOTALS } from '@/lib/database/line-aggregates';
import { findLiveRecord, matchLiveRows } from '@/lib/database/record-reads';
import { fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';

export const SPACE_PAGE_SIZE = 25;

type AuditTotals = { fixtureCount: number; connectedWatts: number; photoCount: number };
type FloorTotals = { fixtureCount: number; photoCount: number };
export type TreeFloor = Pick<Floor, 'id' | 'auditId' | 'name'> & { spaceCount: number };
export type TreeSpace = Pick<Space, 'id' | 'floorId' | 'name' | 'skipReason'> & { fixtureCount: number; connectedWatts: number };
export type SpacePosition = { floorId: string; spaceIndex: number };

const NO_TOTALS: AuditTotals = { fixtureCount: 0, connectedWatts: 0, photoCount: 0 };

function matchFloorSpaces(floorId: string) {
  return matchLiveRows(spaces, eq(spaces.floorId, floorId));
}

export async function readAuditTotals(reader: Reader, auditId: string): Promise<AuditTotals> {
  const [totals = NO_TOTALS] = await reader
    .select({ ...LINE_TOTALS, photoCount: reader.$count(photos, matchLiveRows(photos, eq(photos.auditId, auditId))) })
    .from(fixtureLines)
    .where(matchLiveRows(fixtureLines, eq(fixtureLines.auditId, auditId)));
  return totals;
}

export async function readFloorTotals(reader: Reader, floorId: string): Promise<FloorTotals> {
  const spaceIds = reader.select({ id: spaces.id }).from(spaces).where(matchFloorSpaces(floorId));
  const [totals = NO_TOTALS] = await reader
    .select({ fixtureCount: LINE_TOTALS.fixtureCount, photoCount: reader.$count(photos, matchLiveRows(photos, inArray(photos.spaceId, spaceIds))) })
    .from(fixtureLines)
    .where(matchLiveRows(fixtureLines, inArray(fixtureLines.spaceId, spaceIds)));
  return totals;
}

export function listTreeFloors(reader: Reader, auditId: string): Promise<TreeFloor[]> {
  return reader
    .select({ id: floors.id, auditId: floors.auditId, name: floors.name, spaceCount: count(spaces.id) })
    .from(floors)
    .leftJoin(spaces, matchLiveRows(spaces, eq(spaces.floorId, floors.id)))
    .where(matchLiveRows(floors, eq(floors.auditId, auditId)))
    .groupBy(floors.sortOrder, floors.id)
    .orderBy(floors.sortOrder, floors.id);
}

/** Reads `SPACE_PAGE_SIZE` spaces of the floor, and sums the lines of only those. */
export function listTreeSpacePage(reader: Reader, floorId: string, pageIndex: number): Promise<TreeSpace[]> {
  const pageIds = reader
    .select({ id: spaces.id })
    .from(spaces)
    .where(matchFloorSpaces(floorId))
    .orderBy(spaces.sortOrder, spaces.id)
    .limit(SPACE_PAGE_SIZE)
    .offset(pageIndex * SPACE_PAGE_SIZE);
  return reader
    .select({ id: spaces.id, floorId: spaces.floorId, name: spaces.name, skipReason: spaces.skipReason, ...LINE_TOTALS })
    .from(spaces)
    .leftJoin(fixtureLines, matchLiveRows(fixtureLines, eq(fixtureLines.spaceId, spaces.id)))
    .where(inArray(spaces.id, pageIds))
    .groupBy(spaces.id)
    .orderBy(spaces.sortOrder, spaces.id);
}

export async function findSpacePosition(reader: Reader, spaceId: string): Promise<SpacePosition | null> {
  const space = await findLiveRecord(reader, 'space', spaceId);
  if (space === null) {
    return null;
  }
  const precedesSpace = sql`(${spaces.sortOrder}, ${spaces.id}) < (${space.sortOrder}, ${space.id})`;
  return { floorId: space.floorId, spaceIndex: await reader.$count(spaces, and(matchFloorSpaces(space.floorId), precedesSpace)) };
}

/** The folded space names in display order, by floor id. Search runs on these, because SQLite folds only ASCII. */
export async function readSpaceSearchIndex(reader: Reader, auditId: string): Promise<Record<string, string[]>> {
  const rows = await reader
    .select({ floorId: spaces.floorId, name: spaces.name })
    .from(spaces)
    .where(matchLiveRows(spaces, eq(spaces.auditId, auditId)))
    .orderBy(spaces.sortOrder, spaces.id);
  return mapValues(groupBy(rows, row => row.floorId), floorRows => floorRows.map(row => foldSearchText(row.name)));
}
