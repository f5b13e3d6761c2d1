type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let shutdown: Promise<never> | undefined;

/** Cleanups run in reverse order when the script finishes, fails or receives a signal. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

function printError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
}

async function cleanUpAndExit(exitCode: number): Promise<never> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(printError);
  }
  process.exit(exitCode);
}

function shutDown(exitCode: number): void {
  shutdown ??= cleanUpAndExit(exitCode);
}

/** Runs `main`, prints a failure as one message without a stack, and stops everything that `main` started. */
export function runScript(main: () => Promise<unknown>, { signalExitCode = 130 } = {}): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(signalExitCode));
  }
  // A closed terminal or pipe must not interrupt the cleanups.
  for (const stream of [process.stdout, process.stderr]) {
    stream.on('error', () => shutDown(1));
  }
  main().then(() => shutDown(0), (error: unknown) => {
    if (!shutdown) {
      printError(error);
    }
    shutDown(1);
  });
}
