import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Logger } from 'pino';
import { createAuthenticator } from './accounts/sessions';
import { createFeatures, type ServerServices } from './features';
import type { Context, Feature } from './platform/context';
import { openDatabase } from './platform/database';
import { StartupError } from './platform/errors';
import { createHttpApp } from './platform/http';
import { startJobs } from './platform/jobs';
import { createLive } from './platform/live';
import type { Settings } from './platform/settings';

const DRAIN_MS = 15_000;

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
  const live = createLive(pool, logger);
  const context: Context = { settings, db, pool, logger, live, now: services.now };
  const features = createFeatures(context, services);
  const authenticate = createAuthenticator(context);

  const http = createServer(createHttpApp(context, features, authenticate, services.webApp));
  live.attach(
    http,
    features.flatMap((feature) => feature.feeds ?? []),
    authenticate,
  );
  await once(http.listen(settings.PORT, settings.HOST), 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on port ${settings.PORT} (${error.message}): free it, or set PORT.`,
    );
  });
  const jobs = await startJobs(
    pool,
    logger,
    features.flatMap((feature) => feature.jobs ?? []),
  );
  logger.info({ host: settings.HOST, port: settings.PORT }, 'listening');

  const stop = async (): Promise<void> => {
    // A kept-alive connection goes idle only once its last request has ended.
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
    await Promise.all([live.close(), jobs.stop()]);
    clearInterval(sweep);
    clearTimeout(deadline);
    await Promise.all(features.map((feature) => feature.stop?.()));
    await pool.end();
  };
  return { http, context, features, stop };
}
