import { ReadFailure } from '../../../server/sources/contract.js';
import { createFixture, waitUntil } from './support/fixture.js';
import { formatSlots, matchFailure } from './support/reads.js';

const fixture = createFixture();

const LOCATIONS = {
  IND: { serviceId: 'ind-biometrics', locationId: 'ind-zwolle' },
  DEN_HAAG: { serviceId: 'den-haag-re-registration', locationId: 'den-haag-assigned-office' },
  ROTTERDAM: { serviceId: 'rotterdam-naturalisation', locationId: 'rotterdam-centrum' },
  UTRECHT: { serviceId: 'utrecht-emigration', locationId: 'utrecht-stadskantoor' },
};

describe('without Chromium', () => {
  const createClient = () => fixture.createClient({ env: { CHROMIUM_PATH: '/missing/chromium' } });

  it.each(['DEN_HAAG', 'ROTTERDAM'])('%s fails and names the setting', async (site) => {
    const read = await createClient().readLocation(LOCATIONS[site]);

    expect(read).toEqual(matchFailure(/not found.*CHROMIUM_PATH/));
  });

  it.each(['IND', 'UTRECHT'])('%s is still read', async (site) => {
    const slot = fixture.publishSlot(LOCATIONS[site], 3);

    expect(formatSlots(await createClient().readLocation(LOCATIONS[site]))).toEqual([slot]);
  });

  it('the cause is logged once', async () => {
    const { readLocation, log } = createClient();

    await readLocation(LOCATIONS.DEN_HAAG);
    await readLocation(LOCATIONS.ROTTERDAM);

    const causes = log.error.mock.calls.map(([{ err }]) => err.message);
    expect(causes).toEqual([expect.stringMatching(/Chromium was not found/)]);
  });
});

describe('a hanging site', () => {
  const HANGING_READ_COUNT = 5;
  const timeouts = { requestMs: 600_000, visitMs: 600_000 };

  /** Starts more reads than the site's concurrency limit, and waits for the first request. */
  async function startHangingReads(client, site) {
    fixture.sites.setFault(site, 'hang');
    const reads = Array.from({ length: HANGING_READ_COUNT }, () =>
      client.readLocation(LOCATIONS[site]),
    );
    await waitUntil(() => fixture.getRequestUrls(site).length > 0);
    return reads;
  }

  it.each(Object.keys(LOCATIONS))('does not block %s, even if all others hang', async (site) => {
    const client = fixture.createClient({ timeouts });
    const slot = fixture.publishSlot(LOCATIONS[site], 3);
    const otherSites = Object.keys(LOCATIONS).filter((otherSite) => otherSite !== site);
    await Promise.all(otherSites.map((otherSite) => startHangingReads(client, otherSite)));

    expect(formatSlots(await client.readLocation(LOCATIONS[site]))).toEqual([slot]);
  });

  it('occupies only one browser page', async () => {
    const client = fixture.createClient({ timeouts });
    await startHangingReads(client, 'DEN_HAAG');

    await client.readLocation(LOCATIONS.ROTTERDAM);

    expect(fixture.getRequestUrls('DEN_HAAG')).toHaveLength(1);
  });

  it.each(['IND', 'ROTTERDAM'])(
    'has its running and queued reads failed by close(): %s',
    async (site) => {
      const client = fixture.createClient({ timeouts });
      const reads = await startHangingReads(client, site);

      await client.sources.close();

      const expected = Array(HANGING_READ_COUNT).fill(matchFailure(/the server is stopping/));
      expect(await Promise.all(reads)).toEqual(expected);
    },
  );

  it('fails at the visit timeout', async () => {
    const { readLocation } = fixture.createClient({ timeouts: { visitMs: 1500 } });
    fixture.sites.setFault('ROTTERDAM', 'hang');

    expect(await readLocation(LOCATIONS.ROTTERDAM)).toEqual(matchFailure(/within 1.5 s/));
  });
});

it.each(Object.keys(LOCATIONS))('sends no request to %s while it is paused', async (site) => {
  const { readLocation, gate } = fixture.createClient();
  gate.enter.mockRejectedValue(new ReadFailure('paused', 'paused'));

  expect(await readLocation(LOCATIONS[site])).toEqual(matchFailure(/paused/, 'paused'));
  expect(fixture.getRequestUrls(site)).toEqual([]);
});
