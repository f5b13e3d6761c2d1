import type { ReactNode } from 'react';
import type { OptionGroupProps } from './option';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Chip } from './chip';
import { OptionScrollView } from './option-scroll-view';

type ChipRowProps = {
  label: string;
  isWrapping?: boolean;
  isRadioGroup?: boolean;
  className?: string;
  children: ReactNode;
};

/** A row that does not wrap scrolls sideways, and extends into the 16-point gutter on both sides. */
export function ChipRow({ label, isWrapping = false, isRadioGroup = false, className, children }: ChipRowProps) {
  const role = isRadioGroup ? 'radiogroup' : 'group';
  if (isWrapping) {
    return <View role={role} aria-label={label} className={cn('flex-row flex-wrap gap-2', className)}>{children}</View>;
  }
  return (
    <View role={role} aria-label={label} className={cn('-mx-4', className)}>
      <OptionScrollView>{children}</OptionScrollView>
    </View>
  );
}

export function ChipGroup<Value>({ options, value, onChange, ...rowProps }: OptionGroupProps<Value> & { isWrapping?: boolean }) {
  return (
    <ChipRow isRadioGroup {...rowProps}>
      {options.map(option => (
        <Chip key={String(option.value)} label={option.label} icon={option.icon} isSelected={option.value === value} onPress={() => onChange(option.value)} />
      ))}
    </ChipRow>
  );
}
