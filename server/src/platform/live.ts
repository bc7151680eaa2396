import type { Server as HttpServer } from 'node:http';
import { SOCKET_PATH, type Channel, type MessageOf } from '@reelbout/core';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { ConnectionSettings } from './connections';
import type { Authenticate, Viewer } from './context';
import { databaseDown, forbidden, notSignedIn, toApiError } from './errors';
import { openRelay } from './relay';
import { feedRoom, memberRoom, serveSocket, sessionRoom } from './socket';

const MAX_MESSAGE_BYTES = 10_000;

/** A channel and who may watch it: `admit` throws an ApiError to refuse. */
export interface Feed {
  channel: Channel;
  admit: (key: string, viewer: Viewer | null) => unknown;
}

/** A feed whose key is the watcher's own uid, or the one that all members share. */
export function ownFeed(channel: Channel, sharedKey?: string): Feed {
  return {
    channel,
    admit(key, viewer) {
      if (!viewer) throw notSignedIn();
      if (key !== viewer.uid && key !== sharedKey) throw forbidden('You can watch only your own feed.');
    },
  };
}

/** Reaches sockets on every server process. Call it only after the change is committed. */
export interface Live {
  publish<C extends Channel>(channel: C, key: string, message: MessageOf<C>): void;
  closeSession(sessionId: string): void;
  closeMember(uid: string): void;
}

export interface LiveServer extends Live {
  attach(http: HttpServer, feeds: Feed[], authenticate: Authenticate): void;
  /** Passes on what has been published, and leaves the other processes. */
  close(): Promise<void>;
}

/** What every process does to its own sockets in a room. */
type Order = { room: string } & ({ emit: [string, string, unknown] } | { close: true });

export async function openLive(settings: ConnectionSettings, logger: Logger): Promise<LiveServer> {
  const io = new Server({
    path: SOCKET_PATH,
    // Without polling, several processes need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

  function obey(order: Order): void {
    const sockets = io.local.in(order.room);
    if ('emit' in order) sockets.emit(...order.emit);
    else sockets.disconnectSockets(true);
  }

  // A client that reconnects is checked again and refetches, which makes up for whatever it missed.
  const relay = await openRelay(io, settings, logger, {
    onMessage: obey,
    onGap: () => io.local.disconnectSockets(true),
  });

  function order(given: Order): void {
    obey(given);
    relay.send(given);
  }

  return {
    publish: (channel, key, message) =>
      order({ room: feedRoom(channel, key), emit: [channel.name, key, message] }),
    closeSession: (sessionId) => order({ room: sessionRoom(sessionId), close: true }),
    closeMember: (uid) => order({ room: memberRoom(uid), close: true }),
    attach(http, feeds, authenticate) {
      io.use(async (socket, next) => {
        const { token } = socket.handshake.auth;
        try {
          socket.data.viewer = typeof token === 'string' ? await authenticate(token) : null;
          if (!relay.isListening()) throw databaseDown();
          next();
        } catch (error) {
          const { message, body } = toApiError(error, logger);
          next(Object.assign(new Error(message), { data: body }));
        }
      });
      io.on('connection', (socket) => serveSocket(socket, feeds, logger));
      io.attach(http);
    },
    close: relay.close,
  };
}
