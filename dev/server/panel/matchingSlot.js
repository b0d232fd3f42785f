import { findService, showsEarliestOnly } from '../../../domain/catalogue.js';
import { slotDay, slotTime } from '../../../domain/days.js';
import { all } from '../../../server/db/pool.js';
import { checkNow } from '../checkNow.js';
import { findMatchingMoment, momentKey } from './matchingMoment.js';
import { DevRefusal } from '../refusal.js';

/** A slot alerts once, so every moment that the server remembers at a location is spent. */
async function spentMoments(pool, locationId) {
  const rows = await all(pool, 'SELECT slot_start FROM slots WHERE location_id = $1', [locationId]);
  return rows.map(({ slot_start: start }) =>
    momentKey({ day: slotDay(start), time: slotTime(start) }),
  );
}

/** Publishes a slot that is sure to alert the monitor at its next check, and returns it. */
export async function publishMatchingSlot({ server, sites }, monitor) {
  const { serviceId, locationIds, persons } = monitor;
  const place = { serviceId, locationId: locationIds[0] };
  const open = sites.list(place);
  const openKeys = open.map(momentKey);
  const spent = new Set([...openKeys, ...(await spentMoments(server.pool, place.locationId))]);

  // Where only the earliest slot shows, starting late leaves room for an earlier one next time.
  const latest = showsEarliestOnly(findService(serviceId).authority);
  const isFresh = (key) => !spent.has(key);
  const isShown = (key) => !latest || openKeys.every((openKey) => key < openKey);

  const moment =
    findMatchingMoment(monitor, { latest, accepts: (key) => isFresh(key) && isShown(key) }) ??
    findMatchingMoment(monitor, { latest, accepts: isFresh });
  if (!moment) throw new DevRefusal(409, 'This monitor has no unused time left. Widen its dates.');

  if (!isShown(momentKey(moment))) {
    // The server has to see the calendar empty, or it takes the new slot for an uncovered old one.
    open.forEach((slot) => sites.withdraw(slot));
    await checkNow(server);
  }

  const slot = { ...place, ...moment, persons };
  sites.publish(slot);
  return slot;
}
