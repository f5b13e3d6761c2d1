export type Account = { uid: string; email: string };

export type SignInFailure = 'invalid_credentials' | 'disabled' | 'too_many_attempts' | 'unreachable' | 'timeout' | 'unknown';

export class SignInError extends Error {
  constructor(readonly failure: SignInFailure, options?: ErrorOptions) {
    super(`signIn failed: ${failure}`, options);
    this.name = 'SignInError';
  }
}

export type AuthService = {
  /** Rejects with a `SignInError`. */
  signIn: (email: string, password: string) => Promise<Account>;
  signOut: () => Promise<void>;
  /** Waits until Auth has restored its session, which takes up to a minute on a stalled network. */
  getSignedInUid: () => Promise<string | null>;
  /** Calls `listener` once Auth has restored its session, and after each change. Returns the unsubscribe function. */
  subscribe: (listener: (uid: string | null) => void) => () => void;
  getIdToken: () => Promise<string>;
};
