/** The slots that the sites have shown. */

/** @param {import('../sources/contract.js').Span[]} spans */
const toMultirange = (spans) =>
  `{${spans.map(({ from, until }) => `[${from ?? ''},${until ?? ''})`).join()}}`;

/** A slot that is no longer listed has gone only if the read speaks for its time. */
const UNLIST = `
  UPDATE slots SET listed = false, gone_at = CASE WHEN $4::tsmultirange @> starts_at THEN clock() END
  WHERE feed_id = $1 AND location_id = $2 AND gone_at IS NULL
    AND (listed OR $4::tsmultirange @> starts_at)
    AND slot_start NOT IN (SELECT unnest($3::text[]))`;

/**
 * Another party size may know the slot already. It then keeps its number, and its opening time too,
 * unless this feed saw it closed since ($7 is its previous read).
 */
const LIST = `
  INSERT INTO slots (feed_id, location_id, slot_start, starts_at, revision, uncovered, number, opened_at)
  SELECT $1, $2, seen, seen::timestamp, $5, coalesce(seen > $6 COLLATE "C", false),
         coalesce(twin.number, nextval('slot_numbers')), coalesce(twin.opened_at, clock())
  FROM unnest($3::text[]) seen,
  LATERAL (
    SELECT max(number) AS number, max(opened_at) FILTER (WHERE gone_at IS NULL) AS opened_at
    FROM slots
    WHERE feed_id = ANY (array(SELECT id FROM feeds WHERE calendar = $4))
      AND location_id = $2 AND starts_at = seen::timestamp
  ) twin
  WHERE seen NOT IN (SELECT slot_start FROM slots WHERE feed_id = $1 AND location_id = $2 AND listed)
  ON CONFLICT (feed_id, location_id, starts_at) DO UPDATE SET
    listed = true, gone_at = NULL, revision = $5, uncovered = excluded.uncovered,
    opened_at = CASE WHEN slots.gone_at IS NULL THEN slots.opened_at
                     WHEN excluded.opened_at > $7 THEN excluded.opened_at
                     ELSE clock() END`;

/**
 * Makes a location's slots those of a read, as its next revision.
 * @param {import('./feeds.js').Feed} feed
 * @param {import('./readings.js').Reading} previous
 * @param {import('../sources/contract.js').GoodRead} read
 * @returns {Promise<number>} that revision
 */
export async function reviseSlots(db, feed, previous, { slots, covers }) {
  const revision = previous.revision + 1;
  const listing = [feed.id, previous.locationId, slots];
  await db.query(UNLIST, [...listing, toMultirange(covers)]);
  await db.query(LIST, [...listing, feed.calendar, revision, previous.earliest, previous.readAt]);
  return revision;
}

/** Erases a calendar's slots that went or passed some days ago, and the matches of them. */
export const pruneSlots = (db, calendar, days) =>
  db.query(
    `WITH erased AS (
       DELETE FROM slots
       WHERE feed_id IN (SELECT id FROM feeds WHERE calendar = $1)
         AND least(gone_at, slot_start::timestamptz) < clock() - make_interval(days => $2)
       RETURNING feed_id, number
     )
     UPDATE matches SET slots = matches.slots - old.slots
     FROM monitors
     JOIN (SELECT feed_id, range_agg(run_of(number)) AS slots FROM erased GROUP BY feed_id) old
       USING (feed_id)
     WHERE monitors.id = monitor_id AND matches.slots && old.slots`,
    [calendar, days],
  );
