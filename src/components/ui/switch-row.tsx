import { Pressable, View } from 'react-native';
import { cn, tv } from 'tailwind-variants';
import { Icon } from './icon';
import { Text } from './text';

const switchStyles = tv({
  slots: {
    track: 'h-8 w-13 flex-row items-center rounded-full border-2',
    thumb: 'items-center justify-center rounded-full',
  },
  variants: {
    isOn: {
      true: { track: 'justify-end border-accent bg-accent px-0.5', thumb: 'size-6 bg-on-accent' },
      false: { track: 'border-muted-foreground bg-muted px-1.5', thumb: 'size-4 bg-muted-foreground' },
    },
  },
});

type SwitchRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
};

/** The whole row is the switch, so that the touch target is not limited to the track. */
export function SwitchRow({ label, description, value, onChange, className }: SwitchRowProps) {
  const { track, thumb } = switchStyles({ isOn: value });
  return (
    <Pressable role="switch" aria-label={label} aria-checked={value} accessibilityHint={description} onPress={() => onChange(!value)} className={cn('min-h-12 flex-row items-center gap-3 active:opacity-60', className)}>
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      <View className={track()}>
        <View className={thumb()}>{value && <Icon icon="check" size={16} color="accent" />}</View>
      </View>
    </Pressable>
  );
}
