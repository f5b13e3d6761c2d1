import { PhotoStoreError } from './photo-store';

export const REQUEST_TIMEOUT_MS = 30_000;
/** Long enough for three parallel 1 MB files at 10 kB/s. */
export const FILE_TRANSFER_TIMEOUT_MS = 300_000;

/** Settles with `work`, or rejects as soon as `signal` aborts, even if `work` ignores the signal. */
export function runUntilAborted<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('operation was aborted'));
    if (signal.aborted) {
      rejectAsAborted();
      return;
    }
    signal.addEventListener('abort', rejectAsAborted);
    work().then(resolve, reject).finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

type RequestOptions = { description: string; timeoutMs: number; signal?: AbortSignal };

/** Runs `send` with a timeout, and turns its rejection into a `slow` or `unreachable` `PhotoStoreError`. */
export async function runStoreRequest<Result>(
  { description, timeoutMs, signal }: RequestOptions,
  send: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  const requestSignal = signal === undefined ? timeout.signal : AbortSignal.any([signal, timeout.signal]);
  try {
    return await runUntilAborted(requestSignal, () => send(requestSignal));
  }
  catch (error) {
    throw timeout.signal.aborted
      ? new PhotoStoreError('slow', `${description} timed out after ${timeoutMs} ms`)
      : new PhotoStoreError('unreachable', `${description} failed: ${String(error)}`);
  }
  finally {
    clearTimeout(timer);
  }
}
