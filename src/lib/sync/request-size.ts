export const MAX_BATCH_SIZE = 200;
export const MAX_PAGE_SIZE = 500;

export function halveSize(size: number): number {
  return Math.max(1, Math.floor(size / 2));
}

/**
 * Doubles `size` only if the request that succeeded was full. Otherwise a small request would undo
 * each halving, and a slow link would repeat the same timeout forever.
 */
export function getSizeAfterSuccess(size: number, documentCount: number, maxSize: number): number {
  return documentCount < size ? size : Math.min(size * 2, maxSize);
}
