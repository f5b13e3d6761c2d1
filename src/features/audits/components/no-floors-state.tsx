import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsAuditDownloading } from '@/features/sync/hooks/use-sync-queries';

export function NoFloorsState({ auditId }: { auditId: string }) {
  const { t } = useTranslation('audits');
  const { data: isDownloading, isPending } = useIsAuditDownloading(auditId);
  if (isPending) {
    return null;
  }
  return isDownloading
    ? <EmptyState icon="cloud-download-outline" title={t('tree.downloadingTitle')} message={t('tree.downloadingMessage')} />
    : <EmptyState icon="layers-outline" title={t('tree.emptyTitle')} message={t('tree.emptyMessage')} />;
}
