import { Logger as WorkerLogger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

/** Background work that one server process runs, and runs again if it fails. */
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

export function startJobs(pool: Pool, logger: Logger, jobs: Job[]): Promise<Runner> {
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
  return run({
    pgPool: pool,
    logger: workerLogger(logger),
    concurrency: 2,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, logged(job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? { task: name, match: schedule } : [])),
    ),
  });
}
