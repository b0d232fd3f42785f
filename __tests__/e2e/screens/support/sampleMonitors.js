/** One monitor for each state of a card, using the catalogue's longest names where they fit. */
import { findService } from '../../../../domain/catalogue.js';
import { EXPIRED_RANGE, buildMatch, buildMonitor } from '../../../app/fixtures/apiData.js';

function buildSample(serviceId, overrides) {
  const { authority, locationIds } = findService(serviceId);
  const lastCheckedAt = '2027-03-01T08:58:30Z';
  return buildMonitor({ authority, serviceId, locationIds, lastCheckedAt, ...overrides });
}

export const SAMPLE_MONITORS = {
  found: buildSample('ind-biometrics', {
    locationIds: ['ind-amsterdam', 'ind-haarlem', 'ind-den-bosch-biometrics'],
    persons: 4,
    matches: [
      buildMatch(),
      buildMatch({
        locationId: 'ind-den-bosch-biometrics',
        slotStart: '2027-03-17T14:45:00+01:00',
      }),
      buildMatch({
        locationId: 'ind-haarlem',
        slotStart: '2027-03-09T11:00:00+01:00',
        open: false,
      }),
    ],
  }),
  nearest: buildSample('den-haag-passport-adult', { nearestOutsideDate: '2027-04-14' }),
  otherTimes: buildSample('utrecht-driving-licence', {
    weekdays: [1, 3, 5],
    timeFrom: '17:00',
    timeTo: '09:00',
    otherSlotCount: 12,
  }),
  hiddenDates: buildSample('rotterdam-naturalisation', {
    dateFrom: '2027-03-10',
    nearestOutsideDate: '2027-03-04',
  }),
  hiddenTimes: buildSample('rotterdam-id-card', { weekdays: [5], otherSlotCount: 1 }),
  degraded: buildSample('ind-permit-collection', {
    lastCheckedAt: '2027-03-01T06:30:00Z',
    degradedLocationIds: ['ind-amsterdam', 'ind-zwolle'],
    matches: [buildMatch()],
  }),
  paused: buildSample('utrecht-move-to-utrecht', { active: false }),
  proEnded: buildSample('den-haag-first-registration-permit', {
    active: false,
    pausedReason: 'pro_ended',
  }),
  expired: buildSample('utrecht-proof-of-life', {
    ...EXPIRED_RANGE,
    lastCheckedAt: '2027-02-28T22:59:00Z',
  }),
};

/** The service with the longest Dutch name, which takes the most space above the booking button. */
export const LONGEST_NAME_MONITOR = buildSample('utrecht-move-to-utrecht', {
  matches: [buildMatch({ locationId: 'utrecht-stadskantoor' })],
});
