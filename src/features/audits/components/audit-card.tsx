import type { Audit } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { BUILDING_ICONS } from '@/features/audits/building-icons';
import { useAuditMenu } from '@/features/audits/hooks/use-audit-menu';
import { useAuditTotals } from '@/features/audits/hooks/use-audit-queries';
import { useDeleteAudit } from '@/features/audits/hooks/use-delete-audit';
import { AuditSyncBadge } from '@/features/sync/components/audit-sync-badge';
import { formatNumber } from '@/lib/i18n/format-number';
import { useStackNavigation } from '@/lib/navigation/routes';
import { SwipeToDelete } from './swipe-to-delete';

function AuditCounts({ auditId }: { auditId: string }) {
  const { t } = useTranslation('audits');
  const { data: totals } = useAuditTotals(auditId);
  if (totals === undefined) {
    return <View className="h-3 w-32 rounded-full bg-muted" />;
  }
  return (
    <Text variant="caption">
      <Text variant="caption" tone="default" className="font-bold">{formatNumber(totals.fixtureCount)}</Text>
      {` ${t('list.fixtures', { count: totals.fixtureCount })} · `}
      <Text variant="caption" tone="default" className="font-bold">{formatNumber(totals.photoCount)}</Text>
      {` ${t('list.photos', { count: totals.photoCount })}`}
    </Text>
  );
}

export function AuditCard({ audit }: { audit: Audit }) {
  const { t } = useTranslation('audits');
  const navigation = useStackNavigation();
  const openMenu = useAuditMenu(audit);
  const { mutate: confirmDelete } = useDeleteAudit();

  return (
    <SwipeToDelete onDelete={() => confirmDelete(audit)}>
      <Card className="p-0">
        <Pressable role="button" onPress={() => navigation.navigate('AuditDetail', { auditId: audit.id })} className="gap-3 rounded-card p-4 active:bg-muted">
          <View className="flex-row items-center gap-3 pr-9">
            <IconTile icon={BUILDING_ICONS[audit.buildingType]} />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={2}>{audit.siteName}</Text>
              <Text variant="caption" numberOfLines={1}>{audit.client ?? audit.addressText ?? t(`buildingTypes.${audit.buildingType}`)}</Text>
            </View>
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AuditCounts auditId={audit.id} />
            <View className="flex-row flex-wrap gap-2">
              <Badge label={t(`statuses.${audit.status}`)} />
              <AuditSyncBadge auditId={audit.id} />
            </View>
          </View>
        </Pressable>
        <IconButton icon="dots-horizontal" variant="plain" label={t('menu.optionsFor', { name: audit.siteName })} onPress={openMenu} className="absolute top-4 right-1.5" />
      </Card>
    </SwipeToDelete>
  );
}
