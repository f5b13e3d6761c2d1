import type { AccountRuntime } from '@/lib/session/account-runtime';
import { useEffect } from 'react';
import { useAppServices } from '@/lib/services/app-services';
import { syncAccount } from '@/lib/session/account-runtime';
import { subscribeToForeground } from '@/lib/subscribe-to-foreground';
import { useSession } from '@/stores/session-store';

/** Runs both sync workers while the session is valid. Starting them again after a sign-in syncs at once. */
export function useSyncTriggers(runtime: AccountRuntime): void {
  const { registerBackgroundSync } = useAppServices();
  const { isExpired } = useSession();

  useEffect(() => {
    void registerBackgroundSync();
  }, [registerBackgroundSync]);

  useEffect(() => {
    if (isExpired) {
      return;
    }
    runtime.syncEngine.start();
    runtime.photos.transfer.start();
    const unsubscribe = subscribeToForeground(() => syncAccount(runtime));
    return () => {
      unsubscribe();
      void runtime.syncEngine.stop();
      void runtime.photos.transfer.stop();
    };
  }, [runtime, isExpired]);
}
