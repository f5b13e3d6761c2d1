import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { startApp } from '@/app/start-app';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import { createPhoneAuthPersistence } from '@/lib/firebase/phone-auth-persistence';
import { defineBackgroundSyncTask } from '@/lib/services/background-sync-task';
import { createPhoneServices } from '@/lib/services/phone-services';
import { runBackgroundSync } from '@/lib/session/run-background-sync';
import { connectEmulators } from './connect-emulators';
import { keepLayoutOfCoveredScreens } from './covered-screens';
import { getDevSettings } from './dev-settings';
import { createPreviewServices } from './preview-services';

const isBrowser = Platform.OS === 'web';
const settings = getDevSettings();
const firebaseClients = createFirebaseClients(settings.firebaseOptions, isBrowser ? browserLocalPersistence : createPhoneAuthPersistence());
connectEmulators(firebaseClients, settings);
const phoneServices = createPhoneServices(firebaseClients, settings);

if (isBrowser) {
  keepLayoutOfCoveredScreens();
  startApp(createPreviewServices(phoneServices, settings.photoStoreUrl));
}
else {
  defineBackgroundSyncTask(() => runBackgroundSync(phoneServices));
  startApp(phoneServices);
}
