import type { IconSource } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import type { SyncStatus } from '@/features/sync/sync-status';
import type { SyncOverview } from '@/lib/database/repositories/sync-status-repository';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatLastSynced } from '@/features/sync/format-last-synced';
import { useIsOnline } from '@/features/sync/hooks/use-is-online';
import { getSyncStatus } from '@/features/sync/sync-status';
import { useAppServices } from '@/lib/services/app-services';
import { syncAccount, useAccountRuntime } from '@/lib/session/account-runtime';
import { useSession } from '@/stores/session-store';

const APPEARANCES: Record<SyncStatus['kind'], { icon: IconSource; tone: Tone }> = {
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  expired: { icon: 'account-alert-outline', tone: 'accent' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  uploadingPhotos: { icon: 'cloud-upload-outline', tone: 'info' },
  downloading: { icon: 'cloud-download-outline', tone: 'info' },
  checking: { icon: 'cloud-sync-outline', tone: 'info' },
  timeout: { icon: 'cloud-clock-outline', tone: 'accent' },
  unreachable: { icon: 'cloud-question-outline', tone: 'accent' },
  server_error: { icon: 'cloud-alert-outline', tone: 'accent' },
  other: { icon: 'cloud-alert-outline', tone: 'danger' },
  error: { icon: 'cloud-alert-outline', tone: 'danger' },
  pending: { icon: 'cloud-upload-outline', tone: 'info' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
};

function isCycleFailure(kind: SyncStatus['kind']) {
  return kind === 'timeout' || kind === 'unreachable' || kind === 'server_error' || kind === 'other';
}

export function SyncStatusCard({ overview }: { overview: SyncOverview }) {
  const { t } = useTranslation('sync');
  const { clock } = useAppServices();
  const runtime = useAccountRuntime();
  const { isExpired } = useSession();
  const isOnline = useIsOnline();
  const activity = useStore(runtime.syncEngine.activity);
  const photoProgress = useStore(runtime.photos.transfer.progress);

  const status = getSyncStatus({ isOnline, isExpired, activity, photoProgress, overview });
  const { icon, tone } = APPEARANCES[status.kind];
  const title = 'totalCount' in status
    ? t(`status.${status.kind}`, { done: Math.min(status.uploadedCount + 1, status.totalCount), total: status.totalCount })
    : t(`status.${status.kind}`, { count: overview.pendingCount });

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{formatLastSynced(overview.lastSuccessAt, clock.getTimeMs())}</Text>
        </View>
        {isOnline && !isExpired && <IconButton variant="muted" icon="sync" label={t('syncNow')} onPress={() => syncAccount(runtime)} />}
      </View>
      {'totalCount' in status && <ProgressBar label={t('progress')} progress={status.uploadedCount / status.totalCount} />}
      {isCycleFailure(status.kind) && <Text variant="caption">{t(`advice.${status.kind}`)}</Text>}
    </Card>
  );
}
