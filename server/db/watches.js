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
 * A feed's watched locations, with the days watched there. It hops through the index from one start
 * date to the next, so it takes as long for 100,000 watchers as for 1,000.
 * @returns {Promise<import('../sources/contract.js').Query['locations']>}
 */
export function findWatchedLocations(db, feed) {
  const longestRange = (where) => `
    SELECT plan, location_id, date_from, date_to FROM watches WHERE feed_id = $1 ${where}
    ORDER BY plan DESC, location_id DESC, date_from DESC, date_to DESC LIMIT 1`;

  return all(
    db,
    `WITH RECURSIVE hop AS (
       (${longestRange('')})
       UNION ALL
       SELECT next.* FROM hop, LATERAL (
         ${longestRange('AND (plan, location_id, date_from) < (hop.plan, hop.location_id, hop.date_from)')}
       ) next
     ), watched AS (
       SELECT location_id, unnest(range_agg(days_left(date_from, date_to))) AS days
       FROM hop GROUP BY location_id
     )
     SELECT location_id AS id,
            json_agg(json_build_object('from', lower(days), 'to', upper(days) - 1) ORDER BY days) AS ranges
     FROM watched GROUP BY location_id ORDER BY location_id`,
    [feed.id],
  );
}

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
