import type { ComponentProps, ReactNode } from 'react';
import type { ColorToken } from './use-theme-color';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { useThemeColor } from './use-theme-color';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];
export type IconSource = IconName | ((props: { size: number; color: string }) => ReactNode);

type IconProps = { icon: IconSource; size?: number; color?: ColorToken };

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ icon, size = 22, color = 'foreground' }: IconProps) {
  const colorValue = useThemeColor(color);
  return (
    <View aria-hidden>
      {typeof icon === 'function' ? icon({ size, color: colorValue }) : <MaterialCommunityIcons name={icon} size={size} color={colorValue} />}
    </View>
  );
}
