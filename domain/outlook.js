/** What the phone can honestly say of a monitor, given what the server last told it. */
import { showsEarliestOnly } from './catalogue.js';
import { isCheckDelayed, isRunning, statusOf } from './status.js';

/** How long the first check after a save, resume or upgrade may take before it counts as late. */
export const FIRST_CHECK_MS = 60_000;

export const isWatched = (monitor, today) => monitor.runsOnServer && isRunning(monitor, today);

/** The status, or `notWatching` for a monitor that should run and that the server does not run. */
export const standingOf = (monitor, today) =>
  isRunning(monitor, today) && !monitor.runsOnServer ? 'notWatching' : statusOf(monitor, today);

const STANDINGS_BY_URGENCY = ['found', 'notWatching', 'searching', 'paused', 'expired'];

/** Those with something to book first, and within a standing the newest first. */
export function sortByUrgency(monitors, today) {
  const rank = (monitor) => STANDINGS_BY_URGENCY.indexOf(standingOf(monitor, today));
  return [...monitors].sort(
    (a, b) => rank(a) - rank(b) || Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

/** @returns {{ checkedMinutesAgo: number | null, isDelayed: boolean }} */
export function heartbeatOf(monitor, { now, today, intervalSeconds }) {
  const { lastCheckedAt, awaitsCheckSince } = monitor;
  const isStarting = awaitsCheckSince !== null && now - awaitsCheckSince < FIRST_CHECK_MS;
  const isOwed = isWatched(monitor, today) && !isStarting;
  if (lastCheckedAt === null) return { checkedMinutesAgo: null, isDelayed: isOwed };
  return {
    checkedMinutesAgo: Math.max(0, Math.floor((now - Date.parse(lastCheckedAt)) / 60_000)),
    isDelayed: isOwed && isCheckDelayed(lastCheckedAt, intervalSeconds, now),
  };
}

/** The names of what there is to tell about a monitor besides its standing, gravest first. */
export function notesOf(monitor, today) {
  const { authority, dateFrom, nearestOutsideDate, refusal } = monitor;
  const standing = standingOf(monitor, today);
  const hasNearest = standing === 'searching' && nearestOutsideDate !== null;
  const hasOthers = standing === 'searching' && monitor.otherSlotCount > 0;
  // An earliest slot that the monitor cannot use hides every later one that it could.
  const hidesDates = showsEarliestOnly(authority) && hasNearest && nearestOutsideDate < dateFrom;
  const hidesTimes = showsEarliestOnly(authority) && hasOthers;

  const applies = {
    refused: refusal !== null,
    unsynced: refusal === null && !monitor.serverRegistered && standing !== 'notWatching',
    proEnded: standing === 'paused' && monitor.pausedReason === 'pro_ended',
    degraded: isWatched(monitor, today) && monitor.degradedLocationIds.length > 0,
    hiddenDates: hidesDates,
    hiddenTimes: hidesTimes,
    nearest: hasNearest,
    otherTimes: hasOthers && !hidesTimes,
  };
  return Object.keys(applies).filter((name) => applies[name]);
}
