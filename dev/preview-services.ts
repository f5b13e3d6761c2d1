import type { AppServices } from '@/lib/services/app-services';
import type { TextFile } from '@/lib/services/share-text-file';
import { asyncNoop } from 'es-toolkit';
import { createBrowserPhotoServices } from './fakes/browser-photo-services';

async function downloadTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** The phone's services, with a fake for each one that a browser lacks. */
export function createPreviewServices(phoneServices: AppServices, photoStoreUrl: string): AppServices {
  return {
    ...phoneServices,
    storage: localStorage,
    photos: createBrowserPhotoServices({ baseUrl: photoStoreUrl, getIdToken: phoneServices.auth.getIdToken }),
    shareTextFile: downloadTextFile,
    registerBackgroundSync: asyncNoop,
    unlockOrientation: asyncNoop,
  };
}
