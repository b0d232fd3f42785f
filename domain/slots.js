/** A monitor's matches as its detail screen shows them: one to lead with, and the rest. */
import { isWatched } from './outlook.js';

/**
 * A slot is known to be open only while its monitor runs and its location can be read.
 * @returns {'open' | 'gone' | 'unchecked'}
 */
function availabilityOf({ open, slotStart, locationId }, monitor, { now, today }) {
  if (open === false || Date.parse(slotStart) <= now) return 'gone';
  const isChecked = isWatched(monitor, today) && !monitor.degradedLocationIds.includes(locationId);
  return open && isChecked ? 'open' : 'unchecked';
}

/**
 * The lead is the tapped alert's match, drawn from the alert itself if the monitor does not list
 * it, and otherwise a running monitor's earliest slot that has not gone.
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
    listed.find(({ availability }) => availability !== 'gone' && isWatched(monitor, clock.today));
  return { lead, others: listed.filter((match) => match !== lead) };
}
