import { controls, fixtureLines, floors, photos, spaces } from '@/lib/database/record-tables';
import { readAuditSummary } from '@/lib/database/repositories/summary-repository';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { summaryKeys } from './summary-keys';

export function useAuditSummary(auditId: string) {
  return useStoreQuery({
    queryKey: summaryKeys.getSummaryKey(auditId),
    tables: [floors, spaces, fixtureLines, controls, photos],
    read: reader => readAuditSummary(reader, auditId),
  });
}
