import type { CardEdges } from '@/components/ui/card-edges';
import type { TreeFloor } from '@/lib/database/repositories/audit-tree-repository';
import { range } from 'es-toolkit';
import { addCardEdges } from '@/components/ui/card-edges';
import { createSearchMatcher } from '@/domain/search';

/** A space row holds only its position. It reads the space once it is mounted. */
export type TreeCardRow = { key: string; floor: TreeFloor } & (
  | { type: 'floor'; floorIndex: number; isExpanded: boolean }
  | { type: 'space'; spaceIndex: number }
  | { type: 'addSpace' }
);

export type TreeRow = TreeCardRow & CardEdges;

export function getSpaceRowKey(floorId: string, spaceIndex: number): string {
  return `${floorId}:${spaceIndex}`;
}

export function getAddSpaceRowKey(floorId: string): string {
  return `${floorId}:add`;
}

function createSpaceRows(floor: TreeFloor, spaceIndexes: number[]): TreeCardRow[] {
  return spaceIndexes.map(spaceIndex => ({ key: getSpaceRowKey(floor.id, spaceIndex), type: 'space', floor, spaceIndex }));
}

function createFloorCard(floor: TreeFloor, floorIndex: number, childRows: TreeCardRow[]): TreeRow[] {
  return addCardEdges<TreeCardRow>([{ key: floor.id, type: 'floor', floor, floorIndex, isExpanded: childRows.length > 0 }, ...childRows]);
}

export function createTreeRows(floors: TreeFloor[], expandedFloorIds: string[]): TreeRow[] {
  return floors.flatMap((floor, floorIndex) => createFloorCard(floor, floorIndex, expandedFloorIds.includes(floor.id)
    ? [...createSpaceRows(floor, range(floor.spaceCount)), { key: getAddSpaceRowKey(floor.id), type: 'addSpace', floor }]
    : []));
}

/** The spaces whose folded name in `searchIndex` matches, under their floors. */
export function createSearchRows(floors: TreeFloor[], searchIndex: Record<string, string[]>, searchText: string, collapsedFloorIds: string[]): TreeRow[] {
  const isMatch = createSearchMatcher(searchText);
  return floors.flatMap((floor, floorIndex) => {
    const spaceIndexes = (searchIndex[floor.id] ?? []).flatMap((name, spaceIndex) => isMatch(name) ? [spaceIndex] : []);
    const childRows = collapsedFloorIds.includes(floor.id) ? [] : createSpaceRows(floor, spaceIndexes);
    return spaceIndexes.length === 0 ? [] : createFloorCard(floor, floorIndex, childRows);
  });
}
