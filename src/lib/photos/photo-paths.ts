import type { Photo } from '@/domain/records';

type PhotoIds = Pick<Photo, 'id' | 'auditId' | 'spaceId'>;

const PATH_SEGMENT_PATTERN = /^[\w-]+$/;

/** Ids can come from another device, so each is checked before it becomes part of a path. */
export function parsePathSegment(segment: string): string {
  if (!PATH_SEGMENT_PATTERN.test(segment)) {
    throw new Error(`path segment must match ${PATH_SEGMENT_PATTERN}, received ${JSON.stringify(segment)}`);
  }
  return segment;
}

export function getPhotoFileName(photoId: string): string {
  return `${parsePathSegment(photoId)}.jpg`;
}

/** Derived from the ids and never read from a record, so a pulled `remotePath` cannot address another photo's file. */
export function getRemotePath(ownerId: string, photo: PhotoIds): string {
  return [...[ownerId, photo.auditId, photo.spaceId].map(parsePathSegment), getPhotoFileName(photo.id)].join('/');
}
