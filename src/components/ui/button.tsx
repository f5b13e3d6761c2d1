import type { IconSource } from './icon';
import type { ColorToken } from './use-theme-color';
import { ActivityIndicator, Pressable } from 'react-native';
import { tv } from 'tailwind-variants';
import { MAX_COMPACT_FONT_SCALE } from './fonts';
import { Icon } from './icon';
import { Text } from './text';
import { useThemeColor } from './use-theme-color';

const buttonStyles = tv({
  slots: {
    container: 'flex-row items-center justify-center gap-2 rounded-full py-1.5 active:opacity-70',
    text: 'shrink text-center font-semibold',
  },
  variants: {
    size: {
      large: { container: 'min-h-14 px-5', text: 'text-[15px] leading-[22px] xs:text-[17px]' },
      small: { container: 'min-h-11 min-w-11 px-4', text: 'text-[15px] leading-[20px]' },
    },
    variant: {
      primary: { container: 'bg-accent', text: 'text-on-accent' },
      secondary: { container: 'bg-muted' },
      surface: { container: 'bg-surface shadow-card' },
      danger: { container: 'bg-danger', text: 'text-on-danger' },
      dangerSurface: { container: 'bg-surface shadow-card', text: 'text-danger' },
      text: { container: 'px-2', text: 'text-accent-text' },
      disabled: { container: 'bg-muted active:opacity-100', text: 'text-muted-foreground' },
    },
  },
});

const ICON_COLORS = {
  primary: 'on-accent',
  secondary: 'foreground',
  surface: 'foreground',
  danger: 'on-danger',
  dangerSurface: 'danger',
  text: 'accent-text',
  disabled: 'muted-foreground',
} as const satisfies Record<string, ColorToken>;

type ButtonProps = {
  'label': string;
  'onPress': () => void;
  'icon'?: IconSource;
  'variant'?: Exclude<keyof typeof ICON_COLORS, 'disabled'>;
  'size'?: 'large' | 'small';
  'isDisabled'?: boolean;
  'isLoading'?: boolean;
  'aria-label'?: string;
  'className'?: string;
};

export function Button({ label, onPress, icon, variant = 'primary', size = 'large', isDisabled = false, isLoading = false, className, ...props }: ButtonProps) {
  const appearance = isDisabled ? 'disabled' : variant;
  const { container, text } = buttonStyles({ variant: appearance, size });
  const spinnerColor = useThemeColor(ICON_COLORS[appearance]);
  return (
    <Pressable role="button" aria-busy={isLoading} disabled={isDisabled || isLoading} onPress={() => onPress()} className={container({ className })} {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!isLoading && icon !== undefined && <Icon icon={icon} size={size === 'large' ? 22 : 20} color={ICON_COLORS[appearance]} />}
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className={text()}>{label}</Text>
    </Pressable>
  );
}
