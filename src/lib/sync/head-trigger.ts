import type { CycleRunner, SyncDependencies } from './cycle-runner';
import { calculateRetryDelayMs } from './retry-policy';
import { getSyncState } from './sync-state';

/**
 * Runs a cycle when another device moves the head. It listens only from a successful cycle to the next
 * loss of the server or the session, so each outage ends with a new subscription. Returns the stop function.
 */
export function startHeadTrigger({ store, remoteStore, network, scheduler, onError }: SyncDependencies, runner: CycleRunner): () => void {
  let unsubscribeFromHead: (() => void) | null = null;
  let cancelResubscription: (() => void) | undefined;

  function stopListening(): void {
    cancelResubscription?.();
    unsubscribeFromHead?.();
    unsubscribeFromHead = null;
  }

  async function pullRevision(revision: number): Promise<void> {
    // This device's own batch is announced too, and can arrive before its acknowledgement.
    await runner.waitUntilIdle();
    const { pullCursor } = await getSyncState(store.database.reader);
    if (revision > pullCursor && unsubscribeFromHead !== null) {
      await runner.requestCycle('due');
    }
  }

  function handleListenerError(): void {
    stopListening();
    cancelResubscription = scheduler.schedule(() => void runner.requestCycle('due'), calculateRetryDelayMs('server_error', 1));
  }

  const unsubscribeFromRunner = runner.subscribe((outcome) => {
    if (outcome === 'success') {
      unsubscribeFromHead ??= remoteStore.subscribeToHead(revision => void pullRevision(revision).catch(onError), handleListenerError);
    }
    else if (outcome === 'signed_out' || outcome === 'unreachable' || outcome === 'timeout') {
      stopListening();
    }
  });
  const unsubscribeFromNetwork = network.subscribe(stopListening);

  return () => {
    unsubscribeFromRunner();
    unsubscribeFromNetwork();
    stopListening();
  };
}
