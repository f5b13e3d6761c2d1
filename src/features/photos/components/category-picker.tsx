import type { IconName } from '@/components/ui/icon';
import type { PhotoCategory } from '@/domain/enums';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PHOTO_CATEGORIES } from '@/domain/enums';

type CategoryPickerProps = { value: PhotoCategory; onChange: (category: PhotoCategory) => void };

const CATEGORY_ICONS: Record<PhotoCategory, IconName> = {
  fixture: 'ceiling-light-outline',
  nameplate: 'card-text-outline',
  ballast: 'barcode',
  ceiling: 'view-grid-outline',
};

/** All four categories stay in one row at any width, so that none hides behind a scroll while the auditor aims. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation('photos');
  return (
    <View role="radiogroup" aria-label={t('category')} className="flex-row gap-1">
      {PHOTO_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Pressable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            className={cn(
              'min-h-14 min-w-11 shrink grow items-center justify-center gap-0.5 rounded-field border-2 px-0.5 py-1 active:opacity-60',
              isSelected ? 'border-accent-text bg-accent-soft' : 'border-transparent bg-surface',
            )}
          >
            <Icon icon={CATEGORY_ICONS[category]} size={20} color={isSelected ? 'accent-text' : 'foreground'} />
            <Text maxFontSizeMultiplier={1.3} className="text-center font-medium text-[12px] leading-[16px]">{t(`categories.${category}`)}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
