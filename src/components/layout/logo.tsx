import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useThemeColor } from '@/components/ui/use-theme-color';

export function Logo({ size }: { size: number }) {
  const gradientId = useId();
  const topColor = useThemeColor('logo-top');
  const bottomColor = useThemeColor('logo-bottom');
  const markColor = useThemeColor('on-accent');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={96} height={96} rx={22} fill={`url(#${gradientId})`} />
        <Path d="M31 48v26M42.3 48v26M53.7 48v26M65 48v26M23 68l50-14" stroke={markColor} strokeWidth={5.5} strokeLinecap="round" />
        <Path d="M48 14v8" stroke={markColor} strokeWidth={5} strokeLinecap="round" />
        <Path d="M24 38a24 18 0 0 1 48 0z" fill={markColor} />
      </Svg>
    </View>
  );
}
