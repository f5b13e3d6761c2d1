import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Uniwind, useUniwind } from 'uniwind';
import { useStore } from 'zustand';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { PendingPhotoAttacher } from '@/features/photos/components/pending-photo-attacher';
import { useAppServices } from '@/lib/services/app-services';
import { createPreferencesStore, PreferencesContext } from '@/stores/preferences-store';
import { createSessionStore, SessionContext } from '@/stores/session-store';
import { AccountProvider } from './account-provider';
import { NavigationRoot } from './navigation-root';
import { StackNavigator } from './stack-navigator';

/** Shows Sign-in, or the cached account's screens. It never waits for Auth. */
export function SessionRoot() {
  const { auth, storage } = useAppServices();
  const [preferencesStore] = useState(() => createPreferencesStore(storage));
  const [sessionStore] = useState(() => createSessionStore(auth, storage));
  const preferredTheme = useStore(preferencesStore, preferences => preferences.theme);
  const ownerId = useStore(sessionStore, session => session.account?.uid);
  const { theme } = useUniwind();

  useLayoutEffect(() => Uniwind.setTheme(preferredTheme), [preferredTheme]);
  useEffect(() => sessionStore.getState().subscribeToAuth(), [sessionStore]);

  return (
    <PreferencesContext value={preferencesStore}>
      <SessionContext value={sessionStore}>
        <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
        {ownerId === undefined
          ? <NavigationRoot><SignInScreen /></NavigationRoot>
          : (
              <AccountProvider key={ownerId} ownerId={ownerId}>
                <NavigationRoot>
                  <StackNavigator />
                  <PendingPhotoAttacher />
                </NavigationRoot>
              </AccountProvider>
            )}
      </SessionContext>
    </PreferencesContext>
  );
}
