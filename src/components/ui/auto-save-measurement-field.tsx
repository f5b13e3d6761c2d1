import type { NumberRange } from '@/domain/limits';
import type { MeasurementUnit } from '@/lib/i18n/format-number';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { roundHalfUp } from '@/domain/decimal-format';
import { formatMeasurement, formatNumberInput } from '@/lib/i18n/format-number';
import { parseNumberInput } from '@/lib/i18n/number-input';
import { NumberField } from './number-field';
import { SegmentedControl } from './segmented-control';
import { useAutoSave } from './use-auto-save';

type Measurement<Unit> = { value: number | null; unit: Unit };

type AutoSaveMeasurementFieldProps<Unit> = {
  label: string;
  measurement: Measurement<Unit>;
  units: readonly Unit[];
  convert: (value: number, fromUnit: Unit, toUnit: Unit) => number;
  range: NumberRange;
  onSave: (measurement: Measurement<Unit>) => void;
  autoFocus?: boolean;
  className?: string;
};

/** Three significant digits, and never fewer than the integer part has. */
function roundConvertedValue(value: number): number {
  return value >= 100 ? roundHalfUp(value, 0) : Number(value.toPrecision(3));
}

/** The unit toggle converts what is shown and writes nothing. Typing stores the value in the unit shown. */
export function AutoSaveMeasurementField<Unit extends MeasurementUnit>({ label, measurement, units, convert, range, onSave, ...props }: AutoSaveMeasurementFieldProps<Unit>) {
  const { t } = useTranslation();
  const [chosenUnit, setChosenUnit] = useState<Unit | null>(null);
  const shownUnit = chosenUnit ?? measurement.unit;

  function formatValue({ value, unit }: Measurement<Unit>): string {
    return formatNumberInput(value === null || unit === shownUnit ? value : roundConvertedValue(convert(value, unit, shownUnit)));
  }

  function parseText(text: string): Measurement<Unit> | undefined {
    const input = parseNumberInput(text, range);
    return input.status === 'invalid' ? undefined : { value: input.value, unit: shownUnit };
  }

  const field = useAutoSave({ value: measurement, formatValue, parseText, onSave });
  const { value, unit } = measurement;
  const isConverted = value !== null && unit !== shownUnit && field.text === formatValue(measurement);

  return (
    <NumberField
      {...props}
      label={label}
      value={field.text}
      onChangeText={(text) => {
        // Pins the unit, so that a sync during the entry cannot change what the typed number means.
        setChosenUnit(shownUnit);
        field.changeText(text);
      }}
      onBlur={field.finishEntry}
      // A converted value may exceed the range, which limits only what is typed.
      range={isConverted ? { ...range, max: Infinity } : range}
      hint={isConverted ? t('enteredAs', { measurement: formatMeasurement(value, unit) }) : undefined}
      trailing={(
        <SegmentedControl
          variant="inField"
          label={t('unitOf', { label })}
          options={units.map(option => ({ value: option, label: t(`units.${option as MeasurementUnit}`) }))}
          value={shownUnit}
          onChange={(nextUnit) => {
            field.resetText();
            setChosenUnit(nextUnit);
          }}
          className="mr-0.5"
        />
      )}
    />
  );
}
