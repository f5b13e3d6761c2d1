import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SectionLabel } from '@/components/ui/section-label';
import { useAuditTotals } from '@/features/audits/hooks/use-audit-queries';
import { LoadTotalsCard } from '@/features/summary/components/load-totals-card';
import { AuditDownloadBanner } from '@/features/sync/components/audit-download-banner';
import { AuditSyncBadge } from '@/features/sync/components/audit-sync-badge';
import { formatNumber } from '@/lib/i18n/format-number';
import { useStackNavigation } from '@/lib/navigation/routes';

function AuditTotals({ auditId }: { auditId: string }) {
  const { t } = useTranslation('summary');
  const navigation = useStackNavigation();
  const { data: totals } = useAuditTotals(auditId);
  if (totals === undefined) {
    return <View className="h-20.5 rounded-card bg-inverse" />;
  }
  return (
    <Pressable role="button" accessibilityHint={t('openHint')} onPress={() => navigation.navigate('AuditSummary', { auditId })} className="active:opacity-80">
      <LoadTotalsCard fixtureCount={totals.fixtureCount} connectedWatts={totals.connectedWatts} lastItem={{ label: t('totals.photos'), value: formatNumber(totals.photoCount) }} />
    </Pressable>
  );
}

export function TreeHeader({ auditId, searchField }: { auditId: string; searchField: ReactNode }) {
  const { t } = useTranslation('audits');
  return (
    <View className="gap-3 px-4 pb-3">
      <AuditDownloadBanner auditId={auditId} />
      <AuditTotals auditId={auditId} />
      <SectionLabel label={t('tree.title')} trailing={<AuditSyncBadge auditId={auditId} />} className="min-h-6.5 pl-1" />
      {searchField}
    </View>
  );
}
