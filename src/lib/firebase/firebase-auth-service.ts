import type { Auth } from 'firebase/auth';
import type { AuthService, SignInFailure } from '@/lib/session/auth-service';
import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { SignInError } from '@/lib/session/auth-service';

// Production reports `invalid-credential` where the emulator reports `wrong-password` or `user-not-found`.
const FAILURES_BY_CODE: Record<string, SignInFailure> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-disabled': 'disabled',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/network-request-failed': 'unreachable',
};

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    async signIn(email, password) {
      try {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return { uid: user.uid, email: user.email ?? email };
      }
      catch (error) {
        const failure = error instanceof FirebaseError ? FAILURES_BY_CODE[error.code] : undefined;
        throw new SignInError(failure ?? 'unknown', { cause: error });
      }
    },
    signOut: () => signOut(auth),
    async getSignedInUid() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },
    subscribe: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
    async getIdToken() {
      if (auth.currentUser === null) {
        throw new Error('getIdToken needs a signed-in user, but auth.currentUser is null');
      }
      return auth.currentUser.getIdToken();
    },
  };
}
