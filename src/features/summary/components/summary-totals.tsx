import type { AuditSummary } from '@/domain/summary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/i18n/format-number';
import { LoadTotalsCard } from './load-totals-card';

export function SummaryTotals({ summary: { fixtureCount, connectedWatts, annualKilowattHours, checklist } }: { summary: AuditSummary }) {
  const { t } = useTranslation('summary');
  const energy = annualKilowattHours === null ? t('totals.unknown') : formatNumber(annualKilowattHours, 0);
  return (
    <View className="gap-2 px-4 pb-3">
      <LoadTotalsCard fixtureCount={fixtureCount} connectedWatts={connectedWatts} lastItem={{ label: t('totals.kilowattHours'), value: energy }} />
      {checklist.noSchedule.length > 0 && <Text variant="caption" className="px-1">{t('totals.omitsUnscheduled', { count: checklist.noSchedule.length })}</Text>}
    </View>
  );
}
