import type { StoreApi } from 'zustand/vanilla';
import type { SyncDependencies } from './cycle-runner';
import type { SyncActivity } from './sync-activity';
import type { CycleOutcome } from './sync-cycle';
import { createCycleRunner } from './cycle-runner';
import { startHeadTrigger } from './head-trigger';
import { startOutboxTrigger } from './outbox-trigger';
import { systemScheduler } from './scheduler';

type OptionalDependency = 'scheduler' | 'onError';
type SyncEngineOptions = Omit<SyncDependencies, OptionalDependency> & Partial<Pick<SyncDependencies, OptionalDependency>>;

export type SyncEngine = {
  activity: StoreApi<SyncActivity>;
  /** Runs a cycle now, and again on reconnect, a head change, a local write and an item falling due. */
  start: () => void;
  /** Ends the triggers and the running cycle. Resolves when the cycle has left the database. */
  stop: () => Promise<void>;
  /** For foreground, sign-in and the background task: syncs without waiting for a backoff. It needs no `start` and never rejects. */
  syncNow: () => Promise<CycleOutcome>;
  /** For Retry: also clears every item's error, photos included, and reads the skipped documents again. */
  retryNow: () => Promise<CycleOutcome>;
};

/** Syncs one account's records. Create one engine for each account in the process. */
export function createSyncEngine({ scheduler = systemScheduler, onError = console.error, ...options }: SyncEngineOptions): SyncEngine {
  const dependencies = { ...options, scheduler, onError };
  const runner = createCycleRunner(dependencies);
  const syncNow = () => runner.requestCycle('immediate');
  let stopFunctions: (() => void)[] = [];

  return {
    activity: runner.activity,
    syncNow,
    retryNow: () => runner.requestCycle('retry'),
    start() {
      if (stopFunctions.length > 0) {
        return;
      }
      stopFunctions = [
        startHeadTrigger(dependencies, runner),
        startOutboxTrigger(dependencies, runner),
        options.network.subscribe(() => {
          if (options.network.isOnline()) {
            void syncNow();
          }
        }),
      ];
      void syncNow();
    },
    async stop() {
      stopFunctions.splice(0).forEach(stopTrigger => stopTrigger());
      runner.abort();
      await runner.waitUntilIdle();
    },
  };
}
