/** What holds only while the app runs, and is never stored. */
import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { allDataDeleted, answerReceived, entitlementReported } from '../actions';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'connecting' | 'online' | import('../../services/api/ApiFailure').default['kind']} */
    connection: 'connecting',
    /** @type {'unknown' | 'allowed' | 'denied' | 'failing' | 'unavailable'} */
    notifications: 'unknown',
    /** @type {null | 'unreadable' | 'unwritable'} */
    storageTrouble: null,
    entitlement: null,
    isEntitlementSynced: true,
  },
  reducers: {
    connectionChanged(state, { payload }) {
      state.connection = payload;
    },
    notificationsChanged(state, { payload }) {
      state.notifications = payload;
    },
    storageTroubleChanged(state, { payload }) {
      state.storageTrouble = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(entitlementReported, (state, { payload: { plan, expiresAt, renews } }) => {
        state.entitlement = { plan, expiresAt, renews };
        state.isEntitlementSynced = false;
      })
      .addCase(answerReceived, (state, { payload }) => {
        state.connection = 'online';
        state.isEntitlementSynced = shallowEqual(state.entitlement, payload.entitlement);
      })
      .addCase(allDataDeleted, (state) => {
        state.isEntitlementSynced = state.entitlement === null;
      }),
});

export const { connectionChanged, notificationsChanged, storageTroubleChanged } =
  sessionSlice.actions;

export default sessionSlice.reducer;
