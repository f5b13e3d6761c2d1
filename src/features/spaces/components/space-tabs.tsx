import type { SpaceSection } from '@/lib/navigation/routes';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSpaceTotals } from '@/features/spaces/hooks/use-space';
import { formatNumber } from '@/lib/i18n/format-number';

type SpaceTab = Exclude<SpaceSection, 'details'>;
type SpaceTabsProps = { spaceId: string; value: SpaceTab; onChange: (tab: SpaceTab) => void };

export function SpaceTabs({ spaceId, value, onChange }: SpaceTabsProps) {
  const { t } = useTranslation('spaces');
  const totals = useSpaceTotals(spaceId);

  function createOption(tab: SpaceTab, rowCount = 0) {
    const name = t(`tabs.${tab}`);
    return { value: tab, label: rowCount === 0 ? name : `${name} ${formatNumber(rowCount)}` };
  }

  const options = [createOption('fixtures', totals?.lineCount), createOption('controls', totals?.controlCount), createOption('photos', totals?.photoCount)];
  return <SegmentedControl role="tablist" label={t('tabs.label')} options={options} value={value} onChange={onChange} />;
}
