import { randomUUID } from 'node:crypto';
import { DEMO_FIREBASE_OPTIONS } from '@dev/service-addresses';
import { ensureTestAccount } from '@dev/test-accounts';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { createFirebaseAuthService } from './firebase-auth-service';

const emulatorUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
const password = 'correct password';
let email, auth, service;

async function disableAccount(uid) {
  await fetch(`${emulatorUrl}/identitytoolkit.googleapis.com/v1/projects/${DEMO_FIREBASE_OPTIONS.projectId}/accounts:update`, {
    method: 'POST',
    headers: { 'Authorization': 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: uid, disableUser: true }),
  });
}

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await ensureTestAccount(emulatorUrl, { email, password });
  auth = initializeAuth(initializeApp(DEMO_FIREBASE_OPTIONS, email));
  connectAuthEmulator(auth, emulatorUrl, { disableWarnings: true });
  service = createFirebaseAuthService(auth);
});

afterEach(() => deleteApp(auth.app));

it('returns the account that signed in', async () => {
  const account = await service.signIn(email, password);
  expect(account).toEqual({ email, uid: await service.getSignedInUid() });
});

it('reports a wrong password as invalid credentials', async () => {
  await expect(service.signIn(email, 'incorrect')).rejects.toMatchObject({ failure: 'invalid_credentials' });
});

it('reports an unknown email as invalid credentials', async () => {
  await expect(service.signIn(`unknown-${email}`, password)).rejects.toMatchObject({ failure: 'invalid_credentials' });
});

it('reports a disabled account', async () => {
  await disableAccount((await service.signIn(email, password)).uid);
  await expect(service.signIn(email, password)).rejects.toMatchObject({ failure: 'disabled' });
});

it('has no user after a refused token refresh', async () => {
  await disableAccount((await service.signIn(email, password)).uid);
  await auth.currentUser.getIdToken(true).catch(() => {});
  expect(await service.getSignedInUid()).toBeNull();
});
