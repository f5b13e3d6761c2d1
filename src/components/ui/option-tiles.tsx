import type { OptionGroupProps } from './option';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants';
import { ChipRow } from './chip-row';
import { Icon } from './icon';
import { Text } from './text';

const tileStyles = tv({
  base: 'min-h-17.5 items-center justify-center gap-1 rounded-field border-2 border-transparent bg-muted p-1.5 active:opacity-60',
  variants: {
    layout: { grid: 'grow basis-[30%]', row: 'min-w-19.5' },
    isSelected: { true: 'border-accent-text bg-accent-soft' },
  },
});

export function OptionTiles<Value>({ options, value, onChange, layout = 'grid', ...rowProps }: OptionGroupProps<Value> & { layout?: 'grid' | 'row' }) {
  return (
    <ChipRow isRadioGroup isWrapping={layout === 'grid'} {...rowProps}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable key={String(option.value)} role="radio" aria-checked={isSelected} onPress={() => onChange(option.value)} className={tileStyles({ layout, isSelected })}>
            {option.icon !== undefined && <Icon icon={option.icon} size={28} />}
            <Text className={isSelected ? 'text-center font-semibold text-[12px] leading-[16px]' : 'text-center font-medium text-[12px] leading-[16px]'}>{option.label}</Text>
          </Pressable>
        );
      })}
    </ChipRow>
  );
}
