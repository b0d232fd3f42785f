/**
 * Step 2 of the portal, "Kies plek en tijd": a list of offices, or straight away one calendar.
 *
 * @typedef {import('../access/visit.js').Visit} Visit
 * @typedef {{ name: string, id?: string, index?: number, isDisabled?: boolean }} Office `index` is
 *   undefined when the page has no office list
 */
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { findAll } from '../reading/names.js';
import { overlayReads } from '../reading/spans.js';
import { loadWatchedMonths } from './calendar.js';
import { collectOfficeReads, getRequestedOfficeId, officesIn } from './overheard.js';
import { press, see } from './page.js';

const listsOffices = (view) => view.offices.length > 0;

/** A disabled calendar requests no times, so this falls back to the service's only office. */
function findCurrentOfficeId(visit) {
  const replies = visit.getReplies();
  const offices = officesIn(replies) ?? [];
  return getRequestedOfficeId(replies) ?? (offices.length === 1 ? offices[0].id : undefined);
}

/**
 * Returns to the office list, if the page has one.
 * @param {Visit} visit
 * @returns {Promise<Office[]>}
 */
export async function showOffices(visit) {
  const hasCalendar = (view) => view.hasDateField && findCurrentOfficeId(visit);
  const isStepTwoReady = (view) => view.isAtTimes && (listsOffices(view) || hasCalendar(view));
  let view = await see(visit, 'offices or times', isStepTwoReady);
  if (!listsOffices(view) && view.canChangeOffice) {
    if (view.monthLabel) await press.closeCalendar(visit);
    await press.changeOffice(visit);
    view = await see(visit, 'the offices', listsOffices);
  }

  const apiOffices = officesIn(visit.getReplies()) ?? [];
  if (!listsOffices(view)) {
    const id = findCurrentOfficeId(visit);
    return [findAll(apiOffices, { id })[0] ?? { id, name: '' }];
  }
  return view.offices.map((office) => ({
    ...office,
    id: findAll(apiOffices, { name: office.name })[0]?.id,
  }));
}

/** @returns {Promise<string>} the office's id */
async function openOffice(visit, { id, index }) {
  const replyCount = visit.getReplies().length;
  const getOfficeId = () => id ?? getRequestedOfficeId(visit.getReplies().slice(replyCount));
  if (index !== undefined) await press.office(visit, index);
  await see(visit, "the office's calendar", (view) => view.hasDateField && getOfficeId());
  return getOfficeId();
}

/** "No earliest time" counts only if paging was complete and found no slot to contradict it. */
function buildRead(visit, { id, name }, { isComplete }) {
  const { confirmed, unconfirmed } = collectOfficeReads(visit.getReplies(), id);
  const isEmpty = isComplete && confirmed.every(({ slots }) => slots.length === 0);
  const read = overlayReads(isEmpty ? [...unconfirmed, ...confirmed] : confirmed);
  if (!id || read.covers.length === 0) {
    throw new ReadFailure(`the page received no times for ${quote(name)}`);
  }
  return read;
}

/**
 * @param {Visit} visit in the state that `showOffices` left
 * @param {Office} office
 * @param {import('../contract.js').DayRange[]} ranges
 * @param {object} paging
 * @param {number} paging.timeoutMs
 * @param {Map<string, string | undefined>} paging.resumeMonths by office id; updated by this call
 * @returns {Promise<import('../contract.js').GoodRead>}
 */
export async function readOffice(visit, office, ranges, { timeoutMs, resumeMonths }) {
  if (office.isDisabled) return buildRead(visit, office, { isComplete: true });

  const id = await openOffice(visit, office);
  const resumeMonth = await loadWatchedMonths(visit, id, ranges, {
    timeoutMs,
    resumeMonth: resumeMonths.get(id),
  });
  resumeMonths.set(id, resumeMonth);
  if (resumeMonth) {
    visit.logWarning(
      `Calendar paging for ${quote(office.name)} timed out; the next visit resumes at ${resumeMonth}`,
    );
  }
  return buildRead(visit, { ...office, id }, { isComplete: !resumeMonth });
}
