import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';
import { Storage } from 'expo-sqlite/kv-store';
import { getReactNativePersistence } from 'firebase/auth';

// The React Native build of firebase/auth exports this function, but the published typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createPhoneAuthPersistence(): Persistence {
  return getReactNativePersistence(Storage);
}
