import type { AppServices } from '@/lib/services/app-services';
import { getAccountRuntime, syncAccount } from './account-runtime';
import { readCachedAccount } from './cached-account';

/** Syncs the cached account with no UI mounted. Returns false if the server could not be brought up to date. */
export async function runBackgroundSync(services: AppServices): Promise<boolean> {
  const account = readCachedAccount(services.storage);
  if (account === null) {
    return true;
  }
  const runtime = await getAccountRuntime(services, account.uid);
  await syncAccount(runtime);
  // A photo's document follows its file, so the uploads above need a second cycle.
  return await runtime.syncEngine.syncNow() === 'success';
}
