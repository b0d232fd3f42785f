/** Actions that are dispatched while a request is in flight. */
import { allDataDeleted, entitlementReported } from '../../../redux/actions';
import { selectInstallId, selectPlan } from '../../../redux/selectors';
import { monitorDeleted } from '../../../redux/slices/monitorsSlice';
import { changeMonitor, createInstall, createMonitor } from '../../../redux/thunks';
import { DEFAULT_SETTINGS, PRO_ENTITLEMENT, buildMonitor } from '../fixtures/apiData';
import { startSyncedStore } from '../support/startStore';

const monitor = buildMonitor();

describe.each(['PUT /devices', 'PUT /monitors', 'GET /monitors'])('during %s', (prefix) => {
  let store, server;

  beforeEach(async () => {
    ({ store, server } = await startSyncedStore([monitor]));
    store.dispatch(changeMonitor(monitor.id, { persons: 2 }));
  });

  /** Runs one sync, and dispatches `actions` between the request and its response. */
  async function dispatchDuringRequest(...actions) {
    const releaseResponse = server.deferNextResponse(prefix);
    const pendingSync = store.syncer.sync();
    await jest.advanceTimersByTimeAsync(0);
    actions.forEach((action) => store.dispatch(action));
    releaseResponse();
    await pendingSync;
  }

  it('an edit is not overwritten by the response', async () => {
    await dispatchDuringRequest(changeMonitor(monitor.id, { persons: 3 }));
    expect(store.getMonitors()[0].persons).toBe(3);
    await store.syncer.sync();
    expect(server.monitors.get(monitor.id).persons).toBe(3);
  });

  it('a new monitor is not dropped by the response', async () => {
    await dispatchDuringRequest(createMonitor(DEFAULT_SETTINGS));
    await store.syncer.sync();
    expect(server.monitors.size).toBe(2);
  });

  it('a deletion is not reverted by the response', async () => {
    await dispatchDuringRequest(monitorDeleted(monitor.id));
    expect(store.getMonitors()).toEqual([]);
    await store.syncer.sync();
    expect(server.monitors.size).toBe(0);
  });

  it('a purchase is not reverted by the response', async () => {
    await dispatchDuringRequest(entitlementReported(PRO_ENTITLEMENT));
    expect(selectPlan(store.getState())).toBe('pro');
  });

  it('Delete all data is not reverted by the response', async () => {
    await dispatchDuringRequest(allDataDeleted());
    expect(store.getMonitors()).toEqual([]);
  });

  it('Delete all data erases the installId after the last request that used it', async () => {
    const oldInstallId = selectInstallId(store.getState());
    await dispatchDuringRequest(allDataDeleted());
    await store.syncer.sync();
    expect(server.requests.at(-1).line).toBe(`DELETE /devices/${oldInstallId}`);
    expect(JSON.stringify(store.getState())).not.toContain(oldInstallId);
  });

  it('a monitor created after Delete all data is sent only with the new installId', async () => {
    await dispatchDuringRequest(allDataDeleted(), createInstall(), createMonitor(DEFAULT_SETTINGS));
    await store.syncer.sync();
    const requests = server.getRequests(`PUT /monitors/${store.getMonitors()[0].id}`);
    expect(requests.map(({ headers }) => headers.Authorization)).toEqual([
      `Bearer ${selectInstallId(store.getState())}`,
    ]);
  });
});
