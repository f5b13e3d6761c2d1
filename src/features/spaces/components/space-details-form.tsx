import type { DetailField } from './space-details-summary';
import type { Space } from '@/domain/records';
import type { SpaceChanges } from '@/lib/database/repositories/space-repository';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { AutoSavePresetField, AutoSaveTextField } from '@/components/ui/auto-save-fields';
import { AutoSaveMeasurementField } from '@/components/ui/auto-save-measurement-field';
import { Card } from '@/components/ui/card';
import { CollapsibleHeader } from '@/components/ui/collapsible';
import { Text } from '@/components/ui/text';
import { AREA_UNITS, HEIGHT_UNITS, LIGHT_UNITS } from '@/domain/enums';
import { NUMBER_RANGES } from '@/domain/limits';
import { COMMON_COLOR_TEMPS, COMMON_VOLTAGES } from '@/domain/presets';
import { convertArea, convertHeight, convertLightLevel } from '@/domain/units';
import { useUpdateSpace } from '@/features/spaces/hooks/use-space';
import { MeasurementSuggestions } from './measurement-suggestions';
import { ScheduleFields } from './schedule-fields';

/** Six digits fit in the area field while it shares a row with the ceiling height. */
const MAX_SIDE_BY_SIDE_AREA = 999_999;

type SpaceDetailsFormProps = { space: Space; focusedField?: DetailField; onCollapse: () => void };

export function SpaceDetailsForm({ space, focusedField, onCollapse }: SpaceDetailsFormProps) {
  const { t } = useTranslation(['spaces', 'common']);
  const updateSpace = useUpdateSpace(space.id);
  const isStacked = useWindowDimensions().fontScale > 1 || (space.areaValue ?? 0) > MAX_SIDE_BY_SIDE_AREA;
  // The key of the fields that a suggestion fills. Remounting ends an open entry, which would overwrite the suggestion on blur.
  const [appliedSuggestionCount, setAppliedSuggestionCount] = useState(0);

  function applySuggestion(changes: SpaceChanges) {
    updateSpace(changes);
    setAppliedSuggestionCount(appliedSuggestionCount + 1);
  }

  return (
    <ScreenScrollView className="w-full max-w-168 self-center">
      <Card className="gap-3 pt-0.5">
        <CollapsibleHeader variant="section" title={t('details.title')} isExpanded onToggle={onCollapse} />
        <AutoSaveTextField
          label={t('common:name')}
          value={space.name}
          onSave={name => updateSpace({ name: name ?? space.name })}
          requiredMessage={t('common:nameRequired')}
          autoCorrect={false}
          className="-mt-2"
        />
        <View className="flex-row flex-wrap gap-3">
          <AutoSaveMeasurementField
            label={t('details.floorArea')}
            measurement={{ value: space.areaValue, unit: space.areaUnit }}
            units={AREA_UNITS}
            convert={convertArea}
            range={NUMBER_RANGES.area}
            onSave={({ value, unit }) => updateSpace({ areaValue: value, areaUnit: unit })}
            autoFocus={focusedField === 'area'}
            className={isStacked ? 'basis-full' : 'grow basis-42'}
          />
          <AutoSaveMeasurementField
            key={appliedSuggestionCount}
            label={t('details.ceilingHeight')}
            measurement={{ value: space.ceilingHeight, unit: space.heightUnit }}
            units={HEIGHT_UNITS}
            convert={convertHeight}
            range={NUMBER_RANGES.height}
            onSave={({ value, unit }) => updateSpace({ ceilingHeight: value, heightUnit: unit })}
            autoFocus={focusedField === 'ceiling' && appliedSuggestionCount === 0}
            className="grow basis-36"
          />
        </View>
        <MeasurementSuggestions space={space} onChange={applySuggestion} />
        <AutoSavePresetField key={appliedSuggestionCount} label={t('details.colorTemp')} presets={COMMON_COLOR_TEMPS} range={NUMBER_RANGES.colorTemp} value={space.colorTempK} onSave={colorTempK => updateSpace({ colorTempK })} />
        <AutoSavePresetField label={t('details.voltage')} presets={COMMON_VOLTAGES} range={NUMBER_RANGES.voltage} value={space.voltage} onSave={voltage => updateSpace({ voltage })} />
        <ScheduleFields space={space} autoFocus={focusedField === 'schedule'} onChange={updateSpace} />
        <AutoSaveMeasurementField
          label={t('details.lightLevel')}
          measurement={{ value: space.lightLevel, unit: space.lightUnit }}
          units={LIGHT_UNITS}
          convert={convertLightLevel}
          range={NUMBER_RANGES.lightLevel}
          onSave={({ value, unit }) => updateSpace({ lightLevel: value, lightUnit: unit })}
          autoFocus={focusedField === 'lightLevel'}
        />
        <AutoSaveTextField label={t('details.notes')} placeholder={t('details.notesPlaceholder')} multiline value={space.notes} onSave={notes => updateSpace({ notes })} />
      </Card>
      <Text variant="caption" className="text-center">{t('details.savesAutomatically')}</Text>
    </ScreenScrollView>
  );
}
