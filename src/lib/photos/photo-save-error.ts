type PhotoSaveFailure = 'unreadable' | 'storageFull' | 'parentDeleted' | 'unknown';

export class PhotoSaveError extends Error {
  constructor(readonly failure: PhotoSaveFailure, cause: unknown) {
    super(`photo was not saved (${failure}): ${String(cause)}`, { cause });
    this.name = 'PhotoSaveError';
  }
}
