import { useAuditSyncBadge } from '@/features/sync/hooks/use-sync-queries';
import { SyncBadge } from './sync-badge';

export function AuditSyncBadge({ auditId }: { auditId: string }) {
  const { data } = useAuditSyncBadge(auditId);
  return data === undefined ? null : <SyncBadge pendingCount={data.pendingCount} errorCount={Number(data.state === 'error')} />;
}
