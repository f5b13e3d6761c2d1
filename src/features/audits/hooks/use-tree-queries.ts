import type { SpacePosition } from '@/lib/database/repositories/audit-tree-repository';
import { fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';
import {
  findSpacePosition,
  listTreeFloors,
  listTreeSpacePage,
  readFloorTotals,
  readSpaceSearchIndex,
  SPACE_PAGE_SIZE,
} from '@/lib/database/repositories/audit-tree-repository';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { auditKeys } from './audit-keys';

export function useTreeFloors(auditId: string) {
  return useStoreQuery({ queryKey: auditKeys.getFloorsKey(auditId), tables: [floors, spaces], read: reader => listTreeFloors(reader, auditId) });
}

export function useFloorTotals(floorId: string) {
  return useStoreQuery({
    queryKey: auditKeys.getFloorTotalsKey(floorId),
    tables: [spaces, fixtureLines, photos],
    read: reader => readFloorTotals(reader, floorId),
  });
}

/** Neighbouring rows share one page query, so only the pages on screen are read and refreshed. */
export function useTreeSpace({ floorId, spaceIndex }: SpacePosition) {
  const pageIndex = Math.floor(spaceIndex / SPACE_PAGE_SIZE);
  const { data: page, isError, refetch } = useStoreQuery({
    queryKey: auditKeys.getSpacePageKey(floorId, pageIndex),
    tables: [spaces, fixtureLines],
    read: reader => listTreeSpacePage(reader, floorId, pageIndex),
  });
  return { space: page?.[spaceIndex % SPACE_PAGE_SIZE], isError, refetch };
}

export function useSpacePosition(spaceId: string | undefined): SpacePosition | null {
  const { data } = useStoreQuery({
    queryKey: auditKeys.getSpacePositionKey(spaceId),
    tables: [spaces],
    read: async reader => spaceId === undefined ? null : findSpacePosition(reader, spaceId),
    isEnabled: spaceId !== undefined,
  });
  return data ?? null;
}

export function useSpaceSearchIndex(auditId: string, isEnabled: boolean) {
  return useStoreQuery({ queryKey: auditKeys.getSearchIndexKey(auditId), tables: [spaces], read: reader => readSpaceSearchIndex(reader, auditId), isEnabled });
}
