/**
 * Den Haag (JCC-Afspraken): the portal is opened as a visitor would open it, and the slots are taken
 * from the JSON that its page receives. The page's token is never read or used.
 */
import { createBrowserAccess } from '../access/browser.js';
import { ReadFailure } from '../contract.js';
import { attempt, quote } from '../reading/failures.js';
import { findOne, identify } from '../reading/names.js';
import { poolReads } from '../reading/spans.js';
import { readOffice, showOffices } from './offices.js';
import { activitiesIn, isApiCall, isLogin, lastAskedIn } from './overheard.js';
import { look, prepare, press, see } from './page.js';
import upstream from './upstream.json' with { type: 'json' };

const pathTo = (product) => (product === undefined ? '/' : `/?product=${product}`);

async function readLocation(visit, { id, ranges }) {
  const wanted = upstream.locations[id];
  const offices = await showOffices(visit);
  if (!wanted.anyOffice) return readOffice(visit, findOne(offices, wanted, 'office'), ranges);

  const reads = [];
  for (const office of offices) {
    if (reads.length > 0) await showOffices(visit);
    reads.push(await readOffice(visit, office, ranges));
  }
  return poolReads(reads);
}

/** That `?product=` takes a service's number is inferred, so it is checked on every visit. */
function checkService(visit, service) {
  const { activityId } = lastAskedIn(visit.replies());
  if (service.id && activityId && activityId !== service.id) {
    throw new ReadFailure(
      `the page shows the times of another service than ${quote(service.name)}`,
    );
  }
}

function createReader(options) {
  const browser = createBrowserAccess(options, {
    look,
    prepare,
    isData: (request) => isApiCall(new URL(request.url())),
    mayPost: (request) => isLogin(new URL(request.url())),
  });

  // Services that were found by name in their last good read, which saves a page load a visit.
  const foundServices = new Map();

  /** Takes the portal to step 2. */
  async function chooseService(visit, calendar, known = upstream.calendars[calendar]) {
    const wanted = upstream.calendars[calendar];
    const listed = () => activitiesIn(visit.replies());
    const isPreselected = known.internalId !== undefined;
    await visit.open(pathTo(known.internalId));
    const view = await see(
      visit,
      'the services',
      (now) => (now.isAtServices || now.isAtTimes) && (isPreselected || listed()),
    );

    const service = wanted.terms && listed() ? findOne(listed(), wanted, 'service') : known;
    if (service.internalId !== known.internalId) return chooseService(visit, calendar, service);
    if (!isPreselected) await press.service(visit, service.name);
    if (view.isAtServices) await press.nextStep(visit);
    return service;
  }

  async function readLocations(visit, { calendar, locations }) {
    let service = foundServices.get(calendar);
    foundServices.delete(calendar);
    const read = {};
    let isAtStepTwo = false;
    for (const location of locations) {
      if (!isAtStepTwo) service = await chooseService(visit, calendar, service);
      const result = await attempt(() => readLocation(visit, location));
      if (result.failure?.kind === 'refused') throw result.failure;
      checkService(visit, service);
      read[location.id] = result;
      // After a failure the page may be in any state, so the next office starts afresh.
      isAtStepTwo = !result.failure;
    }
    if (isAtStepTwo) foundServices.set(calendar, service);
    return read;
  }

  async function survey(visit, calendar) {
    await chooseService(visit, calendar, foundServices.get(calendar));
    const offices = await showOffices(visit);
    return {
      services: identify(activitiesIn(visit.replies()) ?? [], upstream.calendars),
      locations: identify(offices, upstream.locations),
    };
  }

  return {
    read: (query) => browser.visit((visit) => readLocations(visit, query)),
    survey: (calendar) => browser.visit((visit) => survey(visit, calendar)),
  };
}

/** @type {import('../sites.js').Site} */
export const denHaag = { upstream, createReader };
