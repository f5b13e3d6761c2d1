import type { NumberFieldProps } from './number-field';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumberInput } from '@/lib/i18n/format-number';
import { Chip } from './chip';
import { ChipRow } from './chip-row';
import { Field } from './field';
import { NumberField } from './number-field';

type PresetNumberFieldProps = NumberFieldProps & {
  presets: readonly number[];
  isRequired?: boolean;
  /** Receives a chip's text in place of `onChangeText`. */
  onSelectPreset?: (text: string) => void;
};

/** Common values as chips, and a field for any other. Pressing the selected chip clears an optional value. */
export function PresetNumberField({ label, presets, isRequired = false, onSelectPreset, hint, className, ...fieldProps }: PresetNumberFieldProps) {
  const { t } = useTranslation();
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const { value, onChangeText } = fieldProps;
  const presetTexts = presets.map(formatNumberInput);
  const isCustom = isCustomChosen || (value !== '' && !presetTexts.includes(value));

  function selectPreset(text: string) {
    setIsCustomChosen(false);
    (onSelectPreset ?? onChangeText)(text === value && !isCustom && !isRequired ? '' : text);
  }

  return (
    <Field label={label} hint={hint} className={className}>
      <ChipRow label={label} isRadioGroup isWrapping>
        {presetTexts.map(text => <Chip key={text} label={text} isSelected={!isCustom && text === value} onPress={() => selectPreset(text)} className="px-1.5" />)}
        <Chip label={t('custom')} isSelected={isCustom} onPress={() => setIsCustomChosen(true)} className="px-2.5" />
      </ChipRow>
      {isCustom && (
        <NumberField {...fieldProps} label={t('customValue', { label })} isLabelHidden autoFocus={isCustomChosen} onFocus={() => setIsCustomChosen(true)} className="mt-0.5" />
      )}
    </Field>
  );
}
