/**
 * Step 2 of the portal, "Kies plek en tijd": a list of offices, or straight away one calendar.
 *
 * @typedef {import('../access/visit.js').Visit} Visit
 * @typedef {{ name: string, id?: string, position?: number, isOff?: boolean }} Office without a
 *   position when it is the only one
 */
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { findAll } from '../reading/names.js';
import { overlayReads } from '../reading/spans.js';
import { loadWatchedMonths } from './calendar.js';
import { knownOf, lastAskedIn, officesIn } from './overheard.js';
import { press, see } from './page.js';

const listsOffices = (view) => view.offices.length > 0;

/**
 * Goes back to the list of offices, where there is one.
 * @param {Visit} visit
 * @returns {Promise<Office[]>}
 */
export async function showOffices(visit) {
  const officeShown = () => lastAskedIn(visit.replies()).officeId;
  let view = await see(
    visit,
    'offices or times',
    (now) => now.isAtTimes && (listsOffices(now) || (now.hasDateField && officeShown())),
  );
  if (!listsOffices(view) && view.canChangeOffice) {
    if (view.monthLabel) await press.closeCalendar(visit);
    await press.changeOffice(visit);
    view = await see(visit, 'the offices', listsOffices);
  }

  const described = officesIn(visit.replies()) ?? [];
  if (!listsOffices(view)) {
    const id = officeShown();
    return [findAll(described, { id })[0] ?? { id, name: '' }];
  }
  return view.offices.map((office) => ({
    ...office,
    id: findAll(described, { name: office.name })[0]?.id,
  }));
}

/** @returns {Promise<string>} the office's id */
async function enter(visit, { id, position }) {
  const heardBefore = visit.replies().length;
  const officeId = () => id ?? lastAskedIn(visit.replies().slice(heardBefore)).officeId;
  if (position !== undefined) await press.office(visit, position);
  await see(visit, "the office's calendar", (view) => view.hasDateField && officeId());
  return officeId();
}

/**
 * @param {Visit} visit as `showOffices` left it
 * @param {Office} office
 * @param {import('../contract.js').DayRange[]} ranges
 * @returns {Promise<import('../contract.js').GoodRead>}
 */
export async function readOffice(visit, office, ranges) {
  const officeId = office.isOff ? office.id : await enter(visit, office);
  if (!office.isOff) await loadWatchedMonths(visit, officeId, ranges);
  const read = overlayReads(knownOf(visit.replies(), officeId).reads);
  if (!officeId || read.covers.length === 0) {
    throw new ReadFailure(`the page received no times for ${quote(office.name)}`);
  }
  return read;
}
