import { useTranslation } from 'react-i18next';
import { TotalsCard } from '@/components/ui/totals-card';
import { formatKilowatts, formatNumber } from '@/lib/i18n/format-number';

type LoadTotalsCardProps = { fixtureCount: number; connectedWatts: number; lastItem: { label: string; value: string } };

export function LoadTotalsCard({ fixtureCount, connectedWatts, lastItem }: LoadTotalsCardProps) {
  const { t } = useTranslation('summary');
  return (
    <TotalsCard
      items={[
        { label: t('totals.fixtures'), value: formatNumber(fixtureCount) },
        { label: t('totals.kilowatts'), value: formatKilowatts(connectedWatts), isHighlighted: true },
        lastItem,
      ]}
    />
  );
}
