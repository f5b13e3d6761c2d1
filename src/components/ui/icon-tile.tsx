import type { IconSource } from './icon';
import type { Tone } from './tone';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from './icon';
import { TONES } from './tone';

type IconTileProps = { icon: IconSource; tone?: Tone; className?: string };

export function IconTile({ icon, tone = 'accent', className }: IconTileProps) {
  return (
    <View className={cn('size-11 items-center justify-center rounded-field', TONES[tone].backgroundClassName, className)}>
      <Icon icon={icon} size={typeof icon === 'function' ? 28 : 22} color={TONES[tone].color} />
    </View>
  );
}
