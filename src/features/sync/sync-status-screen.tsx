import { useTranslation } from 'react-i18next';
import { DrawerButton } from '@/components/layout/drawer-button';
import { Screen } from '@/components/layout/screen';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenHeader } from '@/components/layout/screen-header';
import { QueryState } from '@/components/ui/query-state';
import { useAccount } from '@/stores/session-store';
import { SignOutButton } from './components/sign-out-button';
import { SyncBanners } from './components/sync-banners';
import { SyncStatusList } from './components/sync-status-list';
import { useSyncRows } from './hooks/use-sync-queries';

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const { email } = useAccount();
  const rowsQuery = useSyncRows();
  return (
    <Screen width="form">
      <ScreenHeader title={t('title')} subtitle={email} leading={<DrawerButton />} />
      <SyncBanners className="mx-4 mb-3" />
      <QueryState query={rowsQuery}>{rows => <SyncStatusList {...rows} />}</QueryState>
      <ScreenFooter variant="plain">
        <SignOutButton />
      </ScreenFooter>
    </Screen>
  );
}
