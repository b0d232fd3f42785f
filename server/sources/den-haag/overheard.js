/**
 * What the replies that the portal's page has received say. They are known by the end of their
 * path, because the API's host and base are not.
 *
 * @typedef {{ url: URL, body: string }} Reply
 * @typedef {import('../contract.js').GoodRead} GoodRead
 */
import { slotDay } from '../../../domain/days.js';
import { earliestRead, goodRead, midnight, spanOfDays } from '../reading/spans.js';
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

/** @returns {string | undefined} the `locationId` of the latest request for a time list */
export const getRequestedOfficeId = (replies) =>
  repliesTo(replies, TIMES).at(-1)?.url.searchParams.get('locationId');

/** @returns {string | undefined} the `activityId` of the latest request for any times */
export const getRequestedActivityId = (replies) =>
  replies
    .findLast(({ url }) => endsIn(url, TIMES) || endsIn(url, FIRST_TIMES))
    ?.url.searchParams.get('activityId');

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

// The replies are polled while paging, and one can hold thousands of times.
const timeListCache = new WeakMap();

function readTimesCached(reply) {
  if (!timeListCache.has(reply)) timeListCache.set(reply, readTimes(reply));
  return timeListCache.get(reply);
}

/**
 * @param {Reply[]} replies
 * @param {string} officeId
 * @returns {{ confirmed: GoodRead[], unconfirmed: GoodRead[] }} `confirmed` is in ascending order of
 *   precedence. `unconfirmed` has the replies with no earliest time for the office, which a renamed
 *   field would also produce
 */
export function collectOfficeReads(replies, officeId) {
  const firstTimeReads = repliesTo(replies, FIRST_TIMES).map((reply) =>
    readFirstTime(reply, officeId),
  );
  const timeListReads = repliesTo(replies, TIMES)
    .filter(({ url }) => url.searchParams.get('locationId') === officeId)
    .map(readTimesCached);
  const hasSlots = ({ slots }) => slots.length > 0;
  return {
    confirmed: [...firstTimeReads.filter(hasSlots), ...timeListReads],
    unconfirmed: firstTimeReads.filter((read) => !hasSlots(read)),
  };
}
