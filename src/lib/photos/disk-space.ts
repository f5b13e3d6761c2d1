import type { PhotoFiles } from './photo-services';

// Android counts blocks that only the system may use as free, so writes fail well above zero.
const LOW_FREE_BYTE_COUNT = 250_000_000;

export async function isDiskNearlyFull(files: PhotoFiles): Promise<boolean> {
  return await files.getFreeByteCount() < LOW_FREE_BYTE_COUNT;
}
