import { useTranslation } from 'react-i18next';
import { useMissingRecordExit } from '@/components/ui/use-missing-record-exit';
import { findLiveRecord } from '@/lib/database/record-reads';
import { audits } from '@/lib/database/record-tables';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useStoreQuery } from '@/lib/query/use-store-query';
import { summaryKeys } from './summary-keys';

/** The audit that a screen shows. Returns to the audit list if another device deletes it. */
export function useOpenAudit(auditId: string) {
  const { t } = useTranslation('summary');
  const navigation = useStackNavigation();
  const query = useStoreQuery({
    queryKey: summaryKeys.getAuditKey(auditId),
    tables: [audits],
    read: reader => findLiveRecord(reader, 'audit', auditId),
  });
  // A sync can restore an audit, so a cached null counts only once it has been read again.
  useMissingRecordExit({ isMissing: query.data === null && !query.isStale, message: t('auditDeleted'), onExit: () => navigation.popTo('Home') });
  return query;
}
