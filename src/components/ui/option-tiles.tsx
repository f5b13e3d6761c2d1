import type { IconSource } from './icon';
import type { OptionGroupProps } from './option';
import { use } from 'react';
import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants';
import { ChipRow } from './chip-row';
import { Icon } from './icon';
import { SelectedLayoutContext } from './selected-layout-context';
import { Text } from './text';

const tileStyles = tv({
  base: 'min-h-17.5 items-center justify-center gap-1 rounded-field border-2 border-transparent bg-muted p-1.5 active:opacity-60',
  variants: {
    layout: { grid: 'grow basis-[30%]', row: 'min-w-19.5' },
    isSelected: { true: 'border-accent-text bg-accent-soft' },
  },
});

type TileLayout = 'grid' | 'row';
type OptionTileProps = { label: string; icon?: IconSource; layout: TileLayout; isSelected: boolean; onPress: () => void };

function OptionTile({ label, icon, layout, isSelected, onPress }: OptionTileProps) {
  const onSelectedLayout = use(SelectedLayoutContext);
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onPress} onLayout={isSelected ? onSelectedLayout : undefined} className={tileStyles({ layout, isSelected })}>
      {icon !== undefined && <Icon icon={icon} size={28} />}
      <Text className={isSelected ? 'text-center font-semibold text-[12px] leading-[16px]' : 'text-center font-medium text-[12px] leading-[16px]'}>{label}</Text>
    </Pressable>
  );
}

export function OptionTiles<Value>({ options, value, onChange, layout = 'grid', ...rowProps }: OptionGroupProps<Value> & { layout?: TileLayout }) {
  return (
    <ChipRow isRadioGroup isWrapping={layout === 'grid'} {...rowProps}>
      {options.map(option => (
        <OptionTile key={String(option.value)} label={option.label} icon={option.icon} layout={layout} isSelected={option.value === value} onPress={() => onChange(option.value)} />
      ))}
    </ChipRow>
  );
}
