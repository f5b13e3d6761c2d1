import type { IconSource } from './icon';
import { use } from 'react';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon } from './icon';
import { SelectedLayoutContext } from './selected-layout-context';
import { Text } from './text';

const chipStyles = tv({
  slots: {
    container: 'min-h-11 min-w-11 max-w-80 flex-row items-center justify-center gap-1.5 rounded-full border-2 border-transparent bg-muted px-3 py-1 active:opacity-60',
    text: 'shrink font-medium text-[14px] leading-[20px]',
  },
  variants: {
    isSelected: { true: { container: 'border-accent-text bg-accent-soft', text: 'font-semibold' } },
  },
});

type ChipProps = {
  'label': string;
  'onPress': () => void;
  'icon'?: IconSource;
  /** When set, the chip is a radio button. Otherwise it is a plain button. */
  'isSelected'?: boolean;
  'aria-label'?: string;
  'className'?: string;
};

export function Chip({ label, onPress, icon, isSelected, className, ...props }: ChipProps) {
  const { container, text } = chipStyles({ isSelected });
  const onSelectedLayout = use(SelectedLayoutContext);
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLayout={isSelected ? onSelectedLayout : undefined}
      className={container({ className })}
      {...props}
    >
      {icon !== undefined && <Icon icon={icon} size={20} />}
      <Text numberOfLines={2} className={text()}>{label}</Text>
    </Pressable>
  );
}
