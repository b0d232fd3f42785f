/**
 * What the check engine asks of a reader, and what it gets back.
 *
 * @typedef {{ from: string, to: string }} DayRange Dutch days, both included.
 *
 * @typedef {object} Query
 * @property {string} calendar one product at one site
 * @property {number} persons
 * @property {{ id: string, ranges: DayRange[] }[]} locations catalogue ids, each with the days that
 *   someone watches there: at least one range, in order, none overlapping and none before today.
 *   `ranges` is empty for a site with `ignoresDayRanges`
 *
 * @typedef {object} Span Dutch wall-clock time as `YYYY-MM-DDTHH:mm`; null is without bound.
 * @property {string | null} from included
 * @property {string | null} until not included
 *
 * @typedef {object} GoodRead
 * @property {string[]} slots starts such as `2027-03-15T08:30:00+01:00`, in order, each once
 * @property {Span[]} covers the time that the read speaks for. A slot in it that is not listed has
 *   gone; of a slot outside it nothing is known
 *
 * @typedef {GoodRead | { failure: ReadFailure }} LocationRead
 *
 * @typedef {Record<string, LocationRead>} Read one entry for each location of the query
 *
 * @typedef {object} Gate Lets every process leave a site alone once it has refused one of them.
 * @property {(site: string) => Promise<void>} enter called just before each request or visit;
 *   throws a `ReadFailure` while the site is paused
 * @property {(site: string, retryAfterSeconds: number | null) => Promise<void>} refused called on a
 *   403 or 429, before the site's next request may leave
 */

/** @type {Span[]} */
export const ALL_TIME = [{ from: null, until: null }];

/** Why a location could not be read. Its message is the reason that operators see. */
export class ReadFailure extends Error {
  /**
   * @param {string} reason
   * @param {'unreadable' | 'server-error' | 'refused' | 'paused'} [kind] `server-error` is a 5xx,
   *   `refused` a 403 or 429, and `paused` a request that the gate held back
   */
  constructor(reason, kind = 'unreadable') {
    super(reason);
    this.name = 'ReadFailure';
    this.kind = kind;
  }
}
