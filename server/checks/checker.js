/** One check of a feed: read its watched locations once for everybody, then match, Pro first. */
import { PLANS } from '../../domain/plans.js';
import { beginCheck, handBackTurn, skipMissedTurns } from '../db/feeds.js';
import { queueChecks } from '../db/jobs.js';
import { createFeedLocks } from '../db/locks.js';
import { findFirstCheckLocations } from '../db/readings.js';
import { findWatchedLocations } from '../db/watches.js';
import { applyRead } from './applyRead.js';
import { heedRead } from './manners.js';
import { matchPlan } from './matchPlan.js';

/** However fast people save monitors for new days, a location is not read more often than this. */
const READ_SPACING_SECONDS = 3;

/**
 * @param {object} parts
 * @param {import('pg').Pool} parts.pool
 * @param {{ read: Function, close: Function }} parts.sources
 * @param {import('../db/feeds.js').Intervals} parts.intervals
 * @param {import('../metrics.js').Metrics} parts.metrics
 * @param {import('pino').Logger} parts.log
 * @param {() => void} parts.onAlerts told when alerts have been queued
 */
export function createChecker({ pool, sources, intervals, metrics, log, onAlerts }) {
  const locks = createFeedLocks(pool);
  const running = new Set();
  let isClosing = false;

  /** A full check reads every watched location. Between turns, a recent read is used again. */
  async function chooseLocations(feed, isFull) {
    if (isFull) return { toRead: await findWatchedLocations(pool, feed), storedIds: [] };

    const waiting = await findFirstCheckLocations(pool, feed, {
      recentSeconds: intervals.pro,
      spacingSeconds: READ_SPACING_SECONDS,
    });
    const idsToRead = waiting.filter(({ needsRead }) => needsRead).map(({ id }) => id);
    const watched = idsToRead.length > 0 ? await findWatchedLocations(pool, feed) : [];
    return {
      toRead: watched.filter(({ id }) => idsToRead.includes(id)),
      storedIds: waiting.filter(({ needsRead }) => !needsRead).map(({ id }) => id),
    };
  }

  /** The fastest plan is due at every turn, and Free at the Pro turn nearest to its own time. */
  function gapSecondsFor(feed, plan) {
    if (!feed.isTurn) return intervals[plan];
    return plan === feed.fastestPlan ? 0 : intervals[plan] - intervals.pro / 2;
  }

  async function checkFeed(feed, force) {
    const startedAt = performance.now();
    const { calendar, persons } = feed;
    const { toRead, storedIds } = await chooseLocations(feed, feed.isTurn || force);
    const locationIds = [...toRead.map(({ id }) => id), ...storedIds];
    if (locationIds.length === 0) return;

    const read =
      toRead.length > 0 ? await sources.read({ calendar, persons, locations: toRead }) : {};
    const readAt = performance.now();
    if (isClosing) {
      // Closing cut the read short, which says nothing of the site. Another process takes over.
      if (feed.isTurn) await handBackTurn(pool, feed.id);
      return;
    }
    if (toRead.length > 0) {
      await applyRead(pool, feed, toRead, read);
      await heedRead({ pool, intervals }, feed, read);
    }

    const alerts = {};
    for (const plan of PLANS) {
      const gapSeconds = force ? 0 : gapSecondsFor(feed, plan);
      alerts[plan] = await matchPlan(pool, feed, plan, { locationIds, gapSeconds, readAt });
      if (alerts[plan] > 0) onAlerts();
    }
    if (feed.isTurn) await skipMissedTurns(pool, feed.id);

    logCheck(log, read, {
      calendar,
      persons,
      alerts,
      readMs: Math.round(readAt - startedAt),
      matchMs: Math.round(performance.now() - readAt),
    });
  }

  async function takeTurn(feedId, force) {
    const feed = await beginCheck(pool, feedId, intervals);
    if (!feed) return;
    // The successor comes first, so that a crash in this check costs no more than this check.
    await queueChecks(pool, [feed.id], feed.secondsToNextTurn);
    if (feed.isTurn) metrics.checkLateness.observe({ site: feed.site }, feed.secondsLate);
    await checkFeed(feed, force);
  }

  return {
    /**
     * Does what is due on a feed: its turn, or else the first checks of new monitors.
     * @param {number} feedId
     * @param {{ force?: boolean }} [options] read it and match both plans, due or not
     * @returns {Promise<boolean>} false if the feed is being checked already
     */
    check(feedId, { force = false } = {}) {
      const check = locks.withFeed(feedId, () => takeTurn(feedId, force));
      running.add(check);
      return check.finally(() => running.delete(check));
    },

    /** Keeps the feeds that are being checked locked. Call it every few seconds. */
    renewLocks: locks.renew,

    async close() {
      isClosing = true;
      await sources.close();
      await Promise.allSettled(running);
      locks.close();
    },
  };
}

/** One line a check: per location, its number of slots or why it could not be read. */
function logCheck(log, read, facts) {
  const outcomes = Object.entries(read);
  const locations = Object.fromEntries(
    outcomes.map(([id, { slots, failure }]) => [id, failure?.message ?? slots.length]),
  );
  const level = outcomes.some(([, { failure }]) => failure) ? 'warn' : 'info';
  log[level]({ ...facts, locations }, 'check');
}
