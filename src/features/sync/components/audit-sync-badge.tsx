import { useAuditSyncBadge } from '@/features/sync/hooks/use-sync-queries';
import { SyncStateBadge } from './sync-state-badge';

export function AuditSyncBadge({ auditId }: { auditId: string }) {
  const { data } = useAuditSyncBadge(auditId);
  return data === undefined ? null : <SyncStateBadge {...data} />;
}
