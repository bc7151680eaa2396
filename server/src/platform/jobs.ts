import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createPool, type ConnectionSettings } from './connections';

const JOBS_AT_ONCE = 2;
/** One listens for new jobs, and one takes and finishes them. */
const CONNECTIONS = 2;
const RESTART_MS = 1_000;

/** Background work that one server process runs, and runs again if it fails or takes two minutes. */
export interface Job {
  name: string;
  /** A cron pattern in UTC. Without one, the job runs when it is added to the queue. */
  schedule?: string;
  run: Task;
}

export function workerLogger(logger: Logger): WorkerLogger {
  // A failure's text can list a query's parameters, so startJobs logs failures itself.
  return new WorkerLogger(
    () => (level, message) => logger[level === 'error' ? 'warn' : 'debug'](message.split('\n')[0]),
  );
}

/** graphile-worker itself waits four hours for a server that died with a job in hand. */
async function freeAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(`select graphile_worker.force_unlock_workers(array(
    select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`);
}

async function startRunner(pool: Pool, logger: Logger, jobs: Job[]): Promise<Runner> {
  const logged =
    (job: Job): Task =>
    async (payload, helpers) => {
      try {
        await job.run(payload, helpers);
      } catch (err) {
        logger.error({ err, job: job.name }, 'job failed');
        throw new Error(`${job.name} failed`);
      }
    };
  const all = [
    ...jobs,
    { name: 'free_abandoned_jobs', schedule: '* * * * *', run: () => freeAbandonedJobs(pool) },
  ];
  await freeAbandonedJobs(pool);
  return run({
    pgPool: pool,
    logger: workerLogger(logger),
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    // Unbatched, a failure to record a job's end is an unhandled rejection. Batched, it ends the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(all.map((job) => [job.name, logged(job)])),
    parsedCronItems: parseCronItems(
      all.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  });
}

/** Keeps a runner going until `stop`, which lets the jobs under way finish. */
export async function startJobs(
  settings: ConnectionSettings,
  logger: Logger,
  jobs: Job[],
): Promise<{ stop: () => Promise<void> }> {
  const pool = createPool(settings, 'jobs', CONNECTIONS, logger);
  const noteFailure = (err: unknown): undefined => void logger.warn({ err }, 'job runner failed');
  let runner: Runner | undefined = await startRunner(pool, logger, jobs);
  const stopping = new AbortController();
  const stopped = once(stopping.signal, 'abort');

  async function keepRunning(): Promise<void> {
    for (;;) {
      await Promise.race([runner?.promise.catch(noteFailure), stopped]);
      if (stopping.signal.aborted) return runner?.stop().catch(noteFailure);
      await sleep(RESTART_MS);
      runner = await startRunner(pool, logger, jobs).catch(noteFailure);
    }
  }

  const running = keepRunning();
  return {
    async stop() {
      stopping.abort();
      await running;
      await pool.end();
    },
  };
}
