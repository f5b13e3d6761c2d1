// Partial indexes, one for each queue of the photo transfer. They are empty when no work is waiting.
export const photoTransferIndexesMigration = [
  'CREATE INDEX photosToUpload ON photos (takenAt) WHERE remotePath IS NULL AND deleted = 0',
  'CREATE INDEX photosToDownload ON photos (spaceId, takenAt) WHERE localUri IS NULL AND deleted = 0',
  'CREATE INDEX photoTombstones ON photos (id) WHERE deleted = 1',
];
