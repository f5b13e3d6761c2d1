import type { AppServices } from '@/lib/services/app-services';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './app';

export function startApp(services: AppServices): void {
  void preventAutoHideAsync();
  void services.unlockOrientation();
  registerRootComponent(() => <App services={services} />);
}
