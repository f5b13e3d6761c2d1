import type { ReactNode } from 'react';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon } from './icon';
import { Text } from './text';

type HeaderContent = { title: string; summary?: string; variant?: 'heading' | 'section' };

export function CollapsibleHeader({ title, summary, variant = 'heading', isExpanded, onToggle }: HeaderContent & { isExpanded: boolean; onToggle: () => void }) {
  return (
    <Pressable role="button" aria-expanded={isExpanded} onPress={() => onToggle()} className="min-h-11 flex-row items-center gap-3 active:opacity-60">
      <View className="flex-1">
        <Text variant={variant}>{title}</Text>
        {summary !== undefined && <Text variant="caption">{summary}</Text>}
      </View>
      <Icon icon={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Pressable>
  );
}

type CollapsibleProps = HeaderContent & { isInitiallyExpanded?: boolean; className?: string; children: ReactNode };

export function Collapsible({ isInitiallyExpanded = false, className, children, ...headerContent }: CollapsibleProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View className={cn('gap-1', className)}>
      <CollapsibleHeader {...headerContent} isExpanded={isExpanded} onToggle={() => setIsExpanded(!isExpanded)} />
      {isExpanded && <View className="gap-3">{children}</View>}
    </View>
  );
}
