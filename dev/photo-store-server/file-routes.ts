import type { Exchange } from './http-messages';
import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createSignedUrl } from './access';
import { HttpError, sendJson } from './http-messages';

type FileExchange = Exchange & { directory: string; remotePath: string };

function getExistingFilePath({ directory, remotePath }: FileExchange): string {
  const filePath = path.join(directory, remotePath);
  if (!existsSync(filePath)) {
    throw new HttpError(404, `file ${remotePath} does not exist`);
  }
  return filePath;
}

/** The file appears only once the whole body has arrived, so an interrupted upload leaves nothing. */
async function storeFile({ request, response, directory, remotePath }: FileExchange): Promise<void> {
  const filePath = path.join(directory, remotePath);
  const partialPath = path.join(directory, `${randomUUID()}.partial`);
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(partialPath, request);
    await rename(partialPath, filePath);
  }
  finally {
    await rm(partialPath, { force: true });
  }
  sendJson(response, 200, { remotePath });
}

async function sendFileUrl(exchange: FileExchange): Promise<void> {
  const { response, url, remotePath } = exchange;
  getExistingFilePath(exchange);
  sendJson(response, 200, { remotePath, url: createSignedUrl(url.origin, `/files/${remotePath}`) });
}

async function removeFile({ response, directory, remotePath }: FileExchange): Promise<void> {
  await rm(path.join(directory, remotePath), { force: true });
  sendJson(response, 200, { remotePath });
}

async function sendFile(exchange: FileExchange): Promise<void> {
  await pipeline(createReadStream(getExistingFilePath(exchange)), exchange.response.setHeader('Content-Type', 'image/jpeg'));
}

export const FILE_ROUTES: Record<string, (exchange: FileExchange) => Promise<void>> = {
  'PUT /photos': storeFile,
  'GET /photos': sendFileUrl,
  'DELETE /photos': removeFile,
  'GET /files': sendFile,
};
