/** The wording of Rotterdam's location cards. The exact spelling is unknown, so many are taken. */
import { addDays, isDay } from '../../../domain/days.js';
import { ReadFailure } from '../contract.js';
import { quote, tidy } from '../reading/failures.js';
import { MONTH_NAME, monthNumber } from '../reading/months.js';
import { toSlotStart, writeDay } from '../reading/times.js';

const DATE = String.raw`\b(?<date>\d\d?)(?:st|nd|rd|th)?`;
const MONTH = String.raw`(?<monthName>${MONTH_NAME})\.?`;
const YEAR = String.raw`(?:,? (?<year>\d{4}))?`;
const TIME = String.raw`,? (?:(?:om|at|[-–]) )?(?<hour>\d\d?)[:.](?<minute>\d\d)(?::\d\d)?(?!\d)(?: ?(?<half>[ap])\.?m\b)?`;

const MOMENTS = [
  `${DATE} ${MONTH}${YEAR}`,
  `${MONTH} ${DATE}${YEAR}`,
  String.raw`${DATE}-(?<month>\d\d?)-(?<year>\d{4})`,
  String.raw`\b(?<nearDay>vandaag|today|morgen|tomorrow)`,
].map((day) => new RegExp(day + TIME));

const DAYS_AHEAD = { vandaag: 0, today: 0, morgen: 1, tomorrow: 1 };

const NOTHING_FREE = /geen tijden beschikbaar|geen beschikbaarheid|het spijt ons/i;
const WAITING_LIST = /wachtrij/i;
const OFFER = /\b(vanaf|from)\b/i;

/** An error page apologises too. */
const BREAKDOWN =
  /\b(fout|storing|onderhoud|verlopen|mis\b|misgegaan|niet bereikbaar|niet gevonden|bestaat niet)/i;

/** @returns {object | undefined} the named groups of the first date and time pattern that matches */
const matchDateTime = (text) =>
  MOMENTS.map((pattern) => pattern.exec(tidy(text).toLowerCase())?.groups).find(Boolean);

/**
 * Whether `text` is the city's wording for "no appointments". Text that also has a date and time is
 * not: it may be a location list in unrecognised markup.
 */
export const isNoSlotsMessage = (text) =>
  NOTHING_FREE.test(tidy(text)) && !BREAKDOWN.test(text) && !matchDateTime(text);

function dayOf({ nearDay, year, monthName, month = monthNumber(monthName), date }, today) {
  if (nearDay) return addDays(today, DAYS_AHEAD[nearDay]);
  if (year) return writeDay(year, month, date);
  const thisYear = Number(today.slice(0, 4));
  const [sooner, later] = [thisYear, thisYear + 1].map((each) => writeDay(each, month, date));
  return isDay(sooner) && sooner >= today ? sooner : later;
}

function timeOf({ hour, minute, half }) {
  if (!half || hour > 12) return `${hour}:${minute}`;
  return `${(hour % 12) + (half === 'p' ? 12 : 0)}:${minute}`;
}

/**
 * @param {string} status such as `vanaf 10 november, 15:15`
 * @param {string} today a date without a year is the next one from this day on
 * @returns {string | null} the earliest slot's start, or null if nothing is free
 * @throws {ReadFailure}
 */
export function parseStatus(status, today) {
  const dateTime = matchDateTime(status);
  const hasOffer = OFFER.test(status);
  const isWaitingList = WAITING_LIST.test(status);
  if (!dateTime && !hasOffer && (isWaitingList || isNoSlotsMessage(status))) return null;

  // For example "Geen tijden beschikbaar tot 12 november, 10:00".
  const isAmbiguous = !hasOffer && (isWaitingList || NOTHING_FREE.test(tidy(status)));
  if (!dateTime || isAmbiguous) throw new ReadFailure(`unreadable date ${quote(status)}`);
  return toSlotStart(dayOf(dateTime, today), timeOf(dateTime));
}
