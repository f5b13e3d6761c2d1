import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { Easing, FadeInDown, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';
import { UNDO_PERIOD_MS } from '@/domain/limits';
import { Icon } from './icon';
import { TRANSITION_DURATION_MS } from './motion';
import { Text } from './text';

const TONE_ICONS = {
  success: { icon: 'check-circle', color: 'on-inverse-success' },
  info: { icon: 'information', color: 'accent' },
  danger: { icon: 'alert-circle', color: 'on-inverse-danger' },
} as const;

export type Toast = {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  actions?: { label: string; onPress: () => void }[];
};

function RemainingTimeLine() {
  const remainingFraction = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  useEffect(() => {
    // The line is a timer, not decoration, so it runs under reduced motion too.
    remainingFraction.set(withTiming(0, { duration: UNDO_PERIOD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [remainingFraction]);

  return (
    <Animated.View style={[{ transformOrigin: 'left' }, style]}>
      <View className="h-0.75 bg-accent" />
    </Animated.View>
  );
}

export function ToastCard({ message, tone = 'success', actions = [] }: Toast) {
  const isStacked = actions.length > 1;
  return (
    <Animated.View entering={FadeInDown.duration(TRANSITION_DURATION_MS)}>
      <View role="status" className="overflow-hidden rounded-card bg-inverse shadow-floating">
        <View className={isStacked ? 'pt-3.5' : 'min-h-14 flex-row items-center py-1.5'}>
          <View className={isStacked ? 'flex-row items-center gap-2.5 px-4' : 'flex-1 flex-row items-center gap-2.5 px-4 py-1.5'}>
            <Icon {...TONE_ICONS[tone]} />
            <Text tone="inverse" numberOfLines={5} className="flex-1 font-semibold leading-[20px]">{message}</Text>
          </View>
          <View className="flex-row flex-wrap">
            {actions.map(({ label, onPress }) => (
              <Pressable key={label} role="button" onPress={onPress} className={cn('min-h-12 items-center justify-center px-4 active:opacity-60', isStacked && 'grow')}>
                <Text className="font-semibold text-accent">{label}</Text>
              </Pressable>
            ))}
          </View>
        </View>
        {actions.length > 0 && <RemainingTimeLine />}
      </View>
    </Animated.View>
  );
}
