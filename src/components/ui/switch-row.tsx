import { Pressable, Switch, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Text } from './text';
import { useThemeColor } from './use-theme-color';

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
};

/** The whole row is a touch target. Screen readers get only the switch, which has the label as its name. */
export function SwitchRow({ label, description, value, onChange, className }: SwitchRowProps) {
  const trackColor = { true: useThemeColor('accent'), false: useThemeColor('muted-foreground') };
  const thumbColor = useThemeColor('on-inverse');
  return (
    <View className={cn('flex-row items-center gap-3', className)}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} className="min-h-12 flex-1 justify-center active:opacity-60">
        <Text className="font-medium">{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} trackColor={trackColor} thumbColor={thumbColor} hitSlop={12} />
    </View>
  );
}
