import type { IconSource } from './icon';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { IconTile } from './icon-tile';
import { Sheet } from './sheet';
import { Text } from './text';
import { useSheet } from './use-sheet';

export type ActionMenuItem = {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ActionMenu({ title, items }: { title: string; items: ActionMenuItem[] }) {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title}>
      <View className="-mx-2">
        {items.map(({ label, icon, onPress, isDestructive, isDisabled }) => (
          <Pressable
            key={label}
            role="button"
            disabled={isDisabled}
            onPress={() => {
              closeSheet();
              onPress();
            }}
            className={cn('min-h-14 flex-row items-center gap-3 rounded-field px-2 py-1.5 active:bg-muted', isDisabled && 'opacity-40')}
          >
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
            <Text variant="heading" tone={isDestructive ? 'danger' : 'default'} className="flex-1 font-medium">{label}</Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
