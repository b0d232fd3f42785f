/** Monitors' settings. */
import { FREE_RUNNING_MONITORS } from '../../domain/plans.js';
import { all, prepareStatement } from './pool.js';

/** As the API names them, from `monitors` joined with `feeds`. */
export const SETTINGS = `monitors.id, service_id AS "serviceId", site AS authority,
  location_ids AS "locationIds", monitors.date_from AS "dateFrom", monitors.date_to AS "dateTo",
  left(monitors.time_from::text, 5) AS "timeFrom", left(monitors.time_to::text, 5) AS "timeTo",
  persons, monitors.weekdays, active, paused_reason AS "pausedReason",
  created_at AS "createdAt", updated_at AS "updatedAt"`;

const LIST_MONITORS = prepareStatement(`
  SELECT ${SETTINGS}, calendar FROM monitors JOIN feeds ON feeds.id = feed_id WHERE device_id = $1`);

/** Lists the settings and calendar of each monitor of `deviceId`. */
export const listMonitors = (db, deviceId) => all(db, LIST_MONITORS, [deviceId]);

export const isTaken = async (db, id) =>
  (await all(db, 'SELECT FROM monitors WHERE id = $1', [id])).length > 0;

const UPSERT_MONITOR = prepareStatement(`
  INSERT INTO monitors (id, device_id, feed_id, service_id, location_ids, date_from, date_to,
                        time_from, time_to, weekdays, active, paused_reason, created_at, updated_at)
  VALUES ($1, $2, (SELECT id FROM feeds WHERE calendar = $3 AND persons = $4),
          $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
  ON CONFLICT (id) DO UPDATE SET
    feed_id = excluded.feed_id, service_id = $5, location_ids = $6, date_from = $7, date_to = $8,
    time_from = $9, time_to = $10, weekdays = $11, active = $12, paused_reason = $13,
    updated_at = $15
  WHERE monitors.device_id = $2`);

/** @returns {Promise<boolean>} false if `monitor.id` belongs to another device */
export async function upsertMonitor(db, deviceId, monitor) {
  const { rowCount } = await db.query(UPSERT_MONITOR, [
    monitor.id,
    deviceId,
    monitor.calendar,
    monitor.persons,
    monitor.serviceId,
    monitor.locationIds,
    monitor.dateFrom,
    monitor.dateTo,
    monitor.timeFrom,
    monitor.timeTo,
    monitor.weekdays,
    monitor.active,
    monitor.pausedReason,
    monitor.createdAt,
    monitor.updatedAt,
  ]);
  return rowCount === 1;
}

export const deleteMonitor = (db, id) => db.query('DELETE FROM monitors WHERE id = $1', [id]);

export const deleteMonitorsOfDevice = (db, deviceId) =>
  db.query('DELETE FROM monitors WHERE device_id = $1', [deviceId]);

/** Pauses all running monitors but the oldest, and says how many that were. */
export async function pauseBeyondFree(db, deviceId) {
  const { rowCount } = await db.query(
    `UPDATE monitors SET active = false, paused_reason = 'pro_ended' WHERE id IN (
       SELECT id FROM monitors WHERE device_id = $1 AND active AND date_to >= dutch_today()
       ORDER BY created_at, id OFFSET $2)`,
    [deviceId, FREE_RUNNING_MONITORS],
  );
  return rowCount;
}

export const resumeLapsed = (db, deviceId) =>
  db.query(
    `UPDATE monitors SET active = true, paused_reason = NULL
     WHERE device_id = $1 AND paused_reason = 'pro_ended'`,
    [deviceId],
  );
