import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { StartupError } from './errors';
import type { Settings } from './settings';

const DRAIN_MS = 15_000;
/** Above the minute for which proxies keep a connection, or they would send requests into a closing one. */
const KEEP_ALIVE_MS = 65_000;

/** Gives the way to drain: take nothing new, close the sockets, and let the requests under way finish. */
export async function listen(http: Server, { HOST, PORT }: Settings): Promise<() => Promise<void>> {
  const webSockets = new Set<Duplex>();
  http.on('upgrade', (_request, socket) => {
    if (!http.listening) socket.destroy();
    webSockets.add(socket.once('close', () => webSockets.delete(socket)));
  });
  http.prependListener('request', (_request, response) => {
    if (!http.listening) response.setHeader('Connection', 'close');
  });
  http.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(http.listen(PORT, HOST), 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on port ${PORT} (${error.message}): free it, or set PORT.`);
  });

  return async () => {
    const closed = once(http.close(), 'close');
    // A polite close would wait half a minute for each phone that has lost its signal.
    for (const socket of webSockets) socket.destroy();
    // A kept-alive connection goes idle only once its last request has ended.
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
