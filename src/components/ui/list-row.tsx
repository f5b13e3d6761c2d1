import type { ReactNode } from 'react';
import type { IconSource } from './icon';
import type { Tone } from './tone';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

type ListRowProps = {
  'title': string;
  'subtitle'?: string;
  'icon'?: IconSource;
  'iconTone'?: Tone;
  /** Must hold no control when the row has `onPress`, since a screen reader cannot reach a nested control. */
  'trailing'?: ReactNode;
  'onPress'?: () => void;
  'hasChevron'?: boolean;
  'isSelected'?: boolean;
  'aria-label'?: string;
  'className'?: string;
};

export function ListRow({ title, subtitle, icon, iconTone, trailing, onPress, hasChevron = false, isSelected = false, className, ...props }: ListRowProps) {
  const rowClassName = cn('min-h-15 flex-row items-center gap-3 px-4 py-3', isSelected && 'bg-accent-soft', className);
  const content = (
    <>
      {icon !== undefined && <IconTile icon={icon} tone={iconTone} />}
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
      {hasChevron && <Icon icon="chevron-right" color="muted-foreground" />}
    </>
  );

  if (onPress === undefined) {
    return <View className={rowClassName}>{content}</View>;
  }
  return (
    <Pressable role="button" accessibilityState={{ selected: isSelected }} onPress={() => onPress()} className={cn(rowClassName, 'active:bg-muted')} {...props}>
      {content}
    </Pressable>
  );
}
