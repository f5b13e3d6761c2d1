import { useSyncExternalStore } from 'react';
import { useAppServices } from '@/lib/services/app-services';

export function useIsOnline(): boolean {
  const { network } = useAppServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
