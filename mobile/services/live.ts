import {
  ACCOUNT_DELETED_ERROR_CODE,
  SOCKET_PATH,
  type Channel,
  type MessageOf,
  type WatchReply,
  type WatchRequest,
} from '@reelbout/core';
import { io, type Socket } from 'socket.io-client';
import { retryDelay } from './backoff';

const TOKEN_ERROR_CODES = ['not_signed_in', ACCOUNT_DELETED_ERROR_CODE];

export interface LiveHandlers<C extends Channel> {
  onMessage?: (message: MessageOf<C>) => void;
  /** The cue to refetch, since messages are not replayed. It follows every join, the first too. */
  onRejoin?: () => void;
}

/** One socket for the whole app, open only while something is watched. */
export interface Live {
  /** Gives the way to stop watching. */
  watch<C extends Channel>(channel: C, key: string, handlers: LiveHandlers<C>): () => void;
  setToken(token: string | null): void;
  /** Cuts short the wait before the next attempt to connect. */
  retryNow(): void;
}

type Watcher = WatchRequest & LiveHandlers<Channel>;

interface ConnectionErrorHandlers {
  onTokenRejected: (token: string, errorCode: string) => void;
  onUnreachable: () => void;
}

export function createLive(
  serverUrl: string,
  { onTokenRejected, onUnreachable }: ConnectionErrorHandlers,
): Live {
  const watchers = new Set<Watcher>();
  let token: string | null = null;
  let socket: Socket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const watchersOf = (channel: string, key: string): Watcher[] =>
    [...watchers].filter((watcher) => watcher.channel === channel && watcher.key === key);

  function close(): void {
    clearTimeout(retry);
    socket?.off().offAny().disconnect();
    socket = undefined;
  }

  // socket.io's own retry gives up when the server ends or refuses a connection, as it does on a 500.
  function retryLater(): void {
    close();
    retry = setTimeout(open, retryDelay(failures++));
  }

  function join(watcher: Watcher): void {
    socket?.emit('watch', { channel: watcher.channel, key: watcher.key }, ({ error }: WatchReply) => {
      if (!watchers.has(watcher)) return;
      if (error?.code === 'server_error') return retryLater();
      failures = 0;
      // After a refusal too: the refetch then tells the screen why.
      watcher.onRejoin?.();
    });
  }

  function open(): void {
    if (socket || watchers.size === 0) return;
    clearTimeout(retry);
    const options = { path: SOCKET_PATH, transports: ['websocket'], forceNew: true, reconnection: false };
    socket = io(serverUrl, { ...options, auth: { token } })
      .on('connect', () => watchers.forEach(join))
      .on('disconnect', retryLater)
      .on('connect_error', ({ data }: Error & { data?: WatchReply }) => {
        retryLater();
        const errorCode = data?.error?.code;
        if (!errorCode) onUnreachable();
        else if (token && TOKEN_ERROR_CODES.includes(errorCode)) onTokenRejected(token, errorCode);
      })
      .onAny((channel: string, key: string, message: unknown) => {
        for (const watcher of watchersOf(channel, key)) watcher.onMessage?.(message);
      });
  }

  return {
    watch({ name: channel }, key, handlers) {
      const watcher = { channel, key, ...handlers } as Watcher;
      watchers.add(watcher);
      if (socket?.connected) join(watcher);
      else open();
      return () => {
        watchers.delete(watcher);
        if (watchers.size === 0) close();
        else if (watchersOf(channel, key).length === 0) socket?.emit('unwatch', { channel, key });
      };
    },
    setToken(next) {
      if (next === token) return;
      token = next;
      close();
      open();
    },
    retryNow: open,
  };
}
