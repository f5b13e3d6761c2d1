import type { ServiceAddresses, ServiceOrigin } from '@dev/service-addresses';
import { seedSampleAudits } from '@dev/seeding/sample-audits';
import { connectSeeder } from '@dev/seeding/seeder';
import { getServiceAddresses, LOOPBACK_HOST } from '@dev/service-addresses';
import { EMPTY_ACCOUNT, ensureTestAccount, SAMPLE_ACCOUNT } from '@dev/test-accounts';
import { retry } from 'es-toolkit';
import { audits } from '@/lib/database/record-tables';
import { startBackend } from './support/backend';
import { startProcess } from './support/child-processes';
import { EXPO_CLI_PATH, EXPO_VARIABLES } from './support/expo-cli';
import { DEV_STATE_DIRECTORY } from './support/paths';
import { assertPortsAreFree, readServiceOrigin } from './support/ports';
import { assertEmulatorPrerequisites } from './support/prerequisites';
import { runScript } from './support/run-script';

function startMetro({ host, basePort }: ServiceOrigin) {
  const hostArgument = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const { child, exited } = startProcess(EXPO_CLI_PATH, ['start', 'dev', hostArgument, '--port', String(basePort), ...process.argv.slice(2)], {
    variables: { ...EXPO_VARIABLES, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    // With a pipe for its output, Expo prints no keyboard menu, which could not receive input here.
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout?.pipe(process.stdout);
  const crashed = exited.then((exitStatus) => {
    throw new Error(`Metro exited with status ${exitStatus}.`);
  });
  return { crashed };
}

async function createTestAccounts(addresses: ServiceAddresses): Promise<void> {
  await ensureTestAccount(addresses.authEmulatorUrl, EMPTY_ACCOUNT);
  await ensureTestAccount(addresses.authEmulatorUrl, SAMPLE_ACCOUNT);
  const seeder = await connectSeeder(addresses, SAMPLE_ACCOUNT);
  await seeder.seed(async (store) => {
    if (await store.database.reader.$count(audits) === 0) {
      await seedSampleAudits(store);
    }
  });
  await seeder.close();
}

function printInstructions({ previewUrl }: ServiceAddresses): void {
  console.log(`
Luxtally is running at ${previewUrl}

  With sample audits   ${SAMPLE_ACCOUNT.email} / ${SAMPLE_ACCOUNT.password}
  Empty                ${EMPTY_ACCOUNT.email} / ${EMPTY_ACCOUNT.password}

Press Ctrl-C to stop. Accounts, audits and photos are kept in .dev-data/.
`);
}

runScript(async () => {
  const origin = readServiceOrigin();
  const addresses = getServiceAddresses(origin);
  assertEmulatorPrerequisites();
  await assertPortsAreFree(origin);

  console.log('Starting the Firebase emulators, the photo store and Metro…');
  const emulators = await startBackend({ origin, stateDirectory: DEV_STATE_DIRECTORY, isPersistent: true });
  const metro = startMetro(origin);
  const crashed = Promise.race([emulators.crashed, metro.crashed]);
  const metroReady = retry(() => fetch(`${addresses.previewUrl}/status`), { delay: 250 });
  await Promise.race([crashed, Promise.all([createTestAccounts(addresses), metroReady])]);
  printInstructions(addresses);
  await crashed;
}, { signalExitCode: 0 });
