import type { Audit, EntityName } from '@/domain/records';
import type { FailedItem, PendingAudit, SkippedDocument } from '@/lib/database/repositories/sync-status-repository';
import { countBy, uniqBy } from 'es-toolkit';

/** The items of one audit that failed for one reason, named by the first of them. */
export type SyncProblem = {
  key: string;
  reason: 'photo' | 'refused' | 'unreachable' | 'other' | 'skipped';
  siteName: string | null;
  entity: EntityName;
  locationName: string | null;
  itemCount: number;
};

export type SyncRows = { problems: SyncProblem[]; audits: PendingAudit[] };

type SyncRowSources = { audits: Audit[]; pendingAudits: PendingAudit[]; failedItems: FailedItem[]; skippedDocuments: SkippedDocument[] };

function getProblemReason({ isPhotoUpload, cause }: FailedItem): SyncProblem['reason'] {
  if (isPhotoUpload) {
    return 'photo';
  }
  return cause === 'refused' || cause === 'unreachable' ? cause : 'other';
}

function groupProblems({ failedItems, skippedDocuments }: SyncRowSources): SyncProblem[] {
  const problems: Omit<SyncProblem, 'itemCount'>[] = [
    ...failedItems.map((item) => {
      const reason = getProblemReason(item);
      return { key: `${reason}:${item.auditId}`, reason, siteName: item.siteName, entity: item.entity, locationName: item.spaceName ?? item.floorName };
    }),
    ...skippedDocuments.map(({ siteName, entity }) => ({ key: `skipped:${siteName}`, reason: 'skipped' as const, siteName, entity, locationName: null })),
  ];
  const itemCounts = countBy(problems, problem => problem.key);
  return uniqBy(problems, problem => problem.key).map(problem => ({ ...problem, itemCount: itemCounts[problem.key] ?? 1 }));
}

/** The rows of Sync status: the problems, then every audit, those with pending work first. */
export function buildSyncRows(sources: SyncRowSources): SyncRows {
  const syncedAudits = sources.audits.map(({ id, siteName }) =>
    ({ auditId: id, siteName, isDeleted: false, changeCount: 0, photoCount: 0, errorCount: 0 }));
  return {
    problems: groupProblems(sources),
    audits: uniqBy([...sources.pendingAudits, ...syncedAudits], audit => audit.auditId),
  };
}
