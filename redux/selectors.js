/** Every way in which the app reads its state. */
import { createSelector } from '@reduxjs/toolkit';
import { INTERVAL_SECONDS } from '../domain/plans';
import { localeFor } from '../domain/sentences';

export const selectInstallId = (state) => state.device.installId;
export const selectIsOnboarded = (state) => state.device.installId !== null;
export const selectRetiredInstallIds = (state) => state.device.retiredInstallIds;
export const selectLanguage = (state) => state.device.language;

/** @param {{ languageTag: string }[]} phoneLocales the phone's languages, its first choice first */
export const selectLocale = (state, phoneLocales) =>
  selectLanguage(state) ?? localeFor(phoneLocales[0].languageTag);

export const selectConnection = (state) => state.session.connection;

const CONNECTION_ERRORS = {
  unreachable: 'offline',
  temporary: 'serverTrouble',
  refused: 'serverTrouble',
};

/** @returns {'offline' | 'serverTrouble' | undefined} */
export const selectConnectionError = (state) => CONNECTION_ERRORS[selectConnection(state)];

export const selectNotifications = (state) => state.session.notifications;
export const selectStorageTrouble = (state) => state.session.storageTrouble;
export const selectEntitlement = (state) => state.session.entitlement;

/** Billing's word counts until the server has heard it, and the server's after that. */
export const selectPlan = ({ session, server }) =>
  session.isEntitlementSynced ? server.plan : session.entitlement.plan;

/** The pace at which the server was checking when it last answered. */
export const selectServerInterval = (state) => state.server.intervalSeconds;

export function selectPlanInterval(state) {
  const plan = selectPlan(state);
  return plan === state.server.plan ? selectServerInterval(state) : INTERVAL_SECONDS[plan];
}

export const selectClockOffset = (state) => state.server.clockOffsetMs;

/** The server's clock. It reads the phone's, so it is not for `useSelector`: see `useClock`. */
export const serverNow = (state) => Date.now() + selectClockOffset(state);

export const selectMonitor = (state, id) => state.monitors.byId[id];

/** Oldest first. */
export const selectMonitors = createSelector(
  (state) => state.monitors.byId,
  (byId) => Object.values(byId).sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export const selectDeletedIds = (state) => state.monitors.deletedIds;

export const selectUnsentMonitors = (state) =>
  selectMonitors(state).filter(({ serverRegistered, refusal }) => !serverRegistered && !refusal);
