import type { NetworkMonitor } from '@/lib/services/network-monitor';
import { createStore } from 'zustand/vanilla';

type FakeNetworkMonitor = NetworkMonitor & { setOnline: (isOnline: boolean) => void };

export function createFakeNetworkMonitor(isInitiallyOnline = true): FakeNetworkMonitor {
  const store = createStore(() => isInitiallyOnline);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: isOnline => store.setState(isOnline) };
}
