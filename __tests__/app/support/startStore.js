/** Runs the real store, API client and syncer without any screens. */
import createStore from '../../../redux/createStore';
import { selectMonitors } from '../../../redux/selectors';
import createSyncer from '../../../redux/sync/createSyncer';
import { createInstall } from '../../../redux/thunks';
import createApi from '../../../services/api/createApi';
import { API_URL, createFakeServer } from './fakeServer';

/** Creates a store and rehydrates it from AsyncStorage, as an app launch does. */
export async function startStore(push = { getToken: async () => 'token' }) {
  const { store, persistor } = createStore({ apiFor: createApi(API_URL), push });
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...store,
    syncer: createSyncer(store),
    flushStorage: persistor.flush,
    getMonitors: () => selectMonitors(store.getState()),
    getSession: () => store.getState().session,
  };
}

/** Creates an onboarded store that has synced once with a fake server containing `monitors`. */
export async function startSyncedStore(monitors, push) {
  const server = createFakeServer(monitors);
  const store = await startStore(push);
  store.dispatch(createInstall());
  await store.syncer.sync();
  server.requests = [];
  return { store, server };
}
