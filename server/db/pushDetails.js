/**
 * Loads the current details of queued pushes. A push that no longer applies produces no row.
 *
 * `outbox`, `matches` and `slots` can grow from empty to thousands of rows between two runs of
 * ANALYZE. With such stale statistics a plain join is planned as a full scan per row, so these
 * queries use correlated subqueries, and `OFFSET 0` stops the planner from flattening them.
 */
import { IS_OUTAGE } from './outageNotices.js';
import { all } from './pool.js';

const PUSHES = 'push AS MATERIALIZED (SELECT * FROM outbox WHERE id = ANY ($1))';

/** Per alert: the slots that are still open and watched, the earliest one, and its oldest monitor. */
const SLOT_DETAILS = `
  WITH ${PUSHES},
  open AS MATERIALIZED (
    SELECT feed_id, range_agg(run_of(number)) AS slots,
           array_agg(number ORDER BY starts_at, location_id) AS numbers_by_time
    FROM unnest((SELECT range_agg(slots) FROM push)) run,
    LATERAL (SELECT * FROM slots WHERE number >= lower(run) AND number < upper(run) OFFSET 0) slot
    WHERE gone_at IS NULL AND starts_at > (SELECT dutch_clock())
    GROUP BY feed_id
  ),
  active_monitor AS MATERIALIZED (
    SELECT push.id AS push_id, push.slots AS queued_slots,
           monitor.id AS monitor_id, feed_id, service_id, created_at,
           (SELECT slots FROM matches WHERE monitor_id = monitor.id) AS matched_slots
    FROM push,
    LATERAL (SELECT * FROM monitors WHERE device_id = push.device_id AND active OFFSET 0) monitor
  ),
  sendable AS MATERIALIZED (
    SELECT active_monitor.*, remaining.slots,
           (SELECT number FROM (SELECT unnest(numbers_by_time) AS number) slot
            WHERE remaining.slots @> number LIMIT 1) AS earliest_number
    FROM active_monitor JOIN open USING (feed_id),
    LATERAL (SELECT queued_slots * matched_slots * open.slots AS slots OFFSET 0) remaining
    WHERE NOT isempty(remaining.slots)
  )
  SELECT DISTINCT ON (push_id) push_id AS id, service_id AS "serviceId",
    monitor_id AS "monitorId", match_id(monitor_id, earliest_number) AS "matchId",
    (SELECT persons FROM feeds WHERE id = sendable.feed_id),
    location_id AS "locationId", slot_start AS "slotStart",
    range_agg(slots) OVER per_push AS slots,
    range_agg(slots) OVER per_push <> queued_slots AS "isPartial",
    size_of(range_agg(slots) OVER per_push) AS "slotCount"
  FROM sendable,
  LATERAL (SELECT * FROM slots
           WHERE number = earliest_number AND feed_id = sendable.feed_id OFFSET 0) earliest
  WINDOW per_push AS (PARTITION BY push_id)
  ORDER BY push_id, starts_at, location_id, created_at, monitor_id`;

/** @param {string} subquery returns at most one row for `push` */
const buildNoticeQuery = (subquery) =>
  `WITH ${PUSHES} SELECT push.id, details.* FROM push, LATERAL (${subquery} OFFSET 0) details`;

const EXPIRED_DETAILS = buildNoticeQuery(`
  SELECT id AS "monitorId", service_id AS "serviceId" FROM monitors
  WHERE device_id = push.device_id AND id::text = push.subject AND date_to < dutch_today()`);

const OUTAGE_DETAILS = buildNoticeQuery(`
  SELECT monitors.id AS "monitorId", service_id AS "serviceId", failing.ids AS "locationIds"
  FROM monitors JOIN feeds ON feeds.id = feed_id,
  LATERAL (SELECT array_agg(location_id ORDER BY location_id) AS ids
           FROM blind_watches WHERE monitor_id = monitors.id AND ${IS_OUTAGE}) failing
  WHERE device_id = push.device_id AND site = push.subject AND failing.ids IS NOT NULL
  ORDER BY created_at LIMIT 1`);

const PRO_ENDED_DETAILS = buildNoticeQuery(`
  SELECT count(*)::int AS "pausedCount" FROM monitors
  WHERE device_id = push.device_id AND paused_reason = 'pro_ended' AND date_to >= dutch_today()
  HAVING count(*) > 0`);

const QUERIES_BY_KIND = {
  slot: SLOT_DETAILS,
  test: 'SELECT unnest($1::uuid[]) AS id',
  expired: EXPIRED_DETAILS,
  outage: OUTAGE_DETAILS,
  pro_ended: PRO_ENDED_DETAILS,
};

/**
 * Returns those of `pushes` that have a token and still apply, each merged with its details.
 * @param {import('./outbox.js').Push[]} pushes
 */
export async function loadSendablePushes(db, pushes) {
  const detailsById = new Map();
  for (const [kind, query] of Object.entries(QUERIES_BY_KIND)) {
    const ids = pushes.filter((push) => push.kind === kind && push.token).map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const details of await all(db, query, [ids])) detailsById.set(details.id, details);
  }
  return pushes
    .filter(({ id }) => detailsById.has(id))
    .map((push) => ({ ...push, ...detailsById.get(push.id) }));
}
