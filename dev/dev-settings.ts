import { DEMO_FIREBASE_OPTIONS, getServiceAddresses } from '@dev/service-addresses';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

function getBundleServerUrl(): URL {
  return new URL(Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`);
}

/** The demo project and its local services, which run on the host that served this bundle. */
export function getDevSettings() {
  const { hostname, port } = getBundleServerUrl();
  return { firebaseOptions: DEMO_FIREBASE_OPTIONS, ...getServiceAddresses({ host: hostname, basePort: Number(port) }) };
}
