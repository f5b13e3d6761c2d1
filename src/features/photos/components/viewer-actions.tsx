import type { ShownPhoto } from '@/features/photos/hooks/use-photos';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getPhotoStatus, PHOTO_STATUS_STYLES } from '@/features/photos/photo-status';

type ViewerActionsProps = { photo: ShownPhoto; index: number; photoCount: number; onIndexChange: (index: number) => void };

/** The buttons that do what a swipe does, around the photo's upload state and time. */
export function ViewerActions({ photo, index, photoCount, onIndexChange }: ViewerActionsProps) {
  const { t } = useTranslation('photos');
  const status = getPhotoStatus(photo);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton variant="muted" icon="chevron-left" label={t('viewer.previous')} isDisabled={index === 0} onPress={() => onIndexChange(index - 1)} />
      <View className="flex-1 items-center gap-1">
        <Badge label={t(`states.${status}`)} {...PHOTO_STATUS_STYLES[status]} />
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">{dayjs(photo.takenAt).format(t('viewer.timeFormat'))}</Text>
      </View>
      <IconButton variant="muted" icon="chevron-right" label={t('viewer.next')} isDisabled={index === photoCount - 1} onPress={() => onIndexChange(index + 1)} />
    </View>
  );
}
