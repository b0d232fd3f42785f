/**
 * The last read of each feed at each location.
 *
 * @typedef {object} Reading
 * @property {string} locationId
 * @property {number} revision
 * @property {string | null} hash
 * @property {number} slotCount
 * @property {string | null} earliest
 * @property {Date | null} readAt
 * @property {boolean} doubted
 */
import { all } from './pool.js';

/**
 * Records a read attempt at `locations`, and returns their previous state. A location that already
 * has a newer check's result is skipped.
 * @param {{ id: string, rereadCount?: number }[]} locations
 * @returns {Promise<Reading[]>}
 */
export const beginReadings = (db, feed, locations) =>
  all(
    db,
    `INSERT INTO readings (feed_id, location_id, check_number, tried_at, reread_count)
     SELECT $1, id, $3, clock(), coalesce("rereadCount", 0)
     FROM json_to_recordset($2) AS location (id text, "rereadCount" int)
     ON CONFLICT (feed_id, location_id) DO UPDATE
     SET check_number = $3, tried_at = clock(), serves = '{}', reread_count = excluded.reread_count
     WHERE readings.check_number < $3
     RETURNING location_id AS "locationId", revision, hash, slot_count AS "slotCount", earliest,
       read_at AS "readAt", doubted`,
    [feed.id, JSON.stringify(locations), feed.checkNumber],
  );

export const saveFailure = (db, feed, locationId, reason) =>
  db.query(
    `UPDATE readings SET failure = $3, failing_since = coalesce(failing_since, clock())
     WHERE feed_id = $1 AND location_id = $2`,
    // A reason may quote the site, and PostgreSQL's text has no room for a NUL.
    [feed.id, locationId, reason.replaceAll('\0', '')],
  );

export const saveDoubt = (db, feed, locationId) =>
  db.query('UPDATE readings SET doubted = true WHERE feed_id = $1 AND location_id = $2', [
    feed.id,
    locationId,
  ]);

/**
 * @param {{ locationId: string, revision: number, hash: string, slotCount: number,
 *   earliest?: string, serves: { from: string | null, to: string | null }[] }[]} reads
 */
export const saveGoodReads = (db, feed, reads) =>
  db.query(
    `UPDATE readings SET
       read_at = clock(), failure = NULL, failing_since = NULL, doubted = false,
       revision = good.revision, hash = good.hash, slot_count = "slotCount", earliest = good.earliest,
       serves = (SELECT range_agg(daterange("from", "to", '[]'))
                 FROM json_to_recordset(good.serves) AS days ("from" date, "to" date))
     FROM json_to_recordset($2) AS good (
       "locationId" text, revision int, hash text, "slotCount" int, earliest text, serves json)
     WHERE feed_id = $1 AND location_id = "locationId"`,
    [feed.id, JSON.stringify(reads)],
  );

/**
 * Finds the locations where a watch awaits its first check. `needsRead` is true without a reading
 * younger than `maxAgeSeconds`. If such a reading lacks the watch's days, the reread backs off
 * (3 s, 12 s, 48 s), so that repeated saves cannot use up a site's request budget.
 * @returns {Promise<{ id: string, needsRead: boolean, rereadCount: number }[]>}
 */
export const findFirstCheckLocations = (db, feed, maxAgeSeconds) =>
  all(
    db,
    `SELECT waiting.location_id AS id, coalesce(reread_count + 1, 0) AS "rereadCount",
       (serves @> waiting.days OR failure IS NOT NULL
         OR tried_at > clock() - seconds(3 * 4 ^ reread_count)) IS NOT TRUE AS "needsRead"
     FROM (
       SELECT location_id, range_agg(days_left(date_from, date_to)) AS days FROM watches
       WHERE feed_id = $1 AND first_checked_at IS NULL AND date_to >= dutch_today()
       GROUP BY location_id
     ) waiting
     LEFT JOIN readings ON feed_id = $1 AND readings.location_id = waiting.location_id
       AND tried_at > clock() - seconds($2)`,
    [feed.id, maxAgeSeconds],
  );

/** Per watched site: how many locations fail, and the age of its last good read or first failure. */
export const findSiteHealth = (db) =>
  all(
    db,
    `SELECT site, count(failure)::int AS failing,
       date_part('epoch', clock() - coalesce(max(read_at), min(failing_since))) AS "readAgeSeconds"
     FROM readings JOIN feeds ON id = feed_id
     WHERE EXISTS (
       SELECT FROM watches
       WHERE feed_id = feeds.id AND plan IN ('pro', 'free') AND location_id = readings.location_id)
     GROUP BY site`,
  );
