import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { createAuditCsvFile } from '@/features/summary/audit-csv';
import { useStoreMutation } from '@/lib/query/use-store-mutation';
import { useAppServices } from '@/lib/services/app-services';

export function useShareAudit() {
  const { t } = useTranslation('summary');
  const { shareTextFile } = useAppServices();
  // A rejection would be reported as a failed save.
  return useStoreMutation(({ database }, auditId: string) => createAuditCsvFile(database.reader, auditId)
    .then(shareTextFile)
    .catch(() => showToast({ tone: 'danger', message: t('shareFailed') })));
}
