import type { FileUploader, PhotoStoreSettings } from './http-photo-store';
import type { PhotoServices } from './photo-services';
import { File } from 'expo-file-system';
import { cameraAccess } from './camera-access';
import { compressImage } from './compress-image';
import { createHttpPhotoStore } from './http-photo-store';
import { phonePhotoFiles } from './phone-photo-files';
import { photoLibrary } from './photo-library';

// The native task streams from disk. An iOS background session would outlive the process, and could then land after the photo's removal.
const uploadFile: FileUploader = (url, localUri, { headers, signal }) =>
  new File(localUri).upload(url, { httpMethod: 'PUT', sessionType: 'foreground', headers, signal });

export function createPhonePhotoServices(settings: PhotoStoreSettings): PhotoServices {
  return {
    files: phonePhotoFiles,
    compressImage,
    camera: cameraAccess,
    library: photoLibrary,
    store: createHttpPhotoStore(settings, uploadFile),
  };
}
