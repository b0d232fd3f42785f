/**
 * Advisory locks. To rule out deadlocks, a transaction takes them in this order: a push token, then
 * device rows, then calendars by name.
 */
import { one } from './pool.js';

const TOKEN = 1;
const CALENDAR = 2;
const FEED = 3;

/** The ids of the feeds that some process is checking. */
export const BUSY_FEEDS = `
  SELECT objid::int FROM pg_locks
  WHERE locktype = 'advisory' AND classid = ${FEED} AND objsubid = 2
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;

const lock = (db, kind, name) =>
  db.query('SELECT pg_advisory_xact_lock($1, hashtext($2))', [kind, name]);

export const lockToken = (db, token) => lock(db, TOKEN, token);

/** For a check. Per calendar and not per feed, or two party sizes could each alert for one slot. */
export const lockCalendar = (db, calendar) => lock(db, CALENDAR, calendar);

/** For changes to what is watched: they run beside each other, but never during a check. */
export const shareCalendars = (db, calendars) =>
  db.query('SELECT pg_advisory_xact_lock_shared($1, hashtext(name)) FROM unnest($2::text[]) name', [
    CALENDAR,
    [...new Set(calendars)].sort(),
  ]);

/**
 * Keeps two checks of one feed apart, across processes. All of a process's feed locks live on one
 * connection, so that they go at once when it dies, and within seconds when it freezes.
 * @param {import('pg').Pool} pool
 */
export function createFeedLocks(pool) {
  const heldHere = new Set();
  let session;
  let lastAsked = Promise.resolve();

  function hangUp() {
    session?.release(true);
    session = undefined;
  }

  async function askNow(statement, values) {
    try {
      if (!session) {
        session = await pool.connect();
        session.once('error', hangUp);
        await session.query(`SET idle_session_timeout = '15s'`);
      }
      return await one(session, statement, values);
    } catch (error) {
      session?.off('error', hangUp);
      hangUp();
      throw error;
    }
  }

  function ask(statement, values) {
    const next = () => askNow(statement, values);
    lastAsked = lastAsked.then(next, next);
    return lastAsked;
  }

  return {
    /** Does `work` unless the feed is busy, and says whether it did. */
    async withFeed(feedId, work) {
      // A session may take its own lock twice, so PostgreSQL only keeps other processes out.
      if (heldHere.has(feedId)) return false;
      heldHere.add(feedId);
      try {
        const { taken } = await ask('SELECT pg_try_advisory_lock($1, $2) AS taken', [FEED, feedId]);
        if (taken) {
          await work().finally(() => ask('SELECT pg_advisory_unlock($1, $2)', [FEED, feedId]));
        }
        return taken;
      } finally {
        heldHere.delete(feedId);
      }
    },

    /** Shows PostgreSQL that this process is alive. */
    renew: () => ask('SELECT'),

    close: hangUp,
  };
}
