import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { usePhotos } from '@/features/photos/hooks/use-photos';
import { useStackNavigation } from '@/lib/navigation/routes';
import { AddPhotoTile, PhotoTile } from './photo-tile';

type PhotoStripProps = { spaceId: string; fixtureLineId: string };

const CONTENT_STYLE = { paddingHorizontal: 16 };

/** A line's photos. It scrolls sideways, and extends into the 16-point gutter on both sides. */
export function PhotoStrip({ spaceId, fixtureLineId }: PhotoStripProps) {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useStackNavigation();
  const query = usePhotos({ spaceId, fixtureLineId });

  if (query.isError) {
    return <Banner tone="danger" icon="alert-circle-outline" message={t('common:readFailed.title')} action={{ label: t('common:retry'), onPress: query.refetch }} />;
  }
  return (
    <View role="group" aria-label={t('photos')} className="-mx-4 h-27.5">
      <FlashList
        horizontal
        data={query.data}
        keyExtractor={photo => photo.id}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={<AddPhotoTile className="size-27" onPress={() => navigation.navigate('PhotoCapture', { spaceId, fixtureLineId })} />}
        renderItem={({ item: photo }) => (
          <PhotoTile photo={photo} className="ml-2 size-27" onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, spaceId, fixtureLineId })} />
        )}
      />
    </View>
  );
}
