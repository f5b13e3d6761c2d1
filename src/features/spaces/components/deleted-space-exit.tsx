import { useTranslation } from 'react-i18next';
import { useMissingRecordExit } from '@/components/ui/use-missing-record-exit';
import { spaceKeys } from '@/features/spaces/space-keys';
import { spaces } from '@/lib/database/record-tables';
import { isSpaceDeletedLocally } from '@/lib/database/repositories/space-repository';
import { useStoreQuery } from '@/lib/query/use-store-query';

/** Says which device deleted the space, and leaves it. */
export function DeletedSpaceExit({ spaceId, onExit }: { spaceId: string; onExit: () => void }) {
  const { t } = useTranslation('spaces');
  const query = useStoreQuery({ queryKey: spaceKeys.deletion(spaceId), tables: [spaces], read: reader => isSpaceDeletedLocally(reader, spaceId) });
  useMissingRecordExit({ isMissing: !query.isPending, message: t(query.data ? 'deleted' : 'deletedElsewhere'), onExit });
  return null;
}
