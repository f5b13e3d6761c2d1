import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_FIREBASE_OPTIONS } from '@dev/service-addresses';
import { EMPTY_ACCOUNT, SAMPLE_ACCOUNT } from '@dev/test-accounts';
import { EXPO_CLI_PATH, EXPO_VARIABLES } from './support/expo-cli';
import { RELEASE_OUTPUT_DIRECTORY, REPOSITORY_ROOT } from './support/paths';
import { runScript } from './support/run-script';

type ManifestElement = { $: Record<string, string> };

const DEV_ONLY_TEXTS = [DEMO_FIREBASE_OPTIONS.projectId, SAMPLE_ACCOUNT.email, EMPTY_ACCOUNT.email];
const ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];
// The development client adds the local network text and removes it from release builds.
const IOS_PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'];

function readOutputFile(relativePath: string, encoding: BufferEncoding = 'utf8'): string {
  const filePath = path.join(RELEASE_OUTPUT_DIRECTORY, relativePath);
  assert.ok(existsSync(filePath), `${filePath} does not exist. Run \`npm run export\` first.`);
  return readFileSync(filePath, encoding);
}

function checkBundle(platform: 'ios' | 'android'): void {
  const bundlePath: string = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
  const sources: string[] = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;
  assert.ok(sources.includes('/index.ts'), `the ${platform} source map does not list /index.ts`);
  const devSources = sources.filter(source => /^\/(?:dev|e2e)\//.test(source));
  assert.equal(devSources.length, 0, `the ${platform} bundle holds ${devSources.join(', ')}`);

  const bundle = readOutputFile(bundlePath, 'latin1');
  for (const text of DEV_ONLY_TEXTS) {
    assert.ok(!bundle.includes(text), `the ${platform} bundle holds "${text}"`);
  }
  console.log(`${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB, nothing from dev/`);
}

function checkNativeConfiguration(): void {
  const options = { cwd: REPOSITORY_ROOT, env: { ...process.env, ...EXPO_VARIABLES }, encoding: 'utf8' } as const;
  const config = JSON.parse(execFileSync(EXPO_CLI_PATH, ['config', '--type', 'introspect', '--json'], options));
  const { infoPlist } = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;

  for (const imagePath of [config.icon, config.android.adaptiveIcon.foregroundImage]) {
    assert.ok(existsSync(path.join(REPOSITORY_ROOT, imagePath)), `${imagePath} does not exist`);
  }
  assert.equal(config.ios.bundleIdentifier, manifest.$.package);
  assert.ok(config.ios.supportsTablet, 'ios.supportsTablet must be true');

  assert.deepEqual(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')).sort(), IOS_PERMISSION_KEYS);
  assert.match(infoPlist.NSCameraUsageDescription, /^Luxtally /);
  assert.match(infoPlist.NSPhotoLibraryUsageDescription, /^Luxtally /);
  assert.ok(infoPlist.UIBackgroundModes.includes('processing'), 'UIBackgroundModes must include processing');
  assert.ok(infoPlist.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'), 'iOS must support landscape');

  const permissions = (manifest['uses-permission'] as ManifestElement[]).filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(permissions.map(({ $ }) => $['android:name']).sort(), ANDROID_PERMISSIONS.map(name => `android.permission.${name}`));
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.equal(manifest.application[0].activity[0].$['android:screenOrientation'], 'unspecified');
  console.log('native configuration: icons, identifiers, orientations, permissions and background modes are as expected');
}

runScript(async () => {
  checkNativeConfiguration();
  checkBundle('ios');
  checkBundle('android');
});
