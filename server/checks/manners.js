/** Leaving a site alone when it refuses us or struggles. */
import { saveServerErrors } from '../db/feeds.js';
import { deleteEndedPause, findPause, savePause } from '../db/sitePauses.js';
import { ReadFailure } from '../sources/contract.js';

const LONGEST_BACKOFF_SECONDS = 15 * 60;
const LONGEST_RETRY_AFTER_SECONDS = 24 * 60 * 60;
const SERVER_ERRORS_BEFORE_REST = 3;

/** One interval the first time, and twice as long each time after. */
const backoffSeconds = (times, intervals) =>
  Math.min(intervals.pro * 2 ** (times - 1), LONGEST_BACKOFF_SECONDS);

/** @returns {import('../sources/contract.js').Gate} */
export const createGate = ({ pool, intervals, log }) => ({
  async enter(site) {
    const { isPaused, pausedUntil } = await findPause(pool, site);
    if (isPaused) throw new ReadFailure(`paused until ${pausedUntil.toISOString()}`, 'paused');
  },

  async refused(site, retryAfterSeconds) {
    const pause = await findPause(pool, site);
    // Requests that were under way together are refused together, and count once.
    const refusals = pause.refusals + (pause.isPaused ? 0 : 1);
    const seconds = retryAfterSeconds
      ? Math.min(retryAfterSeconds, LONGEST_RETRY_AFTER_SECONDS)
      : backoffSeconds(refusals, intervals);
    await savePause(pool, site, refusals, seconds);
    log.warn({ site, seconds }, 'site refused us and is paused');
  },
});

/**
 * Rests a feed that keeps getting only 5xx, and forgives a site that answers again.
 * @param {import('../sources/contract.js').Read} read
 */
export async function heedRead({ pool, intervals }, feed, read) {
  const kinds = Object.values(read).map(({ failure }) => failure?.kind ?? 'good');
  if (kinds.includes('good')) await deleteEndedPause(pool, feed.site);

  const serverErrors = kinds.every((kind) => kind === 'server-error') ? feed.serverErrors + 1 : 0;
  if (serverErrors === feed.serverErrors) return;
  const rests = serverErrors - SERVER_ERRORS_BEFORE_REST + 1;
  const restSeconds = rests > 0 ? backoffSeconds(rests, intervals) : 0;
  await saveServerErrors(pool, feed.id, serverErrors, restSeconds);
}
