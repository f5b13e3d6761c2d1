import type { PhotoStoreSettings } from '@/lib/photos/http-photo-store';
import type { PhotoServices } from '@/lib/photos/photo-services';
import { cameraAccess } from '@/lib/photos/camera-access';
import { compressImage } from '@/lib/photos/compress-image';
import { createHttpPhotoStore } from '@/lib/photos/http-photo-store';
import { photoLibrary } from '@/lib/photos/photo-library';
import { browserPhotoFiles } from './browser-photo-files';
import { createFetchUploader } from './fetch-file-transfer';

async function explainCameraSettings(): Promise<void> {
  console.warn('On a phone, this opens the system settings. In the preview, allow the camera in the browser’s site settings.');
}

/** The phone's services, except for the file system and the system settings, which a browser lacks. */
export function createBrowserPhotoServices(settings: PhotoStoreSettings): PhotoServices {
  return {
    files: browserPhotoFiles,
    compressImage,
    camera: { ...cameraAccess, openSettings: explainCameraSettings },
    library: photoLibrary,
    store: createHttpPhotoStore(settings, createFetchUploader(browserPhotoFiles)),
  };
}
