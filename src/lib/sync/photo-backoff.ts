import type { Clock } from '@/lib/clock';
import type { FailureCause } from '@/lib/database/sync-tables';
import { calculateRetryDelayMs } from './retry-policy';

const STORE_KEY = 'store';

/** The backoff of downloads and removals, which have no outbox item. It lasts until the process ends. */
export function createPhotoBackoff(clock: Clock) {
  const failuresByKey = new Map<string, { count: number; retryTimeMs: number }>();

  function listWaitingFailures() {
    return [...failuresByKey].filter(([, { retryTimeMs }]) => retryTimeMs > clock.getTimeMs());
  }

  const listWaitingKeys = () => listWaitingFailures().map(([key]) => key);

  return {
    listWaitingPhotoIds: () => listWaitingKeys().filter(key => key !== STORE_KEY),
    isStoreWaiting: () => listWaitingKeys().includes(STORE_KEY),
    listDelaysMs: () => listWaitingFailures().map(([, { retryTimeMs }]) => retryTimeMs - clock.getTimeMs()),
    recordFailure(photoId: string, cause: FailureCause): void {
      const key = cause === 'unreachable' ? STORE_KEY : photoId;
      // Parallel jobs fail together, and count as one failure.
      if (!listWaitingKeys().includes(key)) {
        const count = (failuresByKey.get(key)?.count ?? 0) + 1;
        failuresByKey.set(key, { count, retryTimeMs: clock.getTimeMs() + calculateRetryDelayMs(cause, count) });
      }
    },
    recordSuccess(photoId: string): void {
      failuresByKey.delete(photoId);
      failuresByKey.delete(STORE_KEY);
    },
    clear: () => failuresByKey.clear(),
  };
}
