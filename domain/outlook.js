/** What the phone can honestly say of a monitor, given what the server last told it. */
import { showsEarliestOnly } from './catalogue.js';
import { isCheckDelayed, isRunning, statusOf } from './status.js';

/** How long the first check after a save, resume or upgrade may take before it counts as late. */
export const FIRST_CHECK_MS = 60_000;

/** Whether the monitor runs on the server too. An unsynced edit does not extend `watchedUntil`. */
export const isWatched = (monitor, today) =>
  isRunning(monitor, today) && monitor.watchedUntil !== null && monitor.watchedUntil >= today;

/** The status, or `notWatching` for a running monitor that the server does not run. */
export const getDisplayStatus = (monitor, today) =>
  isRunning(monitor, today) && !isWatched(monitor, today)
    ? 'notWatching'
    : statusOf(monitor, today);

const STANDINGS_BY_URGENCY = ['found', 'notWatching', 'searching', 'paused', 'expired'];

/** Those with something to book first, and within a standing the newest first. */
export function sortByUrgency(monitors, today) {
  const rank = (monitor) => STANDINGS_BY_URGENCY.indexOf(getDisplayStatus(monitor, today));
  return [...monitors].sort(
    (a, b) => rank(a) - rank(b) || Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

/**
 * `isStale` means that there is no check from the last three intervals. `isDelayed` means that, in
 * addition, the server should have made one.
 * @returns {{ checkedMinutesAgo: number | null, isStale: boolean, isDelayed: boolean }}
 */
export function getHeartbeat(monitor, { now, today, intervalSeconds }) {
  const { lastCheckedAt, awaitsCheckSince } = monitor;
  const isStarting = awaitsCheckSince !== null && now - awaitsCheckSince < FIRST_CHECK_MS;
  const isStale = lastCheckedAt === null || isCheckDelayed(lastCheckedAt, intervalSeconds, now);
  const isDelayed = isStale && isWatched(monitor, today) && !isStarting;
  if (lastCheckedAt === null) return { checkedMinutesAgo: null, isStale, isDelayed };
  const checkedMinutesAgo = Math.max(0, Math.floor((now - Date.parse(lastCheckedAt)) / 60_000));
  return { checkedMinutesAgo, isStale, isDelayed };
}

/** The names of what there is to tell about a monitor besides its standing, gravest first. */
export function notesOf(monitor, today) {
  const { authority, dateFrom, nearestOutsideDate, refusal } = monitor;
  const standing = getDisplayStatus(monitor, today);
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
