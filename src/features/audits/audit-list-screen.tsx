import { useTranslation } from 'react-i18next';
import { DrawerButton } from '@/components/layout/drawer-button';
import { Screen } from '@/components/layout/screen';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenHeader } from '@/components/layout/screen-header';
import { Button } from '@/components/ui/button';
import { QueryState } from '@/components/ui/query-state';
import { SyncBanners } from '@/features/sync/components/sync-banners';
import { SyncStatusButton } from '@/features/sync/components/sync-status-button';
import { AuditList } from './components/audit-list';
import { NoAuditsState } from './components/no-audits-state';
import { useAuditForm } from './hooks/use-audit-form';
import { useAudits } from './hooks/use-audit-queries';

export function AuditListScreen() {
  const { t } = useTranslation('audits');
  const auditsQuery = useAudits();
  const { openNewAuditSheet } = useAuditForm();
  const newAuditButton = <Button icon="plus" label={t('list.newAudit')} onPress={openNewAuditSheet} />;

  return (
    <Screen>
      <ScreenHeader isLarge title={t('list.title')} leading={<DrawerButton />} trailing={<SyncStatusButton />} />
      <SyncBanners className="mx-4 mb-3" />
      <QueryState query={auditsQuery}>
        {audits => audits.length === 0
          ? <NoAuditsState newAuditButton={newAuditButton} />
          : (
              <>
                <AuditList audits={audits} />
                <ScreenFooter variant="plain" className="w-full max-w-160 self-center">{newAuditButton}</ScreenFooter>
              </>
            )}
      </QueryState>
    </Screen>
  );
}
