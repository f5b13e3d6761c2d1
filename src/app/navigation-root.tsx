import type { ReactNode } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useUniwind } from 'uniwind';
import { UiProvider } from '@/components/ui/ui-provider';
import { useThemeColor } from '@/components/ui/use-theme-color';

/** The themed navigation container, with the hosts of the sheets, the dialog and the toast inside it. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const { theme } = useUniwind();
  const colors = {
    primary: useThemeColor('accent-text'),
    background: useThemeColor('background'),
    card: useThemeColor('surface'),
    text: useThemeColor('foreground'),
    border: useThemeColor('border'),
    notification: useThemeColor('danger'),
  };

  useEffect(() => hideSplashScreen(), []);

  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark: theme === 'dark', colors }} documentTitle={{ enabled: false }}>
      <UiProvider>{children}</UiProvider>
    </NavigationContainer>
  );
}
