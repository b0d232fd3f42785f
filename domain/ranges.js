/** The date ranges and time windows that the app proposes. */
import { addDays, addMonths } from './days.js';
import { monitorSchema } from './schemas.js';

/** Each gives a range from today. */
export const QUICK_RANGES = {
  twoWeeks: (today) => ({ dateFrom: today, dateTo: addDays(today, 14) }),
  oneMonth: (today) => ({ dateFrom: today, dateTo: addMonths(today, 1) }),
  threeMonths: (today) => ({ dateFrom: today, dateTo: addMonths(today, 3) }),
};

export const WINDOWS = {
  anyTime: { timeFrom: null, timeTo: null },
  custom: { timeFrom: '08:00', timeTo: '12:00' },
  outsideWork: { timeFrom: '17:00', timeTo: '09:00' },
};

/** The key in `WINDOWS` that a window shows as. */
export const windowNameOf = ({ timeFrom, timeTo }) =>
  Object.keys(WINDOWS).find(
    (name) => WINDOWS[name].timeFrom === timeFrom && WINDOWS[name].timeTo === timeTo,
  ) ?? 'custom';

export const earlierOf = (day, other) => (day < other ? day : other);

export const laterOf = (day, other) => (day > other ? day : other);

/** The range from today on, or null if the monitor could find nothing in it. */
function usableRange(monitor, dateFrom, dateTo, today) {
  const range = { dateFrom: laterOf(dateFrom, today), dateTo };
  return monitorSchema.isValidSync({ ...monitor, ...range }) ? range : null;
}

/** A monitor's range, widened to take in a day; null if that is too wide. */
export const rangeIncluding = (monitor, day, today) =>
  usableRange(monitor, earlierOf(monitor.dateFrom, day), laterOf(monitor.dateTo, day), today);

/** What is left of a monitor's range before a booked day; null if nothing is. */
export const rangeBefore = (monitor, bookedDay, today) =>
  usableRange(monitor, monitor.dateFrom, earlierOf(monitor.dateTo, addDays(bookedDay, -1)), today);
