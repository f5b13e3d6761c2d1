import type { FakeClock } from './fake-clock';
import type { Scheduler } from '@/lib/sync/scheduler';
import { setImmediate } from 'node:timers/promises';
import { minBy } from 'es-toolkit';

export type FakeScheduler = Scheduler & {
  /** Moves time forward, `clock` included. Runs each timer that expires, and the promise chains that it starts. */
  advanceByMs: (durationMs: number) => Promise<void>;
};

/** Like a real timer, it measures elapsed time, so a direct change of `clock` does not affect it. */
export function createFakeScheduler(clock: FakeClock): FakeScheduler {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let elapsedMs = 0;

  function moveTo(targetMs: number): void {
    clock.advanceByMs(targetMs - elapsedMs);
    elapsedMs = targetMs;
  }

  return {
    schedule(callback, delayMs) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advanceByMs(durationMs) {
      const endMs = elapsedMs + durationMs;
      while (true) {
        await setImmediate();
        const timer = minBy([...timers], ({ dueMs }) => dueMs);
        if (timer === undefined || timer.dueMs > endMs) {
          return moveTo(endMs);
        }
        timers.delete(timer);
        moveTo(timer.dueMs);
        timer.callback();
      }
    },
  };
}
