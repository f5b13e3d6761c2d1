import { getEnvironment } from '../../env';
import { runScript } from './support/run-script';

// EAS runs this before it compiles. A development build takes its bundle and settings from Metro.
runScript(async () => {
  if (process.env.EAS_BUILD_PROFILE !== 'development') {
    getEnvironment();
  }
});
