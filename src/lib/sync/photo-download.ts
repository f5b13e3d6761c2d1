import type { PhotoJobContext } from './photo-job-context';
import type { Photo } from '@/domain/records';
import type { PhotoStore } from '@/lib/photos/photo-store';
import { eq } from 'drizzle-orm';
import { photos } from '@/lib/database/record-tables';
import { isCompleteJpeg } from '@/lib/photos/jpeg';
import { getPhotoFileName, getRemotePath } from '@/lib/photos/photo-paths';
import { PhotoStoreError } from '@/lib/photos/photo-store';
import { sendPhotoRequest } from './photo-request';

export async function downloadPhoto(context: PhotoJobContext, photoStore: PhotoStore, photo: Photo): Promise<void> {
  const { store, services: { files }, directory, ownerId } = context;
  const localUri = getPhotoFileName(photo.id);

  const temporaryUri = await sendPhotoRequest(context, async (signal) => {
    const url = await photoStore.getUrl(getRemotePath(ownerId, photo), signal);
    // The store has just answered, so a failure from here on concerns this file and must not pause the others.
    return files.downloadTemporaryFile(url, signal).catch((error: unknown) => {
      throw new PhotoStoreError('server_error', `download of photo ${photo.id} failed: ${String(error)}`);
    });
  });

  try {
    if (!isCompleteJpeg(await files.readBytes(temporaryUri))) {
      throw new Error(`download of photo ${photo.id} is not a complete JPEG`);
    }
    await directory.addFile(temporaryUri, localUri);
  }
  finally {
    await files.removeTemporaryFile(temporaryUri);
  }
  await store.database.runTransaction('sync', async transaction => transaction.update(photos).set({ localUri }).where(eq(photos.id, photo.id)));
}
