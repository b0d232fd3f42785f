import {
  findLocation,
  locations,
  maxPersonsOf,
  nameIn,
  services,
  servicesOf,
} from '../../domain/catalogue.js';

const OFFICIAL_ORIGINS = {
  IND: 'https://oap.ind.nl',
  DEN_HAAG: 'https://denhaag.mijnafspraakmaken.nl',
  ROTTERDAM: 'https://concern.ir.rotterdam.nl',
  UTRECHT: 'https://afspraak.utrecht.nl',
};

const entries = [...services, ...locations];
const municipalServices = services.filter(({ authority }) => authority !== 'IND');
const getIds = (list) => list.map(({ id }) => id);

it('has unique ids', () => {
  expect(new Set(getIds(entries)).size).toBe(entries.length);
});

it('has kebab-case ids prefixed with their authority', () => {
  for (const { id, authority } of entries) {
    expect(id).toMatch(new RegExp(`^${authority.toLowerCase().replace('_', '-')}(-[a-z]+)+$`));
  }
});

describe('every service', () => {
  it('has an English and a Dutch name', () => {
    for (const service of services) {
      expect(service).toMatchObject({ name: expect.any(String), localName: expect.any(String) });
    }
  });

  it("has a bookingUrl on its authority's official origin", () => {
    for (const { authority, bookingUrl } of services) {
      expect(new URL(bookingUrl).origin).toBe(OFFICIAL_ORIGINS[authority]);
    }
  });

  it('has locations of its own authority only', () => {
    for (const { authority, locationIds } of services) {
      const authorities = new Set(locationIds.map((id) => findLocation(id).authority));
      expect([...authorities]).toEqual([authority]);
    }
  });
});

describe('every location', () => {
  it('offers at least one service', () => {
    const usedIds = new Set(services.flatMap(({ locationIds }) => locationIds));

    expect(usedIds).toEqual(new Set(getIds(locations)));
  });

  it.each(['en', 'nl'])('has its city in its %s name, which alerts show', (locale) => {
    for (const location of locations) expect(nameIn(locale, location)).toContain(location.city);
  });
});

it('has at least 30 municipal services', () => {
  expect(municipalServices.length).toBeGreaterThanOrEqual(30);
});

it.each([
  'passport-adult',
  'passport-child',
  'id-card',
  'driving-licence',
  'first-registration',
  'change-of-address',
  'brp-extract',
  'proof-of-life',
  'naturalisation',
])('offers %s in at least one city', (idSuffix) => {
  expect(getIds(municipalServices)).toContainEqual(expect.stringMatching(`-${idSuffix}$`));
});

it('allows a party only where the site accepts a party size', () => {
  const partyServices = services.filter((service) => maxPersonsOf(service) > 1);

  expect(getIds(partyServices)).toEqual([
    ...getIds(servicesOf('IND')),
    'utrecht-first-registration',
  ]);
});

it('allows at most 6 persons', () => {
  expect(Math.max(...services.map(maxPersonsOf))).toBe(6);
});

it('has every note in English and Dutch', () => {
  for (const { note } of entries.filter((entry) => entry.note)) {
    expect(note).toEqual({ en: expect.stringMatching(/\.$/), nl: expect.stringMatching(/\.$/) });
  }
});

it('notes on every Rotterdam service that only the earliest time is visible', () => {
  for (const { note } of servicesOf('ROTTERDAM')) expect(note.en).toMatch(/only its earliest time/);
});
