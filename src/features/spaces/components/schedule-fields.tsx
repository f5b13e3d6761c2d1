import type { Space } from '@/domain/records';
import type { SpaceChanges } from '@/lib/database/repositories/space-repository';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AutoSaveNumberField } from '@/components/ui/auto-save-fields';
import { Text } from '@/components/ui/text';
import { NUMBER_RANGES } from '@/domain/limits';
import { formatNumber } from '@/lib/i18n/format-number';

type ScheduleFieldsProps = { space: Space; autoFocus: boolean; onChange: (changes: SpaceChanges) => void };

export function ScheduleFields({ space, autoFocus, onChange }: ScheduleFieldsProps) {
  const { t } = useTranslation('spaces');
  const isLargeText = useWindowDimensions().fontScale > 1;
  const annualHours = space.annualHours === null ? t('details.unknown') : formatNumber(space.annualHours);
  return (
    <View className="flex-row flex-wrap gap-3">
      <AutoSaveNumberField label={t('details.hoursPerDay')} range={NUMBER_RANGES.hoursPerDay} value={space.hoursPerDay} onSave={hoursPerDay => onChange({ hoursPerDay })} autoFocus={autoFocus} className="flex-1" />
      <AutoSaveNumberField label={t('details.daysPerWeek')} range={NUMBER_RANGES.daysPerWeek} value={space.daysPerWeek} onSave={daysPerWeek => onChange({ daysPerWeek })} className="flex-1" />
      <View accessible role="group" aria-label={t('details.cell', { label: t('details.annualHours'), value: annualHours })} className={isLargeText ? 'w-full gap-1.5' : 'flex-1 gap-1.5'}>
        <Text variant="label">{t('details.annualHours')}</Text>
        <View className="min-h-13 justify-center">
          {space.annualHours === null ? <Text tone="muted">{annualHours}</Text> : <Text variant="title" className="tabular-nums">{annualHours}</Text>}
        </View>
      </View>
    </View>
  );
}
