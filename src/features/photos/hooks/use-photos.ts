import type { ListedPhoto, PhotoScope } from '@/lib/database/repositories/photo-repository';
import type { PhotoTarget } from '@/lib/navigation/routes';
import { useEffect } from 'react';
import { fixtureLines, photos, spaces } from '@/lib/database/record-tables';
import { findPhotoParent, listPhotos } from '@/lib/database/repositories/photo-repository';
import { useAccountPhotos } from '@/lib/photos/account-photos-context';
import { useStoreQuery } from '@/lib/query/use-store-query';

/** `fileUri` is null while the file is not on this device. */
export type ShownPhoto = ListedPhoto & { fileUri: string | null };

const photoKeys = {
  list: ({ spaceId, fixtureLineId }: PhotoScope) => ['photos', 'list', spaceId, fixtureLineId],
  parent: ({ spaceId, fixtureLineId }: PhotoTarget) => ['photos', 'parent', spaceId, fixtureLineId],
};

/** Also downloads the space's photos that another device took. */
export function usePhotos(scope: PhotoScope) {
  const { findFileUri, transfer } = useAccountPhotos();
  const { spaceId } = scope;
  useEffect(() => transfer.requestDownloads(spaceId), [transfer, spaceId]);

  return useStoreQuery<ShownPhoto[]>({
    queryKey: photoKeys.list(scope),
    tables: [photos, fixtureLines],
    async read(reader) {
      const listedPhotos = await listPhotos(reader, scope);
      return Promise.all(listedPhotos.map(async photo => ({ ...photo, fileUri: await findFileUri(photo.id) })));
    },
  });
}

export function usePhotoParent(target: PhotoTarget) {
  return useStoreQuery({ queryKey: photoKeys.parent(target), tables: [spaces, fixtureLines], read: reader => findPhotoParent(reader, target) });
}
