import type { AppServices } from '@/lib/services/app-services';
import { useFonts } from 'expo-font';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { APP_FONTS } from '@/components/ui/fonts';
import { i18n } from '@/lib/i18n/i18n';
import { AppServicesContext } from '@/lib/services/app-services';
import { RecoveryScreen } from './recovery-screen';
import { SessionRoot } from './session-root';
import '@/global.css';

export function App({ services }: { services: AppServices }) {
  const [hasLoadedFonts, fontError] = useFonts(APP_FONTS);
  if (!hasLoadedFonts && fontError === null) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <AppServicesContext value={services}>
                <SessionRoot />
              </AppServicesContext>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
