import { services, servicesOf } from '../../domain/catalogue.js';
import { searchServices } from '../../domain/search.js';

const searchIds = (authority, query) => searchServices(authority, query).map(({ id }) => id);

it.each(['rijbewijs', 'Driving', "driver's license", 'Driver’s  licence ', ' RÍJ bewijs'])(
  'finds the driving licence for the query "%s"',
  (query) => {
    expect(searchIds('DEN_HAAG', query)).toEqual(['den-haag-driving-licence']);
  },
);

it('matches keywords', () => {
  expect(searchIds('UTRECHT', 'bsn')).toContain('utrecht-first-registration');
});

it('matches words in any order', () => {
  expect(searchIds('DEN_HAAG', 'child passport')).toEqual(['den-haag-passport-child']);
});

it.each(['name', 'localName'])('finds every service by its %s', (field) => {
  for (const service of services) {
    expect(searchIds(service.authority, service[field])).toContain(service.id);
  }
});

it("returns all of the authority's services for a blank query", () => {
  expect(searchServices('IND', '  ')).toEqual(servicesOf('IND'));
});

it('treats regular expression syntax as plain text', () => {
  expect(searchIds('IND', '[*\\')).toEqual([]);
});
