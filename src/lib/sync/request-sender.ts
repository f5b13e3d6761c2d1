import type { Scheduler } from './scheduler';
import type { CycleFailure } from './sync-activity';
import type { NetworkMonitor } from '@/lib/services/network-monitor';
import { ServerError } from './remote-store';

export const REQUEST_TIMEOUT_MS = 20_000;

export class RequestError extends Error {
  override name = 'RequestError';

  constructor(readonly reason: CycleFailure | 'stopped', cause?: unknown) {
    super(`sync request failed with reason ${reason}`, { cause });
  }
}

export function hasFailureReason(error: unknown, ...reasons: RequestError['reason'][]): boolean {
  return error instanceof RequestError && reasons.includes(error.reason);
}

/** Rejects only with a `RequestError`. */
export type SendRequest = <Result>(request: () => Promise<Result>) => Promise<Result>;

type RequestSenderOptions = {
  network: NetworkMonitor;
  isOwnerSignedIn: () => Promise<boolean>;
  scheduler: Scheduler;
  signal: AbortSignal;
  timeoutMs?: number;
};

/** Sends a request only while the device is online and the owner is signed in, and limits its duration. */
export function createRequestSender({ network, isOwnerSignedIn, scheduler, signal, timeoutMs = REQUEST_TIMEOUT_MS }: RequestSenderOptions): SendRequest {
  // The SDK cannot cancel a request, so `work` continues after a timeout or an abort.
  function limitDuration<Result>(work: Promise<Result>): Promise<Result> {
    let cancelTimeout: () => void;
    let rejectAsStopped: () => void;
    return new Promise<Result>((resolve, reject) => {
      cancelTimeout = scheduler.schedule(() => reject(new RequestError('timeout')), timeoutMs);
      rejectAsStopped = () => reject(new RequestError('stopped'));
      signal.addEventListener('abort', rejectAsStopped);
      work.then(resolve, reject);
    }).finally(() => {
      cancelTimeout();
      signal.removeEventListener('abort', rejectAsStopped);
    });
  }

  function assertNotStopped(): void {
    if (signal.aborted) {
      throw new RequestError('stopped');
    }
  }

  async function assertCanSend(): Promise<void> {
    assertNotStopped();
    if (!network.isOnline()) {
      throw new RequestError('offline');
    }
    if (!await limitDuration(isOwnerSignedIn())) {
      throw new RequestError('signed_out');
    }
    assertNotStopped();
  }

  return async (request) => {
    await assertCanSend();
    try {
      return await limitDuration(request());
    }
    catch (error) {
      // A connection or a session that ended during the request is the real cause, and counts no attempt.
      await assertCanSend();
      throw error instanceof RequestError ? error : new RequestError(error instanceof ServerError ? 'server_error' : 'unreachable', error);
    }
  };
}
