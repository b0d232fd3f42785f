import { setMaxListeners } from 'node:events';
import { jest } from '@jest/globals';
import { createBudget } from '../../../server/sources/access/budget.js';
import { Refusal, parseRetryAfter } from '../../../server/sources/access/replies.js';
import { createOneRunGate } from '../../../server/sources/check/gate.js';

const MINUTE_MS = 60_000;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
const waitForAbort = (signal) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
const runConcurrently = (count, callback) =>
  Promise.allSettled(Array.from({ length: count }, (_, index) => callback(index)));

let abortController;

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['queueMicrotask'] });
  abortController = new AbortController();
  setMaxListeners(Infinity, abortController.signal);
});

afterEach(() => {
  abortController.abort();
  jest.useRealTimers();
});

const createTestBudget = (overrides) =>
  createBudget({
    site: 'IND',
    gate: createOneRunGate(),
    turnsPerMinute: 240,
    atOnce: 4,
    deadlineMs: 10_000,
    closing: abortController.signal,
    ...overrides,
  });

async function collectStartTimes({ turnsPerMinute, taskCount, durationMs }) {
  const runTask = createTestBudget({ turnsPerMinute });
  const startTimes = [];
  runConcurrently(taskCount, () => runTask(async () => startTimes.push(Date.now())));
  await jest.advanceTimersByTimeAsync(durationMs);
  return startTimes;
}

describe.each([1, 1.5, 7, 17, 24, 59, 100, 240])('a budget of %d per minute', (turnsPerMinute) => {
  const scenario = { turnsPerMinute, taskCount: turnsPerMinute * 4, durationMs: 3 * MINUTE_MS - 1 };

  it('is not exceeded in any 60-second window', async () => {
    const startTimes = await collectStartTimes(scenario);

    const countInWindow = (windowStart) =>
      startTimes.filter((time) => time >= windowStart && time < windowStart + MINUTE_MS).length;
    expect(Math.max(...startTimes.map(countInWindow))).toBeLessThanOrEqual(turnsPerMinute);
  });

  it('is at least 90% used when tasks are waiting', async () => {
    const startTimes = await collectStartTimes(scenario);

    expect(startTimes.length).toBeGreaterThanOrEqual(Math.floor(turnsPerMinute) * 3 * 0.9);
  });
});

it('spaces tasks evenly on a budget below one per minute', async () => {
  const scenario = { turnsPerMinute: 0.1, taskCount: 5, durationMs: 25 * MINUTE_MS };

  expect(await collectStartTimes(scenario)).toEqual([0, 10 * MINUTE_MS, 20 * MINUTE_MS]);
});

it.each([8, 30, 240])('allows a burst of 8 on a budget of %d', async (turnsPerMinute) => {
  expect(await collectStartTimes({ turnsPerMinute, taskCount: 8, durationMs: 0 })).toHaveLength(8);
});

it('runs at most 4 tasks concurrently, in FIFO order', async () => {
  const runTask = createTestBudget();
  const startTimesByIndex = [];
  runConcurrently(6, (index) =>
    runTask(() => {
      startTimesByIndex[index] = Date.now();
      return sleep(100);
    }),
  );

  await jest.advanceTimersByTimeAsync(200);

  expect(startTimesByIndex).toEqual([0, 0, 0, 0, 100, 100]);
});

it('gives equal shares to feeds that together exceed the budget', async () => {
  const runTask = createTestBudget({ turnsPerMinute: 2 });
  const requestCounts = [0, 0, 0, 0, 0];
  runConcurrently(requestCounts.length, async (feedIndex) => {
    for (;;) {
      await runTask(async () => {});
      requestCounts[feedIndex] += 1;
    }
  });

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS - 1);

  expect(requestCounts).toEqual([4, 4, 4, 4, 4]);
});

it('starts the timeout when a task leaves the queue', async () => {
  const runTask = createTestBudget({ turnsPerMinute: 1 });
  const timeoutTimes = [];
  runConcurrently(2, () => runTask(waitForAbort).catch(() => timeoutTimes.push(Date.now())));

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(timeoutTimes).toEqual([10_000, 70_000]);
});

it('starts no task while the gate is still recording a refusal', async () => {
  const gate = createOneRunGate();
  const slowGate = { ...gate, refused: (site) => sleep(500).then(() => gate.refused(site)) };
  const runTask = createTestBudget({ gate: slowGate });
  const secondTask = jest.fn();

  const results = Promise.allSettled([
    runTask(() => Promise.reject(new Refusal(429, null))),
    sleep(100).then(() => runTask(secondTask)),
  ]);
  await jest.advanceTimersByTimeAsync(1000);

  expect((await results).map(({ reason }) => reason?.kind)).toEqual(['refused', 'paused']);
  expect(secondTask).not.toHaveBeenCalled();
});

it.each([
  ['120', 120],
  ['Thu, 07 Jan 2027 12:01:30 GMT', 90],
  ['Thu, 07 Jan 2027 11:00:00 GMT', null],
  ['-5', null],
  ['soon', null],
  [undefined, null],
])('parses Retry-After %j as %s seconds', (header, expectedSeconds) => {
  expect(parseRetryAfter(header, Date.parse('2027-01-07T12:00:00Z'))).toBe(expectedSeconds);
});
