/** Runs the production readers against the stand-in sites. */
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { startSites } from '../../../../dev/sites/index.js';
import { findService } from '../../../../domain/catalogue.js';
import { readSourceSettings } from '../../../../server/settings.js';
import { calendarOf, createSources } from '../../../../server/sources/index.js';
import { createRange, getRelativeDay } from './reads.js';

const TEST_TIMEOUT_MS = 180_000;

/** High enough that CPU load triggers none. A test lowers only the timeout that it is about. */
export const TIMEOUTS = {
  requestMs: 60_000,
  renderMs: 60_000,
  pagingMs: 120_000,
  visitMs: 150_000,
};

function createClient(sites, { env, timeouts } = {}) {
  const log = { warn: jest.fn(), error: jest.fn() };
  const gate = { enter: jest.fn(async () => {}), refused: jest.fn(async () => {}) };
  const settings = readSourceSettings({
    ...process.env,
    ...sites.env,
    SOURCE_REQUESTS_PER_MINUTE: '1000000',
    ...env,
  });
  const sources = createSources(settings, { log, gate, timeouts: { ...TIMEOUTS, ...timeouts } });

  function readService(serviceId, query = {}) {
    const {
      locationIds = findService(serviceId).locationIds,
      ranges = [createRange(0, 40)],
      persons = 1,
    } = query;
    const locations = locationIds.map((id) => ({ id, ranges }));
    return sources.read({ calendar: calendarOf(serviceId), persons, locations });
  }

  async function readLocation({ serviceId, locationId }, query) {
    const read = await readService(serviceId, { ...query, locationIds: [locationId] });
    return read[locationId];
  }

  return { sources, log, gate, readService, readLocation };
}

/**
 * Registers hooks that give each test empty sites, and that fail any test in which a slot was held.
 * @returns {object} `sites`, the properties of a client shared by the file, and the methods below
 */
export function createFixture() {
  const testClients = [];
  const fixture = {
    /** Creates readers with their own `env`, `timeouts` and caches, closed after the test. */
    createClient(options) {
      const client = createClient(fixture.sites, options);
      testClients.push(client);
      return client;
    },

    /** @returns {string} the slot in the format of `formatSlots` */
    publishSlot({ serviceId, locationId }, dayOffset, time = '09:00', persons = 1) {
      const day = getRelativeDay(dayOffset);
      fixture.sites.publish({ serviceId, locationId, day, time, persons });
      return `${day} ${time}`;
    },

    /** @returns {string[]} the URLs requested from `site` that contain `substring` */
    getRequestUrls: (site, substring = '') =>
      fixture.sites
        .requests(site)
        .map(({ url }) => url)
        .filter((url) => url.includes(substring)),
  };

  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeAll(async () => {
    fixture.sites = await startSites();
    Object.assign(fixture, createClient(fixture.sites));
  });

  afterEach(async () => {
    await Promise.all(testClients.splice(0).map(({ sources }) => sources.close()));
    const holds = fixture.sites.holds();
    fixture.sites.reset();
    jest.clearAllMocks();
    expect(holds).toEqual([]);
  });

  afterAll(async () => {
    await fixture.sources.close();
    await fixture.sites.close();
  });

  return fixture;
}

/** Polls `predicate` until it is true, or until the test times out. */
export async function waitUntil(predicate) {
  while (!(await predicate())) await sleep(20, undefined, { ref: false });
}
