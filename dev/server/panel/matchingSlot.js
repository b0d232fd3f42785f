import { findService, showsEarliestOnly } from '../../../domain/catalogue.js';
import { slotDay, slotTime } from '../../../domain/days.js';
import { all } from '../../../server/db/pool.js';
import { checkNow } from '../checkNow.js';
import { getServerTime } from '../clock.js';
import { findMatchingMoment, momentKey } from './matchingMoment.js';
import { DevRefusal } from '../refusal.js';

/** @returns {Promise<string[]>} the `momentKey` of every slot that the server has seen at `locationId` */
async function listSeenKeys(pool, locationId) {
  const rows = await all(pool, 'SELECT slot_start FROM slots WHERE location_id = $1', [locationId]);
  return rows.map(({ slot_start: start }) =>
    momentKey({ day: slotDay(start), time: slotTime(start) }),
  );
}

/** Publishes and returns a slot that triggers an alert for `monitor` at its next check. */
export async function publishMatchingSlot({ server, sites }, monitor) {
  const { serviceId, locationIds, persons } = monitor;
  const [locationId] = locationIds;
  const now = await getServerTime(server.pool);
  const openSlots = sites.list({ serviceId, locationId });
  const openKeys = openSlots.map(momentKey);
  // A slot alerts only once, so a start time cannot be reused.
  const usedKeys = new Set([...openKeys, ...(await listSeenKeys(server.pool, locationId))]);

  // If the site lists only its earliest slot, searching backwards keeps earlier times available.
  const latest = showsEarliestOnly(findService(serviceId).authority);
  const isUnused = (key) => !usedKeys.has(key);
  const isListed = (key) => !latest || openKeys.every((openKey) => key < openKey);

  const moment =
    findMatchingMoment(monitor, {
      now,
      latest,
      accepts: (key) => isUnused(key) && isListed(key),
    }) ?? findMatchingMoment(monitor, { now, latest, accepts: isUnused });
  if (!moment) throw new DevRefusal(409, 'This monitor has no unused time left. Widen its dates.');

  if (!isListed(momentKey(moment))) {
    // Unless a check reads an empty calendar first, the server assumes that the new slot was
    // already open behind the withdrawn ones.
    openSlots.forEach((slot) => sites.withdraw(slot));
    await checkNow(server);
  }

  const slot = { serviceId, locationId, ...moment, persons };
  sites.publish(slot);
  return slot;
}
