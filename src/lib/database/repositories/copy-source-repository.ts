import type { FixtureCount } from '@/domain/fixture-counts';
import type { Control } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import { desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupBy, pick, uniq, uniqBy } from 'es-toolkit';
import { countByVariant, getFixtureCountsKey } from '@/domain/fixture-counts';
import { VARIANT_FIELDS } from '@/domain/fixture-type';
import { matchLiveRows } from '@/lib/database/record-reads';
import { controls, fixtureLines, spaces } from '@/lib/database/record-tables';

const SOURCE_LIMIT = 5;
// The first scan usually suffices. The second looks past a long run of identical spaces.
const SHORT_SCAN_LINE_COUNT = 50;
const LONG_SCAN_LINE_COUNT = 400;

export type CopySource = { id: string; name: string; counts: FixtureCount[]; controls: Control[] };

async function scanRecentLines(reader: Reader, auditId: string, lineCount: number) {
  const recentLines = await reader
    .select({ spaceId: fixtureLines.spaceId })
    .from(fixtureLines)
    .where(matchLiveRows(fixtureLines, eq(fixtureLines.auditId, auditId)))
    .orderBy(desc(fixtureLines.createdAt))
    .limit(lineCount);
  const spaceIds = uniq(recentLines.map(line => line.spaceId));
  const lines = await reader
    .select({ ...pick(getTableColumns(fixtureLines), [...VARIANT_FIELDS, 'quantity', 'spaceId']), spaceName: spaces.name })
    .from(fixtureLines)
    .innerJoin(spaces, eq(spaces.id, fixtureLines.spaceId))
    .where(matchLiveRows(fixtureLines, inArray(fixtureLines.spaceId, spaceIds)));
  const linesBySpaceId = groupBy(lines, line => line.spaceId);
  const sources = spaceIds.flatMap((id) => {
    const spaceLines = linesBySpaceId[id] ?? [];
    return spaceLines[0] === undefined ? [] : { id, name: spaceLines[0].spaceName, counts: countByVariant(spaceLines) };
  });
  return {
    sources: uniqBy(sources, source => getFixtureCountsKey(source.counts)).slice(0, SOURCE_LIMIT),
    hasOlderLines: recentLines.length === lineCount,
  };
}

/** The most recently counted spaces of the audit, no two with the same fixtures. */
export async function listCopySources(reader: Reader, auditId: string): Promise<CopySource[]> {
  const shortScan = await scanRecentLines(reader, auditId, SHORT_SCAN_LINE_COUNT);
  const { sources } = shortScan.sources.length < SOURCE_LIMIT && shortScan.hasOlderLines ? await scanRecentLines(reader, auditId, LONG_SCAN_LINE_COUNT) : shortScan;
  const sourceControls = await reader
    .select()
    .from(controls)
    .where(matchLiveRows(controls, inArray(controls.spaceId, sources.map(source => source.id))))
    .orderBy(sql`rowid`);
  return sources.map(source => ({ ...source, controls: sourceControls.filter(control => control.spaceId === source.id) }));
}
