import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/features/sync/hooks/use-is-online';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useSession } from '@/stores/session-store';

/** One banner at most. Offline comes first, because signing in needs a connection. */
export function SyncBanners({ className }: { className: string }) {
  const { t } = useTranslation('sync');
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { isExpired } = useSession();

  if (!isOnline) {
    return <Banner className={className} icon="cloud-off-outline" message={t('banners.offline')} />;
  }
  if (isExpired) {
    const action = { label: t('banners.signIn'), onPress: () => navigation.navigate('Reauthenticate') };
    return <Banner className={className} icon="account-alert-outline" message={t('banners.expired')} action={action} />;
  }
  return null;
}
