import { isChecklistEmpty } from '@/domain/summary';
import { useAuditStatus } from '@/features/summary/hooks/use-audit-status';
import { readAuditSummary } from '@/lib/database/repositories/summary-repository';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

/** Completes the audit at once if nothing looks missing, and otherwise opens the summary with its checklist. */
export function useMarkComplete() {
  const navigation = useStackNavigation();
  const { mutate: setStatus } = useAuditStatus();
  return useStoreMutation(async ({ database }, auditId: string) => {
    const { checklist, spaceCount } = await readAuditSummary(database.reader, auditId);
    if (spaceCount > 0 && isChecklistEmpty(checklist)) {
      setStatus({ id: auditId, status: 'complete' });
    }
    else {
      navigation.navigate('AuditSummary', { auditId });
    }
  });
}
