import { openDatabase } from '@reelbout/server/platform/database';
import type { Environment } from '@reelbout/server/platform/settings';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { startStack, type Stack, type StackOptions } from './stack';

/** A database and stand-ins that only server processes work on. */
export interface Deployment {
  /** Its own server is stopped, so that it takes no jobs. Its database is open, for seeding and checking. */
  stack: Stack;
  start(changes?: Environment): Promise<ServerProcess>;
  killAll(): Promise<void>;
  stop(): Promise<void>;
}

export async function prepareDeployment(options?: StackOptions): Promise<Deployment> {
  const stack = await startStack({
    ...options,
    environment: { ...options?.environment, LOG_LEVEL: 'error' },
  });
  const { context } = stack.server;
  await stack.server.stop();
  const database = await openDatabase(
    { ...context.settings, DATABASE_TIMEOUT_SECONDS: 3_600 },
    context.logger,
  );
  const processes: ServerProcess[] = [];

  async function killAll(): Promise<void> {
    await Promise.all(processes.splice(0).map(({ stop }) => stop('SIGKILL')));
  }

  return {
    stack: { ...stack, server: { ...stack.server, context: { ...context, ...database } } },
    async start(changes) {
      const started = await startServerProcess({ ...stack.environment, ...options?.environment, ...changes });
      processes.push(started);
      return started;
    },
    killAll,
    async stop() {
      await killAll();
      await database.pool.end();
      await stack.stop();
    },
  };
}
