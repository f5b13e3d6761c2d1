import type { IconSource } from './icon';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon } from './icon';

const iconButtonStyles = tv({
  base: 'items-center justify-center rounded-full active:opacity-60',
  variants: {
    variant: {
      surface: 'size-12 bg-surface shadow-card',
      muted: 'size-12 bg-muted',
      plain: 'size-11 active:bg-muted',
    },
    isDisabled: { true: 'opacity-40' },
  },
});

type IconButtonProps = {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'muted' | 'plain';
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({ icon, label, onPress, variant = 'surface', isDisabled = false, className }: IconButtonProps) {
  return (
    <Pressable role="button" aria-label={label} disabled={isDisabled} onPress={() => onPress()} className={iconButtonStyles({ variant, isDisabled, className })}>
      <Icon icon={icon} color={variant === 'plain' ? 'muted-foreground' : 'foreground'} />
    </Pressable>
  );
}
