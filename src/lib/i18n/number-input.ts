import type { NumberRange } from '@/domain/limits';
import { t } from 'i18next';
import { z } from 'zod';
import { parseDecimalInput } from '@/domain/decimal-input';
import { NUMBER_RANGES } from '@/domain/limits';
import { getDeviceSeparators } from './device-separators';

type NumberInput
  = | { status: 'valid'; value: number }
    | { status: 'empty'; value: null }
    | { status: 'invalid'; value: null; isBelowMinimum: boolean };

export function parseNumberInput(text: string, { min, max, isInteger }: NumberRange): NumberInput {
  if (text.trim() === '') {
    return { status: 'empty', value: null };
  }
  const value = parseDecimalInput(text, getDeviceSeparators().decimalSeparator);
  if (value === null || value < min || value > max || (isInteger && !Number.isInteger(value))) {
    return { status: 'invalid', value: null, isBelowMinimum: value !== null && value >= 0 && value < min };
  }
  return { status: 'valid', value };
}

export function getRangeMessage(range: NumberRange): string {
  const bounds = { min: range.min, max: range.max };
  if (range === NUMBER_RANGES.quantity) {
    return t('range.count', bounds);
  }
  return t(range.isInteger ? 'range.integer' : 'range.decimal', bounds);
}

/** Field text to a number, or to null when the field is empty. */
export function createOptionalNumberSchema(range: NumberRange) {
  return z.string()
    .refine(text => parseNumberInput(text, range).status !== 'invalid', { error: () => getRangeMessage(range) })
    .transform(text => parseNumberInput(text, range).value);
}

export function createRequiredNumberSchema(range: NumberRange) {
  return createOptionalNumberSchema(range).pipe(z.number({ error: () => getRangeMessage(range) }));
}
