import type { ReactNode } from 'react';
import type { CardEdges } from './card-edges';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Divider } from './card';

/** One row of a `RowCard` that is too long to mount whole, for a virtualized list. */
export function CardSegment({ isFirst, isLast, className, children }: CardEdges & { className?: string; children: ReactNode }) {
  return (
    <View className={cn('mx-4 overflow-hidden bg-surface', isFirst && 'rounded-t-card', isLast && 'mb-3 rounded-b-card', className)}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
