import type { KeyValueStorage } from './key-value-storage';
import type { NetworkMonitor } from './network-monitor';
import type { TextFile } from './share-text-file';
import type { Clock } from '@/lib/clock';
import type { SqlConnection } from '@/lib/database/sql-connection';
import type { PhotoServices } from '@/lib/photos/photo-services';
import type { AuthService } from '@/lib/session/auth-service';
import type { RemoteStore } from '@/lib/sync/remote-store';
import { createRequiredContext } from '@/lib/create-required-context';

/** Everything outside the JavaScript process that the app depends on. An entry point builds it and passes it to `App`. */
export type AppServices = {
  auth: AuthService;
  createRemoteStore: (ownerId: string) => RemoteStore;
  openSqlConnection: (databaseName: string) => Promise<SqlConnection>;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  photos: PhotoServices;
  clock: Clock;
  createId: () => string;
  shareTextFile: (file: TextFile) => Promise<void>;
  registerBackgroundSync: () => Promise<void>;
  unlockOrientation: () => Promise<void>;
  /** The web page where accounts are created, if the deployment has one. */
  signUpUrl: string | undefined;
};

export const [AppServicesContext, useAppServices] = createRequiredContext<AppServices>('AppServicesContext');
