const { pickBy } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// Settings are inlined into cached modules, so without this a build would keep the previous build's settings.
config.cacheVersion = JSON.stringify(pickBy(process.env, (_, name) => name.startsWith('EXPO_PUBLIC_')));

module.exports = withUniwindConfig(config, { cssEntryFile: './src/global.css' });
