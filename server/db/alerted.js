/** The slots that each device already knows of. */

/** @param {{ deviceId: string, slots: string }[]} alerts that the relay has taken */
export const saveAlerted = (db, alerts) =>
  db.query(
    // Not '1 day', which is 23 or 25 hours when the clocks change.
    `INSERT INTO alerted (device_id, slots, pushed, quiet_until)
     SELECT *, true, clock() + interval '24 hours' FROM unnest($1::bigint[], $2::int4multirange[])`,
    [alerts.map(({ deviceId }) => deviceId), alerts.map(({ slots }) => slots)],
  );

/**
 * Where a site shows only its earliest slot, every booking uncovers a later one. That is no news to
 * someone who was told of the slot before it, so it counts as known for as long as it stays open.
 * @param {import('./cursors.js').Change} change
 */
export const hushUncoveredSlot = (db, feed, plan, { locationId, earliest }) =>
  db.query(
    `INSERT INTO alerted (device_id, slots, pushed, quiet_until)
     SELECT device_id, multirange(run_of(shown.number)), false, clock()
     FROM watches
     JOIN slots shown USING (feed_id, location_id)
     JOIN slots before USING (feed_id, location_id)
     LEFT JOIN matches USING (monitor_id)
     WHERE feed_id = $1 AND plan = $2 AND location_id = $3
       AND before.starts_at = $4::text::timestamp
       AND shown.listed AND shown.uncovered AND shown.starts_at > before.starts_at
       AND days_left(date_from, date_to) @> shown.starts_at::date
       AND suits(shown.starts_at, time_from, time_to, weekdays)
     GROUP BY device_id, shown.number, before.number
     HAVING every(coalesce(matches.slots @> before.number, false))
       AND EXISTS (SELECT FROM alerted WHERE device_id = watches.device_id AND slots @> before.number)`,
    [feed.id, plan, locationId, earliest],
  );

/** Erases the rows whose slots have all been erased. */
export const pruneAlerted = (db) =>
  db.query(
    `DELETE FROM alerted
     WHERE quiet_until < clock() AND NOT EXISTS (
       SELECT FROM unnest(alerted.slots) run
       WHERE (SELECT min(number) FROM slots WHERE number >= lower(run)) < upper(run))`,
  );
