import type { ScreenProps } from '@/lib/navigation/routes';
import { AuditPanes } from './components/audit-panes';

export function SpaceScreen({ navigation, route }: ScreenProps<'Space'>) {
  const { auditId, spaceId, section } = route.params;
  const openSpace = (nextSpaceId: string) => navigation.setParams({ spaceId: nextSpaceId, section: undefined });

  // With two panes this route shows the tree too, so returning to Audit detail would show the same tree again.
  function leaveAudit() {
    navigation.pop(navigation.getState().routes.at(-2)?.name === 'AuditDetail' ? 2 : 1);
  }

  return <AuditPanes auditId={auditId} selection={{ spaceId, openSpace }} initialSection={section} onCloseSpace={navigation.goBack} onLeaveAudit={leaveAudit} />;
}
