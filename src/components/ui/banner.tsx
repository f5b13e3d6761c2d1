import type { IconSource } from './icon';
import type { Tone } from './tone';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { AlertText } from './alert-text';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tone';

const BANNER_TONES = {
  ...TONES,
  inverse: { backgroundClassName: 'bg-inverse', textClassName: 'text-on-inverse', color: 'on-inverse' },
} as const;

type BannerProps = {
  message: string;
  icon?: IconSource;
  tone?: Tone | 'inverse';
  action?: { label: string; onPress: () => void };
  className?: string;
};

export function Banner({ message, icon, tone = 'inverse', action, className }: BannerProps) {
  const { backgroundClassName, textClassName, color } = BANNER_TONES[tone];
  return (
    <View className={cn('min-h-11 flex-row items-center gap-2.5 rounded-field px-3.5', backgroundClassName, className)}>
      {icon !== undefined && <Icon icon={icon} color={color} />}
      <AlertText className={cn('flex-1 py-3 font-medium text-[14px] leading-[19px]', textClassName)}>{message}</AlertText>
      {action !== undefined && (
        <Pressable role="button" onPress={() => action.onPress()} className="min-h-11 min-w-11 items-center justify-center active:opacity-60">
          <Text className={cn('font-semibold text-[14px]', tone === 'inverse' ? 'text-accent' : textClassName)}>{action.label}</Text>
        </Pressable>
      )}
    </View>
  );
}
