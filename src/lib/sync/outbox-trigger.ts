import type { CycleRunner, SyncDependencies } from './cycle-runner';
import type { CycleOutcome } from './sync-cycle';
import type { TableChange } from '@/lib/database/database';
import { getTableName } from 'drizzle-orm';
import { photos } from '@/lib/database/record-tables';
import { outboxItems } from '@/lib/database/sync-tables';
import { matchRecordItems } from './batch-selection';
import { hasChangesToPush } from './push';
import { calculateRetryDelayMs, getNextDueDelayMs } from './retry-policy';
import { createTimer } from './scheduler';

export const WRITE_DEBOUNCE_MS = 1000;
/** Continuous writes postpone a push for at most this long. */
const MAX_WRITE_DEBOUNCE_MS = 15_000;

/** Runs a cycle after local writes, after a photo's upload, when an item falls due and after a failed cycle. Returns the stop function. */
export function startOutboxTrigger({ store, network, scheduler, onError }: SyncDependencies, runner: CycleRunner): () => void {
  const debounceTimer = createTimer(scheduler, checkOutbox);
  const maxDebounceTimer = createTimer(scheduler, checkOutbox);
  const dueTimer = createTimer(scheduler, checkOutbox);
  const retryTimer = createTimer(scheduler, () => void runner.requestCycle('due'));
  let failureCount = 0;
  let isStopped = false;

  async function scheduleNextDueItem(): Promise<void> {
    const delayMs = await getNextDueDelayMs(store.database.reader, matchRecordItems(), store.clock.getTimeMs());
    if (delayMs !== null && !isStopped) {
      dueTimer.start(delayMs);
    }
  }

  async function pushIfNeeded(): Promise<void> {
    // The deadline is read first, so an item that falls due between the two reads is not missed.
    await scheduleNextDueItem();
    if (await hasChangesToPush(store) && !isStopped) {
      await runner.requestCycle('due');
    }
  }

  function checkOutbox(): void {
    debounceTimer.cancel();
    maxDebounceTimer.cancel();
    if (network.isOnline()) {
      pushIfNeeded().catch(onError);
    }
  }

  function handleChange({ origin, tableNames }: TableChange): void {
    if (origin === 'local' && tableNames.has(getTableName(outboxItems))) {
      debounceTimer.start(WRITE_DEBOUNCE_MS);
      maxDebounceTimer.startIfIdle(MAX_WRITE_DEBOUNCE_MS);
    }
    else if (tableNames.has(getTableName(photos))) {
      // An upload makes its photo's item sendable, but never postpones a count.
      debounceTimer.startIfIdle(WRITE_DEBOUNCE_MS);
    }
  }

  function handleOutcome(outcome: CycleOutcome): void {
    retryTimer.cancel();
    if (outcome === 'offline' || outcome === 'signed_out' || outcome === 'stopped') {
      return;
    }
    if (outcome === 'success') {
      failureCount = 0;
      // An item can fall due during the cycle, after the last batch was selected.
      debounceTimer.startIfIdle(WRITE_DEBOUNCE_MS);
    }
    else {
      failureCount += 1;
      retryTimer.start(calculateRetryDelayMs(outcome, failureCount));
      scheduleNextDueItem().catch(onError);
    }
  }

  const unsubscribeFromDatabase = store.database.subscribe(handleChange);
  const unsubscribeFromRunner = runner.subscribe(handleOutcome);
  return () => {
    isStopped = true;
    unsubscribeFromDatabase();
    unsubscribeFromRunner();
    [debounceTimer, maxDebounceTimer, dueTimer, retryTimer].forEach(timer => timer.cancel());
  };
}
