/**
 * Runs checks, one at a time per feed, until it is closed.
 *
 * @typedef {object} Parts
 * @property {import('pg').Pool} pool
 * @property {ReturnType<import('../sources/index.js').createSources>} sources
 * @property {import('../db/feeds.js').Intervals} intervals
 * @property {import('../metrics.js').Metrics} metrics
 * @property {import('pino').Logger} log
 * @property {() => void} onAlerts told when alerts have been queued
 */
import { createFeedLocks } from '../db/locks.js';
import { checkFeed } from './checkFeed.js';

/** @param {Parts} parts */
export function createChecker(parts) {
  const locks = createFeedLocks(parts.pool);
  const running = new Set();
  const closing = new AbortController();

  return {
    /**
     * Does what is due on a feed: its turn, or else the first checks of new monitors.
     * @param {number} feedId
     * @param {{ force?: boolean }} [options] read it and match both plans, due or not
     * @returns {Promise<boolean>} false if the feed is being checked already
     */
    check(feedId, { force = false } = {}) {
      const check = locks.withFeed(feedId, () =>
        checkFeed({ ...parts, closing: closing.signal }, feedId, force),
      );
      running.add(check);
      return check.finally(() => running.delete(check));
    },

    /** Keeps the feeds that are being checked locked. Call it every few seconds. */
    renewLocks: locks.renew,

    async close() {
      closing.abort();
      await parts.sources.close();
      await Promise.allSettled(running);
      locks.close();
    },
  };
}
