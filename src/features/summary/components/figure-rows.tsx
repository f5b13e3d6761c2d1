import type { AuditSummary, ControlTotal, VariantLoad } from '@/domain/summary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { CONTROL_ICONS, CONTROL_TONES, getControlKindLabel, getControlTypeLabel } from '@/features/controls/control-labels';
import { formatConnectedKilowatts } from '@/features/fixtures/fixture-labels';
import { getStyleIcon } from '@/features/fixtures/get-style-icon';
import { formatNumber } from '@/lib/i18n/format-number';
import { usePreferences } from '@/stores/preferences-store';

export function DensityRow({ summary: { wattsPerArea, spaceCountWithoutArea } }: { summary: AuditSummary }) {
  const { t } = useTranslation(['summary', 'common']);
  const { areaUnit } = usePreferences();

  if (wattsPerArea === null) {
    return <ListRow icon="floor-plan" iconTone="neutral" title={t('density.unknown')} subtitle={t('density.addArea')} />;
  }
  return (
    <ListRow
      icon="floor-plan"
      title={t('density.value', { value: formatNumber(wattsPerArea[areaUnit]), unit: t(`common:units.${areaUnit}`) })}
      subtitle={spaceCountWithoutArea > 0 ? t('density.omitsUnmeasured', { count: spaceCountWithoutArea }) : t('density.allSpaces')}
    />
  );
}

export function LoadRow({ load, label, totalWatts }: { load: VariantLoad; label: string; totalWatts: number }) {
  const { t } = useTranslation('summary');
  return (
    <View className="flex-row items-center gap-3 px-4 py-3.5">
      <IconTile icon={getStyleIcon(load.style)} />
      <View className="flex-1 gap-2">
        <View accessible className="flex-row items-end gap-3">
          <Text className="flex-1 font-semibold">
            {`${label} `}
            <Text tone="muted">{t('load.quantity', { count: load.fixtureCount })}</Text>
          </Text>
          <Text className="font-semibold tabular-nums">{formatConnectedKilowatts(load.connectedWatts)}</Text>
        </View>
        <ProgressBar progress={load.connectedWatts / totalWatts} label={t('load.share', { type: label })} />
      </View>
    </View>
  );
}

export function ControlTotalRow({ total: { kind, controlType, quantity } }: { total: ControlTotal }) {
  return (
    <ListRow
      icon={CONTROL_ICONS[controlType]}
      iconTone={CONTROL_TONES[kind]}
      title={getControlTypeLabel(controlType)}
      subtitle={getControlKindLabel(kind)}
      trailing={<Text variant="title" className="tabular-nums">{formatNumber(quantity)}</Text>}
    />
  );
}
