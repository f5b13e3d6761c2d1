import type { SpawnOptions } from 'node:child_process';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { REPOSITORY_ROOT } from './paths';
import { registerCleanup } from './run-script';

type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'stdio'> & { variables?: Record<string, string> };

/** Starts a process that the script stops with SIGINT, and waits for, before it exits. */
export function startProcess(command: string, commandArguments: string[], { variables, ...options }: ProcessOptions = {}) {
  const child = spawn(command, commandArguments, {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...variables },
    // Outside the terminal's process group the child gets one SIGINT. A second one would abort the emulators' export.
    detached: true,
    ...options,
  });
  const exited = once(child, 'exit').then(([exitCode, signal]): number | string => exitCode ?? signal);
  registerCleanup(() => child.kill('SIGINT') && exited);
  return { child, exited };
}

export async function runProcess(command: string, commandArguments: string[], options?: ProcessOptions): Promise<void> {
  const exitStatus = await startProcess(command, commandArguments, options).exited;
  if (exitStatus !== 0) {
    throw new Error(`${path.basename(command)} ${commandArguments.join(' ')} exited with status ${exitStatus}.`);
  }
}
