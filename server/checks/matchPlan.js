import { showsEarliestOnly } from '../../domain/catalogue.js';
import { hushUncoveredSlot } from '../db/alerted.js';
import { advanceCursors } from '../db/cursors.js';
import { lockCalendar } from '../db/locks.js';
import { matchSlots } from '../db/matches.js';
import { transaction } from '../db/pool.js';
import { hasNewWatches } from '../db/watches.js';

/**
 * Checks one plan's monitors against a feed's stored slots. Their matches, their alerts and the
 * cursor that passes those slots commit together, so a crash loses and repeats nothing.
 * @param {import('../db/feeds.js').Feed} feed
 * @param {'pro' | 'free'} plan
 * @param {object} check
 * @param {string[]} check.locationIds those that were tried just now, or lately enough
 * @param {number} check.gapSeconds how old the plan's last check must be for it to be due again
 * @param {number} check.readAt `performance.now()` at the site's reply
 * @returns {Promise<number>} how many alerts it queued
 */
export const matchPlan = (pool, feed, plan, { locationIds, gapSeconds, readAt }) =>
  transaction(pool, async (db) => {
    await lockCalendar(db, feed.calendar);
    const changes = await advanceCursors(db, feed, plan, locationIds, gapSeconds);
    if (changes.length === 0 && !(await hasNewWatches(db, feed, plan))) return 0;

    if (showsEarliestOnly(feed.site)) {
      for (const change of changes) await hushUncoveredSlot(db, feed, plan, change);
    }
    const secondsSinceRead = (performance.now() - readAt) / 1000;
    return matchSlots(db, feed, plan, { locationIds, changes, secondsSinceRead });
  });
