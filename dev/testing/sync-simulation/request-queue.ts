import type { FakeRequest, RequestInterceptor } from '@dev/fakes/fake-remote-store';
import type { RequestFault } from './commands';
import { attempt } from 'es-toolkit';

type QueuedRequest = { type: FakeRequest['type']; execute: () => void; complete: () => void; reject: () => void };

/** Holds one device's requests, so that the simulation decides when and how each one ends. */
export function createRequestQueue() {
  const requests: QueuedRequest[] = [];
  const lateRequests: QueuedRequest[] = [];

  const interceptor: RequestInterceptor = ({ type }, execute) => new Promise((resolve, reject) => {
    requests.push({
      type,
      execute: () => attempt(execute),
      complete: () => resolve(Promise.resolve().then(execute)),
      reject: () => reject(new Error(`${type} failed by injection`)),
    });
  });

  return {
    interceptor,
    getNextType: () => requests[0]?.type,
    /** For `timeout`, the caller then advances the scheduler past the request timeout. */
    endNextRequest(fault: RequestFault): void {
      const request = requests.shift();
      if (request === undefined) {
        return;
      }
      if (fault === 'none') {
        return request.complete();
      }
      if (fault === 'lost_reply') {
        request.execute();
      }
      if ((fault === 'late' || fault === 'timeout') && request.type === 'writeBatch') {
        lateRequests.push(request);
      }
      if (fault !== 'timeout') {
        request.reject();
      }
    },
    deliverLateRequest: () => lateRequests.shift()?.execute(),
  };
}
