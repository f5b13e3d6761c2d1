import type { PhotoJobContext, PhotoTransferDependencies } from './photo-job-context';
import type { Photo } from '@/domain/records';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { photos } from '@/lib/database/record-tables';
import { getPhotoFileName, getRemotePath } from '@/lib/photos/photo-paths';
import { sendPhotoRequest } from './photo-request';

/** Removes a tombstone's file from the store and the device, and then its row, which is what makes a failed removal repeat. */
export async function purgePhoto(context: PhotoJobContext, photo: Photo): Promise<void> {
  const { store, services: { store: photoStore }, directory, ownerId } = context;
  // Also without a `remotePath`: an upload can reach the store and lose its reply.
  if (photoStore !== null) {
    await sendPhotoRequest(context, signal => photoStore.remove(getRemotePath(ownerId, photo), signal));
  }
  await directory.removeFile(getPhotoFileName(photo.id));
  await store.database.runTransaction('sync', async transaction => transaction.delete(photos).where(eq(photos.id, photo.id)));
}

/** Requeues the uploads that the last process left running, and the downloads of uploaded photos whose file is gone. */
export async function recoverPhotoRows({ store: { database }, directory }: PhotoTransferDependencies): Promise<void> {
  const uploadedRows = await database.reader.select({ id: photos.id }).from(photos).where(and(isNotNull(photos.remotePath), isNotNull(photos.localUri)));
  const fileNames = new Set(await directory.listFileNames());
  const missingIds = uploadedRows.map(row => row.id).filter(id => !fileNames.has(getPhotoFileName(id)));

  await database.runTransaction('sync', async (transaction) => {
    await transaction.update(photos).set({ uploadState: 'local' }).where(eq(photos.uploadState, 'uploading'));
    await transaction.update(photos).set({ localUri: null }).where(inArray(photos.id, missingIds));
  });
}
