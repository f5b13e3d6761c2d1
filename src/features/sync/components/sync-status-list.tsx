import type { SyncRows } from '@/features/sync/sync-rows';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { addCardEdges } from '@/components/ui/card-edges';
import { CardSegment } from '@/components/ui/card-segment';
import { SectionLabel } from '@/components/ui/section-label';
import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';
import { useAppServices } from '@/lib/services/app-services';
import { AuditSyncRow } from './audit-sync-row';
import { SyncProblemCard } from './sync-problem-card';
import { SyncStatusCard } from './sync-status-card';

function SyncStatusHeader({ problems, audits }: SyncRows) {
  const { t } = useTranslation('sync');
  const { photos } = useAppServices();
  const { data: overview } = useSyncOverview();
  const hasStrandedPhotos = photos.store === null && audits.some(audit => audit.photoCount > 0);
  return (
    <View className="gap-3 px-4 pb-3">
      {overview !== undefined && <SyncStatusCard overview={overview} />}
      {hasStrandedPhotos && <Banner tone="accent" icon="image-off-outline" message={t('noPhotoStore')} />}
      {problems.length > 0 && <SectionLabel label={t('needsAttention')} className="mt-2 px-1" />}
      {problems.map(problem => <SyncProblemCard key={problem.key} problem={problem} />)}
      {audits.length > 0 && <SectionLabel label={t('audits')} className="mt-2 px-1" />}
    </View>
  );
}

export function SyncStatusList({ problems, audits }: SyncRows) {
  return (
    <FlashList
      data={addCardEdges(audits)}
      keyExtractor={audit => audit.auditId}
      renderItem={({ item }) => <CardSegment isFirst={item.isFirst} isLast={item.isLast}><AuditSyncRow audit={item} /></CardSegment>}
      ListHeaderComponent={<SyncStatusHeader problems={problems} audits={audits} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
