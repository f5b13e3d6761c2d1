import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Text } from './text';

type SectionLabelProps = { label: string; trailing?: ReactNode; className?: string };

export function SectionLabel({ label, trailing, className }: SectionLabelProps) {
  return (
    <View className={cn('flex-row flex-wrap items-center justify-between gap-x-3', className)}>
      <Text variant="section" role="heading" className="shrink">{label}</Text>
      {trailing}
    </View>
  );
}
