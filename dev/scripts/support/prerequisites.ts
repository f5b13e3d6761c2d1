import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  return directories.map(directory => path.join(directory, command)).find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.');
  }
  if (!findExecutable('java')) {
    throw new Error('Java is not on PATH. The Firestore emulator needs JDK 17 or later.');
  }
}

export function getChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath && !existsSync(configuredPath)) {
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
  }
  const chromiumPath = configuredPath || CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.');
  }
  return chromiumPath;
}
