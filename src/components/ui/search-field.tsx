import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { MAX_FONT_SCALE } from './fonts';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useThemeColor } from './use-theme-color';

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  className?: string;
};

export function SearchField({ className, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const placeholderColor = useThemeColor('muted-foreground');
  return (
    <View className={cn('flex-row items-center gap-2 rounded-full bg-surface pr-1 pl-4 shadow-card', className)}>
      <Icon icon="magnify" color="muted-foreground" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={placeholderColor}
        className="min-h-13 min-w-0 flex-1 py-0 font-normal text-[16px] text-foreground outline-0"
        {...props}
      />
      {props.value !== '' && <IconButton icon="close-circle" variant="plain" label={t('clearSearch')} onPress={() => props.onChangeText('')} />}
    </View>
  );
}
