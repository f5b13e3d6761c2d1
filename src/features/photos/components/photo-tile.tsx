import type { ShownPhoto } from '@/features/photos/hooks/use-photos';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getPhotoStatus, PHOTO_STATUS_STYLES } from '@/features/photos/photo-status';
import { PhotoThumbnail } from './photo-thumbnail';

type TileProps = { onPress: () => void; className: string };

const TILE_CLASS_NAME = 'aspect-square rounded-field active:opacity-70';
const MAX_LABEL_SCALE = 1.3;

export function PhotoTile({ photo, onPress, className }: TileProps & { photo: ShownPhoto }) {
  const { t } = useTranslation('photos');
  const status = getPhotoStatus(photo);
  const { icon, tone } = PHOTO_STATUS_STYLES[status];
  const category = t(`categories.${photo.category}`);
  const isFailed = tone === 'danger';
  return (
    <Pressable
      role="button"
      aria-label={t('tileLabel', { category, state: t(`states.${status}`) })}
      onPress={onPress}
      className={cn(TILE_CLASS_NAME, 'items-start justify-end overflow-hidden p-1', className)}
    >
      <PhotoThumbnail photo={photo} />
      <View className={cn('max-w-full flex-row items-center gap-1 rounded-[10px] px-1.5 py-0.5', isFailed ? 'bg-danger' : 'bg-inverse')}>
        <Icon icon={icon} size={14} color={isFailed ? 'on-danger' : 'on-inverse'} />
        <Text maxFontSizeMultiplier={MAX_LABEL_SCALE} className={cn('shrink font-semibold text-[11px] leading-[16px]', isFailed ? 'text-on-danger' : 'text-on-inverse')}>
          {category}
        </Text>
      </View>
    </Pressable>
  );
}

export function AddPhotoTile({ onPress, className }: TileProps) {
  const { t } = useTranslation('photos');
  return (
    <Pressable role="button" onPress={onPress} className={cn(TILE_CLASS_NAME, 'items-center justify-center gap-1 bg-surface p-1 shadow-card', className)}>
      <Icon icon="camera-plus-outline" size={28} color="accent-text" />
      <Text tone="accent" maxFontSizeMultiplier={MAX_LABEL_SCALE} className="text-center font-semibold text-[13px] leading-[18px]">{t('add')}</Text>
    </Pressable>
  );
}
