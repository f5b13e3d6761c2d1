import type { TreeFloor } from '@/lib/database/repositories/audit-tree-repository';
import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { createSearchRows, createTreeRows } from '@/features/audits/tree-rows';
import { useSpaceSearchIndex } from './use-tree-queries';

/** The tree's rows, with its expansion and search state. The first floor and the floor of the selected space start expanded. */
export function useTreeRows(auditId: string, floors: TreeFloor[], selectedFloorId: string | undefined) {
  const [expandedFloorIds, setExpandedFloorIds] = useState<string[]>([]);
  const [search, setSearch] = useState({ text: '', collapsedFloorIds: [] as string[] });
  const [revealedFloorId, setRevealedFloorId] = useState<string>();
  const hasSearchText = search.text.trim() !== '';
  const { data: searchIndex } = useSpaceSearchIndex(auditId, hasSearchText);
  const isSearching = hasSearchText && searchIndex !== undefined;

  function expandFloor(floorId: string) {
    setExpandedFloorIds(floorIds => union(floorIds, [floorId]));
  }

  function toggleFloor(floorId: string) {
    if (isSearching) {
      setSearch({ ...search, collapsedFloorIds: xor(search.collapsedFloorIds, [floorId]) });
    }
    else {
      setExpandedFloorIds(floorIds => xor(floorIds, [floorId]));
    }
  }

  // The first floor can arrive after the tree has mounted, during a pull.
  const floorIdToReveal = selectedFloorId ?? revealedFloorId ?? floors[0]?.id;
  if (floorIdToReveal !== undefined && floorIdToReveal !== revealedFloorId) {
    setRevealedFloorId(floorIdToReveal);
    expandFloor(floorIdToReveal);
  }

  return {
    rows: isSearching ? createSearchRows(floors, searchIndex, search.text, search.collapsedFloorIds) : createTreeRows(floors, expandedFloorIds),
    searchText: search.text,
    setSearchText: (text: string) => setSearch({ text, collapsedFloorIds: [] }),
    expandFloor,
    toggleFloor,
  };
}
