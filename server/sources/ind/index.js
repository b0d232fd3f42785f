/** IND: one request per desk gives every open slot for a product and a party size. */
import { createHttpAccess } from '../access/http.js';
import { attemptEach } from '../reading/failures.js';
import { identify } from '../reading/names.js';
import { goodRead } from '../reading/spans.js';
import { parseDesks, parseSlots } from './parse.js';
import upstream from './upstream.json' with { type: 'json' };

function createReader(options) {
  const http = createHttpAccess(options);
  const get = (path) => http.get(`/oap/api/desks/${path}`, { 'oap-locale': 'en' });

  async function readDesk(desk, { productKey }, persons) {
    // IND rejects a slash after `slots`.
    const body = await get(`${desk.id}/slots?productKey=${productKey}&persons=${persons}`);
    return goodRead(parseSlots(body));
  }

  return {
    read({ calendar, persons, locations }) {
      const product = upstream.calendars[calendar];
      return attemptEach(locations, (id) => readDesk(upstream.locations[id], product, persons));
    },

    async survey(calendar) {
      const desks = parseDesks(await get(`?productKey=${upstream.calendars[calendar].productKey}`));
      return { services: [], locations: identify(desks, upstream.locations) };
    },
  };
}

/** @type {import('../sites.js').Site} */
export const ind = { upstream, createReader, ignoresDayRanges: true };
