/**
 * A monitor as the phone keeps it, and how the server's copy is folded into it. The phone owns the
 * settings; the server owns the results and a pause by lapse.
 */
import { haveSameSettings, settingsOf } from '../../domain/draft';

/** The initial values of the results that are valid for one set of settings only. */
export const EMPTY_RESULTS = {
  nearestOutsideDate: null,
  otherSlotCount: 0,
  degradedLocationIds: [],
  matches: [],
};

/** The sync state and results of a monitor that the server does not have. */
export const UNREGISTERED = {
  /** Whether the server has the current settings. */
  serverRegistered: false,
  /** The `dateTo` of the server's copy while that copy is running; otherwise null. */
  watchedUntil: null,
  /** The server's error code, if it refused the current settings. */
  refusal: null,
  /** The server's time, in ms, since which a first check is due. */
  awaitsCheckSince: null,
  pausedReason: null,
  lastCheckedAt: null,
  ...EMPTY_RESULTS,
};

/** Leaves equal values untouched, so that the monitor keeps its identity and its card is not redrawn. */
function assignChanged(monitor, values) {
  for (const [field, value] of Object.entries(values)) {
    if (JSON.stringify(monitor[field]) !== JSON.stringify(value)) monitor[field] = value;
  }
}

export function takeSettings(monitor, copy) {
  const { active, pausedReason, createdAt, updatedAt } = copy;
  assignChanged(monitor, {
    ...settingsOf(copy),
    active,
    pausedReason,
    createdAt,
    updatedAt,
    serverRegistered: true,
  });
}

export const getWatchedUntil = ({ status, dateTo }) =>
  status === 'searching' || status === 'found' ? dateTo : null;

const pickResults = ({ nearestOutsideDate, otherSlotCount, degradedLocationIds, matches }) => ({
  nearestOutsideDate,
  otherSlotCount,
  degradedLocationIds,
  // Only the displayed fields: Android cannot read a stored value larger than 2 MB.
  matches: matches.map(({ id, locationId, slotStart, open }) => ({
    id,
    locationId,
    slotStart,
    open,
  })),
});

/**
 * Copies the results from the server's `copy` to `monitor`, unless they are for other settings.
 * @param {object} monitor
 * @param {object} copy
 * @param {{ now: number, expectsFirstCheck: boolean }} options `expectsFirstCheck` is true after a
 *   save or an upgrade, when the server schedules an immediate check
 */
export function applyResults(monitor, copy, { now, expectsFirstCheck }) {
  const { lastCheckedAt } = copy;
  const watchedUntil = getWatchedUntil(copy);
  const isRunningOnServer = watchedUntil !== null;

  if (isRunningOnServer && (expectsFirstCheck || monitor.watchedUntil === null)) {
    monitor.awaitsCheckSince = now;
  } else if (!isRunningOnServer || lastCheckedAt !== monitor.lastCheckedAt) {
    monitor.awaitsCheckSince = null;
  }

  const results = haveSameSettings(monitor, copy) ? pickResults(copy) : EMPTY_RESULTS;
  assignChanged(monitor, { watchedUntil, lastCheckedAt, ...results });
}
