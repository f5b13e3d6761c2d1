import { useSyncOverview } from './use-sync-queries';

/** True until one pull has finished. Meanwhile the audits on the device may be missing or incomplete. */
export function useFirstDownload(): boolean {
  return !useSyncOverview().data?.hasCompletedFirstDownload;
}
