import type { IconSource } from './icon';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

type ExpandableRowProps = { title: string; subtitle: string; icon: IconSource; isExpanded: boolean; onToggle: () => void; className?: string };

/** Heads a group of rows in a virtualized list, which adds or removes those rows itself. */
export function ExpandableRow({ title, subtitle, icon, isExpanded, onToggle, className }: ExpandableRowProps) {
  return (
    <Pressable role="button" aria-expanded={isExpanded} onPress={() => onToggle()} className={cn('flex-row items-center gap-3 px-4 py-3 active:bg-muted', className)}>
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>{title}</Text>
        <Text variant="caption" numberOfLines={2}>{subtitle}</Text>
      </View>
      <Icon icon={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Pressable>
  );
}
