import type { PhotoStore } from './photo-store';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { PhotoStoreError } from './photo-store';
import { FILE_TRANSFER_TIMEOUT_MS, REQUEST_TIMEOUT_MS, runStoreRequest } from './store-request';

export type PhotoStoreSettings = {
  /** Undefined when the build has no photo store. */
  baseUrl: string | undefined;
  /** The signed-in user's Firebase ID token. */
  getIdToken: () => Promise<string>;
};

type RequestOptions = { headers: Record<string, string>; signal: AbortSignal };
type HttpResponse = { status: number; body: string };

/** Sends the file at `localUri` as the body of a PUT request. */
export type FileUploader = (url: string, localUri: string, options: RequestOptions) => Promise<HttpResponse>;

type StoreRequest<Reply> = {
  method: 'PUT' | 'GET' | 'DELETE';
  remotePath: string;
  signal: AbortSignal | undefined;
  replySchema: z.ZodType<Reply>;
  send?: (url: string, options: RequestOptions) => Promise<HttpResponse>;
};

const pathReplySchema = z.object({ remotePath: z.string() });
const urlReplySchema = pathReplySchema.extend({ url: z.url({ protocol: /^https?$/ }) });

const TRANSIENT_CLIENT_STATUSES = [408, 429];

function isRefusal(status: number): boolean {
  return status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}

/** A status alone proves nothing: a Wi-Fi login page answers 200. Success is a JSON reply that echoes `remotePath`. */
function parseReply<Reply extends { remotePath: string }>({ method, remotePath, replySchema }: StoreRequest<Reply>, { status, body }: HttpResponse): Reply {
  const isSuccessStatus = (status >= 200 && status < 300) || (method === 'DELETE' && status === 404);
  if (!isSuccessStatus) {
    throw new PhotoStoreError(isRefusal(status) ? 'refused' : 'unreachable', `${method} ${remotePath} returned status ${status}`);
  }
  const [, json] = attempt(() => JSON.parse(body) as unknown);
  const reply = replySchema.safeParse(json).data;
  if (reply?.remotePath !== remotePath) {
    throw new PhotoStoreError('unreachable', `${method} ${remotePath} returned status ${status} without a valid reply`);
  }
  return reply;
}

/** The client of the protocol in docs/photos.md. Returns null if `baseUrl` is undefined. */
export function createHttpPhotoStore({ baseUrl, getIdToken }: PhotoStoreSettings, uploadFile: FileUploader): PhotoStore | null {
  if (baseUrl === undefined) {
    return null;
  }
  const photosUrl = `${baseUrl.replace(/\/+$/, '')}/photos`;

  async function sendRequest<Reply extends { remotePath: string }>(request: StoreRequest<Reply>): Promise<Reply> {
    const { method, remotePath, signal, send = (url, options) => fetchText(url, { method, ...options }) } = request;
    const timeoutMs = method === 'PUT' ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const response = await runStoreRequest({ description: `${method} ${remotePath}`, timeoutMs, signal }, async requestSignal =>
      send(`${photosUrl}/${remotePath}`, { headers: { Authorization: `Bearer ${await getIdToken()}` }, signal: requestSignal }));
    return parseReply(request, response);
  }

  return {
    upload: (localUri, remotePath, signal) => sendRequest({
      method: 'PUT',
      remotePath,
      signal,
      replySchema: pathReplySchema,
      send: (url, options) => uploadFile(url, localUri, { ...options, headers: { ...options.headers, 'Content-Type': 'image/jpeg' } }),
    }),
    async getUrl(remotePath, signal) {
      const reply = await sendRequest({ method: 'GET', remotePath, signal, replySchema: urlReplySchema });
      return reply.url;
    },
    async remove(remotePath, signal) {
      await sendRequest({ method: 'DELETE', remotePath, signal, replySchema: pathReplySchema });
    },
  };
}

export async function fetchText(url: string, options: RequestInit): Promise<HttpResponse> {
  const response = await fetch(url, options);
  return { status: response.status, body: await response.text() };
}
