import { SENTENCES, localeFor } from '../../domain/sentences/index.js';
import { createWording } from '../../domain/wording.js';

/** Flattens a nested sentence table to `[dottedKey, sentence]` entries. */
const flattenTable = (table, prefix = '') =>
  Object.entries(table).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTable(value, `${prefix}${key}.`),
  );

const getKeys = (table) => new Set(flattenTable(table).map(([key]) => key));

const getPlaceholdersByKey = (table) =>
  Object.fromEntries(
    flattenTable(table).map(([key, sentence]) => [key, new Set(sentence.match(/%\{\w+\}/g))]),
  );

describe('the English and Dutch tables', () => {
  it('have the same keys', () => {
    expect(getKeys(SENTENCES.nl)).toEqual(getKeys(SENTENCES.en));
  });

  it('have the same placeholders in each sentence', () => {
    expect(getPlaceholdersByKey(SENTENCES.nl)).toEqual(getPlaceholdersByKey(SENTENCES.en));
  });
});

it.each([
  ['nl-BE', 'nl'],
  ['NL_nl', 'nl'],
  ['tr-TR', 'en'],
  [null, 'en'],
])('maps the language tag %s to the locale %s', (languageTag, expected) => {
  expect(localeFor(languageTag)).toBe(expected);
});

describe('createWording', () => {
  const { say } = createWording('en');

  it.each([
    [0, 'just now'],
    [59, '59 min ago'],
    [60, '1 hour ago'],
    [1439, '23 hours ago'],
    [1440, '1 day ago'],
  ])('formats an age of %i minutes as "%s"', (minutes, expected) => {
    expect(say.age(minutes)).toBe(expected);
  });

  it.each([
    ['2027-03-01', '2027-03-01', '1 Mar 2027'],
    ['2027-03-01', '2027-04-15', '1 Mar – 15 Apr 2027'],
    ['2027-12-20', '2028-01-05', '20 Dec 2027 – 5 Jan 2028'],
  ])('formats the range %s to %s as "%s"', (dateFrom, dateTo, expected) => {
    expect(say.range({ dateFrom, dateTo })).toBe(expected);
  });

  it('formats a window with timeFrom after timeTo', () => {
    expect(say.window({ timeFrom: '17:00', timeTo: '09:00' })).toBe('Before 09:00 or from 17:00');
  });

  it.each([
    ['en', false, 'Sun 28 Mar 2027 at 08:30'],
    ['en', true, 'Sun 28 Mar 2027 at 08:30 Dutch time'],
    ['nl', true, 'zo 28 mrt 2027 om 08:30 Nederlandse tijd'],
  ])('formats a slot in %s with isAbroad = %s', (locale, isAbroad, expected) => {
    expect(createWording(locale, isAbroad).say.slot('2027-03-28T08:30:00+02:00')).toBe(expected);
  });

  it('falls back to a generic reason for an unknown error code', () => {
    expect(say.refusal('unknown_code')).toBe(SENTENCES.en.refusal.reasons.other);
  });
});
