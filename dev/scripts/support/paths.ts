import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

export const RELEASE_OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');

/** Holds the accounts, records and photos of `npm run dev` between runs. */
export const DEV_STATE_DIRECTORY = path.join(REPOSITORY_ROOT, '.dev-data');

export function getPhotoDirectory(stateDirectory: string): string {
  return path.join(stateDirectory, 'photos');
}

export function getPackageBinaryPath(name: string): string {
  return path.join(REPOSITORY_ROOT, 'node_modules', '.bin', name);
}
