import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/use-confirm';
import { useSyncOverview } from '@/features/sync/hooks/use-sync-queries';
import { useSession } from '@/stores/session-store';

export function SignOutButton() {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();
  const { signOut } = useSession();
  const pendingCount = useSyncOverview().data?.pendingCount ?? 0;

  async function confirmSignOut(): Promise<void> {
    const warning = pendingCount > 0
      ? { title: t('signOut.pendingTitle'), message: t('signOut.pendingMessage', { count: pendingCount }) }
      : { title: t('signOut.title'), message: t('signOut.message') };
    if (await confirm({ ...warning, icon: 'logout', confirmLabel: t('signOut.label') })) {
      await signOut();
    }
  }

  return <Button variant="dangerSurface" icon="logout" label={t('signOut.label')} onPress={confirmSignOut} />;
}
