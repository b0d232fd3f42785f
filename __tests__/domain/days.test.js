import { addDays, addMonths, dutchTime, firstDayOn, isDay } from '../../domain/days.js';

test.each([
  ['2027-01-14T22:59:00Z', { day: '2027-01-14', time: '23:59' }],
  ['2027-01-14T23:00:00Z', { day: '2027-01-15', time: '00:00' }],
  ['2027-07-14T21:59:00Z', { day: '2027-07-14', time: '23:59' }],
  ['2027-07-14T22:00:00Z', { day: '2027-07-15', time: '00:00' }],
])('dutchTime converts %s to Amsterdam time', (instant, expected) => {
  expect(dutchTime(new Date(instant))).toEqual(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-3-5', false],
  [20270305, false],
])('isDay(%j) is %s', (value, expected) => {
  expect(isDay(value)).toBe(expected);
});

test.each([
  ['2027-03-27', '2027-03-29'],
  ['2027-10-30', '2027-11-01'],
])('addDays counts calendar days across the daylight saving change after %s', (day, expected) => {
  expect(addDays(day, 2)).toBe(expected);
});

test('addMonths clamps to the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

describe('firstDayOn, from Monday 1 March 2027', () => {
  test('includes the last day of the range', () => {
    expect(firstDayOn([3, 5], '2027-03-01', '2027-03-03')).toBe('2027-03-03');
  });

  test('returns undefined when the range ends before the first weekday', () => {
    expect(firstDayOn([3, 5], '2027-03-01', '2027-03-02')).toBeUndefined();
  });
});
