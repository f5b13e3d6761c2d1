import type { Audit } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { updateAudit } from '@/lib/database/repositories/audit-repository';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

export function useAuditStatus() {
  const { t } = useTranslation('summary');
  return useStoreMutation(async (store, { id, status }: Pick<Audit, 'id' | 'status'>) => {
    await updateAudit(store, { id, status });
    showToast({ message: t(status === 'complete' ? 'completed' : 'reopened') });
  });
}
