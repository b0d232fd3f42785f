/** Pages an office's calendar through the watched months, so that the page asks for their times. */
import { addDays, addMonths } from '../../../domain/days.js';
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { MONTH_NAME, monthNumber } from '../reading/months.js';
import { coversSpan, sharedSpans, spanOfDays } from '../reading/spans.js';
import { writeDay } from '../reading/times.js';
import { knownOf, lastDayIn } from './overheard.js';
import { press, see } from './page.js';

/** How long a page that has loaded only part of a month gets to ask for the rest. */
const GRACE_MS = 600;

// A month is named by its first day.
const monthOf = (day) => `${day.slice(0, 7)}-01`;
const spanOfMonth = (month) => spanOfDays(month, addDays(addMonths(month, 1), -1));
const monthIn = (label) => monthNumber(label.toLowerCase().match(MONTH_NAME)?.[0]);

function monthShown({ monthLabel }) {
  const [year, month] = [monthLabel.match(/\d{4}/)?.[0], monthIn(monthLabel)];
  if (!year || !month) throw new ReadFailure(`unreadable month ${quote(monthLabel)}`);
  return writeDay(year, month, 1);
}

function monthsBetween(firstDay, lastDay) {
  const months = [];
  for (let month = monthOf(firstDay); month <= lastDay; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** @returns {Promise<boolean>} false if the calendar ends before it gets there */
async function turnTo(visit, month) {
  let view = await see(visit, 'the date field', (now) => now.hasDateField);
  if (!view.monthLabel) {
    await press.openCalendar(visit);
    view = await see(visit, 'the calendar', (now) => now.monthLabel);
  }
  while (monthShown(view) !== month) {
    const isAhead = month > monthShown(view);
    if (isAhead ? view.isAtLastMonth : view.isAtFirstMonth) return false;
    const left = view.monthLabel;
    await (isAhead ? press.nextMonth(visit) : press.previousMonth(visit));
    view = await see(visit, 'another month', (now) => now.monthLabel && now.monthLabel !== left);
  }
  return true;
}

/** A page that got its days by a call unknown to Plekje would otherwise look fully booked. */
function checkFreeDays({ freeDays }, month, watched, certain) {
  const missed = freeDays
    .filter((label) => monthIn(label) === Number(month.slice(5, 7)))
    .map((label) => addDays(month, Number(label.match(/\d+/)) - 1))
    .find((day) => coversSpan(watched, spanOfDays(day)) && !coversSpan(certain, spanOfDays(day)));
  if (missed) throw new ReadFailure(`the calendar shows ${missed} as free, but no reply covers it`);
}

/**
 * @param {import('../access/visit.js').Visit} visit at the office's date field
 * @param {string} officeId
 * @param {import('../contract.js').DayRange[]} ranges
 */
export async function loadWatchedMonths(visit, officeId, ranges) {
  const certain = () => knownOf(visit.replies(), officeId).certain;
  const watched = ranges.map(({ from, to }) => spanOfDays(from, to));
  const [lastDay] = [ranges.at(-1).to, lastDayIn(visit.replies())].sort();

  for (const month of monthsBetween(ranges[0].from, lastDay)) {
    const whole = [spanOfMonth(month)];
    const isLoaded = () => sharedSpans(watched, whole).every((span) => coversSpan(certain(), span));
    if (isLoaded() || !(await turnTo(visit, month))) continue;

    // Days that cannot be booked yet, or any more, are never asked for.
    const graceEnds = Date.now() + GRACE_MS;
    const isPartlyLoaded = () => Date.now() > graceEnds && sharedSpans(certain(), whole).length > 0;
    const what = `the times of ${month.slice(0, 7)}`;
    const view = await see(visit, what, () => isLoaded() || isPartlyLoaded());
    checkFreeDays(view, month, watched, certain());
  }
}
