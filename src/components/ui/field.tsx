import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { AlertText } from './alert-text';
import { Text } from './text';

type FieldProps = { label?: string; error?: string; hint?: string; className?: string; children: ReactNode };

/** The label above a control, and its error or hint below. */
export function Field({ label, error, hint, className, children }: FieldProps) {
  return (
    <View className={cn('gap-1.5', className)}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && <AlertText variant="caption" tone="danger">{error}</AlertText>}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
