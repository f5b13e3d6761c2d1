import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { EmptyState } from '@/components/ui/empty-state';
import { getStyleIcon } from '@/features/fixtures/get-style-icon';
import { FirstDownloadState } from '@/features/sync/components/first-download-state';
import { useFirstDownload } from '@/features/sync/hooks/use-first-download';

export function NoAuditsState({ newAuditButton }: { newAuditButton: ReactNode }) {
  const { t } = useTranslation('audits');
  const isDownloading = useFirstDownload();
  return (
    <ScreenScrollView>
      {isDownloading
        ? <FirstDownloadState>{newAuditButton}</FirstDownloadState>
        : <EmptyState icon={getStyleIcon('pendant')} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>{newAuditButton}</EmptyState>}
    </ScreenScrollView>
  );
}
