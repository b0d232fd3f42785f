/** Utrecht (Qmatic Web Booking): one request lists a branch's days, and one a day its times. */
import { createHttpAccess } from '../access/http.js';
import { ReadFailure } from '../contract.js';
import { attempt, quote } from '../reading/failures.js';
import { findAll, findOne, identify } from '../reading/names.js';
import { allTimeExcept, goodRead, spanOfDays } from '../reading/spans.js';
import { createDirectory, pathOf } from './directory.js';
import { parseDays, parseTimes } from './parse.js';
import upstream from './upstream.json' with { type: 'json' };

/** Qmatic takes its parameters in the path, and a party as a longer slot. */
function parametersFor({ id, name, duration, additionalDuration }, persons) {
  const service = `;servicePublicId=${encodeURIComponent(id)}`;
  if (persons === 1) return duration ? `${service};customSlotLength=${duration}` : `${service}/`;
  if (!duration || additionalDuration === undefined) {
    throw new ReadFailure(`the site does not say how long ${quote(name)} takes for a party`);
  }
  return `${service};customSlotLength=${duration + additionalDuration * (persons - 1)}`;
}

/**
 * The listed days inside a range, and the one on either side of it. A range joins those of many
 * monitors, so for one of them a neighbour may be the nearest date even when the range has days.
 */
function daysWorthReading(listed, ranges) {
  const wanted = ranges.flatMap(({ from, to }) => [
    listed.findLast((day) => day < from),
    ...listed.filter((day) => from <= day && day <= to),
    listed.find((day) => day > to),
  ]);
  return listed.filter((day) => wanted.includes(day));
}

function createReader(options) {
  const http = createHttpAccess(options);
  const get = (path) => http.get(`/qmaticwebbooking/rest/schedule${path}`);
  const directory = createDirectory(get);

  async function readBranch({ id, ranges }, { calendar, persons }) {
    const branch = findOne(await directory.branches(), upstream.locations[id], 'branch');
    const services = await directory.servicesAt(branch);
    const service = findOne(services, upstream.calendars[calendar], 'service');
    const parameters = parametersFor(service, persons);
    const dates = `${pathOf(branch)}/dates`;

    const listed = parseDays(await get(dates + parameters));
    const days = daysWorthReading(listed, ranges);
    const slots = [];
    // One request at a time, so that other feeds get their turns in between.
    for (const day of days) {
      slots.push(parseTimes(await get(`${dates}/${day}/times${parameters}`), day));
    }
    const unread = listed.filter((day) => !days.includes(day));
    return goodRead(slots.flat(), allTimeExcept(unread.map((day) => spanOfDays(day))));
  }

  return {
    async read(query) {
      const read = {};
      for (const location of query.locations) {
        read[location.id] = await attempt(() => readBranch(location, query));
        if (read[location.id].failure) directory.doubt();
      }
      return read;
    },

    async survey(calendar) {
      const services = [];
      const offering = [];
      for (const branch of await directory.branches()) {
        const offered = await directory.servicesAt(branch);
        services.push(...identify(offered, upstream.calendars));
        if (findAll(offered, upstream.calendars[calendar]).length > 0) offering.push(branch);
      }
      return { services, locations: identify(offering, upstream.locations) };
    },
  };
}

/** @type {import('../sites.js').Site} */
export const utrecht = { upstream, createReader };
