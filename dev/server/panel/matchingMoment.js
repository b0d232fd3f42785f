import { addDays, dutchTime, weekdayOf } from '../../../domain/days.js';

const LEAD_MS = 15 * 60_000;

const pad = (number) => String(number).padStart(2, '0');
const MINUTES = Array.from(
  { length: 24 * 60 },
  (_, minute) => `${pad(Math.floor(minute / 60))}:${pad(minute % 60)}`,
);
const quarterHours = (from, until) =>
  MINUTES.filter((time) => time >= from && time < until && time.slice(3) % 15 === 0);

/** From what a real desk would offer, down to anything at all. */
const TIERS = [
  {
    times: quarterHours('09:00', '17:00'),
    isOpen: (day, today) => day > today && weekdayOf(day) <= 5,
  },
  { times: quarterHours('08:00', '21:00'), isOpen: (day, today) => day > today },
  { times: MINUTES, isOpen: () => true },
];

function isInWindow({ timeFrom, timeTo }, time) {
  if (timeFrom === null) return true;
  return timeFrom < timeTo ? time >= timeFrom && time < timeTo : time >= timeFrom || time < timeTo;
}

function daysOf({ dateFrom, dateTo, weekdays }) {
  const days = [];
  for (let day = dateFrom; day <= dateTo; day = addDays(day, 1)) days.push(day);
  return days.filter((day) => weekdays.includes(weekdayOf(day)));
}

/** A day and a time as text that sorts. */
export const momentKey = ({ day, time }) => `${day}T${time}`;

/**
 * Finds a day and time after `options.now` that `monitor` matches.
 * @param {object} monitor as returned by the API
 * @param {object} options
 * @param {number} options.now the server's time
 * @param {(key: string) => boolean} options.accepts filters candidates by their `momentKey`
 * @param {boolean} [options.latest] search from the end of the range
 * @returns {{ day: string, time: string } | undefined}
 */
export function findMatchingMoment(monitor, { now, accepts, latest = false }) {
  const lowerBound = dutchTime(now + LEAD_MS);
  const applySearchOrder = (list) => (latest ? list.toReversed() : list);
  const isUsable = (key) => key > momentKey(lowerBound) && accepts(key);

  for (const tier of TIERS) {
    const times = applySearchOrder(tier.times.filter((time) => isInWindow(monitor, time)));
    for (const day of applySearchOrder(
      daysOf(monitor).filter((day) => tier.isOpen(day, lowerBound.day)),
    )) {
      const time = times.find((time) => isUsable(momentKey({ day, time })));
      if (time) return { day, time };
    }
  }
  return undefined;
}
