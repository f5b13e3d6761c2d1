import type { Space } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { hideToast } from '@/components/ui/toast';
import { useSheet } from '@/components/ui/use-sheet';
import { spaceKeys } from '@/features/spaces/space-keys';
import { spaces } from '@/lib/database/record-tables';
import { findFollowingSpace } from '@/lib/database/repositories/space-repository';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { AddSpaceSheet } from './add-space-sheet';

/** Opens the following space on the floor or, after the last one, the add sheet. */
export function NextSpaceButton({ space, onOpenSpace }: { space: Space; onOpenSpace: (spaceId: string) => void }) {
  const { t } = useTranslation('spaces');
  const { openSheet } = useSheet();
  const { refetch } = useStoreQuery({ queryKey: spaceKeys.following(space), tables: [spaces], read: reader => findFollowingSpace(reader, space), isEnabled: false });

  async function openNextSpace() {
    const { data: followingSpace } = await refetch();
    if (followingSpace) {
      hideToast();
      onOpenSpace(followingSpace.id);
    }
    else {
      openSheet(<AddSpaceSheet floorId={space.floorId} title={t('nextSpace')} onAdded={onOpenSpace} />);
    }
  }

  return <Button label={t('nextSpace')} variant="secondary" onPress={openNextSpace} />;
}
