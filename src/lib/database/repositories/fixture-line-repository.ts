import type { FixtureLine, Space } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import type { RecordStore } from '@/lib/database/record-store';
import type { NewRecord, RecordChanges } from '@/lib/database/record-writes';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { getLiveRecord, matchLiveRows } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';
import { deleteRecord, insertRecord, undoInsert, updateRecord } from '@/lib/database/record-writes';

export type FixtureLineWithPhotoCount = FixtureLine & { photoCount: number };
export type FixtureLineDetail = { line: FixtureLineWithPhotoCount; space: Space; floorName: string };
export type NewFixtureLine = Omit<NewRecord<'fixtureLine'>, 'auditId'>;
export type FixtureLineChanges = RecordChanges<'fixtureLine'>;

function selectLineWithPhotoCount(reader: Reader) {
  return { ...getTableColumns(fixtureLines), photoCount: reader.$count(photos, matchLiveRows(photos, eq(photos.fixtureLineId, fixtureLines.id))) };
}

/** Newest first, so that a new line appears without scrolling. */
export function listFixtureLines(reader: Reader, spaceId: string): Promise<FixtureLineWithPhotoCount[]> {
  return reader
    .select(selectLineWithPhotoCount(reader))
    .from(fixtureLines)
    .where(matchLiveRows(fixtureLines, eq(fixtureLines.spaceId, spaceId)))
    .orderBy(sql`${fixtureLines.createdAt} desc, ${fixtureLines}.rowid desc`);
}

/** Returns null if the line is deleted. */
export async function findFixtureLineDetail(reader: Reader, id: string): Promise<FixtureLineDetail | null> {
  const [detail] = await reader
    .select({ line: selectLineWithPhotoCount(reader), space: spaces, floorName: floors.name })
    .from(fixtureLines)
    .innerJoin(spaces, eq(spaces.id, fixtureLines.spaceId))
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .where(matchLiveRows(fixtureLines, eq(fixtureLines.id, id)));
  return detail ?? null;
}

/** Returns the id of the line, which stays on the device for the Undo period. */
export function createFixtureLine(store: RecordStore, line: NewFixtureLine): Promise<string> {
  return writeLocalChange(store, async (writer) => {
    const space = await getLiveRecord(writer.transaction, 'space', line.spaceId);
    return insertRecord(writer, 'fixtureLine', { ...line, auditId: space.auditId }, { isUndoable: true });
  });
}

export function undoCreateFixtureLine(store: RecordStore, id: string): Promise<void> {
  return writeLocalChange(store, writer => undoInsert(writer, 'fixtureLine', id));
}

export function updateFixtureLine(store: RecordStore, { id, changes }: { id: string; changes: FixtureLineChanges }): Promise<void> {
  return writeLocalChange(store, writer => updateRecord(writer, 'fixtureLine', id, changes));
}

export function deleteFixtureLine(store: RecordStore, id: string): Promise<void> {
  return writeLocalChange(store, writer => deleteRecord(writer, 'fixtureLine', id));
}
