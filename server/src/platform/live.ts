import type { Server as HttpServer } from 'node:http';
import {
  SOCKET_PATH,
  watchRequestSchema,
  type Channel,
  type MessageOf,
  type WatchReply,
} from '@reelbout/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { Authenticate, Viewer } from './context';
import { ApiError, notFound, parseInput, toApiError } from './errors';

const MAX_ROOMS_PER_SOCKET = 50;
const MAX_MESSAGE_BYTES = 10_000;

/** A channel and who may watch it: `admit` throws an ApiError to refuse. */
export interface Feed {
  channel: Channel;
  admit: (key: string, viewer: Viewer | null) => unknown;
}

/** Reaches sockets on every server process. Call it only after the change is committed. */
export interface Live {
  publish<C extends Channel>(channel: C, key: string, message: MessageOf<C>): void;
  /** Ends one member's watch, or everyone's. */
  evict(channel: Channel, key: string, uid?: string): void;
  closeSession(sessionId: string): void;
  closeMember(uid: string): void;
}

export interface LiveServer extends Live {
  attach(http: HttpServer, feeds: Feed[], authenticate: Authenticate): void;
  /** Closes the sockets, then the HTTP server once its requests have ended. */
  close(): Promise<void>;
}

const feedRoom = (channel: Channel, key: string): string => `feed:${channel.name}:${key}`;
const memberRoom = (uid: string): string => `member:${uid}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

function serveSocket(socket: Socket, feeds: Feed[], logger: Logger): void {
  const viewer: Viewer | null = socket.data.viewer;
  if (viewer) void socket.join([memberRoom(viewer.uid), sessionRoom(viewer.sessionId)]);

  const answer = async (request: unknown, act: (feed: Feed, key: string) => unknown): Promise<WatchReply> => {
    try {
      const { channel, key } = parseInput(watchRequestSchema, request);
      const feed = feeds.find((candidate) => candidate.channel.name === channel);
      if (!feed) throw notFound('There is no such channel.');
      await act(feed, parseInput(feed.channel.key, key));
      return {};
    } catch (error) {
      return toApiError(error, logger).body;
    }
  };

  // One at a time, so that a quick watch and unwatch end in that order.
  let turn = Promise.resolve();
  const on = (event: string, act: (feed: Feed, key: string) => unknown): void => {
    socket.on(event, (request: unknown, reply: unknown) => {
      turn = turn.then(async () => {
        const outcome = await answer(request, act);
        if (typeof reply === 'function') reply(outcome);
      });
    });
  };

  on('watch', async ({ channel, admit }, key) => {
    if (socket.rooms.size >= MAX_ROOMS_PER_SOCKET)
      throw new ApiError(429, 'too_many_feeds', 'Too many live feeds are open.');
    await admit(key, viewer);
    await socket.join(feedRoom(channel, key));
    try {
      // An eviction between the check and the join would have missed this socket.
      await admit(key, viewer);
    } catch (error) {
      await socket.leave(feedRoom(channel, key));
      throw error;
    }
  });
  on('unwatch', ({ channel }, key) => socket.leave(feedRoom(channel, key)));
}

export function createLive(pool: Pool, logger: Logger): LiveServer {
  const io = new Server({
    path: SOCKET_PATH,
    // Without polling, several processes need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, { errorHandler: (err) => logger.warn({ err }, 'socket relay failed') }),
  });
  return {
    publish: (channel, key, message) => void io.to(feedRoom(channel, key)).emit(channel.name, key, message),
    evict: (channel, key, uid) =>
      io.in(uid ? memberRoom(uid) : feedRoom(channel, key)).socketsLeave(feedRoom(channel, key)),
    closeSession: (sessionId) => io.in(sessionRoom(sessionId)).disconnectSockets(true),
    closeMember: (uid) => io.in(memberRoom(uid)).disconnectSockets(true),
    attach(http, feeds, authenticate) {
      io.use(async (socket, next) => {
        const { token } = socket.handshake.auth;
        try {
          socket.data.viewer = typeof token === 'string' ? await authenticate(token) : null;
          next();
        } catch (error) {
          const { message, body } = toApiError(error, logger);
          next(Object.assign(new Error(message), { data: body }));
        }
      });
      io.on('connection', (socket) => serveSocket(socket, feeds, logger));
      io.attach(http);
    },
    close: () => io.close(),
  };
}
