import type { OptionGroupProps } from './option';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { MAX_COMPACT_FONT_SCALE } from './fonts';
import { Text } from './text';

// The segment is the touch target, and fills the track. The visible thumb is inset from it.
const segmentedStyles = tv({
  slots: {
    track: 'flex-row',
    segment: 'min-w-11 justify-center active:opacity-60',
    thumb: 'min-h-10 items-center justify-center',
    text: 'text-center font-semibold leading-[18px] text-muted-foreground',
  },
  variants: {
    variant: {
      pill: { track: 'rounded-full bg-muted px-0.5', segment: 'flex-1 px-0.5 py-1', thumb: 'rounded-full px-1', text: 'text-[14px]' },
      inField: { track: 'rounded-[11px] bg-border', segment: 'p-0.5', thumb: 'rounded-[9px] px-1', text: 'text-[13px]' },
    },
    isSelected: { true: { thumb: 'bg-surface shadow-raised', text: 'text-foreground' } },
  },
});

type SegmentedControlProps<Value> = OptionGroupProps<Value> & {
  role?: 'radiogroup' | 'tablist';
  variant?: 'pill' | 'inField';
};

export function SegmentedControl<Value>({ label, options, value, onChange, role = 'radiogroup', variant = 'pill', className }: SegmentedControlProps<Value>) {
  const { track, segment, thumb, text } = segmentedStyles({ variant });
  return (
    <View role={role} aria-label={label} className={track({ className })}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const roleProps = role === 'tablist' ? { 'role': 'tab' as const, 'aria-selected': isSelected } : { 'role': 'radio' as const, 'aria-checked': isSelected };
        return (
          <Pressable key={String(option.value)} {...roleProps} onPress={() => onChange(option.value)} className={segment()}>
            <View className={thumb({ isSelected })}>
              <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className={text({ isSelected })}>{option.label}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
