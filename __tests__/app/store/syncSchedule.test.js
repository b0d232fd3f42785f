/** When syncs start, measured on fake timers. */
import { createMonitor } from '../../../redux/thunks';
import { DEFAULT_SETTINGS, START_TIME_MS } from '../fixtures/apiData';
import { buildErrorResponse } from '../support/fakeServer';
import { startSyncedStore } from '../support/startStore';

let store, server;

beforeEach(async () => {
  ({ store, server } = await startSyncedStore());
});

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** The start of each sync, in seconds since the start of the test. */
const getSyncTimes = () =>
  server.getRequests('PUT /devices').map(({ receivedAt }) => (receivedAt - START_TIME_MS) / 1000);

it('syncs every 30 s in the foreground', async () => {
  store.syncer.wake();
  await advanceSeconds(70);
  expect(getSyncTimes()).toEqual([0, 30, 60]);
});

it('does not sync in the background', async () => {
  await store.syncer.wake();
  store.syncer.sleep();
  await advanceSeconds(600);
  expect(getSyncTimes()).toEqual([0]);
});

it('coalesces the calls made during a sync into one later sync', async () => {
  const releaseResponse = server.deferNextResponse('GET');
  const pendingSyncs = [store.syncer.sync(), store.syncer.sync(), store.syncer.sync()];
  await advanceSeconds(1);
  releaseResponse();
  await Promise.all(pendingSyncs);
  expect(getSyncTimes()).toEqual([0, 1]);
});

it('retries a 5xx with exponential backoff, capped at 30 s', async () => {
  for (let count = 0; count < 7; count += 1) {
    server.respondOnce('GET', buildErrorResponse(503, 'unavailable'));
  }
  store.syncer.wake();
  await advanceSeconds(100);
  expect(getSyncTimes()).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('returns to the normal interval after a successful retry', async () => {
  server.respondOnce('GET', buildErrorResponse(503, 'unavailable'));
  store.syncer.wake();
  await advanceSeconds(40);
  expect(getSyncTimes()).toEqual([0, 1, 31]);
});

it('does not retry a 4xx before the normal interval', async () => {
  server.respondOnce('PUT /devices', buildErrorResponse(400, 'invalid'));
  store.syncer.wake();
  await advanceSeconds(40);
  expect(getSyncTimes()).toEqual([0, 30]);
});

describe('after a save', () => {
  beforeEach(() => {
    store.dispatch(createMonitor(DEFAULT_SETTINGS));
  });

  it.each([
    {
      delaySeconds: 45,
      response: buildErrorResponse(429, 'rate_limited', { 'retry-after': '45' }),
    },
    { delaySeconds: 1, response: buildErrorResponse(401, 'unknown_device') },
  ])('retries a $response.status after $delaySeconds s', async ({ delaySeconds, response }) => {
    server.respondOnce('PUT /monitors', response);
    store.syncer.wake();
    await advanceSeconds(delaySeconds);
    expect(getSyncTimes()).toEqual([0, delaySeconds]);
    expect(store.getMonitors()).toMatchObject([{ serverRegistered: true, refusal: null }]);
  });

  it('polls every second until the first check completes', async () => {
    store.syncer.wake();
    await advanceSeconds(2);
    server.updateMonitor(store.getMonitors()[0].id, { lastCheckedAt: new Date().toISOString() });
    await advanceSeconds(40);
    expect(getSyncTimes()).toEqual([0, 1, 2, 3, 33]);
  });

  it('slows to the normal interval when the first check never completes', async () => {
    store.syncer.wake();
    await advanceSeconds(180);
    const [previousTime, lastTime] = getSyncTimes().slice(-2);
    expect(lastTime - previousTime).toBeCloseTo(30);
  });
});
