import type { SyncDependencies } from './cycle-runner';
import type { PhotoDirectory, PhotoServices } from '@/lib/photos/photo-services';

export type PhotoTransferDependencies = Omit<SyncDependencies, 'remoteStore'> & {
  ownerId: string;
  services: Pick<PhotoServices, 'files' | 'store'>;
  directory: PhotoDirectory;
};

/** `signal` aborts when the transfer stops. */
export type PhotoJobContext = PhotoTransferDependencies & { signal: AbortSignal };
