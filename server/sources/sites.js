/**
 * The sites that Plekje reads, and their calendars.
 *
 * @typedef {object} Site
 * @property {{ calendars: object, locations: object }} upstream the site's own ids and names, by
 *   ours. A calendar serves the service with the same id, unless it lists `services`
 * @property {(options: AccessOptions) => Reader} createReader
 * @property {boolean} [ignoresDayRanges] the reader's requests do not depend on the watched days
 *
 * @typedef {object} Reader Either call may reject with a `ReadFailure` that holds for the whole site.
 * @property {(query: import('./contract.js').Query) => Promise<import('./contract.js').Read>} read
 * @property {(calendar: string) => Promise<Survey>} survey
 *
 * @typedef {object} Survey What the site lists on the way to a calendar.
 * @property {Listed[]} services
 * @property {Listed[]} locations those that offer the calendar
 *
 * @typedef {{ name: string, id?: string, knownAs?: string }} Listed The site's name and id for
 *   something, and our id if we know it.
 *
 * @typedef {{ site: string, url: string, status: number, body: string }} RawReply
 *
 * @typedef {object} Timeouts
 * @property {number} requestMs one HTTP request, body included, or one action on a page
 * @property {number} renderMs a page with no pending request to render the expected content
 * @property {number} pagingMs paging through calendar months, for all offices of a visit together
 * @property {number} visitMs one browser visit
 *
 * @typedef {object} AccessOptions What a reader hands to its HTTP or browser access.
 * @property {string} site
 * @property {string} origin
 * @property {string} userAgent
 * @property {number} requestsPerMinute
 * @property {Timeouts} timeouts
 * @property {import('./contract.js').Gate} gate
 * @property {import('pino').Logger} log
 * @property {AbortSignal} closing
 * @property {ReturnType<import('./access/chromium.js').createChromium>} chromium
 * @property {(reply: RawReply) => void} [onReply]
 */
import { denHaag } from './den-haag/index.js';
import { ind } from './ind/index.js';
import { rotterdam } from './rotterdam/index.js';
import { utrecht } from './utrecht/index.js';

/** @type {Record<string, Site>} by authority */
export const SITES = { IND: ind, DEN_HAAG: denHaag, ROTTERDAM: rotterdam, UTRECHT: utrecht };

/** @type {{ id: string, site: string, serviceIds: string[] }[]} */
export const CALENDARS = Object.entries(SITES).flatMap(([site, { upstream }]) =>
  Object.entries(upstream.calendars).map(([id, { services = [id] }]) => ({
    id,
    site,
    serviceIds: services,
  })),
);
