import type { ChecklistEntry, ChecklistGroup, ChecklistKind } from './checklist-groups';
import type { CardEdges } from '@/components/ui/card-edges';
import type { AuditSummary, ControlTotal, VariantLoad } from '@/domain/summary';
import { addCardEdges } from '@/components/ui/card-edges';
import { getFixtureVariantKey } from '@/domain/fixture-type';
import { createShortLabelGetter } from '@/features/fixtures/fixture-labels';
import { createChecklistGroups } from './checklist-groups';

type Section = 'checklist' | 'density' | 'load' | 'controls';

export type SummaryCardRow = { key: string } & (
  | { type: 'checklistClear' }
  | { type: 'checklistGroup'; group: ChecklistGroup; isExpanded: boolean }
  | { type: 'checklistEntry'; kind: ChecklistKind; entry: ChecklistEntry; isNested: boolean }
  | { type: 'density' }
  | { type: 'load'; load: VariantLoad; label: string }
  | { type: 'control'; total: ControlTotal }
);

type SummaryRow = { key: string; type: 'section'; section: Section } | (SummaryCardRow & CardEdges);

/** A group of one entry is that entry. A larger group is one row until it is expanded. */
function createChecklistRows(group: ChecklistGroup, isExpanded: boolean): SummaryCardRow[] {
  const { kind, entries } = group;
  const isNested = entries.length > 1;
  const entryRows = (isNested && !isExpanded ? [] : entries)
    .map((entry): SummaryCardRow => ({ key: `${kind}:${entry.id}`, type: 'checklistEntry', kind, entry, isNested }));
  return isNested ? [{ key: kind, type: 'checklistGroup', group, isExpanded }, ...entryRows] : entryRows;
}

function createSection(section: Section, rows: SummaryCardRow[]): SummaryRow[] {
  return rows.length === 0 ? [] : [{ key: `section:${section}`, type: 'section', section }, ...addCardEdges(rows)];
}

export function createSummaryRows({ checklist, variantLoads, controlTotals }: AuditSummary, expandedKinds: ChecklistKind[]): SummaryRow[] {
  const getVariantLabel = createShortLabelGetter(variantLoads);
  const checklistRows = createChecklistGroups(checklist, getVariantLabel).flatMap(group => createChecklistRows(group, expandedKinds.includes(group.kind)));
  return [
    ...createSection('checklist', checklistRows.length > 0 ? checklistRows : [{ key: 'clear', type: 'checklistClear' }]),
    ...createSection('density', [{ key: 'density', type: 'density' }]),
    ...createSection('load', variantLoads.map(load => ({ key: getFixtureVariantKey(load), type: 'load', load, label: getVariantLabel(load) }))),
    ...createSection('controls', controlTotals.map(total => ({ key: `${total.kind}:${total.controlType}`, type: 'control', total }))),
  ];
}
