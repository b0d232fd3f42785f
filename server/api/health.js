import { Router } from 'express';
import { countFailingFeeds, findWorstLateness } from '../db/feeds.js';
import { Refusal } from '../refusal.js';

/** With very short intervals, normal job queue latency must not count as a stall. */
const MIN_STALL_SECONDS = 5;

/** One unfinished turn may be in progress, and one more may have been lost to a restart. */
const FAILING_TURN_COUNT = 3;

/** `GET /health` succeeds if the database responds, and checks both start on time and complete. */
export const createHealthRouter = ({ pool, intervals }) =>
  Router().get('/health', async (request, response) => {
    const secondsLate = await findWorstLateness(pool, intervals);
    if (secondsLate > Math.max(2 * intervals.pro, MIN_STALL_SECONDS)) {
      throw new Refusal('unavailable', `Checks have stalled for ${Math.round(secondsLate)} s.`);
    }
    const feedCount = await countFailingFeeds(pool, intervals, FAILING_TURN_COUNT);
    if (feedCount > 0) {
      throw new Refusal(
        'unavailable',
        `Checks of ${feedCount} feed(s) repeatedly fail to complete.`,
      );
    }
    response.json({ status: 'ok' });
  });
