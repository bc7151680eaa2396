import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { createPool, endWhenIdle, type ConnectionSettings } from './connections';

/** One listens and one sends, so that a busy query pool never holds a message back. */
const CONNECTIONS = 2;
const HEARTBEAT_MS = 2_000;

interface RelayListener<Message> {
  onMessage(message: Message): void;
  /** Messages for this process may have been lost, or are about to be. */
  onGap(): void;
}

/** Carries messages to the other server processes, and knows when it has failed to. */
export interface Relay<Message> {
  send(message: Message): void;
  isListening(): boolean;
  /** Sends what is waiting first. */
  close(): Promise<void>;
}

/** A listener cannot tell a quiet connection from a dead one, but a query meets its deadline and ends it. */
async function keepTesting(client: PoolClient): Promise<void> {
  do await sleep(HEARTBEAT_MS, null, { ref: false });
  while (await client.query('select').catch(() => null));
}

/** The adapter reconnects without a word, so its connections are watched for the gaps. */
export async function openRelay<Message>(
  io: Server,
  settings: ConnectionSettings,
  logger: Logger,
  { onMessage, onGap }: RelayListener<Message>,
): Promise<Relay<Message>> {
  let state: 'opening' | 'listening' | 'lost' = 'opening';
  function lose(): void {
    state = 'lost';
    onGap();
  }

  const pool = createPool(settings, 'sockets', CONNECTIONS, logger).on('connect', (client) => {
    void keepTesting(client);
    // A process hears its own heartbeats.
    client.on('notification', () => {
      if (state === 'lost') io.serverSideEmit('gap');
      state = 'listening';
    });
  });
  pool.on('remove', lose);
  io.adapter(createAdapter(pool, { heartbeatInterval: HEARTBEAT_MS, errorHandler: lose }));
  io.on('gap', onGap).on('messages', (messages: Message[]) => messages.forEach(onMessage));
  while (state === 'opening') {
    io.serverSideEmit('messages', []);
    await pool.query('select');
  }

  // What one turn sends goes as one notification.
  const waiting: Message[] = [];
  const flush = (): void => void (waiting.length > 0 && io.serverSideEmit('messages', waiting.splice(0)));
  return {
    send: (message) => void (waiting.push(message) === 1 && setImmediate(flush)),
    isListening: () => state === 'listening',
    async close() {
      flush();
      await io.sockets.adapter.close();
      await endWhenIdle(pool);
    },
  };
}
