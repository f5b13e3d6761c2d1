import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor';
import { DEMO_FIREBASE_OPTIONS, LOOPBACK_HOST } from '@dev/service-addresses';
import { seedAudit } from '@dev/testing/seed-records';
import { createRecordActions } from '@dev/testing/test-device';
import { createTestStore } from '@dev/testing/test-store';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { createFirebaseClients } from './firebase-clients';
import { createFirestoreRemoteStore } from './firestore-remote-store';

let server: Server;

/** Runs one cycle with a pending audit against a server that gives every request the same reply. */
async function syncAgainstReply(status: number, body: string) {
  server = createServer((_, response) => response.writeHead(status, { Connection: 'close' }).end(body)).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const clients = createFirebaseClients(DEMO_FIREBASE_OPTIONS, inMemoryPersistence);
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, (server.address() as AddressInfo).port);
  const store = await createTestStore();
  await seedAudit(store);
  const remoteStore = createFirestoreRemoteStore(clients, 'owner-1');

  await createSyncEngine({ store, remoteStore, network: createFakeNetworkMonitor(), isOwnerSignedIn: async () => true }).syncNow();
  return createRecordActions(store).listOutboxItems();
}

afterEach(async () => {
  await Promise.all(getApps().map(deleteApp));
  await once(server.close(), 'close');
});

it.each([200, 403, 511])('treats a Wi-Fi login page with status %i as unreachable', async (status) => {
  expect(await syncAgainstReply(status, '<html>Log in to use the Wi-Fi</html>')).toMatchObject([{ attempts: 1, lastError: 'unreachable' }]);
});

it('treats an exhausted quota as a server error', async () => {
  const body = JSON.stringify([{ error: { code: 429, message: 'Quota exceeded.', status: 'RESOURCE_EXHAUSTED' } }]);

  expect(await syncAgainstReply(429, body)).toMatchObject([{ attempts: 1, lastError: 'server_error' }]);
});

it('keeps the body of a failed request out of the log', async () => {
  const consoleWarn = jest.spyOn(console, 'warn');

  await syncAgainstReply(500, '{}');

  expect(consoleWarn).not.toHaveBeenCalled();
});
