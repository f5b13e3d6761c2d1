import { startApp } from '@/app/start-app';
import { createFirebaseClients } from '@/lib/firebase/firebase-clients';
import { createPhoneAuthPersistence } from '@/lib/firebase/phone-auth-persistence';
import { defineBackgroundSyncTask } from '@/lib/services/background-sync-task';
import { createPhoneServices } from '@/lib/services/phone-services';
import { runBackgroundSync } from '@/lib/session/run-background-sync';
import { getEnvironment } from './env';

const environment = getEnvironment();
const firebaseClients = createFirebaseClients(environment.firebaseOptions, createPhoneAuthPersistence());
const services = createPhoneServices(firebaseClients, environment);

defineBackgroundSyncTask(() => runBackgroundSync(services));
startApp(services);
