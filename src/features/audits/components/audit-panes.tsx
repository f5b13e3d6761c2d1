import type { SpaceSelection } from '@/features/audits/space-selection';
import type { SpaceSection } from '@/lib/navigation/routes';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { TwoPaneLayout } from '@/components/layout/two-pane-layout';
import { useIsTwoPane } from '@/components/layout/use-is-two-pane';
import { EmptyState } from '@/components/ui/empty-state';
import { SpacePane } from '@/features/spaces/components/space-pane';
import { AuditPane } from './audit-pane';

type AuditPanesProps = { auditId: string; selection: SpaceSelection; initialSection?: SpaceSection; onCloseSpace: () => void; onLeaveAudit: () => void };

/** The tree and the open space, side by side or one at a time. The space stays mounted across a rotation. */
export function AuditPanes({ auditId, selection, initialSection, onCloseSpace, onLeaveAudit }: AuditPanesProps) {
  const { t } = useTranslation('audits');
  const isTwoPane = useIsTwoPane();
  const { spaceId, openSpace } = selection;

  return (
    <Screen width="full">
      <TwoPaneLayout
        narrowPane={spaceId === undefined ? 'list' : 'detail'}
        listPane={<AuditPane auditId={auditId} selection={selection} onBack={onLeaveAudit} />}
        detailPane={spaceId === undefined
          ? <EmptyState icon="door-open" title={t('tree.noSelectionTitle')} message={t('tree.noSelectionMessage')} />
          : <SpacePane spaceId={spaceId} initialSection={initialSection} onBack={isTwoPane ? undefined : onCloseSpace} onOpenSpace={openSpace} onDeleted={onCloseSpace} />}
      />
    </Screen>
  );
}
