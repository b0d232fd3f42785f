/** Running monitors, location by location, as checks see them. */
import { all, one, prepareStatement } from './pool.js';

const DELETE_WATCHES = prepareStatement(`
  WITH deleted AS (DELETE FROM watches WHERE monitor_id = ANY ($1))
  UPDATE monitors SET last_checked_at = checked.at
  FROM (SELECT monitor_id, max(checked_at) AS at FROM checked_watches
        WHERE monitor_id = ANY ($1) GROUP BY monitor_id) checked
  WHERE id = ANY ($1) AND id = monitor_id`);

const INSERT_WATCHES = prepareStatement(`
  INSERT INTO watches (monitor_id, device_id, feed_id, plan, location_id,
                       date_from, date_to, time_from, time_to, weekdays)
  SELECT monitors.id, device_id, feed_id, plan, unnest(location_ids),
         -- Normalising past start dates leaves fewer distinct ranges for matching to evaluate.
         CASE WHEN date_from > dutch_today() THEN date_from ELSE '-infinity' END, date_to,
         coalesce(time_from, '00:00'), coalesce(time_to, '24:00'), weekdays
  FROM monitors JOIN devices ON devices.id = device_id
  WHERE monitors.id = ANY ($1) AND active AND date_to >= dutch_today()`);

/** Deletes the watches of `monitorIds`, and copies their last check time to `monitors`. */
export const deleteWatches = (db, monitorIds) => db.query(DELETE_WATCHES, [monitorIds]);

/** Recreates the watches of the running monitors in `monitorIds`, which triggers a first check. */
export async function replaceWatches(db, monitorIds) {
  await deleteWatches(db, monitorIds);
  await db.query(INSERT_WATCHES, [monitorIds]);
}

/**
 * Builds the CTE `distinct_watch`: one unexpired watch of feed $1 per value of `columns`, a prefix
 * of the index `watches_of_feed`. This skip scan's cost does not depend on the number of watches.
 */
function buildSkipScan(columns) {
  const selectLast = (condition) => `
    SELECT plan, location_id, date_from, date_to FROM watches
    WHERE feed_id = $1 AND date_to >= (SELECT dutch_today()) AND ${condition}
    ORDER BY plan DESC, location_id DESC, date_from DESC, date_to DESC LIMIT 1`;
  const previousColumns = columns.map((column) => `previous.${column}`);

  return `distinct_watch AS (
    (${selectLast('true')})
    UNION ALL
    SELECT next.* FROM distinct_watch previous,
    LATERAL (${selectLast(`(${columns.join()}) < (${previousColumns.join()})`)}) next
  )`;
}

const WATCHED_LOCATIONS = `
  WITH RECURSIVE ${buildSkipScan(['plan', 'location_id'])}
  SELECT location_id AS id, '[]'::json AS ranges
  FROM distinct_watch GROUP BY location_id ORDER BY location_id`;

/** For each start date the scan returns the longest range, which contains the others. */
const WATCHED_LOCATIONS_WITH_RANGES = `
  WITH RECURSIVE ${buildSkipScan(['plan', 'location_id', 'date_from'])},
  merged AS (
    SELECT location_id, unnest(range_agg(days_left(date_from, date_to))) AS days
    FROM distinct_watch GROUP BY location_id
  )
  SELECT location_id AS id,
         json_agg(json_build_object('from', lower(days), 'to', upper(days) - 1) ORDER BY days) AS ranges
  FROM merged GROUP BY location_id ORDER BY location_id`;

/**
 * Lists the watched locations of `feed`. Their `ranges` are empty unless `includeRanges` is set.
 * @returns {Promise<import('../sources/contract.js').Query['locations']>}
 */
export const findWatchedLocations = (db, feed, { includeRanges }) =>
  all(db, includeRanges ? WATCHED_LOCATIONS_WITH_RANGES : WATCHED_LOCATIONS, [feed.id]);

export async function hasNewWatches(db, feed, plan) {
  const { found } = await one(
    db,
    `SELECT count(*) > 0 AS found FROM watches
     WHERE feed_id = $1 AND plan = $2 AND first_checked_at IS NULL`,
    [feed.id, plan],
  );
  return found;
}

/** A device's monitors that are still watched although their last day has passed. */
export async function findJustExpired(db, deviceId) {
  const monitors = await all(
    db,
    `SELECT id FROM monitors
     WHERE device_id = $1 AND date_to < dutch_today()
       AND EXISTS (SELECT FROM watches WHERE monitor_id = id)`,
    [deviceId],
  );
  return monitors.map(({ id }) => id);
}
