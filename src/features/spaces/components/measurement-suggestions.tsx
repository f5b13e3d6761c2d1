import type { Space } from '@/domain/records';
import type { SpaceChanges } from '@/lib/database/repositories/space-repository';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Field } from '@/components/ui/field';
import { spaceKeys } from '@/features/spaces/space-keys';
import { spaces } from '@/lib/database/record-tables';
import { findMeasurementSources } from '@/lib/database/repositories/space-repository';
import { formatMeasurement } from '@/lib/i18n/format-number';
import { useStoreQuery } from '@/lib/query/use-store-query';

type MeasurementSuggestionsProps = { space: Space; onChange: (changes: SpaceChanges) => void };

/** Offers the last measured ceiling height and color temperature on the floor, for whichever this space lacks. */
export function MeasurementSuggestions({ space, onChange }: MeasurementSuggestionsProps) {
  const { t } = useTranslation('spaces');
  const { data } = useStoreQuery({ queryKey: spaceKeys.measurementSources(space), tables: [spaces], read: reader => findMeasurementSources(reader, space) });
  const ceilingHeight = data?.ceilingSource?.ceilingHeight ?? null;
  const heightUnit = data?.ceilingSource?.heightUnit ?? space.heightUnit;
  const colorTempK = data?.colorTempSource?.colorTempK ?? null;
  const hasCeilingSuggestion = space.ceilingHeight === null && ceilingHeight !== null;
  const hasColorTempSuggestion = space.colorTempK === null && colorTempK !== null;

  if (!hasCeilingSuggestion && !hasColorTempSuggestion) {
    return null;
  }
  return (
    <Field label={t('details.suggestions')}>
      <ChipRow label={t('details.suggestions')} isWrapping>
        {hasCeilingSuggestion && (
          <Chip icon="history" label={t('details.ceilingSuggestion', { height: formatMeasurement(ceilingHeight, heightUnit) })} onPress={() => onChange({ ceilingHeight, heightUnit })} />
        )}
        {hasColorTempSuggestion && <Chip icon="history" label={t('kelvins', { value: colorTempK })} onPress={() => onChange({ colorTempK })} />}
      </ChipRow>
    </Field>
  );
}
