/** Checks what the panel sends, and says in plain words what is wrong with it. */
import { AUTHORITIES, findService, maxPersonsOf } from '../../../domain/catalogue.js';
import { dutchTime, isSlotStart } from '../../../domain/days.js';
import { FAULTS } from '../../sites/index.js';
import { momentKey } from './matchingMoment.js';
import { DevRefusal } from '../refusal.js';

function demand(condition, message) {
  if (!condition) throw new DevRefusal(400, message);
}

export function readPlace({ serviceId, locationId }) {
  demand(findService(serviceId), 'Choose a service from the catalogue.');
  demand(
    findService(serviceId).locationIds.includes(locationId),
    'Choose a place of this service.',
  );
  return { serviceId, locationId };
}

export function readSlot({ day, time, persons = 1, ...rest } = {}) {
  const place = readPlace(rest);
  const most = maxPersonsOf(findService(place.serviceId));
  demand(isSlotStart(`${day}T${time}:00+01:00`), 'Choose a day and a time.');
  demand(
    Number.isInteger(persons) && persons >= 1 && persons <= most,
    `Choose a party size of at most ${most}.`,
  );
  return { ...place, day, time, persons };
}

export function readFutureSlot(body, now) {
  const slot = readSlot(body);
  demand(momentKey(slot) > momentKey(dutchTime(now)), 'Choose a time in the future.');
  return slot;
}

export function readFault({ authority }, { fault } = {}) {
  demand(AUTHORITIES.includes(authority), 'Choose one of the four sites.');
  demand(fault === null || FAULTS.includes(fault), 'Choose a known fault.');
  return { authority, fault };
}
