import type { PhotoTarget } from '@/lib/navigation/routes';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useThemeColor } from '@/components/ui/use-theme-color';
import { usePhotos } from '@/features/photos/hooks/use-photos';
import { formatNumber } from '@/lib/i18n/format-number';
import { useStackNavigation } from '@/lib/navigation/routes';
import { PhotoThumbnail } from './photo-thumbnail';

type LatestPhotoButtonProps = { target: PhotoTarget; isSaving: boolean };

/** Confirms each shot with its thumbnail and the target's photo count, and opens it in the viewer. */
export function LatestPhotoButton({ target, isSaving }: LatestPhotoButtonProps) {
  const { t } = useTranslation('photos');
  const navigation = useStackNavigation();
  const spinnerColor = useThemeColor('accent');
  const scope = { spaceId: target.spaceId, fixtureLineId: target.fixtureLineId ?? undefined };
  const photos = usePhotos(scope).data?.filter(photo => photo.fixtureLineId === target.fixtureLineId) ?? [];
  const latestPhoto = photos.at(-1);

  if (isSaving) {
    return (
      <View className="size-12 items-center justify-center rounded-field bg-surface">
        <ActivityIndicator accessible accessibilityLabel={t('capture.saving')} color={spinnerColor} />
      </View>
    );
  }
  if (latestPhoto === undefined) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('capture.viewPhotos', { count: photos.length })}
      onPress={() => navigation.navigate('PhotoViewer', { ...scope, photoId: latestPhoto.id })}
      className="active:opacity-70"
    >
      <View className="size-12 overflow-hidden rounded-field border-2 border-foreground">
        <PhotoThumbnail photo={latestPhoto} />
      </View>
      <View className="absolute -top-1.5 -right-1.5 min-w-5.5 items-center rounded-full bg-accent px-1.5 py-0.5">
        <Text maxFontSizeMultiplier={1.3} className="font-bold text-[12px] leading-[18px] text-on-accent tabular-nums">{formatNumber(photos.length)}</Text>
      </View>
    </Pressable>
  );
}
