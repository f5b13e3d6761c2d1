import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { NUMBER_RANGES } from '@/domain/limits';
import { addToQuantity } from '@/domain/quantity';
import { formatNumberInput } from '@/lib/i18n/format-number';
import { parseNumberInput } from '@/lib/i18n/number-input';
import { Button } from './button';
import { confirmCountChange } from './confirm-count-change';
import { NumberField } from './number-field';
import { SectionLabel } from './section-label';
import { Text } from './text';

const INCREMENTS = [1, 5, 10];

type QuantityFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Shown beside the label, such as the line's load. */
  summary?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
  className?: string;
};

export function QuantityField({ value, onChangeText, summary, className, ...props }: QuantityFieldProps) {
  const { t } = useTranslation();
  // Two taps can arrive before the next render, and the second must add to the result of the first.
  const latestTextRef = useRef(value);
  useLayoutEffect(() => {
    latestTextRef.current = value;
  }, [value]);

  function applyIncrement(increment: number) {
    const input = parseNumberInput(latestTextRef.current, { ...NUMBER_RANGES.quantity, min: 0 });
    if (input.status === 'invalid') {
      return;
    }
    const quantity = addToQuantity(input.value ?? 0, increment);
    latestTextRef.current = formatNumberInput(quantity);
    confirmCountChange(quantity);
    onChangeText(latestTextRef.current);
  }

  return (
    <View className={cn('gap-2', className)}>
      <SectionLabel label={t('quantity')} trailing={summary !== undefined && <Text variant="caption" className="leading-[16px]">{summary}</Text>} />
      <View className="flex-row items-start gap-2">
        <NumberField
          label={t('quantity')}
          isLabelHidden
          value={value}
          onChangeText={onChangeText}
          range={NUMBER_RANGES.quantity}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
          inputClassName="font-bold text-[24px] tabular-nums"
          {...props}
        />
        {INCREMENTS.map(increment => (
          <Button key={increment} label={`+${increment}`} variant="secondary" onPress={() => applyIncrement(increment)} className="min-h-13 min-w-[17.5%] rounded-field px-1" />
        ))}
      </View>
    </View>
  );
}
