import type { TextFieldProps } from './text-field';
import type { NumberRange } from '@/domain/limits';
import { useState } from 'react';
import { formatNumberInput } from '@/lib/i18n/format-number';
import { getRangeMessage, parseNumberInput } from '@/lib/i18n/number-input';
import { MAX_COMPACT_FONT_SCALE } from './fonts';
import { Text } from './text';
import { TextField } from './text-field';

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  /** The typed text. `parseNumberInput` reads it. */
  value: string;
  onChangeText: (text: string) => void;
  range: NumberRange;
  rangeMessage?: string;
  suffix?: string;
};

export function NumberField({ value, onChangeText, range, rangeMessage, suffix, error, onFocus, onBlur, ...props }: NumberFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const input = parseNumberInput(value, range);
  // A value below the minimum may be the first digits of a valid one, so it is reported on blur.
  const hasRangeError = input.status === 'invalid' && !(isFocused && input.isBelowMinimum);

  return (
    <TextField
      value={value}
      onChangeText={onChangeText}
      inputMode={range.isInteger ? 'numeric' : 'decimal'}
      autoComplete="off"
      selectTextOnFocus
      error={hasRangeError ? rangeMessage ?? getRangeMessage(range) : error}
      trailing={suffix !== undefined && <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="pr-3">{suffix}</Text>}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        if (input.status !== 'invalid' && formatNumberInput(input.value) !== value) {
          onChangeText(formatNumberInput(input.value));
        }
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
