import type { FakeRemoteServer } from './fake-remote-server';
import type { Batch, PageStart, RemoteDocument, RemoteStore } from '@/lib/sync/remote-store';
import { sortBy } from 'es-toolkit';
import { ServerError } from '@/lib/sync/remote-store';

/** `stalled` never replies. `write_error` serves reads and fails every write, as an exhausted write quota does. */
export type FakeRemoteMode = 'available' | 'unreachable' | 'stalled' | 'write_error';

export type FakeRequest
  = | { type: 'readHead' | 'readDocument' }
    | { type: 'readPage'; documentCount: number }
    | { type: 'writeBatch'; batch: Batch };

/** `execute` performs the request on the server. Delay it, skip it or discard its result to inject a fault. */
export type RequestInterceptor = <Result>(request: FakeRequest, execute: () => Result) => Promise<Result>;

export type FakeRemoteStore = RemoteStore & {
  /** Every request so far, in order. */
  requests: FakeRequest[];
  setMode: (mode: FakeRemoteMode) => void;
  setInterceptor: (interceptor: RequestInterceptor | null) => void;
};

function isAfterStart(document: RemoteDocument, { revision, documentId }: PageStart): boolean {
  return document.revision > revision || (document.revision === revision && documentId !== null && document.id > documentId);
}

/** One device's connection to `server`, with its own faults. */
export function createFakeRemoteStore(server: FakeRemoteServer, ownerId: string): FakeRemoteStore {
  const requests: FakeRequest[] = [];
  const getAccount = () => server.getAccount(ownerId);
  let mode: FakeRemoteMode = 'available';
  let interceptor: RequestInterceptor | null = null;

  async function sendRequest<Result>(request: FakeRequest, execute: () => Result): Promise<Result> {
    requests.push(request);
    if (mode === 'unreachable') {
      throw new Error(`${request.type} failed: mode is unreachable`);
    }
    if (mode === 'write_error' && request.type === 'writeBatch') {
      throw new ServerError('writeBatch failed: mode is write_error');
    }
    if (mode === 'stalled') {
      return new Promise(() => {});
    }
    return interceptor === null ? execute() : interceptor(request, execute);
  }

  return {
    requests,
    setMode(nextMode) {
      mode = nextMode;
    },
    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    readHead: () => sendRequest({ type: 'readHead' }, () => getAccount().head),
    readPage(entity, start, pageSize) {
      const selectPage = () => {
        const documents = Object.values(getAccount().documents[entity]).filter(document => isAfterStart(document, start));
        return sortBy(documents, ['revision', 'id']).slice(0, pageSize);
      };
      return sendRequest({ type: 'readPage', documentCount: selectPage().length }, selectPage);
    },
    readDocument: (entity, id) => sendRequest({ type: 'readDocument' }, () => getAccount().documents[entity][id] ?? null),
    writeBatch: batch => sendRequest({ type: 'writeBatch', batch }, () => server.commitBatch(ownerId, batch)),
    subscribeToHead(onRevision) {
      function reportRevision(changedOwnerId: string): void {
        if (changedOwnerId === ownerId && mode !== 'unreachable' && mode !== 'stalled') {
          onRevision(getAccount().head.revision);
        }
      }
      reportRevision(ownerId);
      return server.subscribe(reportRevision);
    },
  };
}
