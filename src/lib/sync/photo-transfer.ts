import type { StoreApi } from 'zustand/vanilla';
import type { PhotoJobContext, PhotoTransferDependencies } from './photo-job-context';
import type { PhotoJob } from './photo-job-queue';
import type { TableChange } from '@/lib/database/database';
import { Mutex } from 'async-mutex';
import { eq, getTableName } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import { audits, photos } from '@/lib/database/record-tables';
import { outboxItems } from '@/lib/database/sync-tables';
import { recoverPhotoRows } from './photo-cleanup';
import { createPhotoJobQueue } from './photo-job-queue';
import { countDueUploads } from './photo-queues';
import { canSendPhotoRequests } from './photo-request';
import { clearFailures } from './retry-policy';
import { createTimer } from './scheduler';

export const MAX_PARALLEL_JOBS = 3;

/** Both counts are 0 while no upload is running. */
type UploadProgress = { uploadedCount: number; totalCount: number };

export type PhotoTransfer = {
  progress: StoreApi<UploadProgress>;
  /** Transfers now, and again on reconnect, a change of a photo and the end of a backoff. */
  start: () => void;
  /** Ends the triggers and the running jobs. Resolves when they have left the database. */
  stop: () => Promise<void>;
  /** Transfers without waiting for a backoff, and resolves when no job is left. It needs no `start` and never rejects. */
  run: () => Promise<void>;
  /** Like `run`, after clearing the error of this photo's upload. */
  retry: (photoId: string) => Promise<void>;
  /** Downloads this space's photos ahead of the others, also if its audit is complete. */
  requestDownloads: (spaceId: string) => void;
};

const IDLE_PROGRESS: UploadProgress = { uploadedCount: 0, totalCount: 0 };

// The outbox matters only when the record engine writes it: an acknowledged tombstone, or Retry.
function canCreateJobs({ origin, tableNames }: TableChange): boolean {
  const tables = origin === 'sync' ? [photos, audits, outboxItems] : [photos, audits];
  return tables.some(table => tableNames.has(getTableName(table)));
}

/** Uploads, downloads and removes one account's photo files, a few at a time. Create one for each account in the process. */
export function createPhotoTransfer(dependencies: PhotoTransferDependencies): PhotoTransfer {
  const { store: { database, clock }, network, scheduler, onError } = dependencies;
  const queue = createPhotoJobQueue(dependencies);
  const progress = createStore(() => IDLE_PROGRESS);
  const runningJobs = new Map<PhotoJob, Promise<void>>();
  const dispatchMutex = new Mutex();
  const dueTimer = createTimer(scheduler, () => requestDispatch());
  let controller = new AbortController();
  let stopFunctions: (() => void)[] = [];
  let queuedSignal: AbortSignal | null = null;
  let hasRecoveredRows = false;

  function startJob(job: PhotoJob, context: PhotoJobContext): void {
    runningJobs.set(job, job.run(context).then((hasSucceeded) => {
      runningJobs.delete(job);
      if (job.isUpload && hasSucceeded) {
        progress.setState(({ uploadedCount }) => ({ uploadedCount: uploadedCount + 1 }));
      }
      requestDispatch(context.signal);
    }));
  }

  async function updateProgress(): Promise<void> {
    if (![...runningJobs.keys()].some(job => job.isUpload)) {
      progress.setState(IDLE_PROGRESS, true);
      return;
    }
    const dueCount = await countDueUploads(database.reader, clock.getTimeMs());
    progress.setState(({ uploadedCount }) => ({ totalCount: uploadedCount + dueCount }));
  }

  async function dispatchJobs(context: PhotoJobContext): Promise<void> {
    if (!hasRecoveredRows) {
      await recoverPhotoRows(dependencies);
      hasRecoveredRows = true;
    }
    // The deadline is read first, so a job that falls due between the reads is not missed.
    const delayMs = await queue.getNextDueDelayMs();
    if (Number.isFinite(delayMs) && stopFunctions.length > 0) {
      dueTimer.start(delayMs);
    }
    while (runningJobs.size < MAX_PARALLEL_JOBS && await canSendPhotoRequests(context)) {
      const job = await queue.findNextJob(Array.from(runningJobs.keys(), ({ photoId }) => photoId));
      if (job === undefined) {
        break;
      }
      startJob(job, context);
    }
    await updateProgress();
  }

  // Requests that arrive while a dispatch is queued share it.
  function requestDispatch(signal = controller.signal): void {
    if (signal.aborted || queuedSignal === signal) {
      return;
    }
    queuedSignal = signal;
    dispatchMutex.runExclusive(() => {
      queuedSignal = null;
      return dispatchJobs({ ...dependencies, signal });
    }).catch(onError);
  }

  async function waitUntilIdle(): Promise<void> {
    while (dispatchMutex.isLocked() || runningJobs.size > 0) {
      await Promise.all([dispatchMutex.waitForUnlock(), ...runningJobs.values()]);
    }
  }

  async function run(): Promise<void> {
    const { signal } = controller;
    await queue.skipBackoff().catch(onError);
    requestDispatch(signal);
    await waitUntilIdle();
  }

  return {
    progress,
    run,
    async retry(photoId) {
      await database.runTransaction('sync', transaction => clearFailures(transaction, eq(outboxItems.recordId, photoId))).catch(onError);
      await run();
    },
    start() {
      if (stopFunctions.length > 0) {
        return;
      }
      stopFunctions = [
        dueTimer.cancel,
        database.subscribe(change => canCreateJobs(change) && requestDispatch()),
        network.subscribe(() => network.isOnline() && run()),
      ];
      void run();
    },
    async stop() {
      stopFunctions.splice(0).forEach(stopTrigger => stopTrigger());
      controller.abort();
      controller = new AbortController();
      await waitUntilIdle();
      progress.setState(IDLE_PROGRESS, true);
    },
    requestDownloads(spaceId) {
      queue.addOpenedSpace(spaceId);
      requestDispatch();
    },
  };
}
