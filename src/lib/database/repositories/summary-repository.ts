import type { Control, FixtureLine, Space } from '@/domain/records';
import type { AuditSummary, ControlTotal, LocatedLine, SpaceLoad, VariantLoad } from '@/domain/summary';
import type { Reader } from '@/lib/database/database';
import { and, count, desc, eq, exists, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';
import { VARIANT_FIELDS } from '@/domain/fixture-type';
import { ELEVATED_STYLES, summarizeAudit } from '@/domain/summary';
import { LINE_TOTALS } from '@/lib/database/line-aggregates';
import { matchLiveRows } from '@/lib/database/record-reads';
import { controls, fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';

export type SpaceContents = { floorName: string; space: Space; lines: FixtureLine[]; controls: Control[] };

const VARIANT_COLUMNS = pick(getTableColumns(fixtureLines), VARIANT_FIELDS);
const TREE_ORDER = [floors.sortOrder, floors.id, spaces.sortOrder, spaces.id];
const FLOOR_SPACES = matchLiveRows(spaces, eq(spaces.floorId, floors.id));
const SPACE_LINES = matchLiveRows(fixtureLines, eq(fixtureLines.spaceId, spaces.id));

function matchAuditRows(table: typeof floors | typeof fixtureLines | typeof controls, auditId: string) {
  return matchLiveRows(table, eq(table.auditId, auditId));
}

function listSpaceLoads(reader: Reader, auditId: string): Promise<SpaceLoad[]> {
  const lineHours = sql`coalesce(${fixtureLines.hoursOverride}, ${spaces.annualHours})`;
  return reader
    .select({
      ...pick(getTableColumns(spaces), ['id', 'name', 'areaValue', 'areaUnit', 'skipReason']),
      ...LINE_TOTALS,
      floorName: floors.name,
      annualWattHours: sql<number>`total(${fixtureLines.quantity} * ${fixtureLines.wattsPerFixture} * ${lineHours})`,
      unscheduledLineCount: sql<number>`${count(fixtureLines.id)} filter (where ${lineHours} is null)`,
    })
    .from(floors)
    .innerJoin(spaces, FLOOR_SPACES)
    .leftJoin(fixtureLines, SPACE_LINES)
    .where(matchAuditRows(floors, auditId))
    .groupBy(...TREE_ORDER)
    .orderBy(...TREE_ORDER);
}

function listVariantLoads(reader: Reader, auditId: string): Promise<VariantLoad[]> {
  const linePhotos = reader.select({ id: photos.id }).from(photos).where(matchLiveRows(photos, eq(photos.fixtureLineId, fixtureLines.id)));
  return reader
    .select({
      ...VARIANT_COLUMNS,
      ...LINE_TOTALS,
      photographedLineCount: sql<number>`sum(${exists(linePhotos)})`,
      exampleLineId: sql<string>`min(${fixtureLines.id})`,
    })
    .from(fixtureLines)
    .where(matchAuditRows(fixtureLines, auditId))
    .groupBy(...Object.values(VARIANT_COLUMNS))
    .orderBy(desc(LINE_TOTALS.connectedWatts), ...Object.values(VARIANT_COLUMNS));
}

function listLinesWithoutMountHeight(reader: Reader, auditId: string): Promise<LocatedLine[]> {
  return reader
    .select({ ...VARIANT_COLUMNS, id: fixtureLines.id, spaceName: spaces.name, floorName: floors.name })
    .from(floors)
    .innerJoin(spaces, FLOOR_SPACES)
    .innerJoin(fixtureLines, SPACE_LINES)
    .where(and(matchAuditRows(floors, auditId), inArray(fixtureLines.style, ELEVATED_STYLES), isNull(fixtureLines.mountHeight)))
    .orderBy(...TREE_ORDER, fixtureLines.createdAt, fixtureLines.id);
}

function listControlTotals(reader: Reader, auditId: string): Promise<ControlTotal[]> {
  const quantity = sql<number>`sum(${controls.quantity})`;
  return reader
    .select({ kind: controls.kind, controlType: controls.controlType, quantity })
    .from(controls)
    .where(matchAuditRows(controls, auditId))
    .groupBy(controls.kind, controls.controlType)
    .orderBy(controls.kind, desc(quantity), controls.controlType);
}

export async function readAuditSummary(reader: Reader, auditId: string): Promise<AuditSummary> {
  const [spaceLoads, variantLoads, linesWithoutMountHeight, controlTotals] = await Promise.all([
    listSpaceLoads(reader, auditId),
    listVariantLoads(reader, auditId),
    listLinesWithoutMountHeight(reader, auditId),
    listControlTotals(reader, auditId),
  ]);
  return summarizeAudit({ spaceLoads, variantLoads, linesWithoutMountHeight, controlTotals });
}

/** Every space of the audit in tree order, with its lines and controls. */
export async function listSpaceContents(reader: Reader, auditId: string): Promise<SpaceContents[]> {
  const [spaceRows, lineRows, controlRows] = await Promise.all([
    reader.select({ floorName: floors.name, space: spaces }).from(floors).innerJoin(spaces, FLOOR_SPACES).where(matchAuditRows(floors, auditId)).orderBy(...TREE_ORDER),
    reader.select().from(fixtureLines).where(matchAuditRows(fixtureLines, auditId)).orderBy(fixtureLines.createdAt, fixtureLines.id),
    reader.select().from(controls).where(matchAuditRows(controls, auditId)).orderBy(controls.kind, controls.controlType, controls.id),
  ]);
  const linesBySpaceId = groupBy(lineRows, line => line.spaceId);
  const controlsBySpaceId = groupBy(controlRows, control => control.spaceId);
  return spaceRows.map(row => ({ ...row, lines: linesBySpaceId[row.space.id] ?? [], controls: controlsBySpaceId[row.space.id] ?? [] }));
}
