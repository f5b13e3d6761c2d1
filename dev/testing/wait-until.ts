import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

/** Polls `isDone` in real time, for an effect that another process causes. */
export async function waitUntil(isDone: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!await isDone()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition is still false after ${TIMEOUT_MS} ms: ${isDone}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
