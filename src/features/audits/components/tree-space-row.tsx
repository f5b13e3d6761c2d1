import type { SpaceSelection } from '@/features/audits/space-selection';
import type { SpacePosition, TreeSpace } from '@/lib/database/repositories/audit-tree-repository';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { getSpaceState } from '@/domain/summary';
import { useTreeSpace } from '@/features/audits/hooks/use-tree-queries';
import { formatConnectedKilowatts, joinDetails } from '@/features/fixtures/fixture-labels';
import { RowWithMenu } from './row-with-menu';

const STATE_TONES = { not_counted: 'accent', no_fixtures: 'neutral', no_access: 'danger' } as const;

type TreeSpaceRowProps = SpacePosition & { selection: SpaceSelection; onOpenMenu: (space: TreeSpace) => void };

function LoadingRow() {
  return (
    <View className="h-16 justify-center gap-2.5 px-4">
      <View className="h-3.5 w-36 rounded-full bg-muted" />
      <View className="h-2.5 w-24 rounded-full bg-muted" />
    </View>
  );
}

export function TreeSpaceRow({ floorId, spaceIndex, selection, onOpenMenu }: TreeSpaceRowProps) {
  const { t } = useTranslation(['audits', 'summary', 'common']);
  const { space, isError, refetch } = useTreeSpace({ floorId, spaceIndex });

  if (isError) {
    return <ListRow icon="refresh" iconTone="danger" title={t('tree.readFailed')} subtitle={t('common:retry')} onPress={refetch} />;
  }
  if (space === undefined) {
    return <LoadingRow />;
  }

  const state = getSpaceState(space);
  const totals = joinDetails([t('common:counts.fixtures', { count: space.fixtureCount }), formatConnectedKilowatts(space.connectedWatts)]);
  return (
    <RowWithMenu name={space.name} onOpenMenu={() => onOpenMenu(space)}>
      <ListRow
        title={space.name}
        subtitle={space.fixtureCount > 0 ? totals : undefined}
        trailing={state !== 'counted' && <Badge label={t(`summary:spaceStates.${state}`)} tone={STATE_TONES[state]} />}
        isSelected={space.id === selection.spaceId}
        onPress={() => selection.openSpace(space.id)}
        className="min-h-16 pr-14"
      />
    </RowWithMenu>
  );
}
