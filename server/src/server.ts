import type { Server } from 'node:http';
import type { Logger } from 'pino';
import { createAuthenticator } from './accounts/sessions';
import { createFeatures, type ServerServices } from './features';
import { endWhenIdle } from './platform/connections';
import type { Context, Feature } from './platform/context';
import { openDatabase } from './platform/database';
import { createHttpServer } from './platform/http';
import { startJobs } from './platform/jobs';
import { listen } from './platform/listen';
import { openLive } from './platform/live';
import type { Settings } from './platform/settings';

export interface RunningServer {
  http: Server;
  context: Context;
  features: Feature[];
  /** Takes no new requests, and lets those under way finish. */
  stop: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  services: ServerServices,
  logger: Logger,
): Promise<RunningServer> {
  const { db, pool } = await openDatabase(settings, logger);
  const live = await openLive(settings, logger);
  const context: Context = { settings, db, pool, logger, live, now: services.now };
  const features = createFeatures(context, services);
  const authenticate = createAuthenticator(context);

  const http = createHttpServer(context, features, authenticate, services.webApp);
  live.attach(
    http,
    features.flatMap((feature) => feature.feeds ?? []),
    authenticate,
  );
  const drain = await listen(http, settings);
  const jobs = await startJobs(
    settings,
    logger,
    features.flatMap((feature) => feature.jobs ?? []),
  );
  logger.info({ host: settings.HOST, port: settings.PORT }, 'listening');

  async function stop(): Promise<void> {
    await Promise.all([drain(), jobs.stop()]);
    await Promise.all(features.map((feature) => feature.stop?.()));
    await endWhenIdle(pool);
    await live.close();
    logger.info('stopped');
  }
  let stopped: Promise<void> | undefined;
  return { http, context, features, stop: () => (stopped ??= stop()) };
}
