import type { ReactElement } from 'react';
import type { Space } from '@/domain/records';
import type { PhotoGridRow } from '@/features/photos/photo-grid-rows';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SectionLabel } from '@/components/ui/section-label';
import { getParentLabel } from '@/features/photos/get-parent-label';
import { usePhotos } from '@/features/photos/hooks/use-photos';
import { createPhotoGridRows, getPhotoColumnCount } from '@/features/photos/photo-grid-rows';
import { useStackNavigation } from '@/lib/navigation/routes';
import { AddPhotoTile, PhotoTile } from './photo-tile';

type SpacePhotoListProps = { space: Pick<Space, 'id'>; header: ReactElement };

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

/** The Photos tab: the space's own photos, then those of its lines. `header` scrolls with them. */
export function SpacePhotoList({ space: { id: spaceId }, header }: SpacePhotoListProps) {
  const { t } = useTranslation('photos');
  const navigation = useStackNavigation();
  const query = usePhotos({ spaceId });
  const columnCount = getPhotoColumnCount(useWindowDimensions().width);
  const rows = query.isSuccess && query.data.length > 0 ? createPhotoGridRows(query.data, columnCount) : [];
  const openCamera = () => navigation.navigate('PhotoCapture', { spaceId, fixtureLineId: null });

  function renderRow({ item: row }: { item: PhotoGridRow }) {
    if (row.type === 'heading') {
      const label = row.fixtureLine === null ? t('list.spaceSection') : getParentLabel(row.fixtureLine, row.fixtureLine.location);
      return <SectionLabel label={label} className="pt-3 pb-2" />;
    }
    return (
      <View className="-mx-1 flex-row pb-2">
        {row.tiles.map(tile => (
          <View key={tile === 'add' ? tile : tile.id} className="px-1" style={{ width: `${100 / columnCount}%` }}>
            {tile === 'add'
              ? <AddPhotoTile className="w-full" onPress={openCamera} />
              : <PhotoTile photo={tile} className="w-full" onPress={() => navigation.navigate('PhotoViewer', { photoId: tile.id, spaceId })} />}
          </View>
        ))}
      </View>
    );
  }

  const emptyState = (
    <QueryState query={query}>
      {() => (
        <EmptyState icon="camera-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
          <Button variant="surface" icon="camera-plus-outline" label={t('add')} onPress={openCamera} />
        </EmptyState>
      )}
    </QueryState>
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
