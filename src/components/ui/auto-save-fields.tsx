import type { NumberFieldProps } from './number-field';
import type { TextFieldProps } from './text-field';
import type { NumberRange } from '@/domain/limits';
import { formatNumberInput } from '@/lib/i18n/format-number';
import { getRangeMessage, parseNumberInput } from '@/lib/i18n/number-input';
import { NumberField } from './number-field';
import { PresetNumberField } from './preset-number-field';
import { TextField } from './text-field';
import { useAutoSave } from './use-auto-save';

type ManagedProp = 'value' | 'onChangeText' | 'onBlur' | 'error';

type AutoSaveTextFieldProps = Omit<TextFieldProps, ManagedProp> & {
  value: string | null;
  /** Receives the trimmed text, or null for an empty field that is not required. */
  onSave: (value: string | null) => void;
  /** Makes the field required, and is shown while it is empty. */
  requiredMessage?: string;
};

export function AutoSaveTextField({ value, onSave, requiredMessage, ...props }: AutoSaveTextFieldProps) {
  const emptyValue = requiredMessage === undefined ? null : undefined;
  const field = useAutoSave({ value, onSave, formatValue: text => text ?? '', parseText: text => text.trim() || emptyValue });
  return <TextField {...props} value={field.text} onChangeText={field.changeText} onBlur={field.finishEntry} error={field.isInvalid ? requiredMessage : undefined} />;
}

type StoredNumber = { value: number | null; onSave: (value: number | null) => void; range: NumberRange; isRequired?: boolean };
type AutoSaveNumberFieldProps = Omit<NumberFieldProps, ManagedProp> & StoredNumber;

function useAutoSaveNumber({ value, onSave, range, isRequired = false }: StoredNumber) {
  return useAutoSave({
    value,
    onSave,
    formatValue: formatNumberInput,
    parseText(text) {
      const input = parseNumberInput(text, range);
      return input.status === 'invalid' || (isRequired && input.status === 'empty') ? undefined : input.value;
    },
  });
}

export function AutoSaveNumberField({ value, onSave, isRequired, ...props }: AutoSaveNumberFieldProps) {
  const field = useAutoSaveNumber({ value, onSave, isRequired, range: props.range });
  const error = field.isInvalid && field.text.trim() === '' ? props.rangeMessage ?? getRangeMessage(props.range) : undefined;
  return <NumberField {...props} value={field.text} onChangeText={field.changeText} onBlur={field.finishEntry} error={error} />;
}

export function AutoSavePresetField({ value, onSave, ...props }: Omit<AutoSaveNumberFieldProps, 'isRequired'> & { presets: readonly number[] }) {
  const field = useAutoSaveNumber({ value, onSave, range: props.range });
  return <PresetNumberField {...props} value={field.text} onChangeText={field.changeText} onBlur={field.finishEntry} onSelectPreset={field.commitText} />;
}
