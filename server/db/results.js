/** What monitors have found. It is worked out when asked, so that a quiet check writes nothing. */
import { MAX_MATCHES } from '../../domain/limits.js';
import { DEVICE_STATE, hashInstallId } from './devices.js';
import { SETTINGS } from './monitors.js';
import { one, prepareStatement } from './pool.js';

const ISO_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

const NOW = '(SELECT dutch_clock())';

/** The listed slots that are still to come at the location of `watch`. */
const UPCOMING = `slots
  WHERE feed_id = watch.feed_id AND location_id = watch.location_id AND listed AND starts_at > ${NOW}`;

/** Before its first check, a watch's location may hold slots from long ago. */
const IS_CHECKED = 'watch.monitor_id = monitors.id AND first_checked_at IS NOT NULL';

const NEAREST_OUTSIDE_DATE = `
  SELECT CASE WHEN distance > 0 THEN day END
  FROM watches watch,
  LATERAL (
    (SELECT starts_at FROM ${UPCOMING} AND starts_at >= watch.date_from ORDER BY starts_at LIMIT 1)
    UNION ALL
    (SELECT starts_at FROM ${UPCOMING} AND starts_at < watch.date_from ORDER BY starts_at DESC LIMIT 1)
  ) neighbour,
  date(starts_at) AS day,
  greatest(monitors.date_from - day, day - monitors.date_to, 0) AS distance
  WHERE ${IS_CHECKED} ORDER BY distance, day LIMIT 1`;

const OTHER_SLOT_COUNT = `
  SELECT coalesce(sum((
    SELECT count(*) FROM ${UPCOMING} AND starts_at >= date_from AND starts_at < date_to + 1
      AND NOT suits(starts_at, time_from, time_to, weekdays))), 0)::int
  FROM watches watch
  WHERE ${IS_CHECKED} AND (monitors.time_from IS NOT NULL OR cardinality(monitors.weekdays) < 7)`;

/** The first matched slots in an order. A location is only searched until it has given enough. */
const matchedSlots = (open, where, order) => `
  SELECT slot.*, ${open} AS open FROM unnest(location_ids) AS location (id),
  LATERAL (
    SELECT number, location_id, starts_at, slot_start, opened_at FROM slots
    WHERE feed_id = monitors.feed_id AND location_id = location.id AND ${where}
      AND starts_at >= date_from AND starts_at < date_to + 1 AND found.slots @> number
    ORDER BY ${order} LIMIT ${MAX_MATCHES}
  ) slot
  ORDER BY ${order}, location_id LIMIT ${MAX_MATCHES}`;

const IS_OPEN = `(gone_at IS NULL AND starts_at > ${NOW})`;

const MATCHES = `
  SELECT json_agg(json_build_object(
    'id', match_id(monitors.id, number), 'locationId', location_id, 'slotStart', slot_start,
    'foundAt', to_char(greatest(opened_at, found.since) AT TIME ZONE 'UTC', '${ISO_FORMAT}'),
    'open', open, 'notified', (SELECT slots FROM pushed) @> number))
  -- Adding nothing unpacks a large set once, and not for every slot that is tested against it.
  FROM (SELECT since, slots + '{}' AS slots FROM matches WHERE monitor_id = monitors.id OFFSET 0) found,
  LATERAL (
    (${matchedSlots(true, IS_OPEN, 'starts_at')})
    UNION ALL
    (${matchedSlots(false, `NOT ${IS_OPEN}`, 'opened_at DESC, starts_at')})
    LIMIT ${MAX_MATCHES}
  ) slot`;

/** A JSON array of the monitors of `devices.id` that satisfy `condition`, oldest first. */
const buildResultsQuery = (condition) => `
  WITH pushed AS (
    SELECT coalesce(range_agg(slots), '{}') AS slots FROM alerted
    WHERE device_id = devices.id AND pushed
  )
  SELECT coalesce(json_agg(monitor ORDER BY "createdAt", id), '[]') FROM (
    SELECT ${SETTINGS},
      (SELECT coalesce(max(checked_at), last_checked_at) FROM checked_watches
       WHERE monitor_id = monitors.id) AS "lastCheckedAt",
      array(SELECT location_id FROM blind_watches WHERE monitor_id = monitors.id
            ORDER BY location_id) AS "degradedLocationIds",
      (${NEAREST_OUTSIDE_DATE}) AS "nearestOutsideDate",
      (${OTHER_SLOT_COUNT}) AS "otherSlotCount",
      coalesce((${MATCHES}), '[]') AS matches
    FROM monitors JOIN feeds ON feeds.id = feed_id
    WHERE device_id = devices.id AND ${condition}
  ) monitor`;

const FIND_DEVICE_WITH_RESULTS = prepareStatement(`
  SELECT ${DEVICE_STATE}, (${buildResultsQuery('true')}) AS monitors
  FROM devices WHERE install_hash = $1`);

const FIND_MONITOR_WITH_RESULTS = prepareStatement(`
  SELECT (${buildResultsQuery('monitors.id = $2')}) AS monitors FROM devices WHERE id = $1`);

/** Loads a device's state and its `monitors` in one round trip, because every sync needs both. */
export const findDeviceWithResults = (db, installId) =>
  one(db, FIND_DEVICE_WITH_RESULTS, [hashInstallId(installId)]);

export async function findMonitorWithResults(db, deviceId, monitorId) {
  const device = await one(db, FIND_MONITOR_WITH_RESULTS, [deviceId, monitorId]);
  return device?.monitors[0];
}
