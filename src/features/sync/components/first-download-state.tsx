import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsOnline } from '@/features/sync/hooks/use-is-online';
import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';
import { useAccountRuntime } from '@/lib/session/account-runtime';
import { useSession } from '@/stores/session-store';

/** `children` are the actions under the message. */
export function FirstDownloadState({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('sync');
  const { syncEngine } = useAccountRuntime();
  const hasFailed = useStore(syncEngine.activity, activity => activity.failure !== null);
  const isOnline = useIsOnline();
  const { isExpired } = useSession();
  const overviewQuery = useSyncOverview();

  if (overviewQuery.isPending) {
    return null;
  }
  if (hasFailed || !isOnline || isExpired) {
    return <EmptyState icon="cloud-clock-outline" title={t('firstDownload.waitingTitle')} message={t('firstDownload.waitingMessage')}>{children}</EmptyState>;
  }
  return <EmptyState icon="cloud-download-outline" title={t('firstDownload.title')} message={t('firstDownload.message')}>{children}</EmptyState>;
}
