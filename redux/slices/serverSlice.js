/** What the server last said of this install's plan, and of the time. */
import { createSlice } from '@reduxjs/toolkit';
import { INTERVAL_SECONDS } from '../../domain/plans';
import { allDataDeleted, answerReceived } from '../actions';

/** A smaller difference is the network's delay, not the clock. */
const CLOCK_TOLERANCE_MS = 5_000;

const initialState = { plan: 'free', intervalSeconds: INTERVAL_SECONDS.free, clockOffsetMs: 0 };

const serverSlice = createSlice({
  name: 'server',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(answerReceived, (state, { payload }) => {
        state.plan = payload.plan;
        state.intervalSeconds = payload.intervalSeconds;
        const offset = Date.parse(payload.serverTime) - payload.receivedAt;
        if (Math.abs(offset - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
          state.clockOffsetMs = offset;
        }
      })
      .addCase(allDataDeleted, () => initialState),
});

export default serverSlice.reducer;
