import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { getReactNativePersistence } from 'firebase/auth';

// The React Native build of firebase/auth exports this function, but the published typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createPhoneAuthPersistence(): Persistence {
  // Its own database: Auth writes asynchronously, and the app uses the default one synchronously.
  return getReactNativePersistence(new SQLiteStorage('firebase-auth.db'));
}
