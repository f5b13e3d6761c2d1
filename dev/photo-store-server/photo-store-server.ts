import type { AddressInfo } from 'node:net';
import type { PhotoStoreMode } from '../fakes/photo-store-mode';
import type { Exchange } from './http-messages';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { assertOwnerToken, assertSignedUrl } from './access';
import { FILE_ROUTES } from './file-routes';
import { HttpError, sendJson } from './http-messages';
import { createModeControl } from './mode-control';

type PhotoStoreServerOptions = {
  host?: string;
  /** 0 selects a free port. */
  port: number;
  directory: string;
  /** For example `http://127.0.0.1:9099`. */
  authEmulatorUrl: string;
};

export type PhotoStoreServer = {
  baseUrl: string;
  /** Sets the mode of one account, or of all accounts when `ownerId` is absent. */
  setMode: (mode: PhotoStoreMode, ownerId?: string) => void;
  close: () => Promise<void>;
};

const FILE_PATH_PATTERN = /^(?<prefix>\/\w+)\/(?<remotePath>(?<ownerId>[\w-]+)\/[\w-]+\/[\w-]+\/[\w-]+\.jpg)$/;

// The browser preview runs on another origin.
const RESPONSE_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, PUT, DELETE'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
  ['Cache-Control', 'no-store'],
]);

/** Serves the protocol in docs/photos.md from the files in `directory`. */
export async function startPhotoStoreServer({ host = '127.0.0.1', port, directory, authEmulatorUrl }: PhotoStoreServerOptions): Promise<PhotoStoreServer> {
  const modeControl = createModeControl();

  async function handleFileRequest(exchange: Exchange): Promise<void> {
    const { request, url } = exchange;
    const { prefix, remotePath, ownerId } = FILE_PATH_PATTERN.exec(url.pathname)?.groups ?? {};
    const handleRoute = FILE_ROUTES[`${request.method} ${prefix}`];
    if (handleRoute === undefined || remotePath === undefined || ownerId === undefined) {
      throw new HttpError(400, `no route matches ${request.method} ${url.pathname}`);
    }

    const mode = await modeControl.waitForMode(ownerId);
    if (mode === 'unreachable' || request.destroyed) {
      request.socket.destroy();
      return;
    }
    if (mode === 'refuse') {
      throw new HttpError(403, 'mode is refuse');
    }
    await (prefix === '/files' ? assertSignedUrl(url) : assertOwnerToken(request, ownerId, authEmulatorUrl));
    await handleRoute({ ...exchange, directory, remotePath });
  }

  const server = createServer(async (request, response) => {
    response.setHeaders(RESPONSE_HEADERS);
    try {
      const exchange = { request, response, url: new URL(request.url ?? '/', `http://${request.headers.host}`) };
      if (request.method === 'OPTIONS') {
        response.writeHead(204).end();
      }
      else if (request.method === 'POST' && exchange.url.pathname.startsWith('/mode/')) {
        modeControl.handleModeRequest(exchange);
      }
      else {
        await handleFileRequest(exchange);
      }
    }
    catch (error) {
      if (!response.headersSent) {
        sendJson(response, error instanceof HttpError ? error.status : 500, { error: String(error) });
      }
    }
  });
  await once(server.listen(port, host), 'listening');

  return {
    baseUrl: `http://${host}:${(server.address() as AddressInfo).port}`,
    setMode: modeControl.setMode,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
