import type { Account, AuthService, SignInFailure } from '@/lib/session/auth-service';
import { createStore } from 'zustand/vanilla';
import { SignInError } from '@/lib/session/auth-service';

export type FakeAuthService = AuthService & {
  /** Drops the user as Auth does when a token refresh is refused. */
  expireSession: () => void;
  setSignInFailure: (failure: SignInFailure | null) => void;
  /** Holds every reply, as a stalled network does, until the returned function is called. */
  stall: () => () => void;
};

export function createFakeAuthService(logins: (Account & { password: string })[], signedInUid: string | null): FakeAuthService {
  const uidStore = createStore(() => signedInUid);
  let signInFailure: SignInFailure | null = null;
  let networkReady = Promise.resolve();

  return {
    async signIn(email, password) {
      await networkReady;
      const login = logins.find(candidate => candidate.email === email && candidate.password === password);
      if (signInFailure !== null || login === undefined) {
        throw new SignInError(signInFailure ?? 'invalid_credentials');
      }
      uidStore.setState(login.uid);
      return { uid: login.uid, email: login.email };
    },
    signOut: async () => uidStore.setState(null),
    getSignedInUid: () => networkReady.then(uidStore.getState),
    subscribe(listener) {
      void networkReady.then(() => listener(uidStore.getState()));
      return uidStore.subscribe(uid => listener(uid));
    },
    getIdToken: async () => `token-${uidStore.getState()}`,
    expireSession: () => uidStore.setState(null),
    setSignInFailure(failure) {
      signInFailure = failure;
    },
    stall() {
      let resume: () => void;
      networkReady = new Promise((resolve) => {
        resume = resolve;
      });
      return () => resume();
    },
  };
}
