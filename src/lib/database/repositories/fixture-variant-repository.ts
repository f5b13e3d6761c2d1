import type { FixtureTypeFields, FixtureVariant } from '@/domain/fixture-type';
import type { Reader } from '@/lib/database/database';
import type { RecordStore } from '@/lib/database/record-store';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { TYPE_FIELDS, VARIANT_FIELDS } from '@/domain/fixture-type';
import { fixtureLineSchema } from '@/domain/records';
import { matchLiveRows } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { fixtureLines } from '@/lib/database/record-tables';
import { updateMatchingRecords } from '@/lib/database/record-writes';

/** An audit's lines that have one type and one wattage. */
export type LineGroup = FixtureTypeFields & { auditId: string; wattsPerFixture: number };

const LINE_GROUP_FIELDS = ['auditId', ...TYPE_FIELDS, 'wattsPerFixture'] as const;

function joinVariantColumns(formatColumn: (name: string) => string) {
  return sql.raw(VARIANT_FIELDS.map(formatColumn).join(', '));
}

/**
 * The variants in use in an audit, most recently added first.
 *
 * GROUP BY would read every line of the audit after each write. This query is a loose index scan: from the
 * newest line of one variant it seeks the newest line of the next, so its cost follows the variant count.
 * Comparing `createdAt` with '' makes the seek skip all lines of the previous variant. The unary plus removes
 * column affinity, which would limit the seek to the text columns.
 */
export function listUsedVariants(reader: Reader, auditId: string): Promise<FixtureVariant[]> {
  const liveRowIds = sql`select rowid from fixtureLines where auditId = ${auditId} and deleted = 0`;
  const lastInIndex = sql`order by ${joinVariantColumns(name => `${name} desc`)}, createdAt desc limit 1`;
  const isBeforePrevious = sql`(${joinVariantColumns(name => name)}, createdAt) < (${joinVariantColumns(name => `+previous.${name}`)}, '')`;
  const newestRowIds = sql`
    with recursive newest(lineRowId) as (
      select (${liveRowIds} ${lastInIndex})
      union all
      select (${liveRowIds} and ${isBeforePrevious} ${lastInIndex})
      from newest join fixtureLines as previous on previous.rowid = newest.lineRowId
    )
    select lineRowId from newest`;

  return reader
    .select(pick(getTableColumns(fixtureLines), VARIANT_FIELDS))
    .from(fixtureLines)
    .where(sql`rowid in (${newestRowIds})`)
    .orderBy(sql`createdAt desc, rowid desc`);
}

function matchLineGroup(group: LineGroup) {
  return sql.join(LINE_GROUP_FIELDS.map(field => eq(fixtureLines[field], group[field])), sql` and `);
}

export async function countGroupLines(reader: Reader, group: LineGroup): Promise<number> {
  return reader.$count(fixtureLines, matchLiveRows(fixtureLines, matchLineGroup(group)));
}

export function correctGroupWatts(store: RecordStore, { group, watts }: { group: LineGroup; watts: number }): Promise<void> {
  return writeLocalChange(store, writer =>
    updateMatchingRecords(writer, 'fixtureLine', matchLineGroup(group), { wattsPerFixture: fixtureLineSchema.shape.wattsPerFixture.parse(watts) }));
}
