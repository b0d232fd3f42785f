import { findOne } from '../../../server/sources/reading/names.js';
import { SITES } from '../../../server/sources/sites.js';

function findServiceName(calendar, names) {
  const entries = names.map((name) => ({ name }));
  return findOne(entries, SITES.DEN_HAAG.upstream.calendars[calendar], 'service').name;
}

it.each([
  ['den-haag-passport-adult', 'PASPOORT '],
  ['den-haag-passport-child', 'Paspoort kind'],
])('resolves %s to %j among similar names', (calendar, expectedName) => {
  const names = ['Paspoort afhalen', 'Zakenpaspoort', 'Paspoort kind', 'PASPOORT '];

  expect(findServiceName(calendar, names)).toBe(expectedName);
});

it('falls back to the general passport if the site has no child passport', () => {
  const names = ['Paspoort ophalen', 'Paspoort (aanvraag)'];

  expect(findServiceName('den-haag-passport-child', names)).toBe('Paspoort (aanvraag)');
});

it('lists the matching names if more than one matches', () => {
  const names = ['Naturalisatie A', 'Naturalisatie B', 'Optie'];

  expect(() => findServiceName('den-haag-naturalisation', names)).toThrow(
    /more than one service .*: "Naturalisatie A", "Naturalisatie B"$/,
  );
});

it('lists all names if none matches', () => {
  expect(() => findServiceName('den-haag-naturalisation', ['Optie'])).toThrow(
    /no service .* the site lists "Optie"/,
  );
});
