import type { PhotoJobContext, PhotoTransferDependencies } from './photo-job-context';
import type { Photo } from '@/domain/records';
import { matchItemsAwaitingUpload } from '@/lib/database/outbox';
import { isDiskNearlyFull } from '@/lib/photos/disk-space';
import { createPhotoBackoff } from './photo-backoff';
import { purgePhoto } from './photo-cleanup';
import { downloadPhoto } from './photo-download';
import { findDownloadInDraftAudits, findDownloadInSpaces, findDueUpload, findRemovablePhoto } from './photo-queues';
import { getFailureCause } from './photo-request';
import { uploadPhoto } from './photo-upload';
import { getNextDueDelayMs, skipBackoff } from './retry-policy';

export type PhotoJob = {
  photoId: string;
  isUpload: boolean;
  /** Resolves with whether the job succeeded, and never rejects. A failure starts a backoff. */
  run: (context: PhotoJobContext) => Promise<boolean>;
};

/** Decides which upload, removal or download is next, and when a failed one is due again. */
export function createPhotoJobQueue({ store: { database, clock }, services: { files, store: photoStore }, onError }: PhotoTransferDependencies) {
  const { reader } = database;
  const backoff = createPhotoBackoff(clock);
  const openedSpaceIds = new Set<string>();

  function handleJobError(photoId: string, error: unknown): false {
    const cause = getFailureCause(error);
    if (cause !== null) {
      backoff.recordFailure(photoId, cause);
    }
    if (cause === 'other') {
      onError(error);
    }
    return false;
  }

  function createUploadJob({ id }: Photo, upload: PhotoJob['run']): PhotoJob {
    return { photoId: id, isUpload: true, run: context => upload(context).catch(error => handleJobError(id, error)) };
  }

  function createJob({ id }: Photo, work: (context: PhotoJobContext) => Promise<void>): PhotoJob {
    function handleSuccess(): true {
      backoff.recordSuccess(id);
      return true;
    }
    return { photoId: id, isUpload: false, run: context => work(context).then(handleSuccess, error => handleJobError(id, error)) };
  }

  /** Background downloads leave the last free space to the auditor's own counts and photos. */
  async function findDownload(excludedIds: string[]): Promise<Photo | undefined> {
    return await findDownloadInSpaces(reader, [...openedSpaceIds], excludedIds)
      ?? (await isDiskNearlyFull(files) ? undefined : findDownloadInDraftAudits(reader, excludedIds));
  }

  /** Uploads go first, because until then the device holds the only copy. A photo never has two jobs at once. */
  async function findNextJob(runningPhotoIds: string[]): Promise<PhotoJob | undefined> {
    const excludedIds = [...runningPhotoIds, ...backoff.listWaitingPhotoIds()];
    const upload = photoStore && await findDueUpload(reader, clock.getTimeMs(), excludedIds);
    if (upload) {
      return createUploadJob(upload, context => uploadPhoto(context, photoStore, upload));
    }
    if (backoff.isStoreWaiting()) {
      return undefined;
    }
    const tombstone = await findRemovablePhoto(reader, photoStore !== null, excludedIds);
    if (tombstone) {
      return createJob(tombstone, context => purgePhoto(context, tombstone));
    }
    const download = photoStore && await findDownload(excludedIds);
    return download ? createJob(download, context => downloadPhoto(context, photoStore, download)) : undefined;
  }

  return {
    findNextJob,
    addOpenedSpace: (spaceId: string) => void openedSpaceIds.add(spaceId),
    /** The time until the next backoff ends, or Infinity if none is running. */
    async getNextDueDelayMs(): Promise<number> {
      const uploadDelayMs = await getNextDueDelayMs(reader, matchItemsAwaitingUpload(), clock.getTimeMs());
      return Math.min(uploadDelayMs ?? Infinity, ...backoff.listDelaysMs());
    },
    async skipBackoff(): Promise<void> {
      backoff.clear();
      await database.runTransaction('sync', transaction => skipBackoff(transaction, clock.getTimeMs()));
    },
  };
}
