/** A monitor's settings while the form holds them, and what one choice does to the others. */
import { findService, maxPersonsOf } from './catalogue.js';
import { ALL_WEEKDAYS } from './days.js';
import { QUICK_RANGES, WINDOWS } from './ranges.js';

const FIELDS = [
  'authority',
  'serviceId',
  'locationIds',
  'dateFrom',
  'dateTo',
  'weekdays',
  'timeFrom',
  'timeTo',
  'persons',
];

export const settingsOf = (monitor) =>
  Object.fromEntries(FIELDS.map((field) => [field, monitor[field]]));

const comparable = (value) => String(Array.isArray(value) ? [...value].sort() : value);

export const haveSameSettings = (one, other) =>
  FIELDS.every((field) => comparable(one[field]) === comparable(other[field]));

export const blankDraft = (today) => ({
  authority: null,
  serviceId: null,
  locationIds: [],
  ...QUICK_RANGES.oneMonth(today),
  ...WINDOWS.anyTime,
  weekdays: ALL_WEEKDAYS,
  persons: 1,
});

/** Keeps the locations and party size that the new service can take, and ticks an only location. */
export function withService(draft, serviceId) {
  const service = findService(serviceId);
  const offered = service.locationIds;
  return {
    ...draft,
    authority: service.authority,
    serviceId,
    locationIds: offered.filter((id) => offered.length === 1 || draft.locationIds.includes(id)),
    persons: Math.min(draft.persons, maxPersonsOf(service)),
  };
}

/** `chosen` with `item` added or taken out, in the order of `all`. */
export const toggled = (all, chosen, item) =>
  all.filter((each) => chosen.includes(each) !== (each === item));
