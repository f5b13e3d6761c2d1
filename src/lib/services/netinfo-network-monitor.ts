import type { NetworkMonitor } from './network-monitor';
import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe polls a third-party URL. The sync requests already show whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const store = createStore(() => true);
  // `isConnected` is null while the state is unknown, which must not stop sync.
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
