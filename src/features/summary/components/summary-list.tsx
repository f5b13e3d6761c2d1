import type { AuditSummary } from '@/domain/summary';
import type { ChecklistKind } from '@/features/summary/checklist-groups';
import type { SummaryCardRow } from '@/features/summary/summary-rows';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment } from '@/components/ui/card-segment';
import { SectionLabel } from '@/components/ui/section-label';
import { createSummaryRows } from '@/features/summary/summary-rows';
import { ChecklistClearRow, ChecklistEntryRow, ChecklistGroupRow } from './checklist-rows';
import { ControlTotalRow, DensityRow, LoadRow } from './figure-rows';
import { SummaryTotals } from './summary-totals';

export function SummaryList({ auditId, summary }: { auditId: string; summary: AuditSummary }) {
  const { t } = useTranslation('summary');
  const [expandedKinds, setExpandedKinds] = useState<ChecklistKind[]>([]);

  function renderCardRow(row: SummaryCardRow) {
    switch (row.type) {
      case 'checklistClear':
        return <ChecklistClearRow />;
      case 'checklistGroup':
        return <ChecklistGroupRow group={row.group} isExpanded={row.isExpanded} onToggle={() => setExpandedKinds(kinds => xor(kinds, [row.group.kind]))} />;
      case 'checklistEntry':
        return <ChecklistEntryRow auditId={auditId} kind={row.kind} entry={row.entry} isNested={row.isNested} />;
      case 'density':
        return <DensityRow summary={summary} />;
      case 'load':
        return <LoadRow load={row.load} label={row.label} totalWatts={summary.connectedWatts} />;
      case 'control':
        return <ControlTotalRow total={row.total} />;
    }
  }

  return (
    <FlashList
      data={createSummaryRows(summary, expandedKinds)}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<SummaryTotals summary={summary} />}
      renderItem={({ item: row }) => row.type === 'section'
        ? <SectionLabel label={t(`sections.${row.section}`)} className="px-5 pt-1.5 pb-2.5" />
        : <CardSegment isFirst={row.isFirst} isLast={row.isLast}>{renderCardRow(row)}</CardSegment>}
    />
  );
}
