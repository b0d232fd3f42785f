/** IND's replies. */
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { expectList, expectText, parseJson } from '../reading/json.js';
import { toSlotStart } from '../reading/times.js';

/** IND puts this before its JSON, so that no other page can load it as a script. */
const SCRIPT_GUARD = /^\s*\)]}',?/;

function parseList(body, what) {
  const reply = parseJson(body.replace(SCRIPT_GUARD, ''));
  if (reply?.status !== 'OK') throw new ReadFailure(`the reply is not OK: ${quote(reply)}`);
  return reply.data === null ? [] : expectList(reply.data, what);
}

/** @returns {string[]} slot starts. A slot's `key` is not known to be stable, so it is not used. */
export const parseSlots = (body) =>
  parseList(body, 'slots').map((slot) => toSlotStart(slot?.date, slot?.startTime));

/** @returns {{ id: string, name: string }[]} */
export const parseDesks = (body) =>
  parseList(body, 'desks').map((desk) => ({
    id: expectText(desk?.key, "a desk's key"),
    name: expectText(desk.name, "a desk's name"),
  }));
