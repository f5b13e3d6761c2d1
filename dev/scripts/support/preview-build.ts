import type { ServiceOrigin } from '@dev/service-addresses';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { runProcess } from './child-processes';
import { EXPO_CLI_PATH, EXPO_VARIABLES } from './expo-cli';
import { REPOSITORY_ROOT } from './paths';
import { registerCleanup } from './run-script';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev', 'dist');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

/** Exports the dev entry for the browser in production mode. */
export function exportPreviewBuild(): Promise<void> {
  // Without minification the export is quicker, and stack traces keep their function names.
  const exportArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY, 'dev'];
  return runProcess(EXPO_CLI_PATH, exportArguments, { variables: EXPO_VARIABLES, stdio: ['ignore', 'ignore', 'inherit'] });
}

export async function servePreviewBuild({ host, basePort }: ServiceOrigin): Promise<void> {
  const server = createServer((request, response) => {
    // URL resolves `..` segments, so filePath stays inside OUTPUT_DIRECTORY.
    const { pathname } = new URL(`http://${host}${request.url}`);
    const filePath = path.join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      content => response.writeHead(200, { 'Content-Type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(basePort, host), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
}
