import { buildSyncRows } from '@/features/sync/sync-rows';
import { audits, floors, spaces } from '@/lib/database/record-tables';
import { listAudits } from '@/lib/database/repositories/audit-repository';
import {
  getAuditSyncBadge,
  getSyncOverview,
  isAuditDownloading,
  listFailedItems,
  listPendingAudits,
  listSkippedDocuments,
} from '@/lib/database/repositories/sync-status-repository';
import { outboxItems, skippedDocuments, syncState } from '@/lib/database/sync-tables';
import { useStoreQuery } from '@/lib/query/use-store-query';

// An outage can put every item in error. Each audit's row still shows its own badge.
const MAX_FAILED_ITEM_COUNT = 1000;

const syncKeys = {
  overview: ['sync', 'overview'],
  rows: ['sync', 'rows'],
  badge: (auditId: string) => ['sync', 'badge', auditId],
  auditDownload: (auditId: string) => ['sync', 'auditDownload', auditId],
};

export function useSyncOverview() {
  return useStoreQuery({ queryKey: syncKeys.overview, tables: [outboxItems, syncState], read: getSyncOverview });
}

export function useAuditSyncBadge(auditId: string) {
  return useStoreQuery({ queryKey: syncKeys.badge(auditId), tables: [outboxItems], read: reader => getAuditSyncBadge(reader, auditId) });
}

export function useIsAuditDownloading(auditId: string) {
  return useStoreQuery({ queryKey: syncKeys.auditDownload(auditId), tables: [outboxItems, syncState], read: reader => isAuditDownloading(reader, auditId) });
}

export function useSyncRows() {
  return useStoreQuery({
    queryKey: syncKeys.rows,
    tables: [outboxItems, skippedDocuments, audits, floors, spaces],
    read: async reader => buildSyncRows({
      audits: await listAudits(reader),
      pendingAudits: await listPendingAudits(reader),
      failedItems: await listFailedItems(reader, MAX_FAILED_ITEM_COUNT),
      skippedDocuments: await listSkippedDocuments(reader),
    }),
  });
}
