import type { ActionMenuItem } from '@/components/ui/action-menu';
import type { SkipReason } from '@/domain/enums';
import type { SpaceDetail } from '@/lib/database/repositories/space-repository';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/screen-header';
import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import { useSheet } from '@/components/ui/use-sheet';
import { formatConnectedKilowatts, joinDetails } from '@/features/fixtures/fixture-labels';
import { useSpaceTotals, useUpdateSpace } from '@/features/spaces/hooks/use-space';
import { useSpaceActions } from '@/features/spaces/hooks/use-space-actions';
import { SKIP_ICONS } from '@/features/spaces/space-labels';

export function SpaceHeader({ space, floorName, onBack }: SpaceDetail & { onBack?: () => void }) {
  const { t } = useTranslation(['spaces', 'common']);
  const { openSheet } = useSheet();
  const totals = useSpaceTotals(space.id);
  const actions = useSpaceActions();
  const updateSpace = useUpdateSpace(space.id);
  const subtitle = totals === undefined
    ? floorName
    : joinDetails([floorName, t('common:counts.fixtures', { count: totals.fixtureCount }), formatConnectedKilowatts(totals.connectedWatts)]);

  function createSkipItem(reason: SkipReason): ActionMenuItem {
    const isMarked = space.skipReason === reason;
    return {
      label: t(isMarked ? `skip.unmark.${reason}` : `skip.mark.${reason}`),
      icon: SKIP_ICONS[reason],
      isDisabled: !isMarked && reason === 'no_fixtures' && totals?.lineCount !== 0,
      onPress: () => updateSpace({ skipReason: isMarked ? null : reason }),
    };
  }

  function openMenu() {
    const items: ActionMenuItem[] = [
      { label: t('common:rename'), icon: 'pencil-outline', onPress: () => actions.openRenameSheet(space) },
      { label: t('menu.duplicate'), icon: 'content-copy', onPress: () => actions.openDuplicateSheet(space) },
      createSkipItem('no_fixtures'),
      createSkipItem('no_access'),
      { label: t('common:delete'), icon: 'trash-can-outline', isDestructive: true, onPress: () => actions.confirmDelete(space) },
    ];
    openSheet(<ActionMenu title={space.name} items={items} />);
  }

  return <ScreenHeader title={space.name} subtitle={subtitle} onBack={onBack} trailing={<IconButton icon="dots-horizontal" label={t('menu.open')} onPress={openMenu} />} />;
}
