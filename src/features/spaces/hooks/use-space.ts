import type { SpaceChanges, SpaceDetail } from '@/lib/database/repositories/space-repository';
import { spaceKeys } from '@/features/spaces/space-keys';
import { controls, fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';
import { applySpaceChanges, findSpaceDetail, readSpaceTotals, updateSpace } from '@/lib/database/repositories/space-repository';
import { useOptimisticMutation } from '@/lib/query/use-store-mutation';
import { useStoreQuery } from '@/lib/query/use-store-query';

export function useSpaceDetail(spaceId: string) {
  return useStoreQuery({ queryKey: spaceKeys.detail(spaceId), tables: [spaces, floors], read: reader => findSpaceDetail(reader, spaceId) });
}

/** Separate from the detail, so that a count change re-renders the totals and not the whole pane. */
export function useSpaceTotals(spaceId: string) {
  return useStoreQuery({ queryKey: spaceKeys.totals(spaceId), tables: [fixtureLines, controls, photos], read: reader => readSpaceTotals(reader, spaceId) }).data;
}

export function useUpdateSpace(spaceId: string): (changes: SpaceChanges) => void {
  return useOptimisticMutation<SpaceDetail | null, SpaceChanges>({
    queryKey: spaceKeys.detail(spaceId),
    write: (store, changes) => updateSpace(store, { id: spaceId, changes }),
    updateData: (detail, changes) => detail && { ...detail, space: applySpaceChanges(detail.space, changes) },
  }).mutate;
}
