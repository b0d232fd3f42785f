/** Reading the booking sites: the only door into this folder, besides contract.js. */
import { setMaxListeners } from 'node:events';
import manifest from '../package.json' with { type: 'json' };
import { createChromium } from './access/chromium.js';
import { ReadFailure } from './contract.js';
import { quote } from './reading/failures.js';
import { CALENDARS, SITES } from './sites.js';

/** @type {import('./sites.js').Timeouts} */
const DEFAULT_TIMEOUTS = { requestMs: 10_000, renderMs: 10_000, pagingMs: 25_000, visitMs: 45_000 };

const sitesByCalendar = new Map(CALENDARS.map(({ id, site }) => [id, site]));
const calendarsByService = new Map(
  CALENDARS.flatMap(({ id, serviceIds }) => serviceIds.map((serviceId) => [serviceId, id])),
);

/** @returns {string | undefined} the calendar that a service is read from; it is safe to store */
export const calendarOf = (serviceId) => calendarsByService.get(serviceId);

/** Whether a query to `site` must list the watched days. */
export const usesDayRanges = (site) => !SITES[site].ignoresDayRanges;

function userAgentFor(contactUrl) {
  const contact = contactUrl ? `; +${contactUrl}` : '';
  return `Mozilla/5.0 (compatible; Plekje/${manifest.version}${contact})`;
}

/**
 * @param {ReturnType<import('../settings.js').readSourceSettings>} settings
 * @param {object} options
 * @param {Pick<import('pino').Logger, 'warn' | 'error'>} options.log
 * @param {import('./contract.js').Gate} options.gate
 * @param {Partial<import('./sites.js').Timeouts>} [options.timeouts] overrides the defaults
 * @param {(reply: import('./sites.js').RawReply) => void} [options.onReply] called for every reply
 */
export function createSources(settings, { log, gate, timeouts, onReply }) {
  const closing = new AbortController();
  // Every waiting request listens to it.
  setMaxListeners(Infinity, closing.signal);
  const chromium = createChromium({ path: settings.chromiumPath, log });

  const readers = new Map(
    Object.entries(SITES).map(([site, { createReader }]) => [
      site,
      createReader({
        site,
        origin: settings.origins[site],
        userAgent: userAgentFor(settings.contactUrl),
        requestsPerMinute: settings.requestsPerMinute,
        closing: closing.signal,
        timeouts: { ...DEFAULT_TIMEOUTS, ...timeouts },
        gate,
        log,
        chromium,
        onReply,
      }),
    ]),
  );

  function readerOf(calendar) {
    const reader = readers.get(sitesByCalendar.get(calendar));
    if (!reader) throw new ReadFailure(`no site has the calendar ${quote(calendar)}`);
    return reader;
  }

  function toFailure(error, calendar) {
    if (error instanceof ReadFailure) return error;
    log.error({ err: error, calendar }, 'A read broke unexpectedly');
    return new ReadFailure(`unexpected error: ${quote(error.message)}`);
  }

  /** A stored monitor can outlive its location's place in the catalogue. */
  async function readKnownLocations(query) {
    const reader = readerOf(query.calendar);
    const known = SITES[sitesByCalendar.get(query.calendar)].upstream.locations;
    const locations = query.locations.filter(({ id }) => id in known);
    const read = await reader.read({ ...query, locations });
    for (const { id } of query.locations) {
      read[id] ??= { failure: new ReadFailure('the location is no longer in the catalogue') };
    }
    return read;
  }

  return {
    /**
     * @param {import('./contract.js').Query} query
     * @returns {Promise<import('./contract.js').Read>} never rejects
     */
    read: (query) =>
      readKnownLocations(query).catch((error) => {
        const failure = toFailure(error, query.calendar);
        return Object.fromEntries(query.locations.map(({ id }) => [id, { failure }]));
      }),

    /** @returns {Promise<import('./sites.js').Survey | { failure: ReadFailure }>} */
    survey: (calendar) =>
      readerOf(calendar)
        .survey(calendar)
        .catch((error) => ({ failure: toFailure(error, calendar) })),

    /** Fails every waiting and running read at once, and closes Chromium. */
    async close() {
      closing.abort(new ReadFailure('the server is stopping'));
      await chromium.close();
    },
  };
}
