import type { FileUploader } from '@/lib/photos/http-photo-store';
import type { PhotoFiles } from '@/lib/photos/photo-services';
import { fetchText } from '@/lib/photos/http-photo-store';

/** Stands in for the phone's native upload task. */
export function createFetchUploader({ readBytes }: PhotoFiles): FileUploader {
  return async (url, localUri, options) => fetchText(url, { ...options, method: 'PUT', body: await readBytes(localUri) });
}

export async function fetchBytes(url: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
