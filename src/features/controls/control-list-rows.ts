import type { CardEdges } from '@/components/ui/card-edges';
import type { ControlKind } from '@/domain/enums';
import type { Control } from '@/domain/records';
import { zip } from 'es-toolkit';
import { addCardEdges } from '@/components/ui/card-edges';
import { hasExistingSwitch } from '@/domain/controls';
import { CONTROL_KINDS } from '@/domain/enums';

export type ControlCardCell = { type: 'control'; control: Control } | { type: 'addSwitch' } | { type: 'add'; kind: ControlKind };
export type ControlCell = { type: 'label'; kind: ControlKind } | (ControlCardCell & CardEdges);

/** One cell for each column. A cell is undefined below the end of the shorter column. */
type ControlListRow = (ControlCell | undefined)[];

function createKindCells(kind: ControlKind, controls: Control[]): ControlCell[] {
  const cardCells: ControlCardCell[] = controls.filter(control => control.kind === kind).map(control => ({ type: 'control', control }));
  if (kind === 'existing' && !hasExistingSwitch(controls)) {
    cardCells.push({ type: 'addSwitch' });
  }
  return [{ type: 'label', kind }, ...addCardEdges<ControlCardCell>([...cardCells, { type: 'add', kind }])];
}

/** A card for each kind, side by side or one below the other. */
export function createControlListRows(controls: Control[], hasColumns: boolean): ControlListRow[] {
  const columns = CONTROL_KINDS.map(kind => createKindCells(kind, controls));
  return hasColumns ? zip(...columns) : columns.flat().map(cell => [cell]);
}
