import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useUniwind } from 'uniwind';
import { useThemeColor } from '@/components/ui/use-theme-color';

export function Glow() {
  const gradientId = useId();
  const color = useThemeColor('glow');
  const opacity = useUniwind().theme === 'dark' ? 0.22 : 0.53;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0 items-center overflow-hidden">
      <Svg width={860} height={240} viewBox="-1 0 2 1" preserveAspectRatio="none" style={{ flexShrink: 0 }}>
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={1} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect x={-1} y={0} width={2} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
