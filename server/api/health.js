import { Router } from 'express';
import { findWorstLateness } from '../db/feeds.js';
import { Refusal } from '../refusal.js';

/** With very short intervals, the ordinary wait for a worker must not count as a stall. */
const LEAST_STALL_SECONDS = 5;

/** Healthy means that the database answers and that no feed has missed two Pro intervals. */
export const healthRoutes = ({ pool, intervals }) =>
  Router().get('/health', async (request, response) => {
    const secondsLate = await findWorstLateness(pool, intervals);
    if (secondsLate > Math.max(2 * intervals.pro, LEAST_STALL_SECONDS)) {
      throw new Refusal('unavailable', `Checks have stalled for ${Math.round(secondsLate)} s.`);
    }
    response.json({ status: 'ok' });
  });
