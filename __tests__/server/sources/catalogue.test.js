import { locations, services, servicesOf } from '../../../domain/catalogue.js';
import { calendarOf } from '../../../server/sources/index.js';
import { CALENDARS, SITES } from '../../../server/sources/sites.js';
import { createFixture } from './support/fixture.js';
import { createRange, formatSlots, matchFailure } from './support/reads.js';

const fixture = createFixture();

const getSortedIds = (entries) => entries.map(({ id }) => id).sort();

it('has upstream data for exactly the services in the catalogue', () => {
  expect(CALENDARS.flatMap(({ serviceIds }) => serviceIds).sort()).toEqual(getSortedIds(services));
});

it('has upstream data for exactly the locations in the catalogue', () => {
  const ids = Object.values(SITES).flatMap(({ upstream }) => Object.keys(upstream.locations));

  expect(ids.sort()).toEqual(getSortedIds(locations));
});

it.each([
  ['ind-permit-collection', 'ind-collection'],
  ['ind-document-collection', 'ind-collection'],
  ['utrecht-passport-adult', 'utrecht-passport'],
  ['utrecht-passport-child', 'utrecht-passport'],
])('maps %s to the shared calendar %s', (serviceId, expectedCalendar) => {
  expect(calendarOf(serviceId)).toBe(expectedCalendar);
});

it.each(servicesOf('DEN_HAAG'))('links $id to the product that is read', ({ id, bookingUrl }) => {
  const { internalId } = SITES.DEN_HAAG.upstream.calendars[calendarOf(id)];

  expect(new URL(bookingUrl).search).toBe(internalId ? `?product=${internalId}` : '');
});

it.each(services)('reads $id at each of its locations', async ({ id: serviceId, locationIds }) => {
  const expectedSlots = locationIds.map((locationId, index) => [
    fixture.publishSlot({ serviceId, locationId }, 2, `${10 + index}:00`),
  ]);

  const read = await fixture.readService(serviceId, { ranges: [createRange(0, 3)] });

  expect(locationIds.map((id) => formatSlots(read[id]))).toEqual(expectedSlots);
});

it('fails only the location that is not in the catalogue', async () => {
  const locationIds = ['ind-rijswijk', 'ind-zwolle'];

  const read = await fixture.readService('ind-biometrics', { locationIds });

  expect(read['ind-rijswijk']).toEqual(matchFailure(/no longer in the catalogue/));
  expect(formatSlots(read['ind-zwolle'])).toEqual([]);
});

it('resolves with a failure for a service that is not in the catalogue', async () => {
  const read = await fixture.readLocation({ serviceId: 'ind-asylum', locationId: 'ind-zwolle' });

  expect(read).toEqual(matchFailure(/no site has the calendar/));
});
