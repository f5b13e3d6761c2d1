export type Scheduler = {
  /** Calls `callback` once after `delayMs`. Returns the cancel function. */
  schedule: (callback: () => void, delayMs: number) => () => void;
};

export const systemScheduler: Scheduler = {
  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

/** A restartable timeout that calls `callback`. */
export function createTimer(scheduler: Scheduler, callback: () => void) {
  let cancelTimeout: (() => void) | null = null;

  function cancel(): void {
    cancelTimeout?.();
    cancelTimeout = null;
  }

  function startIfIdle(delayMs: number): void {
    cancelTimeout ??= scheduler.schedule(() => {
      cancelTimeout = null;
      callback();
    }, delayMs);
  }

  function start(delayMs: number): void {
    cancel();
    startIfIdle(delayMs);
  }

  return { start, startIfIdle, cancel };
}
