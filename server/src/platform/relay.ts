import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions, timeoutMsOf, type ConnectionSettings } from './connections';

const CHANNEL = 'reelbout_relay';
/** A notification holds just under 8,000 bytes. */
const PIECES = /.{1,7900}/g;
const HEARTBEAT_MS = 2_000;
const RECONNECT_MS = 500;
/** Sent in place of messages that could not be. */
const GAP = 'gap';

interface RelayListener<Message> {
  onMessage(message: Message): void;
  /** Messages for this process may have been lost, or are about to be. */
  onGap(): void;
}

/** Carries messages to the other server processes, in order, and knows when it has failed to. */
export interface Relay<Message> {
  send(message: Message): void;
  isListening(): boolean;
  /** Sends what is waiting first. */
  close(): Promise<void>;
}

/** Each piece starts with the number of pieces still to come. */
function toPieces(batch: unknown[]): string[] {
  const pieces = Buffer.from(JSON.stringify(batch)).toString('base64').match(PIECES) ?? [];
  return pieces.map((piece, index) => `${pieces.length - index - 1} ${piece}`);
}

/** Uses LISTEN and NOTIFY on one connection of its own, so that a busy pool never holds a message back. */
export async function openRelay<Message extends object>(
  settings: ConnectionSettings,
  logger: Logger,
  { onMessage, onGap }: RelayListener<Message>,
): Promise<Relay<Message>> {
  let waiting: (Message | typeof GAP)[] = [];
  let closing = false;
  let wake = (): void => {};

  function hear(batch: string): void {
    for (const message of JSON.parse(Buffer.from(batch, 'base64').toString()) as typeof waiting) {
      if (message === GAP) onGap();
      else onMessage(message);
    }
  }

  async function listen(): Promise<pg.Client> {
    const client = new pg.Client({
      ...connectionOptions(settings, 'relay'),
      query_timeout: timeoutMsOf(settings),
    });
    client.on('error', () => wake());
    try {
      await client.connect();
      const [self] = (await client.query<{ id: number }>('select pg_backend_pid() as id')).rows;
      // PostgreSQL delivers one transaction's notifications in a row.
      let batch = '';
      client.on('notification', ({ processId, payload = '' }) => {
        if (processId === self.id) return;
        const [toCome, piece] = payload.split(' ');
        batch += piece;
        if (toCome !== '0') return;
        hear(batch);
        batch = '';
      });
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }

  const nap = (): Promise<void> =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, HEARTBEAT_MS);
      wake = () => resolve(clearTimeout(timer));
    });

  /** What gathers during one round trip goes in the next. With nothing to send, it tests the connection. */
  async function sendUntilClosed(client: pg.Client): Promise<void> {
    while (waiting.length > 0 || !closing) {
      if (waiting.length === 0) await nap();
      const pieces = waiting.length > 0 ? toPieces(waiting.splice(0)) : [];
      const text = `select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) piece`;
      await client.query({ name: 'relay', text, values: [pieces] });
    }
  }

  let connection: pg.Client | null = await listen();

  async function keepConnected(): Promise<void> {
    while (!closing) {
      try {
        connection ??= await listen();
        await sendUntilClosed(connection);
        await connection.end();
      } catch (err) {
        if (connection) logger.warn({ err }, 'live relay lost');
        void connection?.end();
        connection = null;
        waiting = [GAP];
        onGap();
        await sleep(RECONNECT_MS);
      }
    }
  }

  const running = keepConnected();
  return {
    send(message) {
      if (connection) waiting.push(message);
      wake();
    },
    isListening: () => connection !== null,
    close() {
      closing = true;
      wake();
      return running;
    },
  };
}
