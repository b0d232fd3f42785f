/** How far each plan has matched a feed's locations. */
import { all } from './pool.js';

/**
 * @typedef {object} Change A location whose slots have changed since a plan last checked it.
 * @property {string} locationId
 * @property {number} after the revision that it checked then
 * @property {string | null} earliest the earliest slot that it saw then
 */

/**
 * Counts these locations as checked for a plan, where the last read was good and the plan's last
 * check is at least `gapSeconds` old.
 * @returns {Promise<Change[]>}
 */
export const advanceCursors = (db, feed, plan, locationIds, gapSeconds) =>
  all(
    db,
    `WITH due AS (
       SELECT readings.location_id, readings.revision, readings.earliest,
              coalesce(cursors.revision, 0) AS after, cursors.earliest AS earliest_before
       FROM readings
       LEFT JOIN cursors ON cursors.feed_id = $1 AND plan = $2
         AND cursors.location_id = readings.location_id
       WHERE readings.feed_id = $1 AND readings.location_id = ANY ($3) AND NOT isempty(serves)
         AND (checked_at IS NULL OR checked_at <= clock() - seconds($4))
     ), advanced AS (
       INSERT INTO cursors (feed_id, plan, location_id, revision, earliest, checked_at)
       SELECT $1, $2, location_id, revision, earliest, clock() FROM due
       ON CONFLICT (feed_id, location_id, plan) DO UPDATE
       SET revision = excluded.revision, earliest = excluded.earliest, checked_at = clock()
     )
     SELECT location_id AS "locationId", after, earliest_before AS earliest
     FROM due WHERE revision > after`,
    [feed.id, plan, locationIds, gapSeconds],
  );
