/** Connections to PostgreSQL. */
import { hash } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** @typedef {pg.Pool | pg.PoolClient} Db */

const SESSION_SETTINGS = `
  SET jit = off; -- compiling takes longer than any of our statements runs
  SET random_page_cost = 1.1; -- the default assumes a spinning disk, and favours full scans
  SET DateStyle = ISO;
  SET idle_in_transaction_session_timeout = '30s'; -- a frozen host must not keep its locks`;

// A day stays text: as a `Date` it would shift with the server's time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (day) => day);

/**
 * @param {string} connectionString
 * @param {import('pino').Logger} log
 * @param {pg.PoolConfig} [overrides]
 */
export function createPool(connectionString, log, overrides) {
  // pg reads its default user from USER. If that is unset, use the OS account name, as psql does.
  if (!new pg.Client({ connectionString }).user) pg.defaults.user = userInfo().username;

  const pool = new pg.Pool({
    connectionString,
    max: 8,
    types,
    application_name: 'plekje',
    connectionTimeoutMillis: 5000,
    // Longer than the Pro interval, so that a check or an alert finds its connection open.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    onConnect: (client) => client.query(SESSION_SETTINGS),
    ...overrides,
  });
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'connection lost')));
  pool.on('error', (err) => log.debug({ err }, 'idle connection discarded'));
  return pool;
}

/**
 * Commits what `work` does, or none of it.
 * @template T
 * @param {pg.Pool} pool
 * @param {(db: pg.PoolClient) => Promise<T>} work
 * @returns {Promise<T>}
 */
export async function transaction(pool, work) {
  const db = await pool.connect();
  try {
    await db.query('BEGIN');
    const result = await work(db);
    await db.query('COMMIT');
    db.release();
    return result;
  } catch (error) {
    await db.query('ROLLBACK').then(
      () => db.release(),
      (broken) => db.release(broken),
    );
    throw error;
  }
}

/**
 * Wraps SQL as a prepared statement, which each connection parses once. Use it for key lookups on
 * the API's paths, where parsing and planning take longer than execution.
 * @param {string} text
 * @returns {pg.QueryConfig}
 */
export const prepareStatement = (text) => ({ name: hash('sha1', text), text });

/** The rows of a statement. */
export const all = async (db, statement, values) => (await db.query(statement, values)).rows;

/** The first row of a statement, if it has one. */
export const one = async (db, statement, values) => (await all(db, statement, values))[0];
