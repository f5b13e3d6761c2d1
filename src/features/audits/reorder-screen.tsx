import type { SiblingGroup } from '@/lib/database/sibling-order';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenHeader } from '@/components/layout/screen-header';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { useMissingRecordExit } from '@/components/ui/use-missing-record-exit';
import { useOpenAudit } from '@/features/summary/hooks/use-open-audit';
import { ReorderList } from './components/reorder-list';
import { useSiblingOrder } from './hooks/use-sibling-order';
import { useTreeFloors } from './hooks/use-tree-queries';

export function ReorderScreen({ navigation, route }: ScreenProps<'Reorder'>) {
  const { auditId, floorId, selectedId } = route.params;
  const { t } = useTranslation(['audits', 'common']);
  const group: SiblingGroup = floorId === undefined ? { entity: 'floor', parentId: auditId } : { entity: 'space', parentId: floorId };
  const { siblingsQuery, moveRow } = useSiblingOrder(group);
  const { data: audit } = useOpenAudit(auditId);
  const { data: floors } = useTreeFloors(auditId);
  const floor = floors?.find(({ id }) => id === floorId);

  useMissingRecordExit({
    isMissing: floorId !== undefined && audit !== null && floors !== undefined && floor === undefined,
    message: t('reorder.floorDeleted'),
    onExit: navigation.goBack,
  });

  return (
    <Screen width="form">
      <ScreenHeader title={t(`reorder.${group.entity}`)} subtitle={floor?.name ?? audit?.siteName} onBack={navigation.goBack} />
      <QueryState query={siblingsQuery}>{siblings => <ReorderList siblings={siblings} selectedId={selectedId} onMove={moveRow} />}</QueryState>
      <ScreenFooter>
        <Button label={t('common:done')} onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
