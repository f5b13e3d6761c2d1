import type { SiblingGroup } from '@/lib/database/sibling-order';

export const auditKeys = {
  getListKey: () => ['audits'] as const,
  getTotalsKey: (auditId: string) => ['auditTotals', auditId] as const,
  getFloorsKey: (auditId: string) => ['treeFloors', auditId] as const,
  getFloorTotalsKey: (floorId: string) => ['floorTotals', floorId] as const,
  getSpacePageKey: (floorId: string, pageIndex: number) => ['treeSpaces', floorId, pageIndex] as const,
  getSpacePositionKey: (spaceId: string | undefined) => ['spacePosition', spaceId] as const,
  getSearchIndexKey: (auditId: string) => ['spaceSearchIndex', auditId] as const,
  getSiblingsKey: (group: SiblingGroup) => ['siblings', group] as const,
};
