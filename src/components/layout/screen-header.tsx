import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '@/components/ui/fonts';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  isLarge?: boolean;
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, isLarge = false, onBack, leading, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-17 flex-row items-center gap-3 px-4 pt-2 pb-3">
      {onBack !== undefined && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      {leading}
      <View className="flex-1">
        <Text variant={isLarge ? 'largeTitle' : 'title'} role="heading" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{title}</Text>
        {subtitle !== undefined && <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}
