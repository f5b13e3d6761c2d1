import type { IconSource } from './icon';
import type { OptionGroupProps } from './option';
import { use } from 'react';
import { Pressable } from 'react-native';
import { cn, tv } from 'tailwind-variants';
import { ChipRow } from './chip-row';
import { MAX_COMPACT_FONT_SCALE } from './fonts';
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
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className={cn('text-center text-[12px] leading-[16px]', isSelected ? 'font-semibold' : 'font-medium')}>{label}</Text>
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
