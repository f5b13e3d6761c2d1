import type { Page } from '@playwright/test';
import { Buffer } from 'node:buffer';

// An APP1 segment whose only EXIF tag is Orientation = 6: the pixels must turn 90° clockwise.
const EXIF_ROTATE_CLOCKWISE = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');

type TestImageOptions = { width: number; height: number; hasExifRotation?: boolean };

/** A JPEG file whose stored pixels are red in the left half and blue in the right half. */
export async function createTestImage(page: Page, { width, height, hasExifRotation = false }: TestImageOptions) {
  const dataUrl = await page.evaluate((size) => {
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d')!;
    for (const [index, color] of ['red', 'blue'].entries()) {
      context.fillStyle = color;
      context.fillRect(index * size.width / 2, 0, size.width / 2, size.height);
    }
    return canvas.toDataURL('image/jpeg');
  }, { width, height });

  const jpeg = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  const buffer = hasExifRotation ? Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATE_CLOCKWISE, jpeg.subarray(2)]) : jpeg;
  return { name: 'image.jpg', mimeType: 'image/jpeg', buffer };
}

/** Decodes a JPEG made from a test image, and returns its size and the color of its top right corner. */
export function inspectTestImage(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const [red = 0] = context.getImageData(bitmap.width - 1, 0, 1, 1).data;
    return { width: bitmap.width, height: bitmap.height, topRightColor: red > 128 ? 'red' : 'blue' };
  }, jpeg.toString('base64'));
}
