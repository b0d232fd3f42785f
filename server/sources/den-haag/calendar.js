/**
 * Pages an office's calendar through the watched months, so that the page requests their times.
 * A month is its first day, `YYYY-MM-01`.
 */
import { addDays, addMonths } from '../../../domain/days.js';
import { ReadFailure } from '../contract.js';
import { findMonthNumber } from '../reading/months.js';
import {
  allTimeExcept,
  coversSpan,
  mergeSpans,
  sharedSpans,
  spanOfDays,
} from '../reading/spans.js';
import { collectOfficeReads, lastDayIn } from './overheard.js';
import { see } from './page.js';
import { navigateToMonth } from './picker.js';

/** How long to wait for a further request when the replies cover only part of a month. */
const FOLLOW_UP_TIMEOUT_MS = 600;

/** The nearest watched months are loaded on every visit, whatever the paging timeout. */
const PRIORITY_MONTH_COUNT = 3;

const getMonthSpan = (month) => spanOfDays(month, addDays(addMonths(month, 1), -1));
const namesMonth = (text, month) => findMonthNumber(text) === Number(month.slice(5, 7));

function listWatchedMonths(ranges, lastBookableDay) {
  const months = new Set();
  for (const { from, to } of ranges) {
    for (let month = `${from.slice(0, 7)}-01`; month <= to; month = addMonths(month, 1)) {
      months.add(month);
    }
  }
  return [...months].filter((month) => !lastBookableDay || month <= lastBookableDay);
}

/** Without this check, a page that loads its days from an unknown endpoint would read as empty. */
function assertFreeDaysCovered({ freeDays }, month, watchedSpans, coveredSpans) {
  const uncoveredDay = freeDays
    .filter((label) => namesMonth(label, month))
    .map((label) => addDays(month, Number(label.match(/\d+/)) - 1))
    .filter((day) => coversSpan(watchedSpans, spanOfDays(day)))
    .find((day) => !coversSpan(coveredSpans, spanOfDays(day)));
  if (uncoveredDay) {
    throw new ReadFailure(`the calendar shows ${uncoveredDay} as free, but no reply covers it`);
  }
}

async function loadMonth(visit, officeId, month, watchedSpans) {
  const monthSpans = [getMonthSpan(month)];
  const getCoveredSpans = () => {
    const { confirmed } = collectOfficeReads(visit.getReplies(), officeId);
    return mergeSpans(confirmed.flatMap(({ covers }) => covers));
  };
  const isFullyCovered = () =>
    sharedSpans(watchedSpans, monthSpans, allTimeExcept(getCoveredSpans())).length === 0;
  const isPartlyCovered = () => sharedSpans(monthSpans, getCoveredSpans()).length > 0;

  if (isFullyCovered()) return;
  const isReachable = await navigateToMonth(visit, month);
  if (!isReachable) return;

  // The page may skip the request for days that are not bookable, or that it knows to be full.
  const followUpDeadline = Date.now() + FOLLOW_UP_TIMEOUT_MS;
  const view = await see(visit, `the times of ${month.slice(0, 7)}`, ({ noDaysMessage }) => {
    if (isFullyCovered()) return true;
    return Date.now() > followUpDeadline && (isPartlyCovered() || namesMonth(noDaysMessage, month));
  });
  assertFreeDaysCovered(view, month, watchedSpans, getCoveredSpans());
}

/**
 * Loads the priority months, then at least one later month, and more until the timeout. Later
 * months are loaded round-robin across visits, so a slow site delays them but never hides them.
 * @param {import('../access/visit.js').Visit} visit at the office's date field
 * @param {string} officeId
 * @param {import('../contract.js').DayRange[]} ranges
 * @param {{ timeoutMs: number, resumeMonth?: string }} paging
 * @returns {Promise<string | undefined>} after a timeout, the next visit's `resumeMonth`
 */
export async function loadWatchedMonths(visit, officeId, ranges, { timeoutMs, resumeMonth = '' }) {
  const deadline = Date.now() + timeoutMs;
  const watchedSpans = ranges.map(({ from, to }) => spanOfDays(from, to));
  const months = listWatchedMonths(ranges, lastDayIn(visit.getReplies()));
  const laterMonths = months.slice(PRIORITY_MONTH_COUNT);
  const orderedMonths = [
    ...months.slice(0, PRIORITY_MONTH_COUNT),
    ...laterMonths.filter((month) => month >= resumeMonth),
    ...laterMonths.filter((month) => month < resumeMonth),
  ];

  for (const [index, month] of orderedMonths.entries()) {
    if (index > PRIORITY_MONTH_COUNT && Date.now() >= deadline) return month;
    await loadMonth(visit, officeId, month, watchedSpans);
  }
  return undefined;
}
