import { watchRequestSchema, type Channel, type WatchReply } from '@reelbout/core';
import PQueue from 'p-queue';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import type { Viewer } from './context';
import { ApiError, notFound, parseInput, toApiError } from './errors';
import type { Feed } from './live';

const MAX_ROOMS_PER_SOCKET = 50;
const MAX_WAITING_EVENTS = 200;

export const feedRoom = (channel: Channel, key: string): string => `feed:${channel.name}:${key}`;
export const memberRoom = (uid: string): string => `member:${uid}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Answers one socket's `watch` and `unwatch`. */
export function serveSocket(socket: Socket, feeds: Feed[], logger: Logger): void {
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
      const { status, body } = toApiError(error, logger);
      // The app takes a refusal as final, but watches again after a lost connection.
      if (status === 503) setImmediate(() => socket.conn.close());
      return body;
    }
  };

  // One at a time, so that a quick watch and unwatch end in that order.
  const turns = new PQueue({ concurrency: 1 });
  socket.on('disconnect', () => turns.clear());
  const on = (event: string, act: (feed: Feed, key: string) => unknown): void => {
    socket.on(event, (request: unknown, reply: unknown) => {
      if (turns.size >= MAX_WAITING_EVENTS) return void socket.disconnect(true);
      void turns.add(async () => {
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
  });
  on('unwatch', ({ channel }, key) => socket.leave(feedRoom(channel, key)));
}
