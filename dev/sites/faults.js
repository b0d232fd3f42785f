/** The ways in which a stand-in site can be made to misbehave. */
import { CAPTCHA_PAGE, MAINTENANCE_PAGE } from './pages.js';

const OVERSIZE_BYTES = 8 * 2 ** 20;

/** Faults that look the same at every site. */
const ON_THE_WIRE = {
  'server-error': (res) => res.status(500).type('text').send('Internal Error'),
  forbidden: (res) => res.status(403).end(),
  'rate-limited': (res) => res.status(429).type('text').send('Too Many Requests'),
  hang: (res) => res.flushHeaders(),
  html: (res) => res.type('html').send(MAINTENANCE_PAGE),
  login: (res) => res.redirect('/login'),
  captcha: (res) => res.type('html').send(CAPTCHA_PAGE),
  'cut-off': (res, body) => res.write(body.slice(0, body.length / 2), () => res.destroy()),
  oversized: (res, body) => res.send(body + ' '.repeat(OVERSIZE_BYTES)),
};

/** Faults that each site writes into its own replies. `untidy` must change no read. */
const IN_THE_BODY = ['changed', 'bad-date', 'untidy'];

export const FAULTS = [...Object.keys(ON_THE_WIRE), ...IN_THE_BODY];

/** A list as the `untidy` fault sends it: backwards, and everything twice. */
export const jumble = (list) => [...list, ...list].reverse();

/** Records as the `untidy` fault sends them: jumbled, with stray spaces and a new field. */
export function untidyRecords(records, ...textFields) {
  return jumble(records).map((record) => ({
    addedLater: { by: 'the vendor' },
    ...record,
    ...Object.fromEntries(textFields.map((field) => [field, ` ${record[field]} `])),
  }));
}

/** One site's current fault. */
export function createTrouble() {
  let current = { fault: null };
  const hanging = new Set();

  /** The fault of a reply about one location, or about none in particular. */
  const faultAt = (locationId) =>
    !current.locationId || current.locationId === locationId ? current.fault : null;

  return {
    faultAt,
    current: () => current.fault,

    set(fault, { locationId, retryAfter } = {}) {
      if (fault !== null && !FAULTS.includes(fault)) throw new Error(`Unknown fault: ${fault}`);
      current = { fault, locationId, retryAfter };
      hanging.forEach((res) => res.destroy());
    },

    /**
     * Sends a reply, or what the fault makes of it.
     * @param {import('express').Response} res
     * @param {(fault: string | null) => string} write the body
     * @param {string} [locationId] the location that the reply is about
     */
    send(res, write, locationId) {
      const fault = faultAt(locationId);
      if (fault && current.retryAfter !== undefined) res.set('Retry-After', current.retryAfter);
      if (fault === 'hang') {
        hanging.add(res);
        res.on('close', () => hanging.delete(res));
      }
      const body = write(fault);
      if (fault in ON_THE_WIRE) ON_THE_WIRE[fault](res, body);
      else res.send(body);
    },
  };
}
