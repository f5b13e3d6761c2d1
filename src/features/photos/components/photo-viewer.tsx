import type { ShownPhoto } from '@/features/photos/hooks/use-photos';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/screen-header';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirm } from '@/components/ui/use-confirm';
import { getParentLabel } from '@/features/photos/get-parent-label';
import { usePhotoParent } from '@/features/photos/hooks/use-photos';
import { getPhotoStatus } from '@/features/photos/photo-status';
import { deletePhoto, updatePhotoCategory } from '@/lib/database/repositories/photo-repository';
import { useAccountPhotos } from '@/lib/photos/account-photos-context';
import { useStoreMutation } from '@/lib/query/use-store-mutation';
import { CategoryPicker } from './category-picker';
import { MediaLayout } from './media-layout';
import { PhotoPager } from './photo-pager';
import { ViewerActions } from './viewer-actions';

type PhotoViewerProps = { photos: ShownPhoto[]; photo: ShownPhoto; onIndexChange: (index: number) => void; onBack: () => void };

export function PhotoViewer({ photos, photo, onIndexChange, onBack }: PhotoViewerProps) {
  const { t } = useTranslation(['photos', 'common']);
  const confirm = useConfirm();
  const { transfer } = useAccountPhotos();
  const spaceName = usePhotoParent({ spaceId: photo.spaceId, fixtureLineId: null }).data?.spaceName;
  const categoryMutation = useStoreMutation(updatePhotoCategory);
  const deleteMutation = useStoreMutation(deletePhoto);
  const index = photos.indexOf(photo);

  async function confirmDelete(): Promise<void> {
    if (await confirm({ title: t('viewer.deleteTitle'), message: t('viewer.deleteMessage'), confirmLabel: t('common:delete') })) {
      deleteMutation.mutate(photo.id);
    }
  }

  return (
    <MediaLayout
      header={(
        <ScreenHeader
          title={t('viewer.position', { position: index + 1, totalCount: photos.length })}
          subtitle={getParentLabel(photo.fixtureLine, spaceName)}
          onBack={onBack}
          trailing={<IconButton icon="trash-can-outline" label={t('viewer.delete')} onPress={confirmDelete} />}
        />
      )}
      media={<PhotoPager photos={photos} photo={photo} onIndexChange={onIndexChange} />}
      options={(
        <>
          {getPhotoStatus(photo) === 'error' && (
            <Banner tone="danger" message={t('viewer.uploadFailed')} action={{ label: t('common:retry'), onPress: () => void transfer.retry(photo.id) }} />
          )}
          <CategoryPicker value={photo.category} onChange={category => categoryMutation.mutate({ id: photo.id, category })} />
        </>
      )}
      actions={<ViewerActions photo={photo} index={index} photoCount={photos.length} onIndexChange={onIndexChange} />}
    />
  );
}
