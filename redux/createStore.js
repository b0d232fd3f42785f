/** Makes the store. Its thunks reach the server and the push channel that are handed in here. */
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import device from './slices/deviceSlice';
import monitors from './slices/monitorsSlice';
import server from './slices/serverSlice';
import session, { storageTroubleChanged } from './slices/sessionSlice';
import { stored } from './storage';

/**
 * @param {object} services
 * @param {ReturnType<typeof import('../services/api/createApi').default>} services.apiFor
 * @param {import('../services/push').PushChannel} [services.push]
 */
export default function createStore(services) {
  function onTrouble(trouble) {
    store.dispatch(storageTroubleChanged(trouble));
  }

  const store = configureStore({
    reducer: {
      device: stored('device', device, onTrouble),
      monitors: stored('monitors', monitors, onTrouble),
      server: stored('server', server, onTrouble),
      session,
    },
    middleware: (getDefault) =>
      getDefault({
        thunk: { extraArgument: services },
        // Both walk the whole state on every action, which is slow with 200 monitors.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });

  return { store, persistor: persistStore(store) };
}
