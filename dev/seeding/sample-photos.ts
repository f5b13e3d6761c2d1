import type { PhotoCategory } from '@/domain/enums';
import type { RecordStore } from '@/lib/database/record-store';
import type { PhotoStore } from '@/lib/photos/photo-store';
import path from 'node:path';
import { isNull } from 'drizzle-orm';
import { matchLiveRows } from '@/lib/database/record-reads';
import { writeLocalChange } from '@/lib/database/record-store';
import { photos } from '@/lib/database/record-tables';
import { updateRecord } from '@/lib/database/record-writes';
import { getRemotePath } from '@/lib/photos/photo-paths';

const SAMPLE_PHOTO_SIZE = { width: 1024, height: 768 };

export function getSamplePhotoPath(category: PhotoCategory): string {
  return path.join(__dirname, 'photos', `${category}.jpg`);
}

/** Gives each photo record that has no remote file the drawing for its category. */
export async function uploadSamplePhotos(store: RecordStore, photoStore: PhotoStore, ownerId: string): Promise<void> {
  const unsentPhotos = await store.database.reader.select().from(photos).where(matchLiveRows(photos, isNull(photos.remotePath)));
  for (const photo of unsentPhotos) {
    const { remotePath } = await photoStore.upload(getSamplePhotoPath(photo.category), getRemotePath(ownerId, photo));
    await writeLocalChange(store, writer => updateRecord(writer, 'photo', photo.id, { remotePath, ...SAMPLE_PHOTO_SIZE }));
  }
}
