import type { AppServices } from './app-services';
import type { KeyValueStorage } from './key-value-storage';
import type { FirebaseClients } from '@/lib/firebase/firebase-clients';
import { randomUUID } from 'expo-crypto';
import { unlockAsync } from 'expo-screen-orientation';
import { Storage } from 'expo-sqlite/kv-store';
import { systemClock } from '@/lib/clock';
import { createFirebaseAuthService } from '@/lib/firebase/firebase-auth-service';
import { createFirestoreRemoteStore } from '@/lib/firebase/firestore-remote-store';
import { createPhonePhotoServices } from '@/lib/photos/phone-photo-services';
import { registerBackgroundSync } from './background-sync-task';
import { openExpoSqlConnection } from './expo-sql-connection';
import { createNetInfoNetworkMonitor } from './netinfo-network-monitor';
import { shareTextFile } from './share-text-file';

const phoneStorage: KeyValueStorage = {
  getItem: key => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: key => Storage.removeItemSync(key),
};

type PhoneSettings = { photoStoreUrl?: string; signUpUrl?: string };

export function createPhoneServices(firebaseClients: FirebaseClients, { photoStoreUrl, signUpUrl }: PhoneSettings): AppServices {
  const auth = createFirebaseAuthService(firebaseClients.auth);
  return {
    auth,
    createRemoteStore: ownerId => createFirestoreRemoteStore(firebaseClients, ownerId),
    openSqlConnection: openExpoSqlConnection,
    storage: phoneStorage,
    network: createNetInfoNetworkMonitor(),
    photos: createPhonePhotoServices({ baseUrl: photoStoreUrl, getIdToken: auth.getIdToken }),
    clock: systemClock,
    createId: randomUUID,
    shareTextFile,
    registerBackgroundSync,
    unlockOrientation: unlockAsync,
    signUpUrl,
  };
}
