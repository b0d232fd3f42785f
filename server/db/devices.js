/**
 * Installs of the app.
 *
 * @typedef {object} Device
 * @property {string} id
 * @property {'pro' | 'free'} plan the one in force
 * @property {'pro' | 'free'} duePlan the one that it is entitled to by now
 * @property {string | null} pushToken
 * @property {'en' | 'nl'} locale
 * @property {'pro' | 'free'} reportedPlan
 * @property {Date | null} planExpiresAt
 * @property {boolean} planRenews
 * @property {boolean} seenLately
 * @property {Date} now the server's clock when the row was read
 * @property {string} today
 */
import { createHash } from 'node:crypto';
import { RENEWAL_GRACE_DAYS } from '../../domain/plans.js';
import { all, one, prepareStatement } from './pool.js';

/** The columns that authentication needs. */
export const DEVICE_STATE = `id, plan,
  CASE WHEN pro_until > clock() THEN 'pro' ELSE 'free' END AS "duePlan",
  seen_at > clock() - interval '24 hours' AS "seenLately", clock() AS now, dutch_today() AS today`;

const DEVICE = `${DEVICE_STATE}, push_token AS "pushToken", locale, reported_plan AS "reportedPlan",
  plan_expires_at AS "planExpiresAt", plan_renews AS "planRenews"`;

/** An installId is random and long, so a plain hash is enough to keep it from a stolen backup. */
export const hashInstallId = (installId) =>
  createHash('sha256').update(installId.toLowerCase()).digest();

const FIND_DEVICE = prepareStatement(`SELECT ${DEVICE} FROM devices WHERE install_hash = $1`);

/** @returns {Promise<Device | undefined>} */
export const findDevice = (db, installId) => one(db, FIND_DEVICE, [hashInstallId(installId)]);

/** @returns {Promise<Device>} */
export const addDevice = (db, installId) =>
  one(
    db,
    `INSERT INTO devices (install_hash) VALUES ($1)
     ON CONFLICT (install_hash) DO UPDATE SET seen_at = clock() RETURNING ${DEVICE}`,
    [hashInstallId(installId)],
  );

const LOCK_DEVICE = prepareStatement(`
  SELECT ${DEVICE} FROM devices WHERE id = $1 FOR NO KEY UPDATE`);

/**
 * Serialises changes to one device. The lock mode still lets checks insert rows that reference it.
 * @returns {Promise<Device | undefined>}
 */
export const lockDevice = (db, id) => one(db, LOCK_DEVICE, [id]);

/** Takes a token from any other install. Both are locked in one order, as two may swap tokens. */
export async function freeToken(db, token, installId) {
  const values = [token, hashInstallId(installId)];
  await db.query(
    'SELECT FROM devices WHERE push_token = $1 OR install_hash = $2 ORDER BY id FOR NO KEY UPDATE',
    values,
  );
  await db.query(
    'UPDATE devices SET push_token = NULL WHERE push_token = $1 AND install_hash <> $2',
    values,
  );
}

/** A device that is being changed is passed over. The relay will name its token again. */
export const forgetTokens = (db, tokens) =>
  db.query(
    `UPDATE devices SET push_token = NULL WHERE id IN (
       SELECT id FROM devices WHERE push_token = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED)`,
    [tokens],
  );

/** @returns {Promise<Device>} */
export const saveReport = (
  db,
  { id, pushToken, locale, reportedPlan, planExpiresAt, planRenews },
) =>
  one(
    db,
    `UPDATE devices SET
       push_token = $2, locale = $3, reported_plan = $4, plan_expires_at = $5, plan_renews = $6,
       pro_until = CASE WHEN $4::plan = 'free' THEN '-infinity'
                        WHEN $5::timestamptz IS NULL THEN 'infinity'
                        WHEN $6 THEN $5::timestamptz + $7 * interval '24 hours'
                        ELSE $5 END
     WHERE id = $1 RETURNING ${DEVICE}`,
    [id, pushToken, locale, reportedPlan, planExpiresAt, planRenews, RENEWAL_GRACE_DAYS],
  );

export const savePlan = (db, id, plan) =>
  db.query('UPDATE devices SET plan = $2 WHERE id = $1', [id, plan]);

export const markSeen = (db, id) =>
  db.query('UPDATE devices SET seen_at = clock() WHERE id = $1', [id]);

export const deleteDevice = (db, id) => db.query('DELETE FROM devices WHERE id = $1', [id]);

/** Some devices whose Pro has just run out, or that have a monitor whose last day has passed. */
export async function findUnsettledDevices(db, limit) {
  const devices = await all(
    db,
    `(SELECT id FROM devices WHERE plan = 'pro' AND pro_until <= clock() ORDER BY pro_until LIMIT $1)
     UNION
     (SELECT device_id FROM watches WHERE date_to < dutch_today() ORDER BY date_to LIMIT $1)`,
    [limit],
  );
  return devices.map(({ id }) => id);
}

/** Deletes the devices that have no running monitor or queued push, and are unseen for `idleDays`. */
export const pruneDevices = (db, idleDays) =>
  db.query(
    `DELETE FROM devices
     WHERE seen_at < clock() - make_interval(days => $1)
       AND NOT EXISTS (SELECT FROM watches WHERE device_id = devices.id)
       AND (SELECT count(*) = 0 FROM outbox WHERE device_id = devices.id)`,
    [idleDays],
  );
