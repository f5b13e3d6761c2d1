import { DEMO_FIREBASE_OPTIONS } from '@dev/service-addresses';

export type TestAccount = { email: string; password: string };

export const SAMPLE_ACCOUNT: TestAccount = { email: 'auditor@example.com', password: 'luxtally' };
export const EMPTY_ACCOUNT: TestAccount = { email: 'new@example.com', password: 'luxtally' };

/** Creates the account in the Auth emulator, and leaves an existing account with the same email as it is. */
export async function ensureTestAccount(authEmulatorUrl: string, account: TestAccount): Promise<void> {
  const response = await fetch(`${authEmulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${DEMO_FIREBASE_OPTIONS.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(account),
  });
  const body = await response.text();
  if (!response.ok && !body.includes('EMAIL_EXISTS')) {
    throw new Error(`accounts:signUp for ${account.email} returned status ${response.status}: ${body}`);
  }
}
