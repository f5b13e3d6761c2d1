import type { PhotoDirectory, PhotoServices } from './photo-services';
import type { Photo } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit';
import { formatTimestamp } from '@/lib/clock';
import { RecordNotFoundError } from '@/lib/database/record-reads';
import { createPhoto, listPhotoIds } from '@/lib/database/repositories/photo-repository';
import { isDiskNearlyFull } from './disk-space';
import { isCompleteJpeg } from './jpeg';
import { getPhotoFileName } from './photo-paths';
import { PhotoSaveError } from './photo-save-error';

/** Where a new photo is filed. */
export type PhotoDestination = Pick<Photo, 'spaceId' | 'fixtureLineId' | 'category'>;

/** Resolves with the URIs of temporary image files, which the saver then owns and removes. */
export type ImageSource = () => Promise<string[]>;

export type SaveResult = { savedIds: string[]; errors: PhotoSaveError[] };

export type PhotoSaver = {
  /** Saves each image of `source` as a photo. One that fails leaves no record and no file, and does not stop the others. */
  savePhotos: (source: ImageSource, destination: PhotoDestination) => Promise<SaveResult>;
  /** Removes the files that a crash left without a row. */
  removeOrphanedFiles: () => Promise<void>;
};

type PhotoSaverOptions = { store: RecordStore; services: PhotoServices; directory: PhotoDirectory };

export function createPhotoSaver({ store, services, directory }: PhotoSaverOptions): PhotoSaver {
  const { files, compressImage } = services;
  // One image is decoded at a time, and the orphan search never sees a file whose row is still being written.
  const mutex = new Mutex();

  async function createSaveError(error: unknown): Promise<PhotoSaveError> {
    if (error instanceof RecordNotFoundError) {
      return new PhotoSaveError('parentDeleted', error);
    }
    if (error instanceof PhotoSaveError) {
      return error;
    }
    return new PhotoSaveError(await isDiskNearlyFull(files) ? 'storageFull' : 'unknown', error);
  }

  async function savePhoto(sourceUri: string, destination: PhotoDestination): Promise<string> {
    const id = store.createId();
    const localUri = getPhotoFileName(id);
    const temporaryUris = [sourceUri];
    try {
      const { uri, width, height } = await compressImage(sourceUri);
      temporaryUris.push(uri);
      // On a full disk Android's encoder reports success and leaves a truncated file.
      if (!isCompleteJpeg(await files.readBytes(uri))) {
        throw new Error(`compressed file ${uri} is truncated`);
      }
      await directory.addFile(uri, localUri);
      return await createPhoto(store, { ...destination, id, localUri, width, height, takenAt: formatTimestamp(store.clock.getTimeMs()) });
    }
    catch (error) {
      await directory.removeFile(localUri);
      throw error;
    }
    finally {
      // A cache file that cannot be removed must not turn a saved photo into a failure.
      await Promise.allSettled(temporaryUris.map(files.removeTemporaryFile));
    }
  }

  return {
    async savePhotos(source, destination) {
      const result: SaveResult = { savedIds: [], errors: [] };
      const addError = async (error: unknown) => void result.errors.push(await createSaveError(error));
      for (const sourceUri of await source().catch(addError) ?? []) {
        await mutex.runExclusive(() => savePhoto(sourceUri, destination)).then(id => result.savedIds.push(id), addError);
      }
      return result;
    },
    removeOrphanedFiles: () => mutex.runExclusive(async () => {
      const fileNames = await directory.listFileNames();
      const photoIds = await listPhotoIds(store.database.reader);
      await Promise.all(difference(fileNames, photoIds.map(getPhotoFileName)).map(directory.removeFile));
      await files.removeStaleTemporaryFiles();
    }),
  };
}
