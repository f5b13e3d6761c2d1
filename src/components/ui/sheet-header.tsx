import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { MAX_COMPACT_FONT_SCALE } from './fonts';
import { useSheetHeaderState } from './sheet-context';
import { Text } from './text';
import { useSheet } from './use-sheet';

/** The sheet's drag handle: the grabber, the title and Cancel. */
export function SheetHeader() {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { title, sidePadding, isHidden, onLayout } = useSheetHeaderState();
  return (
    <View onLayout={onLayout} style={sidePadding} className="pt-2 pb-1">
      <View className="h-1.25 w-10 self-center rounded-full bg-border" />
      {!isHidden && (
        <View className="mt-2 flex-row items-center gap-3 px-4">
          <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="flex-1">{title}</Text>
          <Button label={t('cancel')} variant="secondary" size="small" onPress={closeSheet} />
        </View>
      )}
    </View>
  );
}
