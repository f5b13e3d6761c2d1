import type { PhotoDirectory, PhotoFiles } from './photo-services';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { parsePathSegment } from './photo-paths';

const DOWNLOAD_DIRECTORY_NAME = 'PhotoDownloads';
// The first three are where expo-camera, expo-image-picker and expo-image-manipulator write.
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', DOWNLOAD_DIRECTORY_NAME];
const STALE_FILE_AGE_MS = 60 * 60 * 1000;

function listFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter(entry => entry instanceof File) : [];
}

function removeFile(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

function createDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function openDirectory(ownerId: string): PhotoDirectory {
  const directory = new Directory(Paths.document, 'photos', parsePathSegment(ownerId));
  return {
    async findUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    addFile: async (temporaryUri, fileName) => new File(temporaryUri).move(new File(createDirectory(directory), fileName), { overwrite: true }),
    removeFile: async fileName => removeFile(new File(directory, fileName)),
    listFileNames: async () => listFiles(directory).map(file => file.name),
  };
}

async function downloadTemporaryFile(url: string, signal: AbortSignal): Promise<string> {
  const file = new File(createDirectory(new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME)), `${randomUUID()}.jpg`);
  try {
    await File.downloadFileAsync(url, file, { signal });
    return file.uri;
  }
  catch (error) {
    // Android streams into the destination, so a failed download leaves a partial file.
    removeFile(file);
    throw error;
  }
}

async function removeStaleTemporaryFiles(): Promise<void> {
  const staleTimeMs = Date.now() - STALE_FILE_AGE_MS;
  TEMPORARY_DIRECTORY_NAMES
    .flatMap(name => listFiles(new Directory(Paths.cache, name)))
    .filter(file => (file.lastModified ?? 0) < staleTimeMs)
    .forEach(removeFile);
}

export const phonePhotoFiles: PhotoFiles = {
  openDirectory,
  readBytes: async uri => new File(uri).bytes(),
  getFreeByteCount: async () => Paths.availableDiskSpace,
  downloadTemporaryFile,
  removeTemporaryFile: async uri => removeFile(new File(uri)),
  removeStaleTemporaryFiles,
};
