import type { PhotoDestination, PhotoSaver, SaveResult } from './photo-saver';
import type { PhotoLibrary } from './photo-services';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

export type LibraryImport = {
  importFromLibrary: (destination: PhotoDestination) => Promise<SaveResult>;
  /** Saves the selection of a picker during which Android restarted the app, to the destination that opened it. */
  importPendingSelection: () => Promise<SaveResult>;
};

type LibraryImportOptions = { ownerId: string; library: PhotoLibrary; storage: KeyValueStorage; saver: PhotoSaver };
type OpenPicker = { ownerId: string; destination: PhotoDestination };

// One key for the device, because Android holds one pending selection: the latest picker's.
const OPEN_PICKER_KEY = 'openPhotoPicker';

export function createLibraryImport({ ownerId, library, storage, saver }: LibraryImportOptions): LibraryImport {
  return {
    importFromLibrary: destination => saver.savePhotos(async () => {
      storage.setItem(OPEN_PICKER_KEY, JSON.stringify({ ownerId, destination } satisfies OpenPicker));
      return library.pickImages().finally(() => storage.removeItem(OPEN_PICKER_KEY));
    }, destination),

    // The key stays, because Android can deliver the selection after a first call. The next picker overwrites it.
    async importPendingSelection() {
      const openPicker = JSON.parse(storage.getItem(OPEN_PICKER_KEY) ?? 'null') as OpenPicker | null;
      if (openPicker?.ownerId !== ownerId) {
        return { savedIds: [], errors: [] };
      }
      return saver.savePhotos(library.takePendingImages, openPicker.destination);
    },
  };
}
