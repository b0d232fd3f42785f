/** The sites give Dutch wall-clock times without an offset. This makes slot starts of them. */
import { tzOffset } from '@date-fns/tz';
import { DUTCH_ZONE, isDay } from '../../../domain/days.js';
import { ReadFailure } from '../contract.js';
import { quote } from './failures.js';

const CLOCK_TIME = /^([01]?\d|2[0-3]):([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?$/;

/** Summer time comes first, so the hour that autumn repeats is read as its first pass. */
const OFFSET_HOURS = [2, 1];

// A reply holds thousands of slots in a few hundred hours, and asking the zone is the slow part.
const offsetsByHour = new Map();
const MAX_REMEMBERED_HOURS = 20_000;

/** @returns {number | undefined} nothing for a day or an hour that does not exist */
function findOffset(day, hour) {
  if (!isDay(day)) return undefined;
  const asIfUtc = Date.parse(`${day}T${hour}:00:00Z`);
  return OFFSET_HOURS.find(
    (hours) => tzOffset(DUTCH_ZONE, new Date(asIfUtc - hours * 3_600_000)) === hours * 60,
  );
}

function offsetAt(day, hour) {
  const key = day + hour;
  const known = offsetsByHour.get(key);
  if (known) return known;
  if (offsetsByHour.size >= MAX_REMEMBERED_HOURS) offsetsByHour.clear();
  const offset = findOffset(day, hour);
  if (offset) offsetsByHour.set(key, offset);
  return offset;
}

const trimmed = (value) => (typeof value === 'string' ? value.trim() : '');

/**
 * @param {unknown} date such as `2027-03-15`
 * @param {unknown} time such as `08:30`; seconds are dropped
 * @returns {string} such as `2027-03-15T08:30:00+01:00`
 * @throws {ReadFailure}
 */
export function toSlotStart(date, time) {
  const day = trimmed(date);
  const clock = CLOCK_TIME.exec(trimmed(time));
  const hour = clock?.[1].padStart(2, '0');
  const offset = clock && offsetAt(day, hour);
  if (!offset) throw new ReadFailure(`unreadable date ${quote(date)} at ${quote(time)}`);
  return `${day}T${hour}:${clock[2]}:00+0${offset}:00`;
}

/** A day's text from its numbers, whether or not it exists. */
export const writeDay = (year, month, date) =>
  [year, month, date].map((part) => String(part).padStart(2, '0')).join('-');

/**
 * @param {unknown} date `2027-01-23`, also unpadded or with a time after it
 * @returns {string}
 * @throws {ReadFailure}
 */
export function toDay(date) {
  const parts = /^(\d{4})-(\d\d?)-(\d\d?)(?:T|$)/.exec(trimmed(date));
  const day = parts && writeDay(...parts.slice(1));
  if (!isDay(day)) throw new ReadFailure(`unreadable date ${quote(date)}`);
  return day;
}
