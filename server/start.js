/** Puts the server together. */
import { createSender } from './alerts/sender.js';
import { createApi } from './api/index.js';
import { createChecker } from './checks/checker.js';
import { catalogueFeeds } from './checks/feeds.js';
import { createGate } from './checks/manners.js';
import { startSchedule } from './checks/schedule.js';
import { migrateWorker } from './checks/worker.js';
import { addFeeds } from './db/feeds.js';
import { migrate } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { listen } from './listen.js';
import { createMetrics } from './metrics.js';
import { createSources } from './sources/index.js';

/** Below the app's 10 s request timeout, so that it receives the 503. */
const API_DB_TIMEOUT_MS = 8000;

/** Long enough for checks to queue for a connection when many feeds are due at once. */
const BACKGROUND_DB_TIMEOUT_MS = 120_000;

/** PostgreSQL enforces `statement_timeout`. `query_timeout` also covers an unresponsive database. */
const getTimeoutOptions = (timeoutMs) => ({
  connectionTimeoutMillis: timeoutMs,
  statement_timeout: timeoutMs,
  query_timeout: timeoutMs,
});

/** Uses its own pool, because a migration may take longer than any statement timeout. */
async function prepareDatabase(databaseUrl, log) {
  const pool = createPool(databaseUrl, log);
  try {
    await migrate(pool, log);
    await migrateWorker(pool, log);
    await addFeeds(pool, catalogueFeeds());
  } finally {
    await pool.end();
  }
}

/**
 * Migrates and serves the API, with a checker and a sender that wait to be called.
 * @param {ReturnType<import('./settings.js').readSettings>} settings
 * @param {import('pino').Logger} log
 */
export async function openServer(settings, log) {
  const { databaseUrl, intervals, relay, host } = settings;

  await prepareDatabase(databaseUrl, log);

  // Separate pools, so that neither API load nor a slow relay can exhaust the checks' connections.
  const pool = createPool(databaseUrl, log, getTimeoutOptions(BACKGROUND_DB_TIMEOUT_MS));
  const senderPool = createPool(databaseUrl, log, getTimeoutOptions(BACKGROUND_DB_TIMEOUT_MS));
  const apiPool = createPool(databaseUrl, log, getTimeoutOptions(API_DB_TIMEOUT_MS));

  const metrics = createMetrics({ pool: apiPool, intervals });
  const sender = createSender({ pool: senderPool, relay, metrics, log });
  const gate = createGate({ pool, intervals, log });
  const sources = createSources(settings.sources, { log, gate });
  const checker = createChecker({ pool, sources, intervals, metrics, log, onAlerts: sender.wake });
  const listeners = [];

  async function stop() {
    await Promise.all([...listeners, checker, sender].map((part) => part.close()));
    await Promise.all([pool.end(), apiPool.end(), senderPool.end()]);
  }

  try {
    listeners.push(await listen(createApi({ pool: apiPool, settings, log }), settings.port, host));
    if (settings.metricsPort !== undefined) {
      listeners.push(await listen(metrics.app, settings.metricsPort, host));
    }
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: listeners[0].url, metricsUrl: listeners[1]?.url, pool, checker, sender, stop };
}

/** The whole server: the API, and the schedule that checks and alerts with no app open. */
export async function startServer(settings, log) {
  const server = await openServer(settings, log);
  const stopSchedule = startSchedule({ ...server, intervals: settings.intervals, log });
  return { ...server, stop: () => stopSchedule().then(server.stop) };
}
