import type { Server as HttpServer } from 'node:http';
import type { Push, PushSender } from '@reelbout/server/notifications/pushSender';
import { Server } from 'socket.io';
import { RELAY_PATH, type RelayEvents } from './pushProtocol';

const MAX_KEPT = 5_000;

/** Stands in for Apple's and Google's push networks: it carries each push to the local PushService with that token. */
export interface PushRelay extends PushSender {
  /** The latest pushes that it was handed. */
  sent: Push[];
  onPush?: (push: Push) => void;
  attach(http: HttpServer): void;
  stop(): void;
}

export function createPushRelay(): PushRelay {
  const io = new Server<object, RelayEvents>({
    path: RELAY_PATH,
    transports: ['websocket'],
    serveClient: false,
  });
  let waiting: Push[] = [];

  /** As on a real network, a push waits for its device to come back. */
  function deliver(): void {
    const isAway = ({ token }: Push): boolean => !io.sockets.adapter.rooms.has(token);
    for (const push of waiting) if (!isAway(push)) io.to(push.token).emit('push', push.message);
    waiting = waiting.filter(isAway).slice(-MAX_KEPT);
  }

  io.on('connection', async (socket) => {
    await socket.join(String(socket.handshake.auth.token));
    deliver();
  });

  const relay: PushRelay = {
    sent: [],
    async send(pushes) {
      relay.sent = [...relay.sent, ...pushes].slice(-MAX_KEPT);
      for (const push of pushes) relay.onPush?.(push);
      waiting.push(...pushes);
      deliver();
      return { deadTokens: [] };
    },
    attach: (http) => void io.attach(http),
    // `io.close` would close the HTTP server too.
    stop: () => void io.engine.close(),
  };
  return relay;
}
