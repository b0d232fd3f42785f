/** The replies of Qmatic Web Booking. */
import { slotDay } from '../../../domain/days.js';
import { ReadFailure } from '../contract.js';
import { expectList, expectText, optionalText, parseJson } from '../reading/json.js';
import { toDay, toSlotStart } from '../reading/times.js';

/**
 * @typedef {{ id: string, internalId?: number, name: string }} Branch
 * @typedef {Branch & { duration?: number, additionalDuration?: number }} Service with its minutes
 *   for the first person, and for each one more
 */

function parseList(body, what) {
  const reply = parseJson(body);
  return expectList(reply?.value ?? reply, what);
}

const minutes = (value) => (Number.isInteger(value) && value >= 0 ? value : undefined);

/** @returns {Branch[]} */
export const parseBranches = (body) =>
  parseList(body, 'branches').map((branch) => ({
    id: expectText(branch?.id, "a branch's id"),
    internalId: branch.internalId,
    name: optionalText(branch.name),
  }));

/** @returns {Service[]} */
export const parseServices = (body) =>
  parseList(body, 'services').map((service) => ({
    id: expectText(service?.publicId, "a service's id"),
    internalId: service.internalId,
    name: optionalText(service.name),
    duration: minutes(service.duration),
    additionalDuration: minutes(service.additionalDuration),
  }));

/** @returns {string[]} the days that have a slot, in order, each once */
export function parseDays(body) {
  const days = parseList(body, 'dates').map((entry) => toDay(entry?.date));
  return [...new Set(days)].sort();
}

/** @returns {string[]} the slot starts of the day that was asked for */
export function parseTimes(body, day) {
  const slots = parseList(body, 'times').map((slot) => toSlotStart(slot?.date ?? day, slot?.time));
  const stray = slots.find((slot) => slotDay(slot) !== day);
  if (stray) throw new ReadFailure(`asked for the times of ${day}, got ${slotDay(stray)}`);
  return slots;
}
