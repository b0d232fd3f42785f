/** Changes that need a fresh id, the time or the server. */
import { randomUUID } from 'expo-crypto';
import { installCreated } from './actions';
import {
  selectInstallId,
  selectIsOnboarded,
  selectMonitor,
  selectMonitors,
  serverNow,
} from './selectors';
import { monitorSaved } from './slices/monitorsSlice';

const toInstant = (ms) => new Date(ms).toISOString();

export const createInstall = () => (dispatch, getState) => {
  if (selectIsOnboarded(getState())) return;
  const monitorIds = selectMonitors(getState()).map(() => randomUUID());
  dispatch(installCreated({ installId: randomUUID(), monitorIds }));
};

export const createMonitor = (settings) => (dispatch, getState) => {
  const now = toInstant(serverNow(getState()));
  dispatch(
    monitorSaved({ ...settings, id: randomUUID(), active: true, createdAt: now, updatedAt: now }),
  );
};

export const changeMonitor = (id, changes) => (dispatch, getState) => {
  // The server ignores an edit that seems older than its copy, and a phone's clock can go back.
  const previous = Date.parse(selectMonitor(getState(), id).updatedAt);
  const updatedAt = toInstant(Math.max(serverNow(getState()), previous + 1));
  dispatch(monitorSaved({ ...changes, id, updatedAt }));
};

export const sendTestAlert =
  () =>
  (dispatch, getState, { apiFor }) =>
    apiFor(selectInstallId(getState())).sendTestAlert();
