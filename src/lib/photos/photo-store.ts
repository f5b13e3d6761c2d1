/** Remote storage of photo files. Each function rejects with a `PhotoStoreError`. */
export type PhotoStore = {
  /** Replaces any file at `remotePath`, so a repeated upload leaves one file. */
  upload: (localUri: string, remotePath: string, signal?: AbortSignal) => Promise<{ remotePath: string }>;
  /** A short-lived URL that serves the file without credentials. */
  getUrl: (remotePath: string, signal?: AbortSignal) => Promise<string>;
  /** Succeeds if the file does not exist. */
  remove: (remotePath: string, signal?: AbortSignal) => Promise<void>;
};

/** `refused` concerns one request. `unreachable` and `slow` concern the store or the link to it. */
export type PhotoStoreFailure = 'refused' | 'unreachable' | 'slow';

export class PhotoStoreError extends Error {
  constructor(readonly failure: PhotoStoreFailure, message: string) {
    super(message);
    this.name = 'PhotoStoreError';
  }
}
