import type { PhotoJobContext } from './photo-job-context';
import type { FailureCause } from '@/lib/database/sync-tables';
import { PhotoStoreError } from '@/lib/photos/photo-store';
import { createRequestSender, RequestError } from './request-sender';

/** Long enough for three parallel 1 MB files at 10 kB/s. */
export const PHOTO_REQUEST_TIMEOUT_MS = 5 * 60_000;

/** Sends `request` under the record engine's rules for connection, session and timeout, and cancels it when they end it. */
export async function sendPhotoRequest<Result>(context: PhotoJobContext, request: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  try {
    return await createRequestSender({ ...context, timeoutMs: PHOTO_REQUEST_TIMEOUT_MS })(() => request(controller.signal));
  }
  catch (error) {
    controller.abort();
    throw error;
  }
}

export function canSendPhotoRequests(context: PhotoJobContext): Promise<boolean> {
  return sendPhotoRequest(context, async () => true).catch(() => false);
}

/** Null if the connection, the session or the transfer ended, which is no failure of the request. */
export function getFailureCause(error: unknown): FailureCause | null {
  if (!(error instanceof RequestError)) {
    return 'other';
  }
  if (error.reason === 'offline' || error.reason === 'signed_out' || error.reason === 'stopped') {
    return null;
  }
  return error.cause instanceof PhotoStoreError ? error.cause.failure : error.reason;
}
