/** graphile-worker, which hands each job to one of the processes that share the database. */
import { once } from 'node:events';
import { Logger, run, runMigrations } from 'graphile-worker';
import { repeat } from '../repeat.js';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

const optionsFor = (pgPool, log) => ({
  pgPool,
  logger: new Logger(() => (level, message) => log[LEVELS[level]](message)),
});

export const migrateWorker = (pool, log) => runMigrations(optionsFor(pool, log));

/**
 * @param {{ taskList: import('graphile-worker').TaskList, crontab: string }} jobs
 * @returns {() => Promise<void>} stops it
 */
export const startWorker = (pool, log, jobs) =>
  // A runner that loses the database as it finishes a job shuts itself down, so another is started.
  repeat({ name: 'job runner', pauseMs: 500, log }, async (stopping) => {
    const runner = await run({
      ...optionsFor(pool, log),
      ...jobs,
      concurrency: 4,
      pollInterval: 500,
      noHandleSignals: true,
      // Unbatched, that same loss is an unhandled rejection, which would end the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    if (!stopping.aborted) await Promise.race([runner.promise, once(stopping, 'abort')]);
    if (stopping.aborted) await runner.stop();
  });
