import type { SharedValue } from 'react-native-reanimated';
import type { ZoomTransform } from '@/features/photos/hooks/use-photo-zoom';
import type { ShownPhoto } from '@/features/photos/hooks/use-photos';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { NO_ZOOM } from '@/features/photos/hooks/use-photo-zoom';
import { getPhotoStatus, PHOTO_STATUS_STYLES } from '@/features/photos/photo-status';
import { useAccountPhotos } from '@/lib/photos/account-photos-context';
import { MediaNotice } from './media-notice';

type PhotoPageProps = {
  photo: ShownPhoto;
  index: number;
  isSelected: boolean;
  pageWidth: number;
  position: SharedValue<number>;
  zoom: SharedValue<ZoomTransform>;
};

function PageContent({ photo }: { photo: ShownPhoto }) {
  const { t } = useTranslation(['photos', 'common']);
  const { transfer } = useAccountPhotos();
  const status = getPhotoStatus(photo);

  if (status === 'notDownloaded' || status === 'missing') {
    const action = status === 'notDownloaded' ? { label: t('common:retry'), onPress: () => void transfer.run() } : undefined;
    return <MediaNotice icon={PHOTO_STATUS_STYLES[status].icon} title={t(`states.${status}`)} message={t(`viewer.${status}`)} action={action} />;
  }
  // Downscaling to the frame would blur the small print that the auditor zooms in to read.
  return (
    <View accessible role="img" aria-label={t('viewer.image', { category: t(`categories.${photo.category}`) })} className="flex-1">
      <Image source={photo.fileUri} accessibilityLabel="" contentFit="contain" allowDownscaling={false} cachePolicy="none" draggable={false} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function PhotoPage({ photo, index, isSelected, pageWidth, position, zoom }: PhotoPageProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isSelected ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: (index - position.get()) * pageWidth + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!isSelected} style={[StyleSheet.absoluteFill, animatedStyle]}>
      <PageContent photo={photo} />
    </Animated.View>
  );
}
