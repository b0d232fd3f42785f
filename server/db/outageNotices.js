/**
 * Queues a notice for each device that has been blind at a site for an hour. It gets another only
 * for a location that began to fail after that notice, and only if the site has worked since.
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
       WHERE failing_since <= clock() - interval '1 hour' AND since <= clock() - interval '1 hour'
         AND (noticed_at IS NULL OR (failing_since > noticed_at AND read_at > noticed_at))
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
