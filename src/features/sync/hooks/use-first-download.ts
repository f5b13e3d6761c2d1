import { useSyncOverview } from './use-sync-queries';

/** True until one pull has finished. Meanwhile an empty list may only mean that the audits have not arrived. */
export function useFirstDownload(): boolean {
  return !useSyncOverview().data?.hasCompletedFirstDownload;
}
