/** Remote storage of photo files. A rejection that is not a `PhotoStoreError` means that the store is unreachable. */
export type PhotoStore = {
  /** Replaces any file at `remotePath`, so a repeated upload leaves one file. */
  upload: (localUri: string, remotePath: string, signal?: AbortSignal) => Promise<{ remotePath: string }>;
  /** A short-lived URL that serves the file without credentials. */
  getUrl: (remotePath: string, signal?: AbortSignal) => Promise<string>;
  /** Succeeds if the file does not exist. */
  remove: (remotePath: string, signal?: AbortSignal) => Promise<void>;
};

export type PhotoStoreFailure = 'refused' | 'server_error' | 'unreachable';

export class PhotoStoreError extends Error {
  constructor(readonly failure: PhotoStoreFailure, message: string) {
    super(message);
    this.name = 'PhotoStoreError';
  }
}
