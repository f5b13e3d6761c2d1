import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import { version } from './package.json';

const APPLICATION_ID = 'com.luxtally.app';
const ACCENT_COLOR = '#FFC53D';
const LIGHT_BACKGROUND_COLOR = '#F5F5F2';
const DARK_BACKGROUND_COLOR = '#0F0F0F';
const CAMERA_PERMISSION = 'Luxtally uses the camera to photograph fixtures, nameplates, ballast labels and ceilings for your audits.';
const PHOTOS_PERMISSION = 'Luxtally adds the photos that you choose to your audits.';

export default function createAppConfig({ projectRoot }: { projectRoot: string }): ExpoConfig {
  // dev/ is a second project root, and Expo resolves asset paths from the root in use.
  const getAssetPath = (fileName: string) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;

  return {
    name: 'Luxtally',
    slug: 'luxtally',
    scheme: 'luxtally',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      // Auto Backup would copy the sign-in token and a stale outbox to another phone. Sync restores the audits.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      ['expo-splash-screen', {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: getAssetPath('splash-icon.png'), backgroundColor: DARK_BACKGROUND_COLOR },
      }],
      ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
      ['expo-image-picker', { cameraPermission: CAMERA_PERMISSION, photosPermission: PHOTOS_PERMISSION, microphonePermission: false }],
      'expo-background-task',
      // The app is in English only, and Android would otherwise mirror it on a right-to-left phone.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
    ],
  };
}
