import type { ServiceOrigin } from '@dev/service-addresses';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { getServicePorts, LOOPBACK_HOST } from '@dev/service-addresses';
import { retry } from 'es-toolkit';

const DEFAULT_BASE_PORT = 8081;
const MIN_BASE_PORT = 1024;
const MAX_BASE_PORT = 65_000;

/** The address of `npm run dev`, from LUXTALLY_HOST and LUXTALLY_PORT. */
export function readServiceOrigin(): ServiceOrigin {
  const host = process.env.LUXTALLY_HOST || LOOPBACK_HOST;
  const basePort = Number(process.env.LUXTALLY_PORT || DEFAULT_BASE_PORT);
  if (!net.isIPv4(host) || host === '0.0.0.0') {
    throw new Error(`LUXTALLY_HOST must be one IPv4 address of this computer, received "${host}".`);
  }
  if (!Number.isInteger(basePort) || basePort < MIN_BASE_PORT || basePort > MAX_BASE_PORT) {
    throw new Error(`LUXTALLY_PORT must be an integer from ${MIN_BASE_PORT} to ${MAX_BASE_PORT}, received "${process.env.LUXTALLY_PORT}".`);
  }
  return { host, basePort };
}

export async function assertPortsAreFree({ host, basePort }: ServiceOrigin): Promise<void> {
  for (const port of Object.values(getServicePorts(basePort))) {
    const server = net.createServer().listen(port, host);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new Error(error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that holds it, or set LUXTALLY_PORT to another base port.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check LUXTALLY_HOST and LUXTALLY_PORT.`);
    });
    await once(server.close(), 'close');
  }
}

export function findFreeServiceOrigin(): Promise<ServiceOrigin> {
  return retry(async () => {
    // Below the ephemeral range, so that no outgoing connection takes a port between this check and its use.
    const origin = { host: LOOPBACK_HOST, basePort: randomInt(20_000, 32_000) };
    await assertPortsAreFree(origin);
    return origin;
  }, 20);
}
