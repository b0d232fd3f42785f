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
  SELECT id, resting_until, fastest.plan, fastest.pace, due_at,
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

/** Idle feeds whose turn has come, or where a monitor waits for its first check. */
export async function findFeedsToCheck(db, { pro, free }) {
  const feeds = await all(
    db,
    `SELECT id FROM (${SCHEDULE}) feed
     WHERE id NOT IN (${BUSY_FEEDS}) AND resting_until <= clock()
       AND (due_at <= clock() OR id IN (
         SELECT feed_id FROM watches LEFT JOIN readings USING (feed_id, location_id)
         WHERE first_checked_at IS NULL AND (failure IS NULL OR tried_at <= clock() - seconds($1))))`,
    [pro, free],
  );
  return feeds.map(({ id }) => id);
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
 * Numbers a check of a feed, and takes the feed's turn if that has come.
 * @returns {Promise<Feed & { checkNumber: number, isTurn: boolean, fastestPlan: string,
 *   secondsLate: number, secondsToNextTurn: number, serverErrors: number } | undefined>} nothing if
 *   nobody watches it
 */
export const beginCheck = (db, feedId, { pro, free }) =>
  one(
    db,
    `UPDATE feeds SET
       check_number = check_number + 1,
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

/** Lets go of the turns that came while the feed was being read. */
export const skipMissedTurns = (db, feedId) =>
  db.query(
    `UPDATE feeds SET turn_at = date_bin(pace, clock(), turn_at)
     WHERE id = $1 AND turn_at + pace <= clock()`,
    [feedId],
  );

export const handBackTurn = (db, feedId) =>
  db.query('UPDATE feeds SET turn_at = turn_at - pace WHERE id = $1', [feedId]);

export const saveServerErrors = (db, feedId, serverErrors, restSeconds) =>
  db.query(
    `UPDATE feeds SET server_errors = $2, resting_until = clock() + seconds($3) WHERE id = $1`,
    [feedId, serverErrors, restSeconds],
  );
