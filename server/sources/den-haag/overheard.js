/**
 * What the replies that the portal's page has received say. They are known by the end of their
 * path, because the API's host and base are not.
 *
 * @typedef {{ url: URL, body: string }} Reply
 * @typedef {import('../contract.js').GoodRead} GoodRead
 */
import { slotDay } from '../../../domain/days.js';
import { earliestRead, goodRead, mergeSpans, midnight, spanOfDays } from '../reading/spans.js';
import { toDay } from '../reading/times.js';
import {
  parseActivities,
  parseFirstTime,
  parseLastDay,
  parseOffices,
  parseTimes,
} from './parse.js';

const LOGIN = '/warp/login';
const ACTIVITIES = '/activity/listforappointment';
const DATE_RANGE = '/activity/appointmentdaterange';
const OFFICES = '/location/forappointment';
const FIRST_TIMES = '/appointment/firstavailableappointmenttime';
const TIMES = '/appointment/availabletimelist';

const endsIn = (url, ending) => url.pathname.toLowerCase().replace(/\/$/, '').endsWith(ending);
const repliesTo = (replies, ending) => replies.filter(({ url }) => endsIn(url, ending));

export const isLogin = (url) => endsIn(url, LOGIN);

export const isApiCall = (url) =>
  [LOGIN, ACTIVITIES, DATE_RANGE, OFFICES, FIRST_TIMES, TIMES].some((end) => endsIn(url, end));

/** Makes a function that gives nothing until such a reply has come. */
const latest = (ending, parse) => (replies) => {
  const reply = repliesTo(replies, ending).at(-1);
  return reply && parse(reply.body);
};

export const activitiesIn = latest(ACTIVITIES, parseActivities);

export const officesIn = latest(OFFICES, parseOffices);

export const lastDayIn = latest(DATE_RANGE, parseLastDay);

/** @returns {{ activityId?: string, officeId?: string }} whose times the page last asked for */
export function lastAskedIn(replies) {
  const query = repliesTo(replies, TIMES).at(-1)?.url.searchParams;
  return { activityId: query?.get('activityId'), officeId: query?.get('locationId') };
}

/** @returns {GoodRead} */
function readTimes({ url, body }) {
  const slots = parseTimes(body);
  const [from, until] = ['fromDate', 'toDate'].map((end) => toDay(url.searchParams.get(end)));
  // `toDate` is taken to be left out, but a reply that lists times on a day does speak for it.
  const listedDays = [...new Set(slots.map(slotDay))].map((day) => spanOfDays(day));
  return goodRead(slots, [{ from: midnight(from), until: midnight(until) }, ...listedDays]);
}

/** @returns {GoodRead} */
function readFirstTime({ url, body }, officeId) {
  const slot = parseFirstTime(body, officeId);
  if (slot) return earliestRead(slot);
  const toDate = url.searchParams.get('toDate');
  return goodRead([], toDate ? [{ from: null, until: midnight(toDay(toDate)) }] : []);
}

/**
 * @param {Reply[]} replies
 * @param {string} officeId
 * @returns {{ reads: GoodRead[], certain: import('../contract.js').Span[] }} the reads, the most
 *   trusted last, and the time that needs no further look
 */
export function knownOf(replies, officeId) {
  const firsts = repliesTo(replies, FIRST_TIMES).map((reply) => readFirstTime(reply, officeId));
  const lists = repliesTo(replies, TIMES)
    .filter(({ url }) => url.searchParams.get('locationId') === officeId)
    .map(readTimes);
  // A renamed field looks just like "no earliest time", so that alone spares no month a look.
  const doubtful = firsts.filter(({ slots }) => slots.length === 0);
  const sure = [...firsts.filter(({ slots }) => slots.length > 0), ...lists];
  return {
    reads: [...doubtful, ...sure],
    certain: mergeSpans(sure.flatMap(({ covers }) => covers)),
  };
}
