/** Sites that have refused us, and until when they are left alone. */
import { one } from './pool.js';

/** @returns {Promise<{ refusals: number, pausedUntil?: Date, isPaused: boolean }>} */
export const findPause = async (db, site) =>
  (await one(
    db,
    `SELECT refusals, paused_until AS "pausedUntil", paused_until > clock() AS "isPaused"
     FROM site_pauses WHERE site = $1`,
    [site],
  )) ?? { refusals: 0, isPaused: false };

/** A pause that is already running is never shortened. */
export const savePause = (db, site, refusals, seconds) =>
  db.query(
    `INSERT INTO site_pauses VALUES ($1, $2, clock() + seconds($3))
     ON CONFLICT (site) DO UPDATE
     SET refusals = $2, paused_until = greatest(site_pauses.paused_until, excluded.paused_until)`,
    [site, refusals, seconds],
  );

export const deleteEndedPause = (db, site) =>
  db.query('DELETE FROM site_pauses WHERE site = $1 AND paused_until <= clock()', [site]);
