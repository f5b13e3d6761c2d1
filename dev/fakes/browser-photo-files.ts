import type { PhotoDirectory, PhotoFiles } from '@/lib/photos/photo-services';
import { fetchBytes } from './fetch-file-transfer';

function createObjectUrl(content: BlobPart): string {
  return URL.createObjectURL(new Blob([content], { type: 'image/jpeg' }));
}

function openDirectory(ownerId: string): PhotoDirectory {
  const openCache = () => caches.open(`photos/${ownerId}`);
  const objectUrls = new Map<string, string>();

  return {
    async findUri(fileName) {
      const response = await (await openCache()).match(`/${fileName}`);
      if (response === undefined) {
        return null;
      }
      const objectUrl = objectUrls.get(fileName) ?? createObjectUrl(await response.blob());
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    async addFile(temporaryUri, fileName) {
      await (await openCache()).put(`/${fileName}`, new Response(await fetchBytes(temporaryUri)));
      objectUrls.delete(fileName);
    },
    async removeFile(fileName) {
      await (await openCache()).delete(`/${fileName}`);
    },
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map(request => new URL(request.url).pathname.slice(1));
    },
  };
}

/** Keeps photos in Cache Storage, which survives a reload. Temporary files are object URLs, which end with the page. */
export const browserPhotoFiles: PhotoFiles = {
  openDirectory,
  readBytes: fetchBytes,
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  downloadTemporaryFile: async (url, signal) => createObjectUrl(await fetchBytes(url, signal)),
  removeTemporaryFile: async uri => URL.revokeObjectURL(uri),
  removeStaleTemporaryFiles: async () => {},
};
