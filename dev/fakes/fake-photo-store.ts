import type { PhotoStoreMode } from './photo-store-mode';
import type { PhotoFiles } from '@/lib/photos/photo-services';
import type { PhotoStore } from '@/lib/photos/photo-store';
import { PhotoStoreError } from '@/lib/photos/photo-store';

type Bytes = Uint8Array<ArrayBuffer>;

/** The server side of an in-memory store. Several fake devices can share one. */
export type FakePhotoStore = {
  bytesByPath: Map<string, Bytes>;
  /** One entry for each request, such as `upload <remotePath>`, added when it arrives. */
  requests: string[];
  /** `delay` holds each request until the mode changes. */
  setMode: (mode: PhotoStoreMode) => void;
  createClient: (files: Pick<PhotoFiles, 'readBytes'>) => PhotoStore;
  download: (url: string) => Promise<Bytes>;
};

const URL_PREFIX = 'fake-store://';

export function createFakePhotoStore(): FakePhotoStore {
  const bytesByPath = new Map<string, Bytes>();
  const requests: string[] = [];
  const delayedRequests: (() => void)[] = [];
  let mode: PhotoStoreMode = 'succeed';

  async function admitRequest(description: string, signal?: AbortSignal): Promise<void> {
    requests.push(description);
    if (mode === 'delay') {
      await new Promise<void>(resolve => delayedRequests.push(resolve));
    }
    if (signal?.aborted) {
      throw new Error(`${description} was aborted`);
    }
    if (mode === 'unreachable' || mode === 'refuse') {
      throw new PhotoStoreError(mode === 'refuse' ? 'refused' : mode, `${description} failed in mode ${mode}`);
    }
  }

  function getBytes(remotePath: string): Bytes {
    const bytes = bytesByPath.get(remotePath);
    if (bytes === undefined) {
      throw new PhotoStoreError('refused', `file ${remotePath} does not exist`);
    }
    return bytes;
  }

  return {
    bytesByPath,
    requests,
    setMode(nextMode) {
      mode = nextMode;
      delayedRequests.splice(0).forEach(resume => resume());
    },
    createClient: ({ readBytes }) => ({
      async upload(localUri, remotePath, signal) {
        const bytes = await readBytes(localUri);
        await admitRequest(`upload ${remotePath}`, signal);
        bytesByPath.set(remotePath, bytes);
        return { remotePath };
      },
      async getUrl(remotePath, signal) {
        await admitRequest(`getUrl ${remotePath}`, signal);
        getBytes(remotePath);
        return `${URL_PREFIX}${remotePath}`;
      },
      async remove(remotePath, signal) {
        await admitRequest(`remove ${remotePath}`, signal);
        bytesByPath.delete(remotePath);
      },
    }),
    download: async url => getBytes(url.replace(URL_PREFIX, '')),
  };
}
