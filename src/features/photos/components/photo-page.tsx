import type { SharedValue } from 'react-native-reanimated';
import type { ZoomTransform } from '@/features/photos/hooks/use-photo-zoom';
import type { ShownPhoto } from '@/features/photos/hooks/use-photos';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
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
    <Image
      accessible
      role="img"
      accessibilityLabel={t('viewer.image', { category: t(`categories.${photo.category}`) })}
      source={photo.fileUri}
      contentFit="contain"
      allowDownscaling={false}
      cachePolicy="none"
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PhotoPage({ photo, index, isSelected, pageWidth, position, zoom }: PhotoPageProps) {
  const isZoomable = isSelected && photo.fileUri !== null;
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isZoomable ? zoom.get() : { scale: 1, x: 0, y: 0 };
    return { transform: [{ translateX: (index - position.get()) * pageWidth + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!isSelected} style={[StyleSheet.absoluteFill, animatedStyle]}>
      <PageContent photo={photo} />
    </Animated.View>
  );
}
