import type { PhotoStore } from './photo-store';

/** One account's photo files. Callers pass file names, because the directory's location changes between launches. */
export type PhotoDirectory = {
  /** The file's current URI, or null if it does not exist. */
  findUri: (fileName: string) => Promise<string | null>;
  /** Moves a temporary file into the directory, replacing any file of that name. */
  addFile: (temporaryUri: string, fileName: string) => Promise<void>;
  /** Succeeds if the file does not exist. */
  removeFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
};

export type PhotoFiles = {
  openDirectory: (ownerId: string) => PhotoDirectory;
  readBytes: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  getFreeByteCount: () => Promise<number>;
  /** Returns the URI of a new temporary file. Rejects unless the status is 2xx. */
  downloadTemporaryFile: (url: string, signal: AbortSignal) => Promise<string>;
  /** Succeeds if the file does not exist. */
  removeTemporaryFile: (uri: string) => Promise<void>;
  /** Removes the temporary files that an interrupted capture or download left behind. */
  removeStaleTemporaryFiles: () => Promise<void>;
};

export type ImageSize = { width: number; height: number };
export type CompressedImage = ImageSize & { uri: string };

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type CameraAccess = {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  openSettings: () => Promise<void>;
};

/** Both functions return the URIs of temporary copies, and an empty array when nothing was picked. */
export type PhotoLibrary = {
  pickImages: () => Promise<string[]>;
  /** The selection of a picker during which Android restarted the app. Each selection is returned once. */
  takePendingImages: () => Promise<string[]>;
};

export type PhotoServices = {
  files: PhotoFiles;
  /** Writes an upright JPEG to a temporary file. Rejects with an `unreadable` `PhotoSaveError` if the source cannot be decoded. */
  compressImage: (sourceUri: string) => Promise<CompressedImage>;
  camera: CameraAccess;
  library: PhotoLibrary;
  /** Null when the build has no photo store URL. Photos then stay on the device. */
  store: PhotoStore | null;
};
