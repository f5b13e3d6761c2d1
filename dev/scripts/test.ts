import { once } from 'es-toolkit';
import { startTemporaryBackend } from './support/backend';
import { runProcess } from './support/child-processes';
import { getPackageBinaryPath } from './support/paths';
import { assertEmulatorPrerequisites, getChromiumPath } from './support/prerequisites';
import { exportPreviewBuild, servePreviewBuild } from './support/preview-build';
import { runScript } from './support/run-script';

const [level = 'all', ...runnerArguments] = process.argv.slice(2);
const getBackend = once(startTemporaryBackend);

function runJest(projects: string[], variables?: Record<string, string>): Promise<void> {
  // Tests that share the emulators run one file at a time.
  const workerArguments = variables ? ['--runInBand'] : [];
  return runProcess(getPackageBinaryPath('jest'), [...runnerArguments, ...workerArguments, '--selectProjects', ...projects], { variables });
}

async function runIntegrationTests(): Promise<void> {
  const { variables } = await getBackend();
  await runJest(['integration'], variables);
}

async function runPlaywright(project: string): Promise<void> {
  getChromiumPath();
  const [{ origin, variables }] = await Promise.all([getBackend(), exportPreviewBuild()]);
  await servePreviewBuild(origin);
  await runProcess(getPackageBinaryPath('playwright'), ['test', ...runnerArguments, `--project=${project}`], { variables });
}

async function runAllLevels(): Promise<void> {
  if (runnerArguments.length > 0) {
    throw new Error(`npm test takes no arguments, received "${runnerArguments.join(' ')}". Pass them to test:unit, test:screens, test:integration or test:e2e.`);
  }
  assertEmulatorPrerequisites();
  getChromiumPath();
  await runJest(['unit', 'ios', 'android']);
  await runIntegrationTests();
  await runPlaywright('e2e');
}

const LEVEL_RUNNERS: Record<string, () => Promise<void>> = {
  all: runAllLevels,
  unit: () => runJest(['unit']),
  screens: () => runJest(['ios', 'android']),
  integration: runIntegrationTests,
  e2e: () => runPlaywright('e2e'),
  screenshots: () => runPlaywright('screenshots'),
};

runScript(async () => {
  const runLevel = LEVEL_RUNNERS[level];
  if (!runLevel) {
    throw new Error(`level must be one of ${Object.keys(LEVEL_RUNNERS).join(', ')}, received "${level}".`);
  }
  await runLevel();
});
