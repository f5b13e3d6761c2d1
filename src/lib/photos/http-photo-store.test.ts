import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFetchUploader } from '@dev/fakes/fetch-file-transfer';
import { createPhotoDevices } from '@dev/testing/photo-device';
import { createHttpPhotoStore } from './http-photo-store';

const REMOTE_PATH = 'owner/audit/space/photo.jpg';
const LOGIN_PAGE = '<html><body>Sign in to Guest Wi-Fi</body></html>';

let server: Server | undefined;

afterEach(() => {
  server?.close().closeAllConnections();
});

/** Points device A's client at a loopback server that gives every request the same reply. */
async function connectToServer(status: number, body: string) {
  const requests: string[] = [];
  server = createServer((request, response) => {
    requests.push(`${request.method} ${request.url} ${request.headers.authorization}`);
    response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const setup = await createPhotoDevices();
  const { services } = setup.deviceA;
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/`;
  const photoStore = createHttpPhotoStore({ baseUrl, getIdToken: async () => 'token' }, createFetchUploader(services.files))!;
  services.store = photoStore;
  setup.deviceA.relaunch();
  return { ...setup, photoStore, requests };
}

it('sends the ID token to the path under the base URL', async () => {
  const { photoStore, requests } = await connectToServer(200, JSON.stringify({ remotePath: REMOTE_PATH }));

  await photoStore.remove(REMOTE_PATH);

  expect(requests).toEqual([`DELETE /v1/photos/${REMOTE_PATH} Bearer token`]);
});

it.each([
  { reply: 'a login page', status: 200, body: LOGIN_PAGE, cause: 'unreachable' },
  { reply: 'an empty body', status: 200, body: '', cause: 'unreachable' },
  { reply: 'another remotePath', status: 200, body: JSON.stringify({ remotePath: REMOTE_PATH }), cause: 'unreachable' },
  { reply: 'a login page', status: 511, body: LOGIN_PAGE, cause: 'server_error' },
  { reply: 'a rate limit', status: 429, body: '{}', cause: 'server_error' },
  { reply: 'a refusal', status: 403, body: '{}', cause: 'refused' },
])('does not mark the photo uploaded after status $status with $reply', async ({ status, body, cause }) => {
  const { deviceA, line, getAccount } = await connectToServer(status, body);
  await deviceA.takePhoto(line);

  await deviceA.syncAll();

  expect(await deviceA.listPhotoRows()).toMatchObject([{ remotePath: null }]);
  expect(await deviceA.listOutboxItems()).toMatchObject([{ attempts: 1, lastError: cause }]);
  expect(getAccount().documents.photo).toEqual({});
});

it('treats the store’s "not found" as a successful removal', async () => {
  const { photoStore } = await connectToServer(404, JSON.stringify({ remotePath: REMOTE_PATH }));

  await expect(photoStore.remove(REMOTE_PATH)).resolves.toBeUndefined();
});

it.each([200, 404])('does not treat a login page with status %d as a removal', async (status) => {
  const { photoStore } = await connectToServer(status, LOGIN_PAGE);

  await expect(photoStore.remove(REMOTE_PATH)).rejects.toMatchObject({ failure: 'unreachable' });
});

it('rejects a download URL that is not HTTP', async () => {
  const { photoStore } = await connectToServer(200, JSON.stringify({ remotePath: REMOTE_PATH, url: 'file:///photo.jpg' }));

  await expect(photoStore.getUrl(REMOTE_PATH)).rejects.toThrow('without a valid reply');
});

it('creates no store without a base URL', () => {
  expect(createHttpPhotoStore({ baseUrl: undefined, getIdToken: jest.fn() }, jest.fn())).toBeNull();
});
