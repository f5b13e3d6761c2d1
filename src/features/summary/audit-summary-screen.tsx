import type { ScreenProps } from '@/lib/navigation/routes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenHeader } from '@/components/layout/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { AuditDownloadBanner } from '@/features/sync/components/audit-download-banner';
import { SummaryList } from './components/summary-list';
import { useAuditStatus } from './hooks/use-audit-status';
import { useAuditSummary } from './hooks/use-audit-summary';
import { useOpenAudit } from './hooks/use-open-audit';
import { useShareAudit } from './hooks/use-share-audit';

export function AuditSummaryScreen({ navigation, route }: ScreenProps<'AuditSummary'>) {
  const { auditId } = route.params;
  const { t } = useTranslation(['summary', 'common']);
  const { data: audit } = useOpenAudit(auditId);
  const summaryQuery = useAuditSummary(auditId);
  const statusMutation = useAuditStatus();
  const shareMutation = useShareAudit();

  return (
    <Screen width="form">
      <ScreenHeader
        title={t('title')}
        subtitle={audit?.siteName}
        onBack={navigation.goBack}
        trailing={<IconButton icon="export-variant" label={t('share')} isDisabled={shareMutation.isPending} onPress={() => shareMutation.mutate(auditId)} />}
      />
      <AuditDownloadBanner auditId={auditId} className="mx-4 mb-3" />
      <View className="flex-1">
        <QueryState query={summaryQuery}>
          {summary => summary.spaceCount === 0
            ? <EmptyState icon="chart-box-outline" title={t('empty.title')} message={t('empty.message')} />
            : <SummaryList auditId={auditId} summary={summary} />}
        </QueryState>
      </View>
      <ScreenFooter>
        {audit?.status === 'complete' && statusMutation.isIdle
          ? <Button variant="secondary" label={t('common:done')} onPress={navigation.goBack} />
          : (
              <Button
                icon="check"
                label={t('markComplete')}
                isLoading={statusMutation.isPending || statusMutation.isSuccess}
                onPress={() => statusMutation.mutate({ id: auditId, status: 'complete' }, { onSuccess: () => navigation.goBack() })}
              />
            )}
      </ScreenFooter>
    </Screen>
  );
}
