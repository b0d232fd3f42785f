import { addDays, weekdayOf } from '../../../domain/days.js';
import { createFixture } from './support/fixture.js';
import { formatSlots, getRelativeDay, isCovered, matchFailure } from './support/reads.js';

const fixture = createFixture();

/** @returns {string} the last Sunday of `month` (`03` or `10`), at least three days from now */
function findNextClockChange(month) {
  const currentYear = Number(getRelativeDay(0).slice(0, 4));
  return [currentYear, currentYear + 1]
    .map((year) => `${year}-${month}-31`)
    .map((lastDay) => addDays(lastDay, -(weekdayOf(lastDay) % 7)))
    .find((sunday) => sunday >= getRelativeDay(3));
}

describe.each([
  ['IND', 'ind-biometrics', 'ind-amsterdam', 'ind-haarlem'],
  ['DEN_HAAG', 'den-haag-passport-adult', 'den-haag-spui', 'den-haag-leyweg'],
  ['ROTTERDAM', 'rotterdam-id-card', 'rotterdam-centrum', 'rotterdam-hoogvliet'],
  ['UTRECHT', 'utrecht-passport-adult', 'utrecht-stadskantoor', 'utrecht-vleuten'],
])('the %s reader', (site, serviceId, firstId, secondId) => {
  const firstLocation = { serviceId, locationId: firstId };
  const secondLocation = { serviceId, locationId: secondId };
  const locationIds = [firstId, secondId];
  const getVisibleSlots = (slots) => (site === 'ROTTERDAM' ? slots.slice(0, 1) : slots);

  it("returns each location's own slots in order", async () => {
    const lateSlot = fixture.publishSlot(firstLocation, 38, '16:45');
    const earlySlot = fixture.publishSlot(firstLocation, 3, '08:05');
    const otherSlot = fixture.publishSlot(secondLocation, 20, '11:30');

    const read = await fixture.readService(serviceId, { locationIds });

    expect(formatSlots(read[firstId])).toEqual(getVisibleSlots([earlySlot, lateSlot]));
    expect(formatSlots(read[secondId])).toEqual([otherSlot]);
  });

  it('covers the time of a slot that it returns', async () => {
    fixture.publishSlot(firstLocation, 3, '08:05');

    const read = await fixture.readLocation(firstLocation);

    expect(isCovered(read, getRelativeDay(3), '08:05')).toBe(true);
  });

  it('covers the watched range when there are no slots', async () => {
    const read = await fixture.readLocation(firstLocation);

    expect(formatSlots(read)).toEqual([]);
    expect([1, 20, 40].map(getRelativeDay).filter((day) => !isCovered(read, day))).toEqual([]);
  });

  it.each([
    ['03', '+01:00', '+02:00'],
    ['10', '+02:00', '+01:00'],
  ])('changes the UTC offset in month %s from %s to %s', async (month, oldOffset, newOffset) => {
    const sunday = findNextClockChange(month);
    const saturday = addDays(sunday, -1);
    fixture.sites.publish({ ...firstLocation, day: saturday, time: '09:00' });
    fixture.sites.publish({ ...secondLocation, day: sunday, time: '09:00' });

    const ranges = [{ from: saturday, to: sunday }];
    const read = await fixture.readService(serviceId, { locationIds, ranges });

    expect(read).toMatchObject({
      [firstId]: { slots: [`${saturday}T09:00:00${oldOffset}`] },
      [secondId]: { slots: [`${sunday}T09:00:00${newOffset}`] },
    });
  });

  it('ignores new fields, duplicates, order and extra whitespace', async () => {
    const slots = ['09:00', '10:00'].map((time) => fixture.publishSlot(firstLocation, 5, time));
    fixture.publishSlot(secondLocation, 9);
    const expected = await fixture.readService(serviceId, { locationIds });
    fixture.sites.setFault(site, 'untidy');

    const actual = await fixture.createClient().readService(serviceId, { locationIds });

    expect(formatSlots(actual[firstId])).toEqual(getVisibleSlots(slots));
    expect(actual).toEqual(expected);
  });

  it.each([
    ['server-error', /HTTP 500/, 'server-error'],
    ['forbidden', /HTTP 403/, 'refused'],
    ['rate-limited', /HTTP 429/, 'refused'],
    ['login', /login/, 'unreadable'],
    ['captcha', /CAPTCHA/, 'unreadable'],
    ['cut-off', /cut off/, 'unreadable'],
    ['oversized', /larger than 5 MB/, 'unreadable'],
    ['bad-date', /^unreadable date/, 'unreadable'],
  ])('fails with a reason on the fault %s', async (fault, messagePattern, kind) => {
    fixture.publishSlot(firstLocation, 5);
    fixture.sites.setFault(site, fault);

    expect(await fixture.readLocation(firstLocation)).toEqual(matchFailure(messagePattern, kind));
  });

  it.each([
    ['hang', { requestMs: 2000 }, /did not answer within 2 s|Timeout 2000ms/],
    ['html', { renderMs: 2000 }, /a web page, not data|"Onderhoud" does not show/],
    ['changed', { renderMs: 2000 }, /expected a list|does not show/],
  ])('fails with a reason on the fault %s, given %j', async (fault, timeouts, messagePattern) => {
    const { readLocation } = fixture.createClient({ timeouts });
    fixture.publishSlot(firstLocation, 5);
    fixture.sites.setFault(site, fault);

    expect(await readLocation(firstLocation)).toEqual(matchFailure(messagePattern));
  });

  it('recovers after a failed read', async () => {
    const { readLocation } = fixture.createClient();
    const slot = fixture.publishSlot(firstLocation, 5);
    fixture.sites.setFault(site, 'cut-off');
    await readLocation(firstLocation);

    fixture.sites.setFault(site, null);

    expect(formatSlots(await readLocation(firstLocation))).toEqual([slot]);
  });

  it.each([
    ['rate-limited', 120, [[site, 120]]],
    ['forbidden', undefined, [[site, null]]],
    ['server-error', 120, []],
  ])(
    'on the fault %s with Retry-After %s, calls gate.refused with %j',
    async (fault, retryAfter, expectedCalls) => {
      fixture.sites.setFault(site, fault, { retryAfter });

      await fixture.readLocation(firstLocation);

      expect(fixture.gate.refused.mock.calls).toEqual(expectedCalls);
    },
  );

  it.each(['server-error', 'bad-date'])(
    'reads one location while another has the fault %s',
    async (fault) => {
      fixture.publishSlot(firstLocation, 4);
      const slot = fixture.publishSlot(secondLocation, 6, '13:15');
      fixture.sites.setFault(site, fault, { locationId: firstId });

      const read = await fixture.readService(serviceId, { locationIds });

      expect(read[firstId]).toEqual(matchFailure(/HTTP 500|unreadable date/, expect.any(String)));
      expect(formatSlots(read[secondId])).toEqual([slot]);
    },
  );

  it('sends Plekje and CONTACT_URL in the User-Agent of every request', async () => {
    const env = { CONTACT_URL: 'https://example.org/plekje' };

    await fixture.createClient({ env }).readLocation(firstLocation);

    const userAgents = new Set(fixture.sites.requests(site).map(({ userAgent }) => userAgent));
    expect([...userAgents]).toEqual([
      expect.stringMatching(/Plekje\/.*\+https:\/\/example.org\/plekje/),
    ]);
  });
});
