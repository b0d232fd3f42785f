/** One check of a feed: read its watched locations once for everybody, then match, Pro first. */
import { PLANS } from '../../domain/plans.js';
import { beginCheck, finishTurn, handBackTurn } from '../db/feeds.js';
import { queueChecks } from '../db/jobs.js';
import { findFirstCheckLocations } from '../db/readings.js';
import { findWatchedLocations } from '../db/watches.js';
import { usesDayRanges } from '../sources/index.js';
import { applyRead } from './applyRead.js';
import { heedRead } from './manners.js';
import { matchPlan } from './matchPlan.js';

const idsOf = (locations) => locations.map(({ id }) => id);
const msSince = (start) => Math.round(performance.now() - start);

/** A scheduled check reads every watched location; a first check, only those without a usable reading. */
async function chooseLocations({ pool, intervals }, feed, force) {
  const options = { includeRanges: usesDayRanges(feed.site) };
  if (feed.isTurn || force) {
    const watched = await findWatchedLocations(pool, feed, options);
    return { toRead: watched, locationIds: idsOf(watched) };
  }
  const pending = await findFirstCheckLocations(pool, feed, intervals.pro);
  const stale = pending.filter(({ needsRead }) => needsRead);
  const watched = stale.length > 0 ? await findWatchedLocations(pool, feed, options) : [];
  const rereadCounts = new Map(stale.map(({ id, rereadCount }) => [id, rereadCount]));
  const toRead = watched
    .filter(({ id }) => rereadCounts.has(id))
    .map((location) => ({ ...location, rereadCount: rereadCounts.get(location.id) }));
  return { toRead, locationIds: idsOf(pending) };
}

/** The fastest plan is due at every turn, and Free at the Pro turn nearest to its own time. */
function gapSecondsFor(plan, feed, intervals) {
  if (!feed.isTurn) return intervals[plan];
  return plan === feed.fastestPlan ? 0 : intervals[plan] - intervals.pro / 2;
}

/** One line a check, with each location's number of slots or why it could not be read. */
function logCheck(log, read, facts) {
  const outcomes = Object.entries(read);
  const locations = Object.fromEntries(
    outcomes.map(([id, { slots, failure }]) => [id, failure?.message ?? slots.length]),
  );
  const level = outcomes.some(([, { failure }]) => failure) ? 'warn' : 'info';
  log[level]({ ...facts, locations }, 'check');
}

/**
 * @param {import('./checker.js').Parts & { closing: AbortSignal }} parts
 * @param {number} feedId its lock must be held
 * @param {boolean} force
 */
export async function checkFeed(parts, feedId, force) {
  const { pool, sources, intervals, metrics, log, onAlerts, closing } = parts;
  const startedAt = performance.now();
  const feed = await beginCheck(pool, feedId, intervals);
  if (!feed) return;
  const { calendar, persons } = feed;

  // The successor comes first, so that a crash in this check costs no more than this check.
  await queueChecks(pool, [feed.id], feed.secondsToNextTurn);
  if (feed.isTurn) metrics.checkLateness.observe({ site: feed.site }, feed.secondsLate);

  const { toRead, locationIds } = await chooseLocations(parts, feed, force);
  if (locationIds.length === 0) return;

  const askedAt = performance.now();
  const read =
    toRead.length > 0 ? await sources.read({ calendar, persons, locations: toRead }) : {};
  const readAt = performance.now();
  const readMs = msSince(askedAt);
  if (closing.aborted) {
    // Closing cut the read short, which says nothing of the site. Another process takes over.
    if (feed.isTurn) await handBackTurn(pool, feed.id);
    return;
  }
  if (toRead.length > 0) {
    await applyRead(pool, feed, toRead, read);
    await heedRead(parts, feed, read);
  }

  const queued = {};
  for (const plan of PLANS) {
    const gapSeconds = force ? 0 : gapSecondsFor(plan, feed, intervals);
    const alerts = await matchPlan(pool, feed, plan, { locationIds, gapSeconds, readAt });
    if (alerts === 0) continue;
    queued[plan] = { alerts, ms: msSince(readAt) };
    onAlerts();
  }
  if (feed.isTurn) await finishTurn(pool, feed.id);

  logCheck(log, read, { calendar, persons, queued, readMs, totalMs: msSince(startedAt) });
}
