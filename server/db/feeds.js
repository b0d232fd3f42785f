/**
 * Feeds and their turns.
 *
 * @typedef {{ id: number, site: string, calendar: string, persons: number }} Feed
 * @typedef {{ pro: number, free: number }} Intervals in seconds
 */
import { BUSY_FEEDS } from './locks.js';
import { all, one } from './pool.js';

/** Watched feeds, each with the pace of its fastest watcher. $1 and $2 are the intervals. */
const SCHEDULE = `
  SELECT id, resting_until, unfinished_turn_count, fastest.plan, fastest.pace, due_at,
         clock() - greatest(due_at, fastest.since) AS lateness
  FROM feeds,
  LATERAL (
    SELECT plan, since, seconds(CASE plan WHEN 'pro' THEN $1::int ELSE $2::int END) AS pace
    FROM watches WHERE feed_id = feeds.id AND date_to >= dutch_today()
    ORDER BY plan LIMIT 1
  ) fastest,
  -- When the last Pro watcher has left, one more turn at its pace keeps Free on time.
  greatest(turn_at + least(feeds.pace, fastest.pace), resting_until) AS due_at`;

/** @param {Omit<Feed, 'id'>[]} feeds */
export const addFeeds = (db, feeds) =>
  db.query(
    `INSERT INTO feeds (site, calendar, persons)
     SELECT * FROM json_to_recordset($1) AS feed (site text, calendar text, persons int)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(feeds)],
  );

export const listCalendars = async (db) =>
  (await all(db, 'SELECT DISTINCT calendar FROM feeds')).map(({ calendar }) => calendar);

/**
 * Finds the idle feeds that are due, or that have a watch awaiting its first check. At a failing
 * location, a first check waits for the Pro interval and for the feed's backoff.
 */
export async function findFeedsToCheck(db, { pro, free }) {
  const feeds = await all(
    db,
    `SELECT id FROM (${SCHEDULE}) feed
     WHERE id NOT IN (${BUSY_FEEDS})
       AND (due_at <= clock() OR id IN (
         SELECT feed_id FROM watches LEFT JOIN readings USING (feed_id, location_id)
         JOIN feeds ON feeds.id = feed_id
         WHERE first_checked_at IS NULL
           AND (failure IS NULL OR greatest(tried_at + seconds($1), resting_until) <= clock())))`,
    [pro, free],
  );
  return feeds.map(({ id }) => id);
}

/** Counts the watched feeds whose last `minTurnCount` or more turns did not complete. */
export async function countFailingFeeds(db, { pro, free }, minTurnCount) {
  const { count } = await one(
    db,
    `SELECT count(*)::int FROM (${SCHEDULE}) feed WHERE unfinished_turn_count >= $3`,
    [pro, free, minTurnCount],
  );
  return count;
}

/** How many seconds the most overdue idle feed has waited for its turn. */
export async function findWorstLateness(db, { pro, free }) {
  const { seconds } = await one(
    db,
    `SELECT greatest(date_part('epoch', max(lateness)), 0) AS seconds
     FROM (${SCHEDULE}) feed WHERE id NOT IN (${BUSY_FEEDS})`,
    [pro, free],
  );
  return seconds;
}

/**
 * Increments the feed's check number, and starts its turn if one is due.
 * @returns {Promise<Feed & { checkNumber: number, isTurn: boolean, fastestPlan: string,
 *   secondsLate: number, secondsToNextTurn: number, serverErrors: number } | undefined>} nothing if
 *   nobody watches it
 */
export const beginCheck = (db, feedId, { pro, free }) =>
  one(
    db,
    `UPDATE feeds SET
       check_number = check_number + 1,
       unfinished_turn_count = feeds.unfinished_turn_count + (due_at <= clock())::int,
       pace = CASE WHEN due_at <= clock() THEN feed.pace ELSE feeds.pace END,
       -- Turns follow on from when they were due, so that small delays do not add up.
       turn_at = CASE WHEN due_at > clock() THEN turn_at
                      WHEN due_at > clock() - feed.pace THEN due_at
                      ELSE clock() END
     FROM (${SCHEDULE}) feed
     WHERE feeds.id = $3 AND feed.id = $3
     RETURNING feeds.id, site, calendar, persons, check_number AS "checkNumber",
       server_errors AS "serverErrors", due_at <= clock() AS "isTurn", plan AS "fastestPlan",
       date_part('epoch', lateness) AS "secondsLate",
       date_part('epoch', greatest(turn_at + feed.pace, feed.resting_until) - clock())
         AS "secondsToNextTurn"`,
    [pro, free, feedId],
  );

/** Marks the feed's turn as completed, and skips the turns that became due while it ran. */
export const finishTurn = (db, feedId) =>
  db.query(
    `UPDATE feeds
     SET unfinished_turn_count = 0, turn_at = greatest(turn_at, date_bin(pace, clock(), turn_at))
     WHERE id = $1`,
    [feedId],
  );

export const handBackTurn = (db, feedId) =>
  db.query('UPDATE feeds SET turn_at = turn_at - pace WHERE id = $1', [feedId]);

export const saveServerErrors = (db, feedId, serverErrors, restSeconds) =>
  db.query(
    `UPDATE feeds SET server_errors = $2, resting_until = clock() + seconds($3) WHERE id = $1`,
    [feedId, serverErrors, restSeconds],
  );
