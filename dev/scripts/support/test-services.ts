import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { getServicePorts } from '@dev/service-addresses';
import { startEmulators } from './emulators';
import { findFreeServiceOrigin } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { registerCleanup } from './run-script';

/** Starts empty services on free ports. `variables` tell a test process where they are. */
export async function startTestServices() {
  assertEmulatorPrerequisites();
  const origin = await findFreeServiceOrigin();
  const stateDirectory = await mkdtemp(path.join(os.tmpdir(), 'luxtally-test-'));
  registerCleanup(() => rm(stateDirectory, { recursive: true, force: true }));
  await startEmulators({ origin, stateDirectory });

  const ports = getServicePorts(origin.basePort);
  const variables = {
    LUXTALLY_HOST: origin.host,
    LUXTALLY_PORT: String(origin.basePort),
    FIREBASE_AUTH_EMULATOR_HOST: `${origin.host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${origin.host}:${ports.firestore}`,
  };
  return { origin, variables };
}
