import { audits, fixtureLines, photos } from '@/lib/database/record-tables';
import { listAudits } from '@/lib/database/repositories/audit-repository';
import { readAuditTotals } from '@/lib/database/repositories/audit-tree-repository';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { auditKeys } from './audit-keys';

export function useAudits() {
  return useStoreQuery({ queryKey: auditKeys.getListKey(), tables: [audits], read: listAudits });
}

/** Each mounted card reads its own totals, so that the list sums only the audits on screen. */
export function useAuditTotals(auditId: string) {
  return useStoreQuery({
    queryKey: auditKeys.getTotalsKey(auditId),
    tables: [fixtureLines, photos],
    read: reader => readAuditTotals(reader, auditId),
  });
}
