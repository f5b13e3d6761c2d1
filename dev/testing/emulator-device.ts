import type { TestAccount } from '@dev/test-accounts';
import type { RecordStore } from '@/lib/database/record-store';
import { randomUUID } from 'node:crypto';
import { connectEmulators } from '@dev/connect-emulators';
import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor';
import { readServiceOrigin } from '@dev/scripts/support/ports';
import { DEMO_FIREBASE_OPTIONS, getServiceAddresses } from '@dev/service-addresses';
import { ensureTestAccount } from '@dev/test-accounts';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createFirebaseAuthService } from '@/lib/firebase/firebase-auth-service';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import { createFirestoreRemoteStore } from '@/lib/firebase/firestore-remote-store';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { createRecordActions } from './test-device';
import { createTestStore } from './test-store';

/** The backend that LUXTALLY_HOST and LUXTALLY_PORT name. */
export const EMULATOR_ADDRESSES = getServiceAddresses(readServiceOrigin());

/** A new account has no documents, so tests need no cleanup between them. */
export async function createEmulatorAccount(): Promise<TestAccount> {
  const account = { email: `${randomUUID()}@example.com`, password: 'test-password' };
  await ensureTestAccount(EMULATOR_ADDRESSES.authEmulatorUrl, account);
  return account;
}

/** A Firebase app of its own, signed in as `account`. */
export async function connectEmulatorClient({ email, password }: TestAccount) {
  const clients = createFirebaseClients(DEMO_FIREBASE_OPTIONS, inMemoryPersistence, randomUUID());
  connectEmulators(clients, EMULATOR_ADDRESSES);
  const auth = createFirebaseAuthService(clients.auth);
  const { uid } = await auth.signIn(email, password);
  return { clients, auth, ownerId: uid, remoteStore: createFirestoreRemoteStore(clients, uid) };
}

const stopFunctions: (() => Promise<void>)[] = [];

/** The real engine, SQLite, clock and Firebase SDK. Only the network monitor is a fake. */
export async function createEmulatorDevice(account: TestAccount, storeOverrides?: Partial<RecordStore>) {
  const client = await connectEmulatorClient(account);
  const store = await createTestStore(storeOverrides);
  const network = createFakeNetworkMonitor();
  const errors: unknown[] = [];
  const isOwnerSignedIn = async () => await client.auth.getSignedInUid() === client.ownerId;
  const engine = createSyncEngine({ store, remoteStore: client.remoteStore, network, isOwnerSignedIn, onError: error => errors.push(error) });
  stopFunctions.push(engine.stop);
  return { ...client, ...createRecordActions(store), store, network, errors, isOwnerSignedIn, engine };
}

export type EmulatorDevice = Awaited<ReturnType<typeof createEmulatorDevice>>;

/** Stops every engine and closes every connection, so that the process can exit. */
export async function disconnectEmulatorClients(): Promise<void> {
  await Promise.all(stopFunctions.splice(0).map(stopEngine => stopEngine()));
  await Promise.all(getApps().map(deleteApp));
}
