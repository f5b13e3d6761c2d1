import { runProcess } from './support/child-processes';
import { getPackageBinaryPath } from './support/paths';
import { runScript } from './support/run-script';
import { startTestServices } from './support/test-services';

runScript(async () => {
  const { variables } = await startTestServices();
  await runProcess(getPackageBinaryPath('jest'), ['--selectProjects', 'integration', '--runInBand', ...process.argv.slice(2)], { variables });
});
