import type { ReactNode } from 'react';
import type { AccountRuntime } from '@/lib/session/account-runtime';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { useSyncTriggers } from '@/features/sync/hooks/use-sync-triggers';
import { RecordNotFoundError } from '@/lib/database/record-reads';
import { i18n } from '@/lib/i18n/i18n';
import { AccountPhotosContext } from '@/lib/photos/account-photos-context';
import { createQueryClient, subscribeQueriesToDatabase } from '@/lib/query/query-client';
import { useAppServices } from '@/lib/services/app-services';
import { AccountRuntimeContext, getAccountRuntime } from '@/lib/session/account-runtime';
import { RecordStoreContext } from '@/lib/session/record-store-context';

function showWriteError(error: Error): void {
  showToast({ tone: 'danger', message: i18n.t(error instanceof RecordNotFoundError ? 'writeTargetDeleted' : 'writeFailed') });
}

function RuntimeProvider({ runtime, children }: { runtime: AccountRuntime; children: ReactNode }) {
  const [queryClient] = useState(() => createQueryClient(showWriteError));
  useEffect(() => subscribeQueriesToDatabase(queryClient, runtime.store.database), [queryClient, runtime]);
  useSyncTriggers(runtime);

  return (
    <AccountRuntimeContext value={runtime}>
      <RecordStoreContext value={runtime.store}>
        <AccountPhotosContext value={runtime.photos}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </AccountPhotosContext>
      </RecordStoreContext>
    </AccountRuntimeContext>
  );
}

/** Opens the account's database and keeps it in sync. If it fails to open, the error boundary takes over. */
export function AccountProvider({ ownerId, children }: { ownerId: string; children: ReactNode }) {
  const services = useAppServices();
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AccountRuntime | null>(null);

  useEffect(() => {
    getAccountRuntime(services, ownerId).then(setRuntime, showBoundary);
  }, [services, ownerId, showBoundary]);

  return runtime === null ? <View className="flex-1 bg-background" /> : <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
}
