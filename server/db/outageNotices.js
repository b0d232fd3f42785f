/** A condition on `blind_watches`: the location has been unreadable for long enough to notify. */
export const IS_OUTAGE = `failing_since <= clock() - interval '1 hour'`;

/**
 * Queues a notice for each device with a push token that has watched an outage for an hour. A second
 * notice requires a successful read of the site, and a failure that began after the first notice.
 */
export const queueOutageNotices = (db) =>
  db.query(
    `WITH working AS (
       SELECT site, max(read_at) AS read_at FROM readings JOIN feeds ON id = feed_id GROUP BY site
     ), noticed AS (
       INSERT INTO outage_notices (device_id, site)
       SELECT DISTINCT device_id, site
       FROM blind_watches JOIN feeds ON feeds.id = feed_id JOIN working USING (site)
       LEFT JOIN outage_notices USING (device_id, site)
       WHERE ${IS_OUTAGE} AND since <= clock() - interval '1 hour'
         AND (noticed_at IS NULL OR (failing_since > noticed_at AND read_at > noticed_at))
         AND (SELECT push_token IS NOT NULL FROM devices WHERE id = device_id)
       ORDER BY device_id, site
       ON CONFLICT (device_id, site) DO UPDATE SET noticed_at = clock()
       -- A newer notice can only be another process's, for this same outage.
       WHERE outage_notices.noticed_at <= clock() - interval '1 hour'
       RETURNING device_id, site
     )
     INSERT INTO outbox (device_id, kind, subject, urgency)
     SELECT device_id, 'outage', site, 'notice' FROM noticed
     ON CONFLICT DO NOTHING`,
  );
