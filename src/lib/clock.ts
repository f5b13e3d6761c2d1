export type Clock = { getTimeMs: () => number };

export const systemClock: Clock = { getTimeMs: () => Date.now() };

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
