import { findErrors, monitorFormSchema } from '../../domain/schemas.js';

const TODAY = '2027-03-15';
const YESTERDAY = '2027-03-14';

const VALID_FORM = {
  serviceId: 'ind-biometrics',
  locationIds: ['ind-amsterdam'],
  dateFrom: TODAY,
  dateTo: TODAY,
};

const validateForm = (overrides, savedDateFrom) =>
  findErrors(monitorFormSchema, { ...VALID_FORM, ...overrides }, { today: TODAY, savedDateFrom });

test('the form accepts a range that starts and ends today', () => {
  expect(validateForm({})).toEqual({});
});

test('the form rejects a new start date in the past', () => {
  expect(validateForm({ dateFrom: YESTERDAY })).toEqual({ dateFrom: 'invalid.startInPast' });
});

test('the form accepts an unchanged start date in the past', () => {
  expect(validateForm({ dateFrom: YESTERDAY }, YESTERDAY)).toEqual({});
});

test.each([
  ['2029-03-15', {}],
  ['2029-03-16', { dateTo: 'invalid.rangeTooLong' }],
])('a range is limited to two years: dateTo %s', (dateTo, expected) => {
  expect(validateForm({ dateTo })).toEqual(expected);
});

test.each([
  ['today', [1], {}],
  ['only yesterday', [7], { weekdays: 'invalid.weekdaysOutsideRange' }],
])('weekdays must occur in what remains of the range: %s', (_, weekdays, expected) => {
  expect(validateForm({ dateFrom: YESTERDAY, weekdays }, YESTERDAY)).toEqual(expected);
});

test('every invalid field is reported at once', () => {
  expect(validateForm({ locationIds: [], dateTo: YESTERDAY, timeFrom: '09:00' })).toEqual({
    locationIds: 'invalid.noLocation',
    dateTo: 'invalid.endBeforeStart',
    timeTo: 'invalid.halfWindow',
  });
});
