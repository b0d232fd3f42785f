/**
 * Dutch calendar days. A day is `YYYY-MM-DD` text, which sorts as dates do and means the same
 * wherever the phone or the server is.
 */
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';

export const DUTCH_ZONE = 'Europe/Amsterdam';

/** ISO weekdays: Monday is 1. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const dutchClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: DUTCH_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/**
 * What a clock in the Netherlands shows at an instant.
 * @param {Date | number} instant
 * @returns {{ day: string, time: string }}
 */
export function dutchTime(instant) {
  const { year, month, day, hour, minute } = Object.fromEntries(
    dutchClock.formatToParts(instant).map(({ type, value }) => [type, value]),
  );
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Today in the Netherlands. */
export const dutchToday = (now = Date.now()) => dutchTime(now).day;

/** Noon of a day on this device's clock, for pickers and formatting. No clock change skips noon. */
export function toLocalDate(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

/** The day that a `Date` shows on this device's clock. */
export const fromLocalDate = (date) => lightFormat(date, 'yyyy-MM-dd');

/** Whether a value names a day that exists. */
export const isDay = (value) =>
  typeof value === 'string' &&
  /^2\d{3}-\d{2}-\d{2}$/.test(value) &&
  fromLocalDate(toLocalDate(value)) === value;

export const addDays = (day, count) => fromLocalDate(addDaysToDate(toLocalDate(day), count));

export const addMonths = (day, count) => fromLocalDate(addMonthsToDate(toLocalDate(day), count));

export const weekdayOf = (day) => getISODay(toLocalDate(day));

/** The first day of a range that falls on one of the weekdays, if there is one. */
export function firstDayOn(weekdays, dateFrom, dateTo) {
  const firstWeek = ALL_WEEKDAYS.map((_, offset) => addDays(dateFrom, offset));
  return firstWeek.find((day) => day <= dateTo && weekdays.includes(weekdayOf(day)));
}

/** Whether a value is a slot's start, such as `2027-03-15T08:30:00+01:00`. */
export const isSlotStart = (value) =>
  typeof value === 'string' &&
  /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\+0[12]:00$/.test(value) &&
  isDay(slotDay(value));

/** A slot's start carries Amsterdam's offset, so its digits are already Dutch time. */
export const slotDay = (slotStart) => slotStart.slice(0, 10);

export const slotTime = (slotStart) => slotStart.slice(11, 16);
