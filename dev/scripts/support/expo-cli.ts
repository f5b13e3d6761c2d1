import { getPackageBinaryPath } from './paths';

export const EXPO_CLI_PATH = getPackageBinaryPath('expo');

/** Keeps the Expo CLI off the network: headless mode skips the DevTools download and the mDNS announcement. */
export const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_WEB_SETUP: '0' };
