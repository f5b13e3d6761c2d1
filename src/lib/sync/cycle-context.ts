import type { RemoteStore } from './remote-store';
import type { SendRequest } from './request-sender';
import type { SyncProgress } from './sync-activity';
import type { RecordStore } from '@/lib/database/record-store';

/** What each step of one sync cycle works with. Every `remoteStore` call goes through `sendRequest`. */
export type CycleContext = RecordStore & {
  remoteStore: RemoteStore;
  sendRequest: SendRequest;
  reportProgress: (progress: SyncProgress) => void;
};
