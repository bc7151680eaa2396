import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { StartupError } from '@reelbout/server/platform/errors';

/** Listens on a free loopback port, and returns it. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function freePort(): Promise<number> {
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await once(probe.close(), 'close');
  return port;
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  const probe = createServer();
  await once(probe.listen(port), 'listening').catch(() => {
    throw new StartupError(`Port ${port} is busy: stop what uses it, or set ${setting} to another.`);
  });
  await once(probe.close(), 'close');
}
