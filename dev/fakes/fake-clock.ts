import type { Clock } from '@/lib/clock';

export type FakeClock = Clock & { advanceByMs: (durationMs: number) => void };

export function createFakeClock(startTimestamp = '2026-03-02T09:00:00.000Z'): FakeClock {
  let timeMs = Date.parse(startTimestamp);
  return {
    getTimeMs: () => timeMs,
    advanceByMs(durationMs) {
      timeMs += durationMs;
    },
  };
}
