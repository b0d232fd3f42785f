/** This install: its secret id, and its choice of language. */
import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted, installCreated } from '../actions';

const initialState = {
  /** Null until onboarding is done. Nothing is sent to the server before then. */
  installId: null,
  /** Ids from before Delete all data, kept only until the server has erased them. */
  retiredInstallIds: [],
  /** Null follows the phone. */
  language: null,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
    installErased(state, { payload: installId }) {
      state.retiredInstallIds = state.retiredInstallIds.filter((id) => id !== installId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(installCreated, (state, { payload }) => {
        state.installId = payload.installId;
      })
      .addCase(allDataDeleted, ({ installId, retiredInstallIds }) => ({
        ...initialState,
        retiredInstallIds: retiredInstallIds.concat(installId ?? []),
      })),
});

export const { languageChosen, installErased } = deviceSlice.actions;

export default deviceSlice.reducer;
