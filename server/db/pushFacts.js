/** What each waiting push would say now. One with nothing left to say has no facts. */
import { all } from './pool.js';

/** An alert's slots that are still open and watched, the earliest, and the first monitor it fits. */
const SLOT = `
  WITH alert AS (SELECT id, device_id, slots FROM outbox WHERE id = ANY ($1)),
  open AS MATERIALIZED (
    SELECT feed_id, range_agg(run_of(number)) AS slots,
           array_agg(number ORDER BY starts_at, location_id) AS by_time
    FROM unnest((SELECT range_agg(slots) FROM alert)) run,
    LATERAL (SELECT * FROM slots WHERE number >= lower(run) AND number < upper(run) OFFSET 0) slot
    WHERE gone_at IS NULL AND starts_at > (SELECT dutch_clock())
    GROUP BY feed_id
  ),
  live AS MATERIALIZED (
    SELECT alert.id, alert.slots AS queued, monitor_id, feed_id, service_id, created_at, kept.slots,
           (SELECT number FROM (SELECT unnest(by_time) AS number) slot
            WHERE kept.slots @> number LIMIT 1) AS number
    FROM alert
    CROSS JOIN LATERAL (
      SELECT * FROM monitors JOIN matches ON monitor_id = id
      WHERE device_id = alert.device_id AND active OFFSET 0
    ) monitor
    JOIN open USING (feed_id)
    CROSS JOIN LATERAL (SELECT alert.slots * monitor.slots * open.slots AS slots OFFSET 0) kept
  )
  SELECT DISTINCT ON (live.id) live.id,
    monitor_id AS "monitorId", match_id(monitor_id, number) AS "matchId", service_id AS "serviceId",
    persons, location_id AS "locationId", slot_start AS "slotStart",
    range_agg(live.slots) OVER alert AS slots,
    range_agg(live.slots) OVER alert = queued AS "isWhole",
    size_of(range_agg(live.slots) OVER alert) AS "slotCount"
  FROM live JOIN slots USING (feed_id, number) JOIN feeds ON feeds.id = feed_id
  WINDOW alert AS (PARTITION BY live.id)
  ORDER BY live.id, starts_at, location_id, created_at, monitor_id`;

const EXPIRED = `
  SELECT outbox.id, monitors.id AS "monitorId", service_id AS "serviceId"
  FROM outbox JOIN monitors USING (device_id)
  WHERE outbox.id = ANY ($1) AND monitors.id::text = subject AND date_to < dutch_today()`;

const OUTAGE = `
  SELECT DISTINCT ON (outbox.id) outbox.id, monitors.id AS "monitorId", service_id AS "serviceId",
    array_agg(location_id ORDER BY location_id) AS "locationIds"
  FROM outbox JOIN monitors USING (device_id)
  JOIN feeds ON feeds.id = feed_id AND site = subject
  JOIN blind_watches ON monitor_id = monitors.id
  WHERE outbox.id = ANY ($1)
  GROUP BY outbox.id, monitors.id ORDER BY outbox.id, created_at`;

const PRO_ENDED = `
  SELECT outbox.id, count(*)::int AS "pausedCount"
  FROM outbox JOIN monitors USING (device_id)
  WHERE outbox.id = ANY ($1) AND paused_reason = 'pro_ended' AND date_to >= dutch_today()
  GROUP BY outbox.id`;

const FACTS = {
  slot: SLOT,
  test: 'SELECT unnest($1::uuid[]) AS id',
  expired: EXPIRED,
  outage: OUTAGE,
  pro_ended: PRO_ENDED,
};

/**
 * The pushes that still hold and have a phone to go to, each with its facts.
 * @param {import('./outbox.js').Push[]} pushes
 */
export async function withFacts(db, pushes) {
  const factsById = new Map();
  for (const [kind, statement] of Object.entries(FACTS)) {
    const ids = pushes.filter((push) => push.kind === kind && push.token).map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const facts of await all(db, statement, [ids])) factsById.set(facts.id, facts);
  }
  return pushes
    .filter(({ id }) => factsById.has(id))
    .map((push) => ({ ...push, ...factsById.get(push.id) }));
}
