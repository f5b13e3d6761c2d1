import type { LibraryImport } from './library-import';
import type { PhotoSaver } from './photo-saver';
import type { CameraAccess, PhotoServices } from './photo-services';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { PhotoTransferDependencies } from '@/lib/sync/photo-job-context';
import type { PhotoTransfer } from '@/lib/sync/photo-transfer';
import { createPhotoTransfer } from '@/lib/sync/photo-transfer';
import { systemScheduler } from '@/lib/sync/scheduler';
import { createLibraryImport } from './library-import';
import { getPhotoFileName } from './photo-paths';
import { createPhotoSaver } from './photo-saver';

type AccountPhotosOptions
  = Pick<PhotoTransferDependencies, 'store' | 'ownerId' | 'network' | 'isOwnerSignedIn'>
    & Partial<Pick<PhotoTransferDependencies, 'scheduler' | 'onError'>>
    & { services: PhotoServices; storage: KeyValueStorage };

export type AccountPhotos = LibraryImport & Pick<PhotoSaver, 'savePhotos'> & {
  camera: CameraAccess;
  transfer: PhotoTransfer;
  /** The current URI of a photo's file, or null if it is not on this device. */
  findFileUri: (photoId: string) => Promise<string | null>;
};

/** Create one for each account in the process, and share it with the background task. */
export function createAccountPhotos({ scheduler = systemScheduler, onError = console.error, ...options }: AccountPhotosOptions): AccountPhotos {
  const { store, ownerId, services, storage } = options;
  const directory = services.files.openDirectory(ownerId);
  const saver = createPhotoSaver({ store, services, directory });
  const transfer = createPhotoTransfer({ ...options, directory, scheduler, onError });

  return {
    ...createLibraryImport({ ownerId, library: services.library, storage, saver }),
    savePhotos: saver.savePhotos,
    camera: services.camera,
    findFileUri: photoId => directory.findUri(getPhotoFileName(photoId)),
    transfer: {
      ...transfer,
      start() {
        saver.removeOrphanedFiles().catch(onError);
        transfer.start();
      },
    },
  };
}
