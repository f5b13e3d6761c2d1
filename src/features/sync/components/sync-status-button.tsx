import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';
import { useStackNavigation } from '@/lib/navigation/routes';

export function SyncStatusButton() {
  const { t } = useTranslation('sync');
  const navigation = useStackNavigation();
  const hasErrors = Boolean(useSyncOverview().data?.errorCount);
  return (
    <IconButton
      icon={hasErrors ? 'cloud-alert-outline' : 'cloud-sync-outline'}
      label={t('title')}
      onPress={() => navigation.navigate('Home', { screen: 'SyncStatus' })}
    />
  );
}
