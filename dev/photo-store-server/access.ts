import type { IncomingMessage } from 'node:http';
import { createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from './http-messages';

const URL_LIFETIME_MS = 10 * 60 * 1000;
const signingKey = randomBytes(32);

const lookupReplySchema = z.object({ users: z.tuple([z.object({ localId: z.string() })]) });

/** Asks the Auth emulator whose ID token the request carries. Throws unless it is the token of `ownerId`. */
export async function assertOwnerToken(request: IncomingMessage, ownerId: string, authEmulatorUrl: string): Promise<void> {
  const response = await fetch(`${authEmulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:lookup?key=emulator`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ idToken: request.headers.authorization?.replace(/^Bearer /, '') }),
  });
  const uid = lookupReplySchema.safeParse(await response.json()).data?.users[0].localId;
  if (uid === undefined) {
    throw new HttpError(401, 'Authorization must hold a valid ID token');
  }
  if (uid !== ownerId) {
    throw new HttpError(403, `user ${uid} does not own the files of ${ownerId}`);
  }
}

function createSignature(pathname: string, expiresAtMs: number): string {
  return createHmac('sha256', signingKey).update(`${pathname}\n${expiresAtMs}`).digest('hex');
}

export function createSignedUrl(origin: string, pathname: string): string {
  const expiresAtMs = Date.now() + URL_LIFETIME_MS;
  return `${origin}${pathname}?expiresAtMs=${expiresAtMs}&signature=${createSignature(pathname, expiresAtMs)}`;
}

export function assertSignedUrl({ pathname, searchParams }: URL): void {
  const expiresAtMs = Number(searchParams.get('expiresAtMs'));
  if (searchParams.get('signature') !== createSignature(pathname, expiresAtMs) || expiresAtMs < Date.now()) {
    throw new HttpError(403, `signature of ${pathname} is invalid or expired`);
  }
}
