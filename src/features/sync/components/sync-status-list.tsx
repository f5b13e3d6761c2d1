import type { CardEdges } from '@/components/ui/card-edges';
import type { SyncProblem, SyncRows } from '@/features/sync/sync-rows';
import type { PendingAudit } from '@/lib/database/repositories/sync-status-repository';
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

type ListItem = { key: string } & (
  | { type: 'section'; section: 'needsAttention' | 'audits' }
  | { type: 'problem'; problem: SyncProblem }
  | { type: 'audit'; audit: PendingAudit & CardEdges }
);

function createSection(section: 'needsAttention' | 'audits', items: ListItem[]): ListItem[] {
  return items.length === 0 ? [] : [{ key: section, type: 'section', section }, ...items];
}

function SyncStatusItem({ item }: { item: ListItem }) {
  const { t } = useTranslation('sync');
  switch (item.type) {
    case 'section':
      return <SectionLabel label={t(item.section)} className="px-5 pt-2 pb-3" />;
    case 'problem':
      return <View className="px-4 pb-3"><SyncProblemCard problem={item.problem} /></View>;
    case 'audit':
      return <CardSegment isFirst={item.audit.isFirst} isLast={item.audit.isLast}><AuditSyncRow audit={item.audit} /></CardSegment>;
  }
}

function SyncStatusHeader({ audits }: Pick<SyncRows, 'audits'>) {
  const { t } = useTranslation('sync');
  const { photos } = useAppServices();
  const { data: overview } = useSyncOverview();
  const hasStrandedPhotos = photos.store === null && audits.some(audit => audit.photoCount > 0);
  return (
    <View className="gap-3 px-4 pb-3">
      {overview !== undefined && <SyncStatusCard overview={overview} />}
      {hasStrandedPhotos && <Banner tone="accent" icon="image-off-outline" message={t('noPhotoStore')} />}
    </View>
  );
}

export function SyncStatusList({ problems, audits }: SyncRows) {
  return (
    <FlashList
      data={[
        ...createSection('needsAttention', problems.map(problem => ({ key: problem.key, type: 'problem', problem }))),
        ...createSection('audits', addCardEdges(audits).map(audit => ({ key: audit.auditId, type: 'audit', audit }))),
      ]}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => <SyncStatusItem item={item} />}
      ListHeaderComponent={<SyncStatusHeader audits={audits} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
