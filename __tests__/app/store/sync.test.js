import { allDataDeleted, entitlementReported } from '../../../redux/actions';
import { selectInstallId, selectPlan, serverNow } from '../../../redux/selectors';
import { monitorDeleted } from '../../../redux/slices/monitorsSlice';
import { changeMonitor, createInstall, createMonitor } from '../../../redux/thunks';
import {
  DEFAULT_SETTINGS,
  PRO_ENTITLEMENT,
  START_TIME_MS,
  buildMonitor,
} from '../fixtures/apiData';
import { buildErrorResponse } from '../support/fakeServer';
import { startStore, startSyncedStore } from '../support/startStore';

const TOKEN_TIMEOUT_MS = 5_000;

const monitor = buildMonitor();

describe('requests', () => {
  it('are sent in the order: device, deletions, pauses, other saves, results', async () => {
    const deleted = buildMonitor();
    const resumed = buildMonitor({ active: false, createdAt: '2027-01-01T00:00:00.000Z' });
    const { store, server } = await startSyncedStore([resumed, monitor, deleted]);
    store.dispatch(changeMonitor(resumed.id, { active: true }));
    store.dispatch(changeMonitor(monitor.id, { active: false }));
    store.dispatch(monitorDeleted(deleted.id));
    await store.syncer.sync();

    expect(server.requests.map(({ line }) => line)).toEqual([
      `PUT /devices/${selectInstallId(store.getState())}`,
      `DELETE /monitors/${deleted.id}`,
      `PUT /monitors/${monitor.id}`,
      `PUT /monitors/${resumed.id}`,
      'GET /monitors',
    ]);
  });

  it('carry the installId as a bearer token', async () => {
    const { store, server } = await startSyncedStore();
    await store.syncer.sync();
    const [{ headers }] = server.getRequests('GET /monitors');
    expect(headers.Authorization).toBe(`Bearer ${selectInstallId(store.getState())}`);
  });

  it('have a timeout of 10 s', async () => {
    const { store, server } = await startSyncedStore();
    await store.syncer.sync();
    expect(server.requests).toMatchObject([{ timeout: 10_000 }, { timeout: 10_000 }]);
  });
});

it('increases updatedAt on every edit, even when the clock moves back', async () => {
  const { store } = await startSyncedStore([monitor]);
  store.dispatch(changeMonitor(monitor.id, { persons: 2 }));
  jest.setSystemTime(START_TIME_MS - 60_000);
  store.dispatch(changeMonitor(monitor.id, { persons: 3 }));
  expect(Date.parse(store.getMonitors()[0].updatedAt)).toBe(START_TIME_MS + 1);
});

describe('the plan', () => {
  let server;

  beforeEach(async () => {
    const context = await startSyncedStore();
    server = context.server;
    context.store.dispatch(entitlementReported(PRO_ENTITLEMENT));
    await context.store.syncer.sync();
    await context.store.flushStorage();
  });

  it('is sent as Billing reported it', () => {
    const planExpiresAt = PRO_ENTITLEMENT.expiresAt;
    expect(server.device).toMatchObject({ plan: 'pro', planExpiresAt, planRenews: true });
  });

  it('is displayed from storage after a restart', async () => {
    const restarted = await startStore();
    expect(selectPlan(restarted.getState())).toBe('pro');
  });

  it('is not sent from storage after a restart', async () => {
    const restarted = await startStore();
    await restarted.syncer.sync();
    const { body } = server.getRequests('PUT /devices').at(-1);
    expect(body).toEqual({ pushToken: 'token', locale: 'en' });
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('Google Play services are missing'))],
  ['times out', () => new Promise(() => {})],
  ['returns an object', async () => ({ data: 'token' })],
])('when getToken() %s', (_, getToken) => {
  let store, server;

  beforeEach(async () => {
    const push = { getToken: async () => 'previous-token' };
    ({ store, server } = await startSyncedStore([], push));
    push.getToken = getToken;
    store.syncer.sync();
    await jest.advanceTimersByTimeAsync(TOKEN_TIMEOUT_MS);
  });

  it("completes the sync without changing the server's token", () => {
    expect(server.getRequests('GET')).toHaveLength(1);
    expect(server.device.pushToken).toBe('previous-token');
  });

  it('sets the notification status to failing', () => {
    expect(store.getSession().notifications).toBe('failing');
  });
});

