import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useIsAuditDownloading } from '@/features/sync/hooks/use-sync-queries';

export function AuditDownloadBanner({ auditId, className }: { auditId: string; className?: string }) {
  const { t } = useTranslation('sync');
  const { data: isDownloading } = useIsAuditDownloading(auditId);
  return isDownloading === true && <Banner tone="info" icon="cloud-download-outline" message={t('firstDownload.auditIncomplete')} className={className} />;
}
