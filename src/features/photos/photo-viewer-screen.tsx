import type { ScreenProps } from '@/lib/navigation/routes';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/screen-header';
import { QueryState } from '@/components/ui/query-state';
import { useMissingRecordExit } from '@/components/ui/use-missing-record-exit';
import { MediaLayout } from './components/media-layout';
import { PhotoViewer } from './components/photo-viewer';
import { usePhotoSelection } from './hooks/use-photo-selection';
import { usePhotos } from './hooks/use-photos';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation('photos');
  const { photoId, ...scope } = route.params;
  const query = usePhotos(scope);
  const photos = query.data ?? [];
  const { photo, selectIndex } = usePhotoSelection(photos, photoId);
  useMissingRecordExit({ isMissing: query.isSuccess && photo === undefined, message: t('viewer.deleted'), onExit: navigation.goBack });

  if (photo === undefined) {
    return <MediaLayout header={<ScreenHeader title={t('photos')} onBack={navigation.goBack} />} media={<QueryState query={query}>{() => null}</QueryState>} />;
  }
  return <PhotoViewer photos={photos} photo={photo} onIndexChange={selectIndex} onBack={navigation.goBack} />;
}
