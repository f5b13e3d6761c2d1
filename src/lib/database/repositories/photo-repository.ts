import type { PhotoCategory } from '@/domain/enums';
import type { FixtureLine, Photo } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import type { RecordStore } from '@/lib/database/record-store';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { findLiveRecord, getLiveRecord, matchLiveRows } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { fixtureLines, photos } from '@/lib/database/record-tables';
import { deleteRecord, insertRecord, updateRecord } from '@/lib/database/record-writes';

type PhotoParentIds = Pick<Photo, 'spaceId' | 'fixtureLineId'>;
type FixtureLineName = Pick<FixtureLine, 'technology' | 'style' | 'location'>;

type NewPhoto = PhotoParentIds & Pick<Photo, 'id' | 'category' | 'width' | 'height' | 'takenAt' | 'localUri'>;
export type ListedPhoto = Photo & { fixtureLine: FixtureLineName | null };
type PhotoParent = { spaceName: string; fixtureLine: FixtureLineName | null };

/** The photos of one line or, when `fixtureLineId` is absent, of a space and all its lines. */
export type PhotoScope = { spaceId: string; fixtureLineId?: string };

/** The space's own photos come first, then each line's, newest line first. Within each group the oldest photo is first. */
export async function listPhotos(reader: Reader, { spaceId, fixtureLineId }: PhotoScope): Promise<ListedPhoto[]> {
  const isInScope = fixtureLineId === undefined ? eq(photos.spaceId, spaceId) : eq(photos.fixtureLineId, fixtureLineId);
  const rows = await reader
    .select({ photo: photos, fixtureLine: { technology: fixtureLines.technology, style: fixtureLines.style, location: fixtureLines.location } })
    .from(photos)
    .leftJoin(fixtureLines, eq(fixtureLines.id, photos.fixtureLineId))
    .where(and(matchLiveRows(photos, isInScope), or(isNull(photos.fixtureLineId), eq(fixtureLines.deleted, false))))
    .orderBy(sql`${fixtureLines.createdAt} desc nulls first`, photos.fixtureLineId, photos.takenAt, photos.id);
  return rows.map(({ photo, fixtureLine }) => ({ ...photo, fixtureLine }));
}

/** Null if the space or the line is deleted. */
export async function findPhotoParent(reader: Reader, { spaceId, fixtureLineId }: PhotoParentIds): Promise<PhotoParent | null> {
  const space = await findLiveRecord(reader, 'space', spaceId);
  const fixtureLine = fixtureLineId === null ? null : await findLiveRecord(reader, 'fixtureLine', fixtureLineId);
  if (space === null || (fixtureLineId !== null && fixtureLine === null)) {
    return null;
  }
  return { spaceName: space.name, fixtureLine };
}

/** The ids of all rows, tombstones included. */
export async function listPhotoIds(reader: Reader): Promise<string[]> {
  const rows = await reader.select({ id: photos.id }).from(photos);
  return rows.map(row => row.id);
}

export function createPhoto(store: RecordStore, photo: NewPhoto): Promise<string> {
  return writeLocalChange(store, async (writer) => {
    const { auditId } = await getLiveRecord(writer.transaction, 'space', photo.spaceId);
    return insertRecord(writer, 'photo', { ...photo, auditId, remotePath: null, uploadState: 'local' });
  });
}

export function updatePhotoCategory(store: RecordStore, { id, category }: { id: string; category: PhotoCategory }): Promise<void> {
  return writeLocalChange(store, writer => updateRecord(writer, 'photo', id, { category }));
}

export function deletePhoto(store: RecordStore, id: string): Promise<void> {
  return writeLocalChange(store, writer => deleteRecord(writer, 'photo', id));
}
