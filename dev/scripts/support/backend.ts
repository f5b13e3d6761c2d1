import type { EmulatorOptions } from './emulators';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { startPhotoStoreServer } from '@dev/photo-store-server/photo-store-server';
import { getServiceAddresses, getServicePorts } from '@dev/service-addresses';
import { startEmulators } from './emulators';
import { getPhotoDirectory } from './paths';
import { findFreeServiceOrigin } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { registerCleanup } from './run-script';

/** Starts the Firebase emulators and the fake photo store. */
export async function startBackend(options: EmulatorOptions) {
  const { origin, stateDirectory } = options;
  const photoStore = await startPhotoStoreServer({
    host: origin.host,
    port: getServicePorts(origin.basePort).photoStore,
    directory: getPhotoDirectory(stateDirectory),
    authEmulatorUrl: getServiceAddresses(origin).authEmulatorUrl,
  });
  registerCleanup(photoStore.close);
  return startEmulators(options);
}

/** Starts an empty backend on free ports. `variables` tell a test process where it is. */
export async function startTemporaryBackend() {
  assertEmulatorPrerequisites();
  const origin = await findFreeServiceOrigin();
  const stateDirectory = await mkdtemp(path.join(os.tmpdir(), 'luxtally-test-'));
  registerCleanup(() => rm(stateDirectory, { recursive: true, force: true }));
  await startBackend({ origin, stateDirectory });

  const ports = getServicePorts(origin.basePort);
  const variables = {
    LUXTALLY_HOST: origin.host,
    LUXTALLY_PORT: String(origin.basePort),
    LUXTALLY_STATE_DIRECTORY: stateDirectory,
    FIREBASE_AUTH_EMULATOR_HOST: `${origin.host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${origin.host}:${ports.firestore}`,
  };
  return { origin, variables };
}
