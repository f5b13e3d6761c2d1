import type { Audit } from '@/domain/records';
import type { SpaceSelection } from '@/features/audits/space-selection';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/screen-header';
import { IconButton } from '@/components/ui/icon-button';
import { LoadingState, QueryState } from '@/components/ui/query-state';
import { useAuditMenu } from '@/features/audits/hooks/use-audit-menu';
import { useTreeFloors } from '@/features/audits/hooks/use-tree-queries';
import { joinDetails } from '@/features/fixtures/fixture-labels';
import { useOpenAudit } from '@/features/summary/hooks/use-open-audit';
import { useStackNavigation } from '@/lib/navigation/routes';
import { AuditTree } from './audit-tree';

function AuditMenuButton({ audit }: { audit: Audit }) {
  const { t } = useTranslation('audits');
  const navigation = useStackNavigation();
  const openMenu = useAuditMenu(audit, () => navigation.popTo('Home'));
  return <IconButton icon="dots-horizontal" label={t('menu.auditOptions')} onPress={openMenu} />;
}

export function AuditPane({ auditId, selection, onBack }: { auditId: string; selection: SpaceSelection; onBack: () => void }) {
  const { t } = useTranslation('audits');
  const auditQuery = useOpenAudit(auditId);
  const floorsQuery = useTreeFloors(auditId);
  const audit = auditQuery.data ?? null;

  if (audit === null) {
    return (
      <>
        <ScreenHeader title={t('tree.fallbackTitle')} onBack={onBack} />
        <QueryState query={auditQuery}>{() => <LoadingState />}</QueryState>
      </>
    );
  }
  return (
    <>
      <ScreenHeader title={audit.siteName} subtitle={joinDetails([audit.client, t(`statuses.${audit.status}`)])} onBack={onBack} trailing={<AuditMenuButton audit={audit} />} />
      <QueryState query={floorsQuery}>{floors => <AuditTree audit={audit} floors={floors} selection={selection} />}</QueryState>
    </>
  );
}
