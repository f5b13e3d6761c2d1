import type { CompressedImage } from './photo-services';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { limitImageSize } from './image-size';
import { PhotoSaveError } from './photo-save-error';

const JPEG_QUALITY = 0.8;

/** The manipulator applies the EXIF rotation while it decodes, so the size is read from the decoded image. */
export async function compressImage(sourceUri: string): Promise<CompressedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded camera image takes about 50 MB, too much to leave to the garbage collector.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync().catch((error: unknown) => {
      throw new PhotoSaveError('unreadable', error);
    });
    nativeObjects.push(image);

    const size = limitImageSize(image);
    if (size.width < image.width || size.height < image.height) {
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  }
  finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}
