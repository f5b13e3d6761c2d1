import type { PhotoJobContext } from './photo-job-context';
import type { UploadState } from '@/domain/enums';
import type { Photo } from '@/domain/records';
import type { Transaction } from '@/lib/database/database';
import type { FailureCause } from '@/lib/database/sync-tables';
import type { PhotoStore } from '@/lib/photos/photo-store';
import { and, eq, gte, inArray, ne, or, sql } from 'drizzle-orm';
import { matchItemsAwaitingUpload } from '@/lib/database/outbox';
import { matchLiveRows } from '@/lib/database/record-reads';
import { photos } from '@/lib/database/record-tables';
import { outboxItems } from '@/lib/database/sync-tables';
import { getPhotoFileName, getRemotePath } from '@/lib/photos/photo-paths';
import { getFailureCause, sendPhotoRequest } from './photo-request';
import { clearFailures, matchDueItems, MAX_ATTEMPTS, recordFailure } from './retry-policy';

async function setUploadState(transaction: Transaction, photoId: string, uploadState: UploadState): Promise<void> {
  await transaction.update(photos).set({ uploadState }).where(eq(photos.id, photoId));
}

/** Setting `remotePath` releases the photo's outbox item to the record engine. A tombstone stays as it was sent. */
async function recordUploadSuccess(transaction: Transaction, photoId: string, remotePath: string): Promise<void> {
  await clearFailures(transaction, and(eq(outboxItems.recordId, photoId), matchItemsAwaitingUpload()));
  await transaction.update(photos).set({ remotePath, uploadState: 'uploaded' }).where(matchLiveRows(photos, eq(photos.id, photoId)));
}

/** An unreachable store fails every waiting photo at once, so a long queue does not send each file in vain. */
async function recordUploadFailure(transaction: Transaction, photoId: string, cause: FailureCause, timeMs: number): Promise<void> {
  const waitingIds = transaction.select({ id: photos.id }).from(photos).where(ne(photos.uploadState, 'uploading'));
  const isAlsoFailing = cause === 'unreachable' ? and(matchDueItems(timeMs), inArray(outboxItems.recordId, waitingIds)) : undefined;
  const where = sql`(${matchItemsAwaitingUpload()} and ${or(eq(outboxItems.recordId, photoId), isAlsoFailing)})`;
  await recordFailure(transaction, { where, cause, timeMs });

  // A weak signal is normal on site, so only a refusal or a fault on the device shows as an error before the last attempt.
  await setUploadState(transaction, photoId, cause === 'refused' || cause === 'other' ? 'error' : 'local');
  const exhaustedIds = transaction.select({ id: outboxItems.recordId }).from(outboxItems).where(and(matchItemsAwaitingUpload(), gte(outboxItems.attempts, MAX_ATTEMPTS)));
  await transaction.update(photos).set({ uploadState: 'error' }).where(and(eq(photos.uploadState, 'local'), inArray(photos.id, exhaustedIds)));
}

/** Resolves with whether the file was uploaded. A failure is recorded on the photo's outbox item. */
export async function uploadPhoto(context: PhotoJobContext, photoStore: PhotoStore, photo: Photo): Promise<boolean> {
  const { store: { database, clock }, directory, ownerId } = context;
  const remotePath = getRemotePath(ownerId, photo);
  await database.runTransaction('sync', transaction => setUploadState(transaction, photo.id, 'uploading'));
  try {
    const localUri = await directory.findUri(getPhotoFileName(photo.id));
    if (localUri === null) {
      throw new Error(`file of photo ${photo.id} does not exist`);
    }
    await sendPhotoRequest(context, signal => photoStore.upload(localUri, remotePath, signal));
    await database.runTransaction('sync', transaction => recordUploadSuccess(transaction, photo.id, remotePath));
    return true;
  }
  catch (error) {
    const cause = getFailureCause(error);
    await database.runTransaction('sync', transaction => cause === null
      ? setUploadState(transaction, photo.id, 'local')
      : recordUploadFailure(transaction, photo.id, cause, clock.getTimeMs()));
    return false;
  }
}
