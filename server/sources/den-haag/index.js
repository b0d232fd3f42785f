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
import { activitiesIn, getRequestedActivityId } from './overheard.js';
import { BROWSER_RULES, press, see } from './page.js';
import upstream from './upstream.json' with { type: 'json' };

const pathTo = (product) => (product === undefined ? '/' : `/?product=${product}`);

async function readLocation(visit, { id, ranges }, paging) {
  const criteria = upstream.locations[id];
  const offices = await showOffices(visit);
  if (!criteria.anyOffice) {
    return readOffice(visit, findOne(offices, criteria, 'office'), ranges, paging);
  }

  const officePaging = { ...paging, timeoutMs: paging.timeoutMs / offices.length };
  const reads = [];
  for (const office of offices) {
    if (reads.length > 0) await showOffices(visit);
    reads.push(await readOffice(visit, office, ranges, officePaging));
  }
  return poolReads(reads);
}

/** That `?product=` takes a service's number is inferred, so it is checked on every visit. */
function checkService(visit, service) {
  const activityId = getRequestedActivityId(visit.getReplies());
  if (service.id && activityId && activityId !== service.id) {
    throw new ReadFailure(
      `the page shows the times of another service than ${quote(service.name)}`,
    );
  }
}

/** Navigates to step 2. `candidate` is a cached service, or else the entry in upstream.json. */
async function chooseService(visit, calendar, candidate = upstream.calendars[calendar]) {
  const criteria = upstream.calendars[calendar];
  const getActivities = () => activitiesIn(visit.getReplies());
  const isPreselected = candidate.internalId !== undefined;
  await visit.openPage(pathTo(candidate.internalId));
  const view = await see(
    visit,
    'the services',
    ({ isAtServices, isAtTimes }) =>
      (isAtServices || isAtTimes) && (isPreselected || getActivities()),
  );

  const activities = criteria.terms && getActivities();
  const service = activities ? findOne(activities, criteria, 'service') : candidate;
  if (service.internalId !== candidate.internalId) return chooseService(visit, calendar, service);
  if (!isPreselected) await press.service(visit, service.name);
  if (view.isAtServices) await press.nextStep(visit);
  return service;
}

function createReader(options) {
  const browser = createBrowserAccess(options, BROWSER_RULES);

  // By calendar. Caching a service that was resolved by name saves one page load per visit.
  const serviceCache = new Map();
  const resumeMonthsByCalendar = new Map(
    Object.keys(upstream.calendars).map((calendar) => [calendar, new Map()]),
  );

  async function readLocations(visit, { calendar, locations }) {
    const paging = {
      timeoutMs: options.timeouts.pagingMs / locations.length,
      resumeMonths: resumeMonthsByCalendar.get(calendar),
    };
    let service = serviceCache.get(calendar);
    serviceCache.delete(calendar);
    const read = {};
    let isAtStepTwo = false;
    for (const location of locations) {
      if (!isAtStepTwo) service = await chooseService(visit, calendar, service);
      const result = await attempt(() => readLocation(visit, location, paging));
      if (result.failure?.kind === 'refused') throw result.failure;
      checkService(visit, service);
      read[location.id] = result;
      // The page state is undefined after a failure, so the next location reloads the page.
      isAtStepTwo = !result.failure;
    }
    if (isAtStepTwo) serviceCache.set(calendar, service);
    return read;
  }

  async function surveyCalendar(visit, calendar) {
    await chooseService(visit, calendar, serviceCache.get(calendar));
    const offices = await showOffices(visit);
    return {
      services: identify(activitiesIn(visit.getReplies()) ?? [], upstream.calendars),
      locations: identify(offices, upstream.locations),
    };
  }

  return {
    read: (query) => browser.visit((visit) => readLocations(visit, query)),
    survey: (calendar) => browser.visit((visit) => surveyCalendar(visit, calendar)),
  };
}

/** @type {import('../sites.js').Site} */
export const denHaag = { upstream, createReader };
