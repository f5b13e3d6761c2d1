import type { PhotoDirectory, PhotoFiles } from '@/lib/photos/photo-services';
import { fetchBytes } from './fetch-file-transfer';

type Bytes = Uint8Array<ArrayBuffer>;

export type FakePhotoFiles = PhotoFiles & {
  writeTemporaryFile: (bytes: Bytes) => string;
  listTemporaryUris: () => string[];
  /** While the disk is full, a new file keeps only its first half, as a JPEG does on Android. */
  setDiskFull: (isFull: boolean) => void;
  /** Changes the URI of every saved file, as an iOS update does. */
  moveDocumentDirectory: () => void;
};

const CACHE_URI = 'file:///cache/';
const FREE_BYTE_COUNT = 8e9;

/** An in-memory file system. `download` fetches over HTTP unless it is replaced. */
export function createFakePhotoFiles(download: (url: string, signal: AbortSignal) => Promise<Bytes> = fetchBytes): FakePhotoFiles {
  let bytesByUri = new Map<string, Bytes>();
  let documentUri = 'file:///documents/';
  let temporaryFileCount = 0;
  let isDiskFull = false;

  const listUris = (prefix: string) => [...bytesByUri.keys()].filter(uri => uri.startsWith(prefix));

  async function readBytes(uri: string): Promise<Bytes> {
    const bytes = bytesByUri.get(uri);
    if (bytes === undefined) {
      throw new Error(`file ${uri} does not exist`);
    }
    return bytes;
  }

  function writeTemporaryFile(bytes: Bytes): string {
    temporaryFileCount += 1;
    const uri = `${CACHE_URI}${temporaryFileCount}.jpg`;
    bytesByUri.set(uri, isDiskFull ? bytes.slice(0, bytes.length / 2) : bytes);
    return uri;
  }

  function openDirectory(ownerId: string): PhotoDirectory {
    const getUri = (fileName: string) => `${documentUri}${ownerId}/${fileName}`;
    return {
      findUri: async fileName => bytesByUri.has(getUri(fileName)) ? getUri(fileName) : null,
      async addFile(temporaryUri, fileName) {
        const bytes = await readBytes(temporaryUri);
        bytesByUri.set(getUri(fileName), bytes).delete(temporaryUri);
      },
      removeFile: async fileName => void bytesByUri.delete(getUri(fileName)),
      listFileNames: async () => listUris(getUri('')).map(uri => uri.replace(getUri(''), '')),
    };
  }

  return {
    openDirectory,
    readBytes,
    getFreeByteCount: async () => isDiskFull ? 0 : FREE_BYTE_COUNT,
    downloadTemporaryFile: async (url, signal) => writeTemporaryFile(await download(url, signal)),
    removeTemporaryFile: async uri => void bytesByUri.delete(uri),
    removeStaleTemporaryFiles: async () => {},
    writeTemporaryFile,
    listTemporaryUris: () => listUris(CACHE_URI),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    moveDocumentDirectory() {
      const movedUri = documentUri.replace(/\/$/, '-moved/');
      bytesByUri = new Map(Array.from(bytesByUri, ([uri, bytes]) => [uri.replace(documentUri, movedUri), bytes]));
      documentUri = movedUri;
    },
  };
}
