import type { RecordStore } from '@/lib/database/record-store';
import type { AccountPhotos } from '@/lib/photos/account-photos';
import type { AppServices } from '@/lib/services/app-services';
import type { SyncEngine } from '@/lib/sync/sync-engine';
import { createRequiredContext } from '@/lib/create-required-context';
import { openDatabase } from '@/lib/database/database';
import { createAccountPhotos } from '@/lib/photos/account-photos';
import { createSyncEngine } from '@/lib/sync/sync-engine';

/** One account's database and the two workers that sync it. */
export type AccountRuntime = { store: RecordStore; syncEngine: SyncEngine; photos: AccountPhotos };

export const [AccountRuntimeContext, useAccountRuntime] = createRequiredContext<AccountRuntime>('AccountRuntimeContext');

const runtimesByServices = new WeakMap<AppServices, Map<string, Promise<AccountRuntime>>>();

async function openAccountRuntime(services: AppServices, ownerId: string): Promise<AccountRuntime> {
  const { auth, clock, createId, network, storage } = services;
  const database = await openDatabase(await services.openSqlConnection(`account-${encodeURIComponent(ownerId)}.db`));
  const store = { database, clock, createId };
  const isOwnerSignedIn = async () => await auth.getSignedInUid() === ownerId;
  return {
    store,
    syncEngine: createSyncEngine({ store, remoteStore: services.createRemoteStore(ownerId), network, isOwnerSignedIn }),
    photos: createAccountPhotos({ store, ownerId, services: services.photos, storage, network, isOwnerSignedIn }),
  };
}

/** Opens the account once for the process, so the UI and the background task share one connection and one engine. */
export function getAccountRuntime(services: AppServices, ownerId: string): Promise<AccountRuntime> {
  const runtimes = runtimesByServices.get(services) ?? new Map<string, Promise<AccountRuntime>>();
  runtimesByServices.set(services, runtimes);

  const runtime = runtimes.get(ownerId) ?? openAccountRuntime(services, ownerId).catch((error) => {
    runtimes.delete(ownerId);
    throw error;
  });
  runtimes.set(ownerId, runtime);
  return runtime;
}

/** Syncs records and photos without waiting for a backoff. */
export async function syncAccount({ syncEngine, photos }: AccountRuntime): Promise<void> {
  await syncEngine.syncNow();
  await photos.transfer.run();
}

/** Like `syncAccount`, but also for the items that are in error. */
export async function retryAccountSync({ syncEngine, photos }: AccountRuntime): Promise<void> {
  await syncEngine.retryNow();
  await photos.transfer.run();
}
