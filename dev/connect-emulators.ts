import type { ServiceAddresses } from '@dev/service-addresses';
import type { FirebaseClients } from '@/lib/firebase/firebase-clients';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectRealtimeFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

export function connectEmulators(clients: FirebaseClients, { authEmulatorUrl, firestoreEmulator: { host, port } }: ServiceAddresses): void {
  connectAuthEmulator(clients.auth, authEmulatorUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, port);
  connectRealtimeFirestoreEmulator(clients.realtimeFirestore, host, port);
}
