import type { ImagePickerResult } from 'expo-image-picker';
import type { PhotoLibrary } from './photo-services';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const SELECTION_LIMIT = 20;

function getAssetUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(asset => asset.uri) ?? [];
}

/** The system picker runs outside the app, so it needs no permission. */
export const photoLibrary: PhotoLibrary = {
  async pickImages() {
    return getAssetUris(await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: SELECTION_LIMIT,
      // Any lower value makes the picker encode the image a second time.
      quality: 1,
    }));
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    if (result !== null && 'code' in result) {
      throw new Error(`pending picker result failed with code ${result.code}: ${result.message}`);
    }
    return result === null ? [] : getAssetUris(result);
  },
};
