import type { IconSource } from './icon';
import type { Tone } from './tone';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tone';

type BadgeProps = { label: string; tone?: Tone; icon?: IconSource; className?: string };

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { backgroundClassName, textClassName, color } = TONES[tone];
  return (
    <View className={cn('flex-row items-center gap-1 rounded-full px-2.5 py-1', backgroundClassName, className)}>
      {icon !== undefined && <Icon icon={icon} size={15} color={color} />}
      <Text maxFontSizeMultiplier={1.5} className={cn('font-semibold text-[12px] leading-[17px]', textClassName)}>{label}</Text>
    </View>
  );
}
