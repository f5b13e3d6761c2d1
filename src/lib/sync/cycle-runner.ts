import type { StoreApi } from 'zustand/vanilla';
import type { RemoteStore } from './remote-store';
import type { Scheduler } from './scheduler';
import type { SyncActivity, SyncProgress } from './sync-activity';
import type { CycleOutcome } from './sync-cycle';
import type { RecordStore } from '@/lib/database/record-store';
import type { NetworkMonitor } from '@/lib/services/network-monitor';
import { createStore } from 'zustand/vanilla';
import { createRequestSender } from './request-sender';
import { clearFailures, skipBackoff } from './retry-policy';
import { runSyncCycle } from './sync-cycle';

export type SyncDependencies = {
  store: RecordStore;
  remoteStore: RemoteStore;
  network: NetworkMonitor;
  /** Resolves once Auth is ready, with whether its user owns `store`. It is asked before each request. */
  isOwnerSignedIn: () => Promise<boolean>;
  scheduler: Scheduler;
  /** Receives a fault on the device, such as a full disk. A failed request is not reported here. */
  onError: (error: unknown) => void;
};

/** `due` sends the due items. `immediate` first ends every backoff. `retry` first clears every error. */
export type CycleMode = 'due' | 'immediate' | 'retry';

export type CycleRunner = {
  activity: StoreApi<SyncActivity>;
  /** Resolves, and never rejects, after a cycle that started after the call. Calls during a cycle share the next one. */
  requestCycle: (mode: CycleMode) => Promise<CycleOutcome>;
  waitUntilIdle: () => Promise<unknown>;
  /** Ends the running cycle and the queued one, without waiting for a request. */
  abort: () => void;
  /** Calls `listener` after each cycle. Returns the unsubscribe function. */
  subscribe: (listener: (outcome: CycleOutcome) => void) => () => void;
};

/** Runs one cycle at a time. */
export function createCycleRunner(dependencies: SyncDependencies): CycleRunner {
  const { store, remoteStore, onError } = dependencies;
  const activity = createStore<SyncActivity>(() => ({ progress: { phase: 'idle' }, failure: null }));
  const reportProgress = (progress: SyncProgress) => activity.setState({ progress });
  const listeners = new Set<(outcome: CycleOutcome) => void>();
  let abortController = new AbortController();
  let lastCycle: Promise<CycleOutcome> = Promise.resolve('success');
  let queuedModes: Set<CycleMode> | null = null;
  let shouldPullSkippedDocuments = true;

  async function runCycle(modes: Set<CycleMode>, signal: AbortSignal): Promise<CycleOutcome> {
    reportProgress({ phase: 'checking' });
    if (modes.has('retry')) {
      shouldPullSkippedDocuments = true;
      await store.database.runTransaction('sync', transaction => clearFailures(transaction));
    }
    else if (modes.has('immediate')) {
      await store.database.runTransaction('sync', transaction => skipBackoff(transaction, store.clock.getTimeMs()));
    }
    const sendRequest = createRequestSender({ ...dependencies, signal });
    return runSyncCycle({ ...store, remoteStore, sendRequest, reportProgress }, shouldPullSkippedDocuments);
  }

  function finishCycle(outcome: CycleOutcome): CycleOutcome {
    shouldPullSkippedDocuments &&= outcome !== 'success';
    activity.setState({ progress: { phase: 'idle' }, failure: outcome === 'success' || outcome === 'stopped' ? null : outcome });
    listeners.forEach(listener => listener(outcome));
    return outcome;
  }

  function queueCycle(): Set<CycleMode> {
    const modes = new Set<CycleMode>();
    const { signal } = abortController;
    lastCycle = lastCycle
      .then(() => {
        queuedModes = queuedModes === modes ? null : queuedModes;
        return runCycle(modes, signal);
      })
      .catch((error): CycleOutcome => {
        onError(error);
        return 'other';
      })
      .then(finishCycle);
    return modes;
  }

  return {
    activity,
    requestCycle(mode) {
      queuedModes ??= queueCycle();
      queuedModes.add(mode);
      return lastCycle;
    },
    waitUntilIdle: () => lastCycle,
    abort() {
      abortController.abort();
      abortController = new AbortController();
      queuedModes = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
