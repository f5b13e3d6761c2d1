import type { ServiceAddresses } from '@dev/service-addresses';
import type { TestAccount } from '@dev/test-accounts';
import type { RecordStore } from '@/lib/database/record-store';
import type { FileUploader } from '@/lib/photos/http-photo-store';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { connectEmulators } from '@dev/connect-emulators';
import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor';
import { DEMO_FIREBASE_OPTIONS } from '@dev/service-addresses';
import { createTestStore } from '@dev/testing/test-store';
import { retry } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { outboxItems } from '@/lib/database/sync-tables';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import { createFirestoreRemoteStore } from '@/lib/firebase/firestore-remote-store';
import { createHttpPhotoStore, fetchText } from '@/lib/photos/http-photo-store';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { uploadSamplePhotos } from './sample-photos';

const uploadFile: FileUploader = async (url, filePath, options) =>
  fetchText(url, { ...options, method: 'PUT', body: new Uint8Array(await readFile(filePath)) });

/** Signs in as one more device of the account, in Node, with the app's own database, sync engine and photo client. */
export async function connectSeeder(addresses: ServiceAddresses, { email, password }: TestAccount) {
  const clients = createFirebaseClients(DEMO_FIREBASE_OPTIONS, inMemoryPersistence, randomUUID());
  connectEmulators(clients, addresses);
  const { user } = await signInWithEmailAndPassword(clients.auth, email, password);
  const store = await createTestStore();
  const photoStore = createHttpPhotoStore({ baseUrl: addresses.photoStoreUrl, getIdToken: () => user.getIdToken() }, uploadFile)!;
  const engine = createSyncEngine({
    store,
    remoteStore: createFirestoreRemoteStore(clients, user.uid),
    network: createFakeNetworkMonitor(),
    isOwnerSignedIn: async () => true,
  });

  // The retries outlast the Undo period, for which a repository can hold a new record back.
  const syncAllRecords = () => retry(async () => {
    const outcome = await engine.syncNow();
    const unsentCount = await store.database.reader.$count(outboxItems);
    if (outcome !== 'success' || unsentCount > 0) {
      throw new Error(`sync for ${email} ended with outcome ${outcome} and ${unsentCount} unsent records`);
    }
  }, { retries: 10, delay: 1000 });

  return {
    uid: user.uid,

    /** Pulls the account's records, runs `writeRecords` on them, and resolves when the server has the changes. */
    async seed<Result>(writeRecords: (store: RecordStore) => Promise<Result>): Promise<Result> {
      await syncAllRecords();
      const result = await writeRecords(store);
      await uploadSamplePhotos(store, photoStore, user.uid);
      await syncAllRecords();
      return result;
    },

    close: () => deleteApp(clients.auth.app),
  };
}
