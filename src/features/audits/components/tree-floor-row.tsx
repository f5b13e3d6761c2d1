import type { TreeFloor } from '@/lib/database/repositories/audit-tree-repository';
import { useTranslation } from 'react-i18next';
import { ExpandableRow } from '@/components/ui/expandable-row';
import { useFloorTotals } from '@/features/audits/hooks/use-tree-queries';
import { joinDetails } from '@/features/fixtures/fixture-labels';
import { RowWithMenu } from './row-with-menu';

type TreeFloorRowProps = { floor: TreeFloor; isExpanded: boolean; onToggle: () => void; onOpenMenu: () => void };

export function TreeFloorRow({ floor, isExpanded, onToggle, onOpenMenu }: TreeFloorRowProps) {
  const { t } = useTranslation();
  const { data: totals } = useFloorTotals(floor.id);
  const subtitle = joinDetails([t('counts.spaces', { count: floor.spaceCount }), totals !== undefined && t('counts.fixtures', { count: totals.fixtureCount })]);
  return (
    <RowWithMenu name={floor.name} onOpenMenu={onOpenMenu}>
      <ExpandableRow icon="layers-outline" title={floor.name} subtitle={subtitle} isExpanded={isExpanded} onToggle={onToggle} className="pr-15" />
    </RowWithMenu>
  );
}
