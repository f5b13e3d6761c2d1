import type { ScreenProps } from '@/lib/navigation/routes';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { ScreenHeader } from '@/components/layout/screen-header';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { useAccount, useSession } from '@/stores/session-store';
import { SignInForm } from './components/sign-in-form';

export function ReauthenticateScreen({ navigation }: ScreenProps<'Reauthenticate'>) {
  const { t } = useTranslation('auth');
  const { email } = useAccount();
  const { isExpired } = useSession();

  // An effect, because a sign-in can also succeed after the form has reported its timeout.
  useEffect(() => {
    if (!isExpired) {
      navigation.goBack();
    }
  }, [isExpired, navigation]);

  return (
    <Screen width="form">
      <ScreenHeader title={t('reauthenticate.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Text tone="muted" className="px-1">{t('reauthenticate.message')}</Text>
        <SignInForm fixedEmail={email} />
      </ScreenScrollView>
    </Screen>
  );
}
