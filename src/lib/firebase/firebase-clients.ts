import type { FirebaseOptions } from 'firebase/app';
import type { Auth, Persistence } from 'firebase/auth';
import type { Firestore as RealtimeFirestore } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore/lite';
import { initializeApp, setLogLevel } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore as getRealtimeFirestore } from 'firebase/firestore';
import { getFirestore } from 'firebase/firestore/lite';

export type FirebaseClients = {
  auth: Auth;
  /** The lite SDK: one request for each read or write, with no cache and no write queue. */
  firestore: Firestore;
  /** The full SDK, used only to listen to the head document. */
  realtimeFirestore: RealtimeFirestore;
};

export function createFirebaseClients(options: FirebaseOptions, persistence: Persistence, appName?: string): FirebaseClients {
  // At the default level the lite SDK writes each failed request, with its audit data, to the device's log.
  setLogLevel('error');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    realtimeFirestore: getRealtimeFirestore(app),
  };
}
