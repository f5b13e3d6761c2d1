import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Logo } from '@/components/layout/logo';
import { Screen } from '@/components/layout/screen';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAppServices } from '@/lib/services/app-services';
import { SignInForm } from './components/sign-in-form';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { signUpUrl } = useAppServices();
  return (
    <Screen width="form">
      <ScreenScrollView className="w-full max-w-120 gap-0 self-center px-6 pt-4">
        <View className="grow" />
        <Logo size={76} />
        <Text variant="largeTitle" role="heading" className="mt-4 text-[36px] leading-[44px]">{t('appName')}</Text>
        <Text tone="muted" className="mt-1 mb-8 text-[17px] leading-[25px]">{t('tagline')}</Text>
        <SignInForm />
        {signUpUrl === undefined
          ? <Text tone="muted" className="mt-4 text-center">{t('createAccount')}</Text>
          : <Button variant="text" size="small" className="mt-2" label={t('createAccount')} onPress={() => Linking.openURL(signUpUrl)} />}
        <View className="grow-3" />
      </ScreenScrollView>
    </Screen>
  );
}
