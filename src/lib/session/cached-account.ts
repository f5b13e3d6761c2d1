import type { Account } from './auth-service';
import type { KeyValueStorage } from '@/lib/services/key-value-storage';

const STORAGE_KEY = 'account';

/** The account that last signed in on this device. It outlives an expired session; only Sign out clears it. */
export function readCachedAccount(storage: KeyValueStorage): Account | null {
  return JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null');
}

export function writeCachedAccount(storage: KeyValueStorage, account: Account | null): void {
  storage.setItem(STORAGE_KEY, JSON.stringify(account));
}
