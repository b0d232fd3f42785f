import { ALL_TIME } from '../../../server/sources/contract.js';
import { parseStatus } from '../../../server/sources/rotterdam/parse.js';
import { createFixture } from './support/fixture.js';
import { formatSlots, getRelativeDay, matchFailure } from './support/reads.js';

const fixture = createFixture();
const naturalisation = { serviceId: 'rotterdam-naturalisation', locationId: 'rotterdam-centrum' };
const registration = { serviceId: 'rotterdam-first-registration', locationId: 'rotterdam-centrum' };
const idCard = { serviceId: 'rotterdam-id-card', locationId: 'rotterdam-centrum' };
const EMPTY_READ = { slots: [], covers: ALL_TIME };

const setVariant = (variant) => fixture.sites.setVariant('ROTTERDAM', variant);

it('covers only the time up to the earliest slot', async () => {
  const earliestSlot = fixture.publishSlot(naturalisation, 9, '15:59');
  fixture.publishSlot(naturalisation, 9, '16:00');

  const read = await fixture.readLocation(naturalisation);

  expect(formatSlots(read)).toEqual([earliestSlot]);
  expect(read.covers).toEqual([{ from: null, until: `${getRelativeDay(9)}T16:00` }]);
});

it.each([
  { ajax: true },
  { english: true },
  { skipsPeople: true },
  { tenureAsList: true },
  { restyled: true },
])('passes the search and the housing question in the variant %j', async (variant) => {
  setVariant(variant);
  const slot = fixture.publishSlot(registration, 9, '15:15');

  expect(formatSlots(await fixture.readLocation(registration))).toEqual([slot]);
});

it.each([
  { whenFull: 'waiting-list' },
  { whenFull: 'disabled' },
  { whenFull: 'apology', ajax: true },
  { whenFull: 'apology', skipsPeople: true },
])('returns no slots for a full location in the variant %j', async (variant) => {
  setVariant(variant);

  expect(await fixture.readLocation(naturalisation)).toEqual(EMPTY_READ);
});

it('applies an apology only to the location without a card', async () => {
  setVariant({ whenFull: 'apology' });
  const slot = fixture.publishSlot(idCard, 9);

  const read = await fixture.readService(idCard.serviceId);

  expect(formatSlots(read['rotterdam-centrum'])).toEqual([slot]);
  expect(read['rotterdam-hoogvliet']).toEqual(EMPTY_READ);
});

it('fails for a renamed location, even if the page has an apology for another', async () => {
  setVariant({ whenFull: 'apology', cardLabels: { 'rotterdam-centrum': 'Coolsingel' } });
  fixture.publishSlot(idCard, 9);

  expect(await fixture.readLocation(idCard)).toEqual(matchFailure(/the site lists "Coolsingel"/));
});

it('fails on unrecognised card markup, even if another location is full', async () => {
  const { readLocation } = fixture.createClient({ timeouts: { renderMs: 2000 } });
  setVariant({ cardsAsLinks: true });
  fixture.publishSlot(idCard, 9);

  expect(await readLocation(idCard)).toEqual(matchFailure(/does not show/));
});

describe('parseStatus on 10 November 2027', () => {
  const today = '2027-11-10';

  it.each([
    ['vanaf 10 november, 15:15', '2027-11-10T15:15:00+01:00'],
    ['Beschikbaar vanaf wo 17 nov. om 9.05 uur', '2027-11-17T09:05:00+01:00'],
    ['vanaf maandag 3 april 2028 08:00', '2028-04-03T08:00:00+02:00'],
    ['vanaf 4 januari 10:00', '2028-01-04T10:00:00+01:00'],
    ['vanaf 29 februari, 10:00', '2028-02-29T10:00:00+01:00'],
    ['vanaf 01-12-2027 10:00', '2027-12-01T10:00:00+01:00'],
    ['vanaf morgen om 10:00', '2027-11-11T10:00:00+01:00'],
    ['vanaf 12 november, 10:00 (ook wachtrij)', '2027-11-12T10:00:00+01:00'],
    ['from November 10, 3:15\u202fPM', '2027-11-10T15:15:00+01:00'],
    ['from Monday, May 1, 2028 at 12:30 PM', '2028-05-01T12:30:00+02:00'],
    ['from December 2nd, 12:05 a.m.', '2027-12-02T00:05:00+01:00'],
    ['Geen tijden beschikbaar', null],
    [' Wachtrij  beschikbaar', null],
  ])('parses %j as %s', (status, expectedSlot) => {
    expect(parseStatus(status, today)).toBe(expectedSlot);
  });

  it.each([
    '',
    'Gesloten',
    'vanaf 10 november',
    'vanaf 31 november, 10:00',
    'vanaf 10 november, 25:00',
    'vanaf binnenkort, of wachtrij',
    '12 november, 10:00 of wachtrij',
    'Geen tijden beschikbaar tot 12 november, 10:00',
    'Het spijt ons. Er is een storing.',
  ])('rejects %j', (status) => {
    expect(() => parseStatus(status, today)).toThrow(/unreadable date/);
  });
});
