import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { MAX_MATCHES, MAX_MONITORS } from '../../../domain/limits';
import { allDataDeleted } from '../../../redux/actions';
import { MIGRATIONS, STATE_VERSION } from '../../../redux/migrations';
import { selectInstallId } from '../../../redux/selectors';
import { monitorDeleted } from '../../../redux/slices/monitorsSlice';
import { changeMonitor, createInstall } from '../../../redux/thunks';
import { DEFAULT_SETTINGS, buildMatch, buildMonitor } from '../fixtures/apiData';
import { startStore, startSyncedStore } from '../support/startStore';

const monitor = buildMonitor();

/** Persists `store`, overwrites the keys in `storedValues`, and starts a new store from storage. */
async function restartStore(store, storedValues = {}) {
  await store.flushStorage();
  await AsyncStorage.multiSet(Object.entries(storedValues));
  return startStore();
}

describe('after a restart, the first sync sends', () => {
  async function syncAfterRestart(action) {
    const { store, server } = await startSyncedStore([monitor]);
    store.dispatch(action);
    const restarted = await restartStore(store);
    await restarted.syncer.sync();
    return server;
  }

  it('a queued edit', async () => {
    const server = await syncAfterRestart(changeMonitor(monitor.id, { dateTo: '2027-05-01' }));
    expect(server.monitors.get(monitor.id).dateTo).toBe('2027-05-01');
  });

  it('a queued deletion', async () => {
    const server = await syncAfterRestart(monitorDeleted(monitor.id));
    expect(server.monitors.size).toBe(0);
  });

  it('a queued Delete all data', async () => {
    const server = await syncAfterRestart(allDataDeleted());
    expect(server.device).toBeNull();
  });
});

it('migrates state from an older version once', async () => {
  const installId = randomUUID();
  const olderState = { secret: `"${installId}"`, _persist: `{"version":${STATE_VERSION - 1}}` };
  await AsyncStorage.setItem('plekje:device', JSON.stringify(olderState));
  const migrateDevice = jest.fn(({ secret, ...state }) => ({ ...state, installId: secret }));
  const replaced = jest.replaceProperty(MIGRATIONS, 'device', { [STATE_VERSION]: migrateDevice });

  const restarted = await restartStore(await startStore());
  replaced.restore();
  expect(selectInstallId(restarted.getState())).toBe(installId);
  expect(migrateDevice).toHaveBeenCalledTimes(1);
});

describe.each([
  ['truncated JSON', '{"byId":"{\\"'],
  ['an invalid record', JSON.stringify({ byId: '{"a":{"matches":[]}}', deletedIds: '[]' })],
])('stored monitors with %s', (_, storedValue) => {
  let restarted;

  beforeEach(async () => {
    const { store } = await startSyncedStore([monitor]);
    restarted = await restartStore(store, { 'plekje:monitors': storedValue });
  });

  it('are reported as unreadable', () => {
    expect(restarted.getSession().storageTrouble).toBe('unreadable');
  });

  it('are recovered from the server', async () => {
    await restarted.syncer.sync();
    expect(restarted.getMonitors()).toMatchObject([{ ...DEFAULT_SETTINGS, id: monitor.id }]);
  });
});

it('queues the monitors under new ids when the installId is unreadable', async () => {
  const { store } = await startSyncedStore([monitor]);
  const restarted = await restartStore(store, { 'plekje:device': '?' });
  restarted.dispatch(createInstall());
  expect(restarted.getMonitors()).toMatchObject([{ ...DEFAULT_SETTINGS, serverRegistered: false }]);
  expect(restarted.getMonitors()[0].id).not.toBe(monitor.id);
});

it('does not treat a slow read as empty storage', async () => {
  const readDelayMs = 20_000;
  const { store } = await startSyncedStore();
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementationOnce(async (key) => {
    await new Promise((resolve) => setTimeout(resolve, readDelayMs));
    return getItem(key);
  });
  const restarted = await restartStore(store);
  await jest.advanceTimersByTimeAsync(readDelayMs);
  expect(selectInstallId(restarted.getState())).toBe(selectInstallId(store.getState()));
});

it('reports a failed write', async () => {
  const { store } = await startSyncedStore([monitor]);
  await store.flushStorage();
  // redux-persist logs any rejection value other than undefined.
  AsyncStorage.setItem.mockRejectedValueOnce(undefined);
  store.dispatch(monitorDeleted(monitor.id));
  await store.flushStorage();
  expect(store.getSession().storageTrouble).toBe('unwritable');
});

it("stores the maximum number of monitors and matches in half of Android's 2 MB limit", async () => {
  const matches = Array.from({ length: MAX_MATCHES }, () => buildMatch());
  const monitors = Array.from({ length: MAX_MONITORS }, () => buildMonitor({ matches }));
  const { store } = await startSyncedStore(monitors);
  const restarted = await restartStore(store);
  expect(restarted.getMonitors()).toHaveLength(MAX_MONITORS);
  expect((await AsyncStorage.getItem('plekje:monitors')).length).toBeLessThan(1_000_000);
});
