import type { AreaUnit, HeightUnit, LightUnit } from '@/domain/enums';
import { t } from 'i18next';
import { formatDecimal } from '@/domain/decimal-format';
import { MAX_FRACTION_DIGITS } from '@/domain/decimal-input';
import { convertWattsToKilowatts } from '@/domain/totals';
import { getDeviceSeparators } from './device-separators';

export type MeasurementUnit = AreaUnit | HeightUnit | LightUnit;

export function formatNumber(value: number, maxFractionDigits = 2): string {
  return formatDecimal(value, { ...getDeviceSeparators(), maxFractionDigits });
}

/** Returns the kilowatts with two decimals and no unit. */
export function formatKilowatts(watts: number): string {
  return formatDecimal(convertWattsToKilowatts(watts), { ...getDeviceSeparators(), minFractionDigits: 2, maxFractionDigits: 2 });
}

export function formatMeasurement(value: number, unit: MeasurementUnit): string {
  return `${formatNumber(value, MAX_FRACTION_DIGITS)} ${t(`units.${unit}`)}`;
}

/** The text of a number field. It has no grouping, so that editing one digit cannot turn a group into a fraction. */
export function formatNumberInput(value: number | null): string {
  return value === null ? '' : formatDecimal(value, { ...getDeviceSeparators(), groupingSeparator: '', maxFractionDigits: MAX_FRACTION_DIGITS });
}
