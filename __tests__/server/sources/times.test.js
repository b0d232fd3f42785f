import { assert, date, property } from 'fast-check';
import { dutchTime } from '../../../domain/days.js';
import { toSlotStart } from '../../../server/sources/reading/times.js';

it('round-trips any Amsterdam wall-clock time', () => {
  const instants = date({
    min: new Date('2024-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });

  assert(
    property(instants, (instant) => {
      const { day, time } = dutchTime(instant);
      expect(dutchTime(new Date(toSlotStart(day, time)))).toEqual({ day, time });
    }),
  );
});

it.each([
  ['2027-03-28', '01:59', '+01:00'],
  ['2027-03-28', '03:00', '+02:00'],
  ['2027-10-31', '02:30', '+02:00'],
  ['2027-10-31', '03:00', '+01:00'],
])('gives %s %s the UTC offset %s', (day, time, expectedOffset) => {
  expect(toSlotStart(day, time)).toBe(`${day}T${time}:00${expectedOffset}`);
});

it.each([
  ['2027-03-28', '02:30'],
  ['2027-02-29', '09:00'],
  ['15-03-2027', '09:00'],
  ['2027-03-15', '24:00'],
  ['2027-03-15', '09:00:00Z'],
  [20270315, 900],
])('rejects the date %j with the time %j', (day, time) => {
  expect(() => toSlotStart(day, time)).toThrow(/unreadable date/);
});
