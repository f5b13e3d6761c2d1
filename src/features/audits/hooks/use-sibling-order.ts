import type { Sibling, SiblingGroup } from '@/lib/database/sibling-order';
import { floors, spaces } from '@/lib/database/record-tables';
import { listSiblings, moveSibling } from '@/lib/database/sibling-order';
import { useOptimisticMutation } from '@/lib/query/use-store-mutation';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { auditKeys } from './audit-keys';

export type RowMove = { id: string; offset: number };

function applyMove(siblings: Sibling[], { id, offset }: RowMove): Sibling[] {
  const toIndex = Math.max(0, siblings.findIndex(sibling => sibling.id === id) + offset);
  const others = siblings.filter(sibling => sibling.id !== id);
  return [...others.slice(0, toIndex), ...siblings.filter(sibling => sibling.id === id), ...others.slice(toIndex)];
}

export function useSiblingOrder(group: SiblingGroup) {
  const queryKey = auditKeys.getSiblingsKey(group);
  const siblingsQuery = useStoreQuery({ queryKey, tables: [floors, spaces], read: reader => listSiblings(reader, group) });
  const { mutate: moveRow } = useOptimisticMutation({ queryKey, write: (store, move: RowMove) => moveSibling(store, { group, ...move }), updateData: applyMove });
  return { siblingsQuery, moveRow };
}
