/** The availability of a monitor's matches, and which one is displayed first. */
import { isWatched } from './outlook.js';

const hasStarted = ({ slotStart }, now) => Date.parse(slotStart) <= now;

/**
 * Sets `open` to false on matches whose `slotStart` has passed since the last sync. Returns the same
 * object when there are none, so that its card is not rerendered.
 */
export function closePastMatches(monitor, now) {
  const needsClosing = (match) => match.open && hasStarted(match, now);
  if (!monitor.matches.some(needsClosing)) return monitor;
  const matches = monitor.matches.map((match) =>
    needsClosing(match) ? { ...match, open: false } : match,
  );
  return { ...monitor, matches };
}

/** A match is confirmed only by a recent check that could read its location. */
export const isConfirmedOpen = (match, monitor, { today, isStale }) =>
  match.open === true &&
  !isStale &&
  isWatched(monitor, today) &&
  !monitor.degradedLocationIds.includes(match.locationId);

/** A watched monitor's earliest confirmed match, or else its earliest match last seen open. */
export function findEarliestMatch(monitor, context) {
  if (!isWatched(monitor, context.today)) return undefined;
  return (
    monitor.matches.find((match) => isConfirmedOpen(match, monitor, context)) ??
    monitor.matches.find((match) => match.open)
  );
}

/** @returns {'open' | 'gone' | 'unchecked'} */
function getAvailability(match, monitor, context) {
  if (match.open === false || hasStarted(match, context.now)) return 'gone';
  return isConfirmedOpen(match, monitor, context) ? 'open' : 'unchecked';
}

/**
 * Splits the matches for the detail screen. The tapped alert's match, built from `slot` when the
 * monitor does not list it, is `lead`, or `goneAlert` if it has gone. `lead` then falls back to the
 * earliest match.
 * @param {object} monitor
 * @param {{ matchId?: string, slot?: { location: string, slotStart: string } }} alert
 * @param {{ now: number, today: string, isStale: boolean }} context
 */
export function splitMatches(monitor, { matchId, slot }, context) {
  const addDisplayFields = (match) => ({
    ...match,
    availability: getAvailability(match, monitor, context),
    isAlerted: match.id === matchId,
  });
  const alerted =
    monitor.matches.find(({ id }) => id === matchId) ?? (slot && { ...slot, id: matchId });
  const isAlertGone = alerted && getAvailability(alerted, monitor, context) === 'gone';
  const earliestMatch = findEarliestMatch(closePastMatches(monitor, context.now), context);
  const lead = alerted && !isAlertGone ? alerted : earliestMatch;
  const others = monitor.matches.filter((match) => match !== alerted && match !== lead);
  return {
    goneAlert: isAlertGone ? alerted : undefined,
    lead: lead && addDisplayFields(lead),
    others: others.map(addDisplayFields),
  };
}
