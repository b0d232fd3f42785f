import { addMonths } from '../../../domain/days.js';
import { collectOfficeReads } from '../../../server/sources/den-haag/overheard.js';
import { parseTimes } from '../../../server/sources/den-haag/parse.js';
import { createFixture } from './support/fixture.js';
import {
  createRange,
  formatSlots,
  getRelativeDay,
  isCovered,
  matchFailure,
} from './support/reads.js';

const fixture = createFixture();
const serviceId = 'den-haag-driving-licence';
const spui = { serviceId, locationId: 'den-haag-spui' };
const leyweg = { serviceId, locationId: 'den-haag-leyweg' };

const setVariant = (variant) => fixture.sites.setVariant('DEN_HAAG', variant);
const getTimeListUrls = () => fixture.getRequestUrls('DEN_HAAG', 'availabletimelist');

/** @returns {string} the 15th of the month that is `monthOffset` after the current one */
const getMidMonthDay = (monthOffset) =>
  addMonths(`${getRelativeDay(0).slice(0, 7)}-15`, monthOffset);

function publishMidMonthSlot(monthOffset) {
  const day = getMidMonthDay(monthOffset);
  fixture.sites.publish({ ...spui, day, time: '09:00' });
  return `${day} 09:00`;
}

it.each([
  { apiElsewhere: true },
  { unnamedDateField: true },
  { fiftyDays: true },
  { fiftyDays: true, delayMs: 300 },
  { withoutFirstTimes: true },
  { withoutNumbers: true },
  { opensOnFirstFree: true },
  { horizonDays: 75 },
])('reads both offices of the portal variant %j', async (variant) => {
  setVariant(variant);
  const spuiSlots = [35, 74].map((dayOffset) => fixture.publishSlot(spui, dayOffset));
  const leywegSlots = [2, 52].map((dayOffset) => fixture.publishSlot(leyweg, dayOffset));

  const read = await fixture.readService(serviceId, { ranges: [createRange(0, 110)] });

  expect(Object.values(read).map(formatSlots)).toEqual([spuiSlots, leywegSlots]);
});

describe('coverage', () => {
  it.each([{}, { firstTimeField: 'renamed' }])(
    'excludes months that were not requested, in the variant %j',
    async (variant) => {
      setVariant(variant);
      const nearSlot = fixture.publishSlot(spui, 2);
      fixture.publishSlot(spui, 120);

      const read = await fixture.readLocation(spui, { ranges: [createRange(0, 10)] });

      expect(formatSlots(read)).toEqual([nearSlot]);
      expect(isCovered(read, getRelativeDay(120))).toBe(false);
    },
  );

  it('extends to an earliest time after the watched range', async () => {
    const farSlot = fixture.publishSlot(spui, 200, '09:00');

    const read = await fixture.readLocation(spui);

    expect(formatSlots(read)).toEqual([farSlot]);
    expect(read.covers).toEqual([{ from: null, until: `${getRelativeDay(200)}T09:01` }]);
  });

  it('includes the watched range when a full calendar is disabled', async () => {
    setVariant({ disabledWhenFull: true, oneOffice: true });

    const read = await fixture.readLocation(spui);

    expect(formatSlots(read)).toEqual([]);
    expect(isCovered(read, getRelativeDay(40))).toBe(true);
  });

  it('includes toDate if the reply has a slot on it', () => {
    const url = new URL(
      'https://api.example.org/Appointment/AvailableTimeList?locationId=a&fromDate=2027-3-1&toDate=2027-3-31',
    );
    const body = '{"data":{"availableTimesList":["2027-03-31T09:00:00"]},"success":true}';

    expect(collectOfficeReads([{ url, body }], 'a').confirmed[0]).toEqual({
      slots: ['2027-03-31T09:00:00+02:00'],
      covers: [{ from: '2027-03-01T00:00', until: '2027-04-01T00:00' }],
    });
  });
});

