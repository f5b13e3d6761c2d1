import { runProcess } from './support/child-processes';
import { EXPO_CLI_PATH, EXPO_VARIABLES } from './support/expo-cli';
import { RELEASE_OUTPUT_DIRECTORY } from './support/paths';
import { runScript } from './support/run-script';

runScript(async () => {
  const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', RELEASE_OUTPUT_DIRECTORY];
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`The Hermes compiler has no build for Linux on ${process.arch}, so the bundles are JavaScript, not bytecode.`);
    exportArguments.push('--no-bytecode');
  }
  await runProcess(EXPO_CLI_PATH, [...exportArguments, ...process.argv.slice(2)], { variables: EXPO_VARIABLES });
});
