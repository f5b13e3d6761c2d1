import type { DuplicableEntity } from '@/lib/database/repositories/copy-repository';
import type { SpaceSortKey } from '@/lib/database/repositories/space-repository';

export const spaceKeys = {
  detail: (spaceId: string) => ['spaces', 'detail', spaceId] as const,
  totals: (spaceId: string) => ['spaces', 'totals', spaceId] as const,
  deletion: (spaceId: string) => ['spaces', 'deletion', spaceId] as const,
  following: ({ id, sortOrder }: SpaceSortKey) => ['spaces', 'following', id, sortOrder] as const,
  measurementSources: ({ id, sortOrder }: SpaceSortKey) => ['spaces', 'measurementSources', id, sortOrder] as const,
  copySources: (spaceId: string) => ['spaces', 'copySources', spaceId] as const,
  copyNames: (entity: DuplicableEntity, id: string) => ['spaces', 'copyNames', entity, id] as const,
  newSpaceContext: (sheetId: string) => ['spaces', 'newSpaceContext', sheetId] as const,
};
