/** Builds the dates of a query and inspects the resulting read. */
import { addDays, dutchToday } from '../../../../domain/days.js';

// Read once, so that expected and published dates agree in a test that runs across midnight.
const TODAY = dutchToday();

export const getRelativeDay = (dayOffset) => addDays(TODAY, dayOffset);

export const createRange = (fromOffset, toOffset) => ({
  from: getRelativeDay(fromOffset),
  to: getRelativeDay(toOffset),
});

/** @returns {string[] | Error} slots as `YYYY-MM-DD HH:mm`, or the failure so that a diff shows it */
export const formatSlots = ({ slots, failure }) =>
  failure ?? slots.map((slot) => slot.slice(0, 16).replace('T', ' '));

export function isCovered({ covers }, day, time = '12:00') {
  const dateTime = `${day}T${time}`;
  return covers.some(
    ({ from, until }) =>
      (from === null || from <= dateTime) && (until === null || dateTime < until),
  );
}

/** @returns {object} a `toEqual` matcher for a failed read, which has no `slots` property */
export const matchFailure = (messagePattern, kind = 'unreadable') => ({
  failure: expect.objectContaining({ kind, message: expect.stringMatching(messagePattern) }),
});
