/**
 * Navigates the portal's date picker to a month. A month is its first day, `YYYY-MM-01`.
 *
 * @typedef {import('../access/visit.js').Visit} Visit
 */
import { addMonths } from '../../../domain/days.js';
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { findMonthNumber } from '../reading/months.js';
import { writeDay } from '../reading/times.js';
import { press, see, selectPickerOption } from './page.js';

/** Each arrow press costs the site a request, so a longer distance uses the dropdowns. */
const MAX_ARROW_PRESSES = 3;

function parseVisibleMonth({ monthLabel }) {
  const year = monthLabel.match(/\d{4}/)?.[0];
  const monthNumber = findMonthNumber(monthLabel);
  if (!year || !monthNumber) throw new ReadFailure(`unreadable month ${quote(monthLabel)}`);
  return writeDay(year, monthNumber, 1);
}

const isOutOfRange = (view, month) =>
  (view.isAtFirstMonth && month < parseVisibleMonth(view)) ||
  (view.isAtLastMonth && month > parseVisibleMonth(view));

const waitForPicker = (visit) => see(visit, 'the calendar', (view) => view.monthLabel);

const isWithinArrowRange = (visibleMonth, month) =>
  addMonths(visibleMonth, -MAX_ARROW_PRESSES) <= month &&
  month <= addMonths(visibleMonth, MAX_ARROW_PRESSES);

async function selectMonth(visit, month) {
  const [year, monthNumber] = month.split('-').map(Number);
  await selectPickerOption(visit, 'year', year);
  await waitForPicker(visit);
  await selectPickerOption(visit, 'month', monthNumber - 1);
  return waitForPicker(visit);
}

/**
 * @param {Visit} visit at an office's date field
 * @param {string} month
 * @returns {Promise<boolean>} false if the picker is disabled or `month` is out of its range
 */
export async function navigateToMonth(visit, month) {
  let view = await see(
    visit,
    'an enabled date field',
    ({ hasDateField, isDateFieldDisabled, noDaysMessage }) =>
      hasDateField && (!isDateFieldDisabled || noDaysMessage),
  );
  if (view.isDateFieldDisabled) return false;
  if (!view.monthLabel) {
    await press.openCalendar(visit);
    view = await waitForPicker(visit);
  }
  if (isOutOfRange(view, month)) return false;
  if (!isWithinArrowRange(parseVisibleMonth(view), month)) view = await selectMonth(visit, month);

  while (parseVisibleMonth(view) !== month) {
    if (isOutOfRange(view, month)) return false;
    const isForward = month > parseVisibleMonth(view);
    const previousLabel = view.monthLabel;
    await (isForward ? press.nextMonth(visit) : press.previousMonth(visit));
    view = await see(
      visit,
      'another month',
      ({ monthLabel }) => monthLabel && monthLabel !== previousLabel,
    );
  }
  return true;
}
