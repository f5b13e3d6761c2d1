import type { ShownPhoto } from '@/features/photos/hooks/use-photos';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { getPhotoStatus, PHOTO_STATUS_STYLES } from '@/features/photos/photo-status';

/** Fills its parent with the photo, or with an icon while the file is not on the device. */
export function PhotoThumbnail({ photo }: { photo: ShownPhoto }) {
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center bg-border">
      {photo.fileUri === null
        ? <Icon icon={PHOTO_STATUS_STYLES[getPhotoStatus(photo)].icon} size={28} color="muted-foreground" />
        : <Image source={photo.fileUri} accessibilityLabel="" recyclingKey={photo.id} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
