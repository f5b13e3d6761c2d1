import type { PhotoStore, PhotoStoreFailure } from './photo-store';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { PhotoStoreError } from './photo-store';

export type PhotoStoreSettings = {
  /** Undefined when the build has no photo store. */
  baseUrl: string | undefined;
  /** The signed-in user's Firebase ID token. */
  getIdToken: () => Promise<string>;
};

type HttpResponse = { status: number; body: string };

/** Sends the file at `localUri` as the body of a PUT request. */
export type FileUploader = (url: string, localUri: string, options: { headers: Record<string, string>; signal?: AbortSignal }) => Promise<HttpResponse>;

const pathReplySchema = z.object({ remotePath: z.string() });
const urlReplySchema = pathReplySchema.extend({ url: z.url({ protocol: /^https?$/ }) });

function getStatusFailure(status: number): PhotoStoreFailure {
  return status >= 500 || status === 408 || status === 429 ? 'server_error' : 'refused';
}

/** A status alone proves nothing: a Wi-Fi login page answers 200. Success is a JSON reply that echoes `remotePath`. */
function parseReply<Reply extends { remotePath: string }>(schema: z.ZodType<Reply>, remotePath: string, { status, body }: HttpResponse): Reply {
  if (status >= 400) {
    throw new PhotoStoreError(getStatusFailure(status), `request for ${remotePath} returned status ${status}`);
  }
  const [, json] = attempt(() => JSON.parse(body) as unknown);
  const reply = schema.safeParse(json).data;
  if (reply?.remotePath !== remotePath) {
    throw new PhotoStoreError('unreachable', `request for ${remotePath} returned status ${status} without a valid reply`);
  }
  return reply;
}

export async function fetchText(url: string, options: RequestInit): Promise<HttpResponse> {
  const response = await fetch(url, options);
  return { status: response.status, body: await response.text() };
}

/** The client of the protocol in docs/photos.md. Returns null if `baseUrl` is undefined. */
export function createHttpPhotoStore({ baseUrl, getIdToken }: PhotoStoreSettings, uploadFile: FileUploader): PhotoStore | null {
  if (baseUrl === undefined) {
    return null;
  }
  const getRequestUrl = (remotePath: string) => `${baseUrl.replace(/\/+$/, '')}/photos/${remotePath}`;
  const getAuthHeaders = async () => ({ Authorization: `Bearer ${await getIdToken()}` });

  return {
    async upload(localUri, remotePath, signal) {
      const headers = { ...await getAuthHeaders(), 'Content-Type': 'image/jpeg' };
      return parseReply(pathReplySchema, remotePath, await uploadFile(getRequestUrl(remotePath), localUri, { headers, signal }));
    },
    async getUrl(remotePath, signal) {
      const response = await fetchText(getRequestUrl(remotePath), { headers: await getAuthHeaders(), signal });
      return parseReply(urlReplySchema, remotePath, response).url;
    },
    async remove(remotePath, signal) {
      const { status, body } = await fetchText(getRequestUrl(remotePath), { method: 'DELETE', headers: await getAuthHeaders(), signal });
      // "Not found" is success, if the reply shows that it came from the store.
      parseReply(pathReplySchema, remotePath, { status: status === 404 ? 200 : status, body });
    },
  };
}
