import type { KeyValueStorage } from '@/lib/services/key-value-storage';
import type { Account, AuthService } from '@/lib/session/auth-service';
import { createStore, useStore } from 'zustand';
import { createRequiredContext } from '@/lib/create-required-context';
import { SignInError } from '@/lib/session/auth-service';
import { readCachedAccount, writeCachedAccount } from '@/lib/session/cached-account';

export const SIGN_IN_TIMEOUT_MS = 15_000;

type Session = {
  account: Account | null;
  /** True when Auth no longer holds `account`. Editing continues, and sync waits for a new sign-in. */
  isExpired: boolean;
  signIn: (email: string, password: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Keeps `isExpired` current. Returns the unsubscribe function. */
  subscribeToAuth: () => () => void;
};

export function createSessionStore(auth: AuthService, storage: KeyValueStorage) {
  let requestedEmail: string | null = null;

  return createStore<Session>((set, get) => {
    function setAccount(account: Account | null): void {
      writeCachedAccount(storage, account);
      set({ account, isExpired: false });
    }

    async function requestSignIn(email: string, password: string): Promise<void> {
      requestedEmail = email;
      const account = await auth.signIn(email, password);
      // A reply can arrive after its timeout. It still counts, unless the auditor has since chosen another account or signed out.
      if (email === requestedEmail) {
        setAccount(account);
      }
    }

    return {
      account: readCachedAccount(storage),
      isExpired: false,
      signIn: (email, password) => new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new SignInError('timeout')), SIGN_IN_TIMEOUT_MS);
        requestSignIn(email.trim().toLowerCase(), password).then(resolve, reject).finally(() => clearTimeout(timer));
      }),
      async signOut() {
        requestedEmail = null;
        setAccount(null);
        await auth.signOut();
      },
      subscribeToAuth: () => auth.subscribe((uid) => {
        const { account } = get();
        set({ isExpired: account !== null && account.uid !== uid });
      }),
    };
  });
}

export const [SessionContext, useSessionStore] = createRequiredContext<ReturnType<typeof createSessionStore>>('SessionContext');

export function useSession(): Session {
  return useStore(useSessionStore());
}

/** For the screens behind Sign-in. */
export function useAccount(): Account {
  const { account } = useSession();
  if (account === null) {
    throw new Error('useAccount needs a signed-in account, but session.account is null');
  }
  return account;
}
