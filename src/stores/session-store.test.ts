import { createFakeAuthService } from '@dev/fakes/fake-auth-service';
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage';
import { createSessionStore, SIGN_IN_TIMEOUT_MS } from './session-store';

const firstAccount = { uid: 'first', email: 'first@example.com' };
const secondAccount = { uid: 'second', email: 'second@example.com' };
const password = 'correct password';

function createSession() {
  const auth = createFakeAuthService([{ ...firstAccount, password }, { ...secondAccount, password }], null);
  const storage = createFakeKeyValueStorage();
  const store = createSessionStore(auth, storage);
  store.getState().subscribeToAuth();
  return { auth, getSession: store.getState, restartSession: () => createSessionStore(auth, storage).getState() };
}

async function signInUntilTimeout(session, email) {
  const result = session.signIn(email, password).catch(error => error);
  await jest.advanceTimersByTimeAsync(SIGN_IN_TIMEOUT_MS);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('signs in with an email that has capitals and a trailing space', async () => {
  const { getSession } = createSession();
  await getSession().signIn('First@Example.com ', password);
  expect(getSession().account).toEqual(firstAccount);
});

it('knows the account at launch while Auth is stalled', async () => {
  const { auth, getSession, restartSession } = createSession();
  await getSession().signIn(firstAccount.email, password);
  auth.stall();
  expect(restartSession().account).toEqual(firstAccount);
});

it('rejects with a timeout after 15 s without a reply', async () => {
  const { auth, getSession } = createSession();
  auth.stall();
  expect(await signInUntilTimeout(getSession(), firstAccount.email)).toMatchObject({ failure: 'timeout' });
});

it('accepts a reply that arrives after the timeout', async () => {
  const { auth, getSession } = createSession();
  const resume = auth.stall();
  await signInUntilTimeout(getSession(), firstAccount.email);
  resume();
  await jest.runAllTimersAsync();
  expect(getSession().account).toEqual(firstAccount);
});

it('ignores a late reply once another account has signed in', async () => {
  const { auth, getSession } = createSession();
  const resumeFirstRequest = auth.stall();
  await signInUntilTimeout(getSession(), firstAccount.email);
  auth.stall()();
  await getSession().signIn(secondAccount.email, password);
  resumeFirstRequest();
  await jest.runAllTimersAsync();
  expect(getSession().account).toEqual(secondAccount);
});

it('keeps the account when the session expires', async () => {
  const { auth, getSession } = createSession();
  await getSession().signIn(firstAccount.email, password);
  auth.expireSession();
  expect(getSession()).toMatchObject({ account: firstAccount, isExpired: true });
});

it('clears the cached account on sign-out', async () => {
  const { getSession, restartSession } = createSession();
  await getSession().signIn(firstAccount.email, password);
  await getSession().signOut();
  expect(restartSession().account).toBeNull();
});
