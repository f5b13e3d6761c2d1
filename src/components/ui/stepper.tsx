import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { NUMBER_RANGES } from '@/domain/limits';
import { formatNumber } from '@/lib/i18n/format-number';
import { confirmCountChange } from './confirm-count-change';
import { MAX_COMPACT_FONT_SCALE } from './fonts';
import { IconButton } from './icon-button';
import { Text } from './text';

type StepperProps = {
  /** What is counted. It completes the accessible names of the buttons. */
  label: string;
  value: number;
  /** Also called with -1 at the minimum, where the caller may offer to delete the record. */
  onStep: (step: 1 | -1) => void;
  onPressValue?: () => void;
  className?: string;
};

export function Stepper({ label, value, onStep, onPressValue, className }: StepperProps) {
  const { t } = useTranslation();
  const valueText = formatNumber(value);
  const count = <Text variant="count" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="min-w-11 px-1 text-center">{valueText}</Text>;

  function applyStep(step: 1 | -1) {
    if (value + step >= NUMBER_RANGES.quantity.min) {
      confirmCountChange(value + step);
    }
    onStep(step);
  }

  return (
    <View className={cn('flex-row items-center', className)}>
      <IconButton icon="minus" variant="muted" label={t('stepper.decrease', { label })} onPress={() => applyStep(-1)} />
      {onPressValue === undefined
        ? count
        : (
            <Pressable role="button" aria-label={t('stepper.edit', { label })} accessibilityValue={{ text: valueText }} onPress={() => onPressValue()} className="min-h-12 justify-center rounded-field active:bg-muted">
              {count}
            </Pressable>
          )}
      <IconButton icon="plus" variant="muted" label={t('stepper.increase', { label })} isDisabled={value >= NUMBER_RANGES.quantity.max} onPress={() => applyStep(1)} />
    </View>
  );
}