describe('a refused save', () => {
  let store, server;

  beforeEach(async () => {
    ({ store, server } = await startSyncedStore([monitor]));
    store.dispatch(changeMonitor(monitor.id, { persons: 2 }));
    store.dispatch(createMonitor(DEFAULT_SETTINGS));
    server.respondOnce(`PUT /monitors/${monitor.id}`, buildErrorResponse(403, 'plan_limit'));
    await store.syncer.sync();
  });

  it('keeps the edit and records the error code', () => {
    const expected = { persons: 2, refusal: 'plan_limit', serverRegistered: false };
    expect(store.getMonitors()[0]).toMatchObject(expected);
  });

  it('does not block the next save', () => {
    expect(store.getMonitors()[1]).toMatchObject({ refusal: null, serverRegistered: true });
  });

  it('is not retried', async () => {
    await store.syncer.sync();
    expect(server.getRequests(`PUT /monitors/${monitor.id}`)).toHaveLength(1);
  });

  it('with plan_limit is resent after an upgrade to Pro', async () => {
    store.dispatch(entitlementReported(PRO_ENTITLEMENT));
    await store.syncer.sync();
    expect(server.monitors.get(monitor.id).persons).toBe(2);
  });
});

it('restores a monitor whose deletion is refused, because it still alerts', async () => {
  const { store, server } = await startSyncedStore([monitor]);
  store.dispatch(monitorDeleted(monitor.id));
  server.respondOnce('DELETE', buildErrorResponse(403));
  await store.syncer.sync();
  expect(store.getMonitors()).toMatchObject([{ id: monitor.id }]);
});

describe('a refused Delete all data', () => {
  let store, server;

  beforeEach(async () => {
    ({ store, server } = await startSyncedStore());
    store.dispatch(allDataDeleted());
    store.dispatch(createInstall());
    store.dispatch(createMonitor(DEFAULT_SETTINGS));
    server.respondOnce('DELETE /devices', buildErrorResponse(403));
    await store.syncer.sync();
  });

  it('does not block the new install', () => {
    expect(store.getMonitors()).toMatchObject([{ serverRegistered: true }]);
  });

  it('stays queued for the next sync', async () => {
    await store.syncer.sync();
    expect(server.getRequests('DELETE /devices')).toHaveLength(2);
  });
});

it.each(['PUT /devices', 'DELETE /monitors', 'GET /monitors'])(
  "treats a captive portal's 200 response to %s as a temporary failure",
  async (prefix) => {
    const deleted = buildMonitor();
    const { store, server } = await startSyncedStore([monitor, deleted]);
    store.dispatch(monitorDeleted(deleted.id));
    server.respondOnce(prefix, { status: 200, data: '<html>Log in</html>' });
    await store.syncer.sync();
    expect(store.getSession().connection).toBe('temporary');
    await store.syncer.sync();
    expect(store.getMonitors()).toMatchObject([{ id: monitor.id, serverRegistered: true }]);
  },
);

describe('reconciliation', () => {
  it('registers a monitor again when the server has lost it', async () => {
    const { store, server } = await startSyncedStore([monitor]);
    server.monitors.clear();
    await store.syncer.wake();
    await jest.advanceTimersByTimeAsync(1_000);
    const expected = { ...DEFAULT_SETTINGS, createdAt: monitor.createdAt };
    expect(server.monitors.get(monitor.id)).toMatchObject(expected);
  });

  it('overwrites a server copy with an older updatedAt', async () => {
    const { store, server } = await startSyncedStore([monitor]);
    server.updateMonitor(monitor.id, { persons: 5, updatedAt: '2027-01-01T00:00:00.000Z' });
    await store.syncer.wake();
    await jest.advanceTimersByTimeAsync(1_000);
    expect(server.monitors.get(monitor.id).persons).toBe(1);
  });

  const RUNNING = { active: true, pausedReason: null };
  const LAPSED = { active: false, pausedReason: 'pro_ended' };

  it.each([
    ['pause when Pro ends', RUNNING, LAPSED],
    ['resume when Pro returns', LAPSED, RUNNING],
  ])("accepts the server's %s", async (_, initialState, serverState) => {
    const { store, server } = await startSyncedStore([{ ...monitor, ...initialState }]);
    server.updateMonitor(monitor.id, serverState);
    await store.syncer.sync();
    expect(store.getMonitors()).toMatchObject([{ ...serverState, serverRegistered: true }]);
  });

  it('ignores a server copy whose serviceId is not in the catalogue', async () => {
    const unknown = buildMonitor({ serviceId: 'delft-passport' });
    const { store } = await startSyncedStore([monitor, unknown]);
    expect(store.getMonitors()).toMatchObject([{ id: monitor.id }]);
  });

  it('sets the clock offset from serverTime', async () => {
    const { store, server } = await startSyncedStore();
    server.clockOffsetMs = 3_600_000;
    await store.syncer.sync();
    expect(serverNow(store.getState())).toBe(START_TIME_MS + 3_600_000);
  });
});
