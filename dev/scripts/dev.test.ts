import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { assertPortsAreFree, findFreeServiceOrigin } from './support/ports';

function runDevScript(variables: Record<string, string>) {
  const options = { env: { ...process.env, LUXTALLY_HOST: '', LUXTALLY_PORT: '', ...variables }, encoding: 'utf8' } as const;
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', path.join(__dirname, 'dev.ts')], options);
  return { status, lines: stderr.trim().split('\n') };
}

it('explains a missing Firebase CLI in one line', () => {
  expect(runDevScript({ PATH: '' })).toEqual({ status: 1, lines: [expect.stringContaining('The Firebase CLI is not on PATH')] });
});

it('names an invalid base port', () => {
  expect(runDevScript({ LUXTALLY_PORT: '80a' })).toEqual({ status: 1, lines: [expect.stringMatching(/^LUXTALLY_PORT .* received "80a"/)] });
});

it('names the port that is in use', async () => {
  const origin = await findFreeServiceOrigin();
  const busyPort = origin.basePort + 2;
  const server = net.createServer().listen(busyPort, origin.host).unref();
  await once(server, 'listening');

  await expect(assertPortsAreFree(origin)).rejects.toThrow(`Port ${busyPort} is in use`);
  server.close();
});
