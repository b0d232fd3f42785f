import { jest } from '@jest/globals';
import { parseTimes } from '../../../server/sources/utrecht/parse.js';
import { createFixture, waitUntil } from './support/fixture.js';
import {
  createRange,
  formatSlots,
  getRelativeDay,
  isCovered,
  matchFailure,
} from './support/reads.js';

const fixture = createFixture();
const office = { serviceId: 'utrecht-first-registration', locationId: 'utrecht-stadskantoor' };

const getRequestedDays = () =>
  fixture.getRequestUrls('UTRECHT', '/times').map((url) => url.match(/\d{4}-\d\d-\d\d/)[0]);
const countBranchRequests = () =>
  fixture.getRequestUrls('UTRECHT').filter((url) => url.endsWith('/branches')).length;

function runWithClockOffset(offsetMinutes, callback) {
  const timestamp = Date.now() + offsetMinutes * 60_000;
  const spy = jest.spyOn(Date, 'now').mockReturnValue(timestamp);
  return callback().finally(() => spy.mockRestore());
}

describe('with listed days before, inside and after the watched range', () => {
  const query = { ranges: [createRange(10, 20)] };

  beforeEach(() => {
    [2, 5, 12, 18, 25, 30].forEach((dayOffset) => fixture.publishSlot(office, dayOffset));
  });

  it('requests the days in the range and the nearest day on each side', async () => {
    await fixture.readLocation(office, query);

    expect(getRequestedDays()).toEqual([5, 12, 18, 25].map(getRelativeDay));
  });

  it('covers all days except the listed ones that it did not request', async () => {
    const read = await fixture.readLocation(office, query);

    const sampleDays = [1, 2, 3, 5, 12, 29, 30, 31, 500].map(getRelativeDay);
    expect(sampleDays.filter((day) => !isCovered(read, day))).toEqual([2, 30].map(getRelativeDay));
  });
});

it("derives a party's customSlotLength from the service's durations", async () => {
  fixture.publishSlot(office, 3, '09:00', 2);
  const slotForThree = fixture.publishSlot(office, 3, '10:00', 3);

  expect(formatSlots(await fixture.readLocation(office, { persons: 3 }))).toEqual([slotForThree]);
  expect(fixture.getRequestUrls('UTRECHT').at(-1)).toMatch(
    /\/times;servicePublicId=2d7f\w+;customSlotLength=55$/,
  );
});

it.each([
  { wrapped: true },
  { renumbered: true },
  { sparse: true },
  { renumbered: true, sparse: true },
])('reads the site variant %j', async (variant) => {
  fixture.sites.setVariant('UTRECHT', variant);
  const slot = fixture.publishSlot(office, 3);

  expect(formatSlots(await fixture.createClient().readLocation(office))).toEqual([slot]);
});

it('fails for a party if the service has no durations', async () => {
  fixture.sites.setVariant('UTRECHT', { sparse: true });
  fixture.publishSlot(office, 3);

  const read = await fixture.createClient().readLocation(office, { persons: 2 });

  expect(read).toEqual(matchFailure(/how long .* takes for a party/));
});

it('names a branch that it cannot find', async () => {
  fixture.sites.setVariant('UTRECHT', { sparse: true });

  const read = await fixture.createClient().readService('utrecht-id-card');

  expect(read['utrecht-vleuten']).toEqual(matchFailure(/no branch matches ".*Vleuten/));
});

describe('the branch cache', () => {
  it('is shared by concurrent feeds', async () => {
    const { readService } = fixture.createClient();

    await Promise.all([readService('utrecht-id-card'), readService('utrecht-emigration')]);

    expect(countBranchRequests()).toBe(1);
  });

  it.each([
    [23, 1],
    [25, 2],
  ])('after %d hours has been loaded %d time(s)', async (hours, expectedCount) => {
    const { readLocation } = fixture.createClient();
    await readLocation(office);

    await runWithClockOffset(hours * 60, () => readLocation(office));

    expect(countBranchRequests()).toBe(expectedCount);
  });

  it('is invalidated by a failed read once it is 15 minutes old', async () => {
    const { readLocation } = fixture.createClient();
    const slot = fixture.publishSlot(office, 3);
    await readLocation(office);
    fixture.sites.setVariant('UTRECHT', { renumbered: true });

    const staleRead = await runWithClockOffset(15, () => readLocation(office));
    const nextRead = await runWithClockOffset(16, () => readLocation(office));

    expect(staleRead).toEqual(matchFailure(/HTTP 404/));
    expect(formatSlots(nextRead)).toEqual([slot]);
  });
});

it('finishes a small feed while a large feed is still waiting for the budget', async () => {
  const { readLocation } = fixture.createClient({ env: { SOURCE_REQUESTS_PER_MINUTE: '240' } });
  const largeFeed = { ...office, serviceId: 'utrecht-brp-extract' };
  for (let dayOffset = 1; dayOffset <= 300; dayOffset += 1)
    fixture.publishSlot(largeFeed, dayOffset);
  const slot = fixture.publishSlot(office, 3);
  const largeRead = readLocation(largeFeed, { ranges: [createRange(0, 300)] });
  // At 240 requests per minute, the first burst is 20 requests.
  await waitUntil(() => fixture.getRequestUrls('UTRECHT').length >= 20);

  const firstFinishedRead = await Promise.race([largeRead, readLocation(office)]);

  expect(formatSlots(firstFinishedRead)).toEqual([slot]);
});

it('rejects times of a day other than the requested one', () => {
  expect(() => parseTimes('[{"date":"2027-03-16","time":"09:00"}]', '2027-03-15')).toThrow(
    /asked for the times of 2027-03-15/,
  );
});
