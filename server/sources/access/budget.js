/** One site's request budget. Every request and visit waits for its turn here. */
import PQueue from 'p-queue';
import { Refusal, tooSlow } from './replies.js';

const MINUTE_MS = 60_000;

/** Enough for a check of every IND desk to leave in one go. */
const SMALLEST_BURST = 8;

const MOST_SLICES = 12;

/**
 * Deals a minute's turns out in slices, so that a feed with many requests cannot spend them all in
 * the first seconds and leave the others to wait out the minute.
 * @param {number} turnsPerMinute under 1 when a visit costs more than the whole budget
 * @returns {{ intervalCap: number, interval: number }} so many turns in any so many milliseconds
 */
function paceOf(turnsPerMinute) {
  if (turnsPerMinute < 1) return { intervalCap: 1, interval: MINUTE_MS / turnsPerMinute };
  const slices = Math.min(Math.floor(turnsPerMinute / SMALLEST_BURST) || 1, MOST_SLICES);
  return {
    intervalCap: Math.floor(turnsPerMinute / slices),
    interval: Math.ceil(MINUTE_MS / slices),
  };
}

/**
 * Turns are first come, first served, so no feed starves.
 * @param {object} options
 * @param {string} options.site
 * @param {import('../contract.js').Gate} options.gate
 * @param {number} options.turnsPerMinute
 * @param {number} options.atOnce
 * @param {number} options.deadlineMs counted from when the turn starts
 * @param {AbortSignal} options.closing ends waiting and running turns
 * @returns {<Result>(work: (signal: AbortSignal) => Promise<Result>) => Promise<Result>} takes a
 *   turn. The work must reject with the signal's reason when that aborts
 */
export function createBudget({ site, gate, turnsPerMinute, atOnce, deadlineMs, closing }) {
  // `strict` makes the window slide. A fixed one lets two bursts meet at its edge.
  const queue = new PQueue({ concurrency: atOnce, strict: true, ...paceOf(turnsPerMinute) });
  const refusals = new PQueue({ concurrency: 1 });

  async function withDeadline(work) {
    closing.throwIfAborted();
    const turn = new AbortController();
    const timer = setTimeout(() => turn.abort(tooSlow(deadlineMs)), deadlineMs);
    const stop = () => turn.abort(closing.reason);
    closing.addEventListener('abort', stop);
    try {
      return await work(turn.signal);
    } finally {
      clearTimeout(timer);
      closing.removeEventListener('abort', stop);
    }
  }

  async function run(work) {
    // The gate must have heard of every refusal before it is asked again.
    await refusals.onIdle();
    await gate.enter(site);
    try {
      return await withDeadline(work);
    } catch (error) {
      if (error instanceof Refusal) {
        await refusals.add(() => gate.refused(site, error.retryAfterSeconds));
      }
      throw error;
    }
  }

  return (work) => queue.add(() => run(work), { signal: closing });
}
