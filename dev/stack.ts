import { randomBytes } from 'node:crypto';
import type { ServerServices } from '@reelbout/server/features';
import { createSmtpMail } from '@reelbout/server/mail/smtp';
import { createLogger } from '@reelbout/server/platform/logger';
import { readSettings, settingsSchema, type Environment } from '@reelbout/server/platform/settings';
import type { WebApp } from '@reelbout/server/platform/webApp';
import { startServer, type RunningServer } from '@reelbout/server/server';
import { createClient, type Client } from './client';
import { createDatabaseIfMissing, dropDatabase, generateTestDatabaseUrl } from './database';
import { startMailbox, type Mailbox } from './mail';
import { freePort } from './ports';
import { createPushRelay, type PushRelay } from './push';
import { startTmdbStandIn, type CatalogueTitle, type TmdbStandIn } from './tmdb';

/** The real server on PostgreSQL, with loopback stand-ins for the services outside it. */
export interface Stack {
  url: string;
  /** The settings it runs with, as another process would need them. */
  environment: Environment;
  server: RunningServer;
  guest: Client;
  tmdb: TmdbStandIn;
  mail: Mailbox;
  push: PushRelay;
  stop: () => Promise<void>;
}

export interface StackOptions {
  /** Without a DATABASE_URL, the stack gets a database of its own and drops it on stopping. */
  environment?: Environment;
  services?: Partial<ServerServices>;
  /** The titles that TMDB's stand-in knows, in place of the demo catalogue. */
  catalogue?: readonly CatalogueTitle[];
}

const blankWebApp: WebApp = {
  serveFiles: (_request, _response, next) => next(),
  readPage: async () => '<!DOCTYPE html><html><head><title>Reelbout</title></head><body></body></html>',
};

export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const keptDatabaseUrl = options.environment?.DATABASE_URL;
  const databaseUrl = keptDatabaseUrl ?? generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const tmdb = await startTmdbStandIn(options.catalogue, options.services?.now);
  const mail = await startMailbox();
  const push = createPushRelay();
  const port = options.environment?.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mail.url,
    MAIL_FROM: 'Reelbout <hello@reelbout.test>',
    LOG_LEVEL: 'error',
    TMDB_TOKEN: tmdb.token,
    TMDB_BASE_URL: tmdb.apiUrl,
    TMDB_IMAGE_URL: tmdb.imageUrl,
    ...options.environment,
  };
  const settings = readSettings(settingsSchema, environment);
  const services = {
    now: () => new Date(),
    webApp: blankWebApp,
    mail: createSmtpMail(settings),
    push,
    ...options.services,
  };
  const server = await startServer(settings, services, createLogger(settings.LOG_LEVEL));
  push.attach(server.http);

  const stop = async (): Promise<void> => {
    push.stop();
    await server.stop();
    await tmdb.stop();
    await mail.stop();
    if (!keptDatabaseUrl) await dropDatabase(databaseUrl);
  };
  return { url, environment, server, guest: createClient(url), tmdb, mail, push, stop };
}
