import type { ScreenProps } from '@/lib/navigation/routes';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useIsTwoPane } from '@/components/layout/use-is-two-pane';
import { AuditPanes } from './components/audit-panes';

export function AuditDetailScreen({ navigation, route }: ScreenProps<'AuditDetail'>) {
  const { auditId, spaceId } = route.params;
  const isTwoPane = useIsTwoPane();
  const isFocused = useIsFocused();
  const closeSpace = () => navigation.setParams({ spaceId: undefined });

  // After a rotation to one pane the selected space covers the tree, and the system's back action uncovers it.
  usePreventRemove(isFocused && !isTwoPane && spaceId !== undefined, closeSpace);

  function openSpace(nextSpaceId: string) {
    if (isTwoPane || spaceId !== undefined) {
      navigation.setParams({ spaceId: nextSpaceId });
    }
    else {
      navigation.navigate('Space', { auditId, spaceId: nextSpaceId });
    }
  }

  return <AuditPanes auditId={auditId} selection={{ spaceId, openSpace }} onCloseSpace={closeSpace} onLeaveAudit={navigation.goBack} />;
}
