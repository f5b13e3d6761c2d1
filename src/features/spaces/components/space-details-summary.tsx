import type { Space } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useColumnCount } from '@/components/layout/use-column-count';
import { useIsShortWindow } from '@/components/layout/use-is-short-window';
import { Card } from '@/components/ui/card';
import { CollapsibleHeader } from '@/components/ui/collapsible';
import { MAX_COMPACT_FONT_SCALE } from '@/components/ui/fonts';
import { Text } from '@/components/ui/text';
import { formatMeasurement, formatNumber } from '@/lib/i18n/format-number';

const MIN_CELL_WIDTH = 80;

export type DetailField = 'area' | 'ceiling' | 'colorTemp' | 'voltage' | 'schedule' | 'lightLevel';

type SpaceDetailsSummaryProps = { space: Space; onExpand: (focusedField?: DetailField) => void };

/** The collapsed details. Pressing a value opens the form at its field. */
export function SpaceDetailsSummary({ space, onExpand }: SpaceDetailsSummaryProps) {
  const { t } = useTranslation(['spaces', 'common']);
  const { columnCount, onLayout } = useColumnCount(MIN_CELL_WIDTH);
  const isShortWindow = useIsShortWindow();
  const { areaValue, ceilingHeight, colorTempK, voltage, annualHours, lightLevel } = space;
  const cells: { field: DetailField; label: string; value: string | false }[] = [
    { field: 'area', label: t('details.area'), value: areaValue !== null && formatMeasurement(areaValue, space.areaUnit) },
    { field: 'ceiling', label: t('details.ceiling'), value: ceilingHeight !== null && formatMeasurement(ceilingHeight, space.heightUnit) },
    { field: 'colorTemp', label: t('details.colorTempShort'), value: colorTempK !== null && t('kelvins', { value: colorTempK }) },
    { field: 'voltage', label: t('details.voltage'), value: voltage !== null && t('volts', { value: voltage }) },
    { field: 'schedule', label: t('details.annualHours'), value: annualHours !== null && formatNumber(annualHours) },
    { field: 'lightLevel', label: t('details.lightLevelShort'), value: lightLevel !== null && formatMeasurement(lightLevel, space.lightUnit) },
  ];

  const header = <CollapsibleHeader variant="section" title={t('details.title')} isExpanded={false} onToggle={() => onExpand()} />;

  // On a phone in landscape the values would push every fixture card out of view.
  if (isShortWindow) {
    return <Card onLayout={onLayout} className="py-0">{header}</Card>;
  }
  return (
    <Card onLayout={onLayout} className="pt-0.5 pb-1">
      {header}
      <View className="flex-row flex-wrap">
        {cells.map(({ field, label, value }) => (
          <Pressable
            key={field}
            role="button"
            aria-label={t('details.cell', { label, value: value || t('details.unknown') })}
            onPress={() => onExpand(field)}
            className={columnCount >= cells.length ? 'min-h-11.5 w-[16.6%] pr-1 pb-2 active:opacity-60' : 'min-h-11.5 w-[33.3%] pr-1 pb-2 active:opacity-60'}
          >
            <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="text-[12px] leading-[16px]">{label}</Text>
            <Text tone={value ? 'default' : 'accent'} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="font-semibold leading-[20px]">{value || t('common:add')}</Text>
          </Pressable>
        ))}
      </View>
      {space.notes !== null && <Text variant="caption" numberOfLines={2} className="border-t border-border py-2">{space.notes}</Text>}
    </Card>
  );
}
