/** Rotterdam (the city's own form): its list of locations shows the earliest time at each. */
import { dutchToday } from '../../../domain/days.js';
import { createBrowserAccess } from '../access/browser.js';
import { ReadFailure } from '../contract.js';
import { attemptEach, quote } from '../reading/failures.js';
import { findAll, findOne, identify } from '../reading/names.js';
import { earliestRead, goodRead } from '../reading/spans.js';
import { reachLocations } from './form.js';
import { isNoSlotsMessage, parseStatus } from './parse.js';
import { createBrowserRules } from './rules.js';
import upstream from './upstream.json' with { type: 'json' };

/** @returns {string | null} the card's earliest slot, if it has one */
function parseCard({ name, status, isOff }) {
  const slot = parseStatus(status, dutchToday());
  if (slot && isOff) throw new ReadFailure(`${quote(name)} has a time but is disabled`);
  return slot;
}

/** The site may omit a full location's card. An unknown card could be that location, renamed. */
function isOmittedAsFull({ cards, notices }, criteria) {
  const hasUnknownCard = identify(cards, upstream.locations).some(({ knownAs }) => !knownAs);
  return findAll(cards, criteria).length === 0 && !hasUnknownCard && isNoSlotsMessage(notices);
}

function readLocation(view, criteria) {
  if (isOmittedAsFull(view, criteria)) return goodRead([]);
  const slot = parseCard(findOne(view.cards, criteria, 'location'));
  return slot ? earliestRead(slot) : goodRead([]);
}

function createReader(options) {
  const browser = createBrowserAccess(options, createBrowserRules(options.origin));
  const visitLocations = (calendar) =>
    browser.visit((visit) => reachLocations(visit, upstream.calendars[calendar]));

  return {
    async read({ calendar, locations }) {
      const view = await visitLocations(calendar);
      return attemptEach(locations, (id) => readLocation(view, upstream.locations[id]));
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
export const rotterdam = { upstream, createReader, ignoresDayRanges: true };
