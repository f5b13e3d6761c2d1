import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

export function getPackageBinaryPath(name: string): string {
  return path.join(REPOSITORY_ROOT, 'node_modules', '.bin', name);
}
