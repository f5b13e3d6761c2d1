import type { FakeRemoteServer } from '@dev/fakes/fake-remote-server';
import type { AppServices } from '@/lib/services/app-services';
import type { TextFile } from '@/lib/services/share-text-file';
import { randomUUID } from 'node:crypto';
import { createFakeAuthService } from '@dev/fakes/fake-auth-service';
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage';
import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor';
import { createFakePhotoServices } from '@dev/fakes/fake-photo-services';
import { createFakeRemoteServer } from '@dev/fakes/fake-remote-server';
import { createFakeRemoteStore } from '@dev/fakes/fake-remote-store';
import { openNodeSqlConnection } from '@dev/fakes/node-sql-connection';
import { asyncNoop, memoize } from 'es-toolkit';
import { systemClock } from '@/lib/clock';
import { writeCachedAccount } from '@/lib/session/cached-account';

export const TEST_LOGIN = { uid: 'auditor', email: 'auditor@example.com', password: 'auditor-password' };
export const OTHER_TEST_LOGIN = { uid: 'colleague', email: 'colleague@example.com', password: 'colleague-password' };

type TestServicesOptions = { isSignedIn?: boolean; isOnline?: boolean; server?: FakeRemoteServer };

/** `AppServices` made of fakes, with the handles that a test needs to control and inspect them. */
export function createTestServices({ isSignedIn = true, isOnline = true, server = createFakeRemoteServer() }: TestServicesOptions = {}) {
  const storage = createFakeKeyValueStorage();
  writeCachedAccount(storage, isSignedIn ? { uid: TEST_LOGIN.uid, email: TEST_LOGIN.email } : null);
  const createRemoteStore = memoize((ownerId: string) => createFakeRemoteStore(server, ownerId));
  const sharedFiles: TextFile[] = [];

  const services = {
    auth: createFakeAuthService([TEST_LOGIN, OTHER_TEST_LOGIN], isSignedIn ? TEST_LOGIN.uid : null),
    createRemoteStore,
    openSqlConnection: memoize(async (_databaseName: string) => openNodeSqlConnection(':memory:')),
    storage,
    network: createFakeNetworkMonitor(isOnline),
    photos: createFakePhotoServices(),
    clock: systemClock,
    createId: randomUUID,
    shareTextFile: async (file: TextFile) => void sharedFiles.push(file),
    registerBackgroundSync: asyncNoop,
    unlockOrientation: asyncNoop,
    signUpUrl: undefined,
  } satisfies AppServices;

  return { ...services, server, remoteStore: createRemoteStore(TEST_LOGIN.uid), sharedFiles };
}

export type TestServices = ReturnType<typeof createTestServices>;
