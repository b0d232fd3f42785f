/**
 * A monitor as the phone keeps it, and how the server's copy is folded into it. The phone owns the
 * settings; the server owns the results and a pause by lapse.
 */
import { settingsOf } from '../../domain/draft';

/** What is known of a monitor that the server does not have. */
export const UNREGISTERED = {
  /** Whether the server has these very settings. */
  serverRegistered: false,
  /** Whether the server last said that it is checking this monitor. */
  runsOnServer: false,
  /** The server's error code, if it refused these settings. */
  refusal: null,
  /** The server's time, in ms, since which a first check is due. */
  awaitsCheckSince: null,
  pausedReason: null,
  lastCheckedAt: null,
  nearestOutsideDate: null,
  otherSlotCount: 0,
  degradedLocationIds: [],
  matches: [],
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

/** `restarts` says that the server has just promised a running monitor a fresh check. */
export function takeResults(monitor, copy, { now, restarts }) {
  const { status, lastCheckedAt, nearestOutsideDate, otherSlotCount, degradedLocationIds } = copy;
  const runsOnServer = status === 'searching' || status === 'found';

  if (runsOnServer && (restarts || !monitor.runsOnServer)) monitor.awaitsCheckSince = now;
  else if (!runsOnServer || lastCheckedAt !== monitor.lastCheckedAt)
    monitor.awaitsCheckSince = null;

  assignChanged(monitor, {
    runsOnServer,
    lastCheckedAt,
    nearestOutsideDate,
    otherSlotCount,
    degradedLocationIds,
    // Only what is shown: Android cannot read back a stored value of more than 2 MB.
    matches: copy.matches.map(({ id, locationId, slotStart, open }) => ({
      id,
      locationId,
      slotStart,
      open,
    })),
  });
}
