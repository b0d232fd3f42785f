/** The monitors, and the deletions that the server has yet to hear of. */
import { createSlice } from '@reduxjs/toolkit';
import { haveSameSettings } from '../../domain/draft';
import { monitorSchema } from '../../domain/schemas';
import { allDataDeleted, answerReceived, entitlementReported, installCreated } from '../actions';
import {
  EMPTY_RESULTS,
  UNREGISTERED,
  applyResults,
  getWatchedUntil,
  takeSettings,
} from './monitorRecord';

const initialState = { byId: {}, deletedIds: [] };

/** Imports a monitor that only the server has, which would otherwise alert without being listed. */
function importMonitor(state, copy) {
  if (state.deletedIds.includes(copy.id) || !monitorSchema.isValidSync(copy)) return;
  state.byId[copy.id] = { id: copy.id, ...UNREGISTERED, watchedUntil: getWatchedUntil(copy) };
  takeSettings(state.byId[copy.id], copy);
}

/** Merges the server's `copy` into `monitor`. `copy` is undefined when the server has none. */
function reconcileMonitor(monitor, copy, resultOptions) {
  if (!copy) {
    if (monitor.serverRegistered || monitor.watchedUntil) Object.assign(monitor, UNREGISTERED);
    return;
  }
  // An older copy comes from a server that was restored from a backup.
  if (Date.parse(copy.updatedAt) < Date.parse(monitor.updatedAt)) monitor.serverRegistered = false;
  if (monitor.serverRegistered) takeSettings(monitor, copy);
  applyResults(monitor, copy, resultOptions);
}

function dropDeletion(state, { payload }) {
  state.deletedIds = state.deletedIds.filter((id) => id !== payload.id);
}

const monitorsSlice = createSlice({
  name: 'monitors',
  initialState,
  reducers: {
    monitorSaved(state, { payload: changes }) {
      state.byId[changes.id] ??= { ...UNREGISTERED };
      const monitor = state.byId[changes.id];
      const keepsSettings = haveSameSettings(monitor, { ...monitor, ...changes });
      if (!keepsSettings) Object.assign(monitor, EMPTY_RESULTS);
      Object.assign(monitor, changes, { serverRegistered: false, refusal: null });
      if (monitor.active) monitor.pausedReason = null;
    },
    monitorDeleted(state, { payload: id }) {
      delete state.byId[id];
      state.deletedIds.push(id);
    },
    deletionSent: dropDeletion,
    // The server still runs the monitor, so the next answer brings it back into view.
    deletionRefused: dropDeletion,
    // `sentAt` is the `updatedAt` that was sent. Where it differs, the monitor was edited meanwhile.
    saveAccepted(state, { payload: { copy, sentAt, now } }) {
      const monitor = state.byId[copy.id];
      if (!monitor) return;
      if (monitor.updatedAt === sentAt) takeSettings(monitor, copy);
      applyResults(monitor, copy, { now, expectsFirstCheck: true });
    },
    saveRefused(state, { payload: { id, sentAt, code } }) {
      if (state.byId[id]?.updatedAt === sentAt) state.byId[id].refusal = code;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(answerReceived, (state, { payload: { monitors, serverTime, isFaster } }) => {
        const copies = new Map(monitors.map((copy) => [copy.id, copy]));
        const resultOptions = { now: Date.parse(serverTime), expectsFirstCheck: isFaster };
        monitors.filter(({ id }) => !state.byId[id]).forEach((copy) => importMonitor(state, copy));
        for (const monitor of Object.values(state.byId)) {
          reconcileMonitor(monitor, copies.get(monitor.id), resultOptions);
        }
      })
      .addCase(entitlementReported, (state, { payload: { plan } }) => {
        if (plan !== 'pro') return;
        for (const monitor of Object.values(state.byId)) {
          if (monitor.refusal === 'plan_limit') monitor.refusal = null;
        }
      })
      // Monitors can outlive an unreadable installId, and the server keeps their ids for that install.
      .addCase(installCreated, (state, { payload: { monitorIds } }) => {
        const leftovers = Object.values(state.byId);
        state.byId = Object.fromEntries(
          monitorIds.map((id, index) => [id, { ...leftovers[index], ...UNREGISTERED, id }]),
        );
      })
      .addCase(allDataDeleted, () => initialState),
});

export const {
  monitorSaved,
  monitorDeleted,
  deletionSent,
  deletionRefused,
  saveAccepted,
  saveRefused,
} = monitorsSlice.actions;

export default monitorsSlice.reducer;
