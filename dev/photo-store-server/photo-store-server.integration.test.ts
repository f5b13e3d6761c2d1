import type { PhotoStoreServer } from './photo-store-server';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createFakePhotoFiles } from '@dev/fakes/fake-photo-files';
import { createFakeJpeg } from '@dev/fakes/fake-photo-services';
import { createFetchUploader, fetchBytes } from '@dev/fakes/fetch-file-transfer';
import { DEMO_FIREBASE_OPTIONS } from '@dev/service-addresses';
import { createHttpPhotoStore } from '@/lib/photos/http-photo-store';
import { startPhotoStoreServer } from './photo-store-server';

const authEmulatorUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
const files = createFakePhotoFiles();

let server: PhotoStoreServer;
let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'photo-store-'));
  server = await startPhotoStoreServer({ port: 0, directory, authEmulatorUrl });
});

afterEach(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

function connectClient(idToken: string) {
  return createHttpPhotoStore({ baseUrl: server.baseUrl, getIdToken: async () => idToken }, createFetchUploader(files))!;
}

async function signUpUser() {
  const response = await fetch(`${authEmulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${DEMO_FIREBASE_OPTIONS.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: `${randomUUID()}@example.com`, password: 'password' }),
  });
  const { localId: uid, idToken } = await response.json() as { localId: string; idToken: string };
  const client = connectClient(idToken);
  const remotePath = `${uid}/audit/space/photo.jpg`;
  return { uid, idToken, client, remotePath, upload: (label?: string) => client.upload(files.writeTemporaryFile(createFakeJpeg(label)), remotePath) };
}

async function listStoredFiles(): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true });
  return entries.filter(entry => path.extname(entry) !== '');
}

async function waitUntilFileCount(fileCount: number): Promise<void> {
  while ((await listStoredFiles()).length !== fileCount) {
    await setImmediate();
  }
}

it('serves the uploaded bytes at the URL that it returns', async () => {
  const { client, remotePath, upload } = await signUpUser();

  expect(await upload('troffer')).toEqual({ remotePath });

  expect(await fetchBytes(await client.getUrl(remotePath))).toEqual(createFakeJpeg('troffer'));
});

it('keeps one file after a repeated upload', async () => {
  const { remotePath, upload } = await signUpUser();

  await Promise.all([upload(), upload()]);

  expect(await listStoredFiles()).toEqual([remotePath]);
});

it('keeps nothing of an interrupted upload', async () => {
  const { remotePath, idToken } = await signUpUser();
  const upload = request(`${server.baseUrl}/photos/${remotePath}`, { method: 'PUT', headers: { 'Authorization': `Bearer ${idToken}`, 'Content-Length': 1000 } });
  upload.write(createFakeJpeg());
  await waitUntilFileCount(1);

  await once(upload.destroy(), 'error');
  await waitUntilFileCount(0);

  expect(await listStoredFiles()).toEqual([]);
});

it('removes a file, and succeeds when it is already gone', async () => {
  const { client, remotePath, upload } = await signUpUser();
  await upload();

  await client.remove(remotePath);
  await client.remove(remotePath);

  await expect(client.getUrl(remotePath)).rejects.toThrow('status 404');
});

it('refuses every request of another account', async () => {
  const owner = await signUpUser();
  const { client } = await signUpUser();
  await owner.upload();

  await expect(client.getUrl(owner.remotePath)).rejects.toThrow('status 403');
  await expect(client.remove(owner.remotePath)).rejects.toThrow('status 403');
  await expect(client.upload(files.writeTemporaryFile(createFakeJpeg()), owner.remotePath)).rejects.toThrow('status 403');
});

it('refuses an invalid ID token', async () => {
  const { remotePath } = await signUpUser();

  await expect(connectClient('invalid').remove(remotePath)).rejects.toThrow('status 401');
});

it('refuses a file URL without its signature', async () => {
  const { remotePath, upload } = await signUpUser();
  await upload();

  await expect(fetchBytes(`${server.baseUrl}/files/${remotePath}`)).rejects.toThrow('status 403');
});

it('refuses a path that is not a photo path', async () => {
  const { client, uid } = await signUpUser();

  await expect(client.remove(`${uid}/audit/..%2F..%2F/photo.jpg`)).rejects.toThrow('status 400');
});

it.each([
  { mode: 'refuse', message: 'status 403' },
  { mode: 'unreachable', message: 'fetch failed' },
] as const)('stores nothing in mode $mode', async ({ mode, message }) => {
  const { upload } = await signUpUser();
  server.setMode(mode);

  await expect(upload()).rejects.toThrow(message);

  expect(await listStoredFiles()).toEqual([]);
});

it('holds one account’s upload in mode delay until the mode changes', async () => {
  const delayedUser = await signUpUser();
  const otherUser = await signUpUser();
  await fetch(`${server.baseUrl}/mode/delay?ownerId=${delayedUser.uid}`, { method: 'POST' });

  const delayedUpload = delayedUser.upload();
  await otherUser.upload();
  expect(await listStoredFiles()).toEqual([otherUser.remotePath]);
  server.setMode('succeed');

  await expect(delayedUpload).resolves.toEqual({ remotePath: delayedUser.remotePath });
});
