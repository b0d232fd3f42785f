/** The replies of JCC-Afspraken. */
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { expectList, expectText, optionalText, parseJson } from '../reading/json.js';
import { toDay, toSlotStart } from '../reading/times.js';

/** The portal wraps what JCC's own API sends bare. */
function parseData(body) {
  const reply = parseJson(body);
  if (reply?.success === false) throw new ReadFailure(`the reply is an error: ${quote(reply)}`);
  return reply?.data ?? reply;
}

const toSlot = (timestamp) => toSlotStart(...expectText(timestamp, 'a date').split('T'));

/**
 * @returns {{ id: string, name: string, internalId?: number }[]} the last is the number that
 *   `?product=` takes, which JCC plans to drop
 */
export const parseActivities = (body) =>
  expectList(parseData(body), 'services').map((activity) => ({
    id: expectText(activity?.id, "a service's id"),
    name: optionalText(activity.description),
    internalId: Number.isInteger(activity.number) ? activity.number : undefined,
  }));

/** @returns {{ id: string, name: string }[]} */
export const parseOffices = (body) =>
  expectList(parseData(body), 'offices').map((office) => ({
    id: expectText(office?.id, "an office's id"),
    name: optionalText(office.description),
  }));

/** @returns {string[]} slot starts */
export const parseTimes = (body) =>
  expectList(parseData(body)?.availableTimesList, 'times').map(toSlot);

/** @returns {string | null} an office's earliest slot, if it has one */
export function parseFirstTime(body, officeId) {
  const offices = expectList(parseData(body), 'earliest times');
  const time = offices.find((office) => office?.locationId === officeId)?.firstAvailableTime;
  return time ? toSlot(time) : null;
}

/** @returns {string} the last day that can be booked */
export const parseLastDay = (body) => toDay(parseData(body)?.maxDate);
