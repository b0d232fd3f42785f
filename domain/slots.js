/** A monitor's matches as its detail screen shows them: one to lead with, and the rest. */
import { isWatched } from './outlook.js';

/**
 * Only a monitor that is being checked knows that a slot is still open.
 * @returns {'open' | 'gone' | 'unchecked'}
 */
function availabilityOf({ open, slotStart }, monitor, { now, today }) {
  if (open === false || Date.parse(slotStart) <= now) return 'gone';
  return open && isWatched(monitor, today) ? 'open' : 'unchecked';
}

/**
 * The lead is the tapped alert's match, drawn from the alert itself if the monitor does not list
 * it, and otherwise the earliest open slot.
 * @param {object} monitor
 * @param {{ matchId?: string, slot?: { location: string, slotStart: string } }} alert
 * @param {{ now: number, today: string }} clock
 */
export function slotsOf(monitor, { matchId, slot }, clock) {
  const shown = (match) => ({
    ...match,
    availability: availabilityOf(match, monitor, clock),
    isAlerted: match.id === matchId,
  });
  const listed = monitor.matches.map(shown);
  const lead =
    listed.find(({ isAlerted }) => isAlerted) ??
    (slot && shown({ ...slot, id: matchId })) ??
    listed.find(({ availability }) => availability === 'open');
  return { lead, others: listed.filter((match) => match !== lead) };
}
