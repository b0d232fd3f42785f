/**
 * Pushes that wait for the relay.
 *
 * @typedef {object} Push
 * @property {string} id
 * @property {'slot' | 'test' | 'expired' | 'outage' | 'pro_ended'} kind
 * @property {string} subject
 * @property {string} deviceId
 * @property {string | null} token the device's at this moment
 * @property {'en' | 'nl'} locale
 * @property {'pro' | 'free' | 'notice'} urgency
 * @property {number} secondsWaited
 */
import { all, one } from './pool.js';

const LONGEST_RETRY_SECONDS = 30;

/** Notices wait for the Dutch day. Alerts never wait. */
const MAY_LEAVE = `urgency <= (
  SELECT CASE WHEN dutch_clock()::time >= '08:00' AND dutch_clock()::time < '21:00'
              THEN 'notice' ELSE 'free' END::urgency)`;

const claim = (db, which, values) =>
  all(
    db,
    `SELECT push.id, kind, subject, urgency, device_id AS "deviceId", push_token AS token, locale,
            date_part('epoch', clock() - queued_at) AS "secondsWaited"
     FROM (SELECT * FROM outbox WHERE ${which} FOR UPDATE SKIP LOCKED) push
     JOIN devices ON devices.id = device_id`,
    values,
  );

/**
 * Holds the most urgent pushes until the transaction ends.
 * @returns {Promise<Push[]>}
 */
export const claimDuePushes = (db, limit) =>
  claim(db, `${MAY_LEAVE} AND due_at <= clock() ORDER BY urgency, due_at LIMIT $1`, [limit]);

/** @returns {Promise<Push[]>} */
export const claimPushes = (db, ids) => claim(db, 'id = ANY ($1)', [ids]);

/** Queues a notice, unless the same one is waiting. */
export const queueNotice = (db, deviceId, kind, subject = '') =>
  db.query(
    `INSERT INTO outbox (device_id, kind, subject, urgency) VALUES ($1, $2, $3, 'notice')
     ON CONFLICT DO NOTHING`,
    [deviceId, kind, subject],
  );

/** A test waits in the same line as the device's real alerts. */
export const queueTestAlert = (db, device) =>
  db.query(`INSERT INTO outbox (device_id, kind, urgency) VALUES ($1, 'test', $2)`, [
    device.id,
    device.plan,
  ]);

/** Tries again after a second, and then after twice as long each time. */
export const postponePushes = (db, ids) =>
  db.query(
    `UPDATE outbox
     SET attempts = attempts + 1, due_at = clock() + seconds(least(2 ^ least(attempts, 9), $2))
     WHERE id = ANY ($1)`,
    // A second short of the limit, which leaves the sender time to notice.
    [ids, LONGEST_RETRY_SECONDS - 1],
  );

/** Makes a deferred alert due once its device has no failed alert left for the same calendar. */
export const releaseDeferredAlerts = (db) =>
  db.query(
    `UPDATE outbox SET due_at = clock() WHERE id = ANY (array(
       SELECT id FROM outbox deferred
       WHERE due_at = 'infinity' AND (
         SELECT max(attempts) = 0 FROM outbox
         WHERE device_id = deferred.device_id AND subject = deferred.subject)
       FOR UPDATE SKIP LOCKED))`,
  );

export const deletePushes = (db, ids) => db.query('DELETE FROM outbox WHERE id = ANY ($1)', [ids]);

/**
 * Takes the slots that were sent out of their alerts. What is left becomes an alert of its own.
 * @param {{ id: string, slots: string }[]} alerts
 */
export const keepUnsentSlots = (db, alerts) =>
  db.query(
    `UPDATE outbox SET id = gen_random_uuid(), slots = outbox.slots - sent.slots
     FROM unnest($1::uuid[], $2::int4multirange[]) AS sent (id, slots) WHERE outbox.id = sent.id`,
    [alerts.map(({ id }) => id), alerts.map(({ slots }) => slots)],
  );

/** Waits for any of them that is on its way to the relay. */
export const deletePushesOfDevice = (db, deviceId) =>
  db.query('DELETE FROM outbox WHERE device_id = $1', [deviceId]);

/** How many seconds the oldest alert has waited. */
export async function findOutboxAge(db) {
  const { seconds } = await one(
    db,
    `SELECT coalesce(date_part('epoch', clock() - min(queued_at)), 0) AS seconds
     FROM outbox WHERE urgency < 'notice'`,
  );
  return seconds;
}