describe('paging', () => {
  it('skips the months before the earliest time', async () => {
    fixture.publishSlot(spui, 200);

    await fixture.readLocation(spui, { ranges: [createRange(0, 120)] });

    expect(getTimeListUrls()).toHaveLength(1);
  });

  it('reaches a distant month without requesting every month before it', async () => {
    const slots = [fixture.publishSlot(spui, 2), publishMidMonthSlot(14)];
    const ranges = [{ from: getMidMonthDay(14), to: getMidMonthDay(14) }];

    expect(formatSlots(await fixture.readLocation(spui, { ranges }))).toEqual(slots);
    // The initial month, and at most one more for each of the two dropdowns.
    expect(getTimeListUrls().length).toBeLessThanOrEqual(3);
  });

  it('skips the months before the first bookable day', async () => {
    setVariant({ withoutFirstTimes: true, leadTimeDays: 70 });
    const slot = fixture.publishSlot(spui, 105);

    const read = await fixture.readLocation(spui, { ranges: [createRange(0, 110)] });

    expect(formatSlots(read)).toEqual([slot]);
  });

  it('does not apply the previous month\'s "no days" message to the next month', async () => {
    setVariant({ withoutFirstTimes: true, delayMs: 2000 });
    const slot = publishMidMonthSlot(1);
    const ranges = [{ from: getRelativeDay(0), to: getMidMonthDay(1) }];

    expect(formatSlots(await fixture.readLocation(spui, { ranges }))).toEqual([slot]);
  });
});

describe('after the paging timeout', () => {
  const query = { ranges: [createRange(0, 730)] };
  const createClient = () => fixture.createClient({ timeouts: { pagingMs: 0 } });

  it('does not report unread months as empty', async () => {
    setVariant({ firstTimeField: 'renamed' });
    publishMidMonthSlot(10);

    const read = await createClient().readLocation(spui, query);

    expect(isCovered(read, getMidMonthDay(10))).toBe(false);
  });

  it('resumes at the first unread month on the next visit', async () => {
    const { readLocation } = createClient();
    const [nearSlot, fifthMonthSlot] = [1, 4].map(publishMidMonthSlot);

    expect(formatSlots(await readLocation(spui, query))).toEqual([nearSlot]);
    expect(formatSlots(await readLocation(spui, query))).toEqual([nearSlot, fifthMonthSlot]);
  });

  it('logs a warning', async () => {
    const { readLocation, log } = createClient();

    await readLocation(spui, query);

    expect(log.warn).toHaveBeenCalledWith({ site: 'DEN_HAAG' }, expect.stringMatching(/timed out/));
  });
});

describe('failures', () => {
  it("does not assign the only office's slots to another office", async () => {
    setVariant({ oneOffice: true });
    fixture.publishSlot(spui, 2);

    expect(await fixture.readLocation(leyweg)).toEqual(
      matchFailure(/no office matches.*"Stadhuis Spui"/),
    );
  });

  it.each([{}, { disabledWhenFull: true }])(
    'fails if ?product= selects another service, in the variant %j',
    async (variant) => {
      setVariant({ ...variant, productShift: 1 });

      expect(await fixture.readLocation(spui)).toEqual(
        matchFailure(/another service than "Rijbewijs/),
      );
    },
  );

  it('fails if the calendar has free days from an unknown endpoint', async () => {
    setVariant({ timesCall: 'freemoments', opensOnFirstFree: true });
    fixture.publishSlot(spui, 2);

    expect(await fixture.readLocation(spui)).toEqual(
      matchFailure(/as free, but no reply covers it/),
    );
  });

  it.each([
    ['html', /the site says "Er is iets misgegaan."/],
    ['changed', /expected a list of times/],
    ['cut-off', /cut off/],
    ['oversized', /larger than/],
    ['hang', /did not answer/],
  ])('fails only the office whose time list has the fault %s', async (fault, messagePattern) => {
    const { readService } = fixture.createClient({ timeouts: { requestMs: 10_000 } });
    fixture.sites.setFault('DEN_HAAG', fault, spui);
    const slot = fixture.publishSlot(leyweg, 2);

    const read = await readService(serviceId, { ranges: [createRange(0, 3)] });

    expect(read[spui.locationId]).toEqual(matchFailure(messagePattern));
    expect(formatSlots(read[leyweg.locationId])).toEqual([slot]);
  });

  it('ends the visit when a data request is refused', async () => {
    fixture.sites.setFault('DEN_HAAG', 'rate-limited', spui);

    const read = await fixture.readService(serviceId);

    expect(read[leyweg.locationId]).toEqual(matchFailure(/HTTP 429/, 'refused'));
    expect(getTimeListUrls()).toHaveLength(1);
  });

  it.each([403, 429])('pauses the site when a script gets HTTP %d', async (scriptStatus) => {
    setVariant({ scriptStatus });

    await fixture.readLocation(spui);

    expect(fixture.gate.refused.mock.calls).toEqual([['DEN_HAAG', null]]);
  });

  it('rejects a reply with success: false', () => {
    const body = '{"success":false,"data":{"availableTimesList":[]}}';

    expect(() => parseTimes(body)).toThrow(/the reply is an error/);
  });
});
