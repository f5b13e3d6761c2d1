import { useWindowDimensions, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { MAX_COMPACT_FONT_SCALE } from './fonts';
import { Text } from './text';

const MIN_WIDTH_FOR_LARGE_DIGITS = 360;

type TotalsCardProps = {
  items: { label: string; value: string; isHighlighted?: boolean }[];
  className?: string;
};

export function TotalsCard({ items, className }: TotalsCardProps) {
  const sizeClassName = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_DIGITS ? 'text-[20px] leading-[26px]' : 'text-[26px] leading-[32px]';
  return (
    <View className={cn('flex-row flex-wrap justify-between gap-x-4 gap-y-2 rounded-card bg-inverse px-4.5 py-4', className)}>
      {items.map(({ label, value, isHighlighted }) => (
        <View key={label} accessible role="group" aria-label={`${value} ${label}`}>
          <Text variant="count" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className={cn(sizeClassName, isHighlighted ? 'text-accent' : 'text-on-inverse')}>{value}</Text>
          <Text tone="inverseMuted" className="text-[12px] leading-[18px]">{label}</Text>
        </View>
      ))}
    </View>
  );
}
