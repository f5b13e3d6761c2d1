import type { ViewProps } from 'react-native';
import { Fragment, isValidElement } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';

export function Card({ className, ...props }: ViewProps) {
  return <View className={cn('rounded-card bg-surface p-4 shadow-card', className)} {...props} />;
}

export function Divider({ className }: { className?: string }) {
  return <View className={cn('mx-4 h-px bg-border', className)} />;
}

/** A card of full-width rows, with a divider between each two. */
export function RowCard({ className, children, ...props }: ViewProps) {
  return (
    <Card className={cn('overflow-hidden p-0', className)} {...props}>
      {[children].flat(2).filter(isValidElement).map((row, index) => (
        <Fragment key={row.key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
