import type { ServiceOrigin } from '@dev/service-addresses';
import { appendFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_FIREBASE_OPTIONS, getServicePorts } from '@dev/service-addresses';
import { startProcess } from './child-processes';
import { REPOSITORY_ROOT } from './paths';

const READY_MESSAGE = 'All emulators ready';

// In a short run the optimizing JIT compiler costs the Firestore emulator more CPU time than it saves.
const JAVA_TOOL_OPTIONS = process.env.JAVA_TOOL_OPTIONS ?? '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

export type EmulatorOptions = {
  origin: ServiceOrigin;
  /** Receives the generated firebase.json, the logs and, with `isPersistent`, the exported data. */
  stateDirectory: string;
  isPersistent?: boolean;
};

// The CLI takes ports only from a firebase.json, so each run writes its own.
function createFirebaseConfig({ host, basePort }: ServiceOrigin) {
  const ports = getServicePorts(basePort);
  return {
    firestore: { rules: path.join(REPOSITORY_ROOT, 'firestore.rules') },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      hub: { host, port: ports.emulatorHub },
      logging: { host, port: ports.emulatorLogging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Resolves when the Auth and Firestore emulators accept requests. `crashed` rejects if they exit later. */
export async function startEmulators({ origin, stateDirectory, isPersistent = false }: EmulatorOptions) {
  const logPath = path.join(stateDirectory, 'emulators.log');
  const exportDirectory = path.join(stateDirectory, 'firebase');
  await mkdir(exportDirectory, { recursive: true });
  await writeFile(path.join(stateDirectory, 'firebase.json'), JSON.stringify(createFirebaseConfig(origin)));
  await writeFile(logPath, '');

  const persistenceArguments = isPersistent ? ['--import', exportDirectory, '--export-on-exit'] : [];
  const { child, exited } = startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore', '--project', DEMO_FIREBASE_OPTIONS.projectId, '--non-interactive', ...persistenceArguments],
    // The CLI finds its hub through a file in TMPDIR, so a shared TMPDIR would mix up two concurrent runs.
    { cwd: stateDirectory, stdio: ['ignore', 'pipe', 'pipe'], variables: { TMPDIR: stateDirectory, JAVA_TOOL_OPTIONS } },
  );

  let lastLine = '';
  const ready = new Promise<void>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => {
        appendFileSync(logPath, text);
        lastLine = text.trim().split('\n').at(-1) || lastLine;
        if (text.includes(READY_MESSAGE)) {
          resolve();
        }
      });
    }
  });
  const crashed = exited.then((exitStatus) => {
    throw new Error(`The Firebase emulators exited with status ${exitStatus}: ${lastLine}`);
  });
  await Promise.race([ready, crashed]);
  return { crashed };
}
