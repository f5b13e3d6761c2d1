import type { FallbackProps } from 'react-error-boundary';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { getErrorMessage } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';

/** Shown after a crash, or when the database fails to open. It changes no stored data. */
export function RecoveryScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('auth');
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen width="form">
      <ScreenScrollView>
        <EmptyState icon="lightbulb-alert-outline" title={t('recovery.title')} message={t('recovery.message')}>
          <Button icon="refresh" label={t('recovery.retry')} onPress={resetErrorBoundary} />
        </EmptyState>
        <Card className="gap-1">
          <Text variant="section">{t('recovery.details')}</Text>
          <Text variant="caption" selectable>{getErrorMessage(error)}</Text>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
