import { Pressable } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from './icon';
import { Text } from './text';

type AddRowProps = { 'label': string; 'onPress': () => void; 'aria-label'?: string; 'className'?: string };

export function AddRow({ label, onPress, className, ...props }: AddRowProps) {
  return (
    <Pressable role="button" onPress={() => onPress()} className={cn('min-h-13 flex-row items-center gap-2 px-4 py-2 active:bg-muted', className)} {...props}>
      <Icon icon="plus" color="accent-text" />
      <Text tone="accent" className="flex-1 font-semibold">{label}</Text>
    </Pressable>
  );
}
