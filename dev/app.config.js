// Expo compiles only the config file itself, so importing TypeScript from it needs a loader.
require('tsx/cjs');
const { default: createAppConfig } = require('../app.config.ts');

module.exports = context => ({
  ...createAppConfig(context),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/splash-icon.png') },
});
