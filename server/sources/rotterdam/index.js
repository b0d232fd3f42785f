/** Rotterdam (the city's own form): its list of locations shows the earliest time at each. */
import { dutchToday } from '../../../domain/days.js';
import { createBrowserAccess } from '../access/browser.js';
import { ReadFailure } from '../contract.js';
import { attemptEach, quote } from '../reading/failures.js';
import { findAll, findOne, identify } from '../reading/names.js';
import { earliestRead, goodRead } from '../reading/spans.js';
import { reachLocations } from './form.js';
import { look } from './page.js';
import { parseStatus, saysNothingIsFree } from './parse.js';
import upstream from './upstream.json' with { type: 'json' };

function readCard({ cards, notices }, wanted) {
  if (findAll(cards, wanted).length === 0 && saysNothingIsFree(notices)) return goodRead([]);
  const card = findOne(cards, wanted, 'location');
  const slot = parseStatus(card.status, dutchToday());
  if (slot && card.isOff) throw new ReadFailure(`${quote(card.name)} has a time but is disabled`);
  return slot ? earliestRead(slot) : goodRead([]);
}

function createReader(options) {
  const isOwn = (request) => new URL(request.url()).origin === options.origin;
  const browser = createBrowserAccess(options, {
    look,
    isData: (request) => isOwn(request) && ['xhr', 'fetch'].includes(request.resourceType()),
    mayPost: isOwn,
  });
  const visitLocations = (calendar) =>
    browser.visit((visit) => reachLocations(visit, upstream.calendars[calendar]));

  return {
    async read({ calendar, locations }) {
      const view = await visitLocations(calendar);
      return attemptEach(locations, (id) => readCard(view, upstream.locations[id]));
    },

    async survey(calendar) {
      const { subjects, cards } = await visitLocations(calendar);
      return {
        services: identify(subjects, upstream.calendars),
        locations: identify(cards, upstream.locations),
      };
    },
  };
}

/** @type {import('../sites.js').Site} */
export const rotterdam = { upstream, createReader };
