/** Puts a push into words, in the relay's format. */
import { findLocation, findService, nameIn } from '../../domain/catalogue.js';
import { slotDay, slotTime } from '../../domain/days.js';
import { formatDay, translate } from '../../domain/sentences/index.js';

const LIFETIME_MS = 60 * 60 * 1000;

// A stored monitor can outlive its catalogue entry, and must not block the pushes behind it.
const serviceName = (locale, id) => nameIn(locale, findService(id) ?? { name: id });
const locationName = (locale, id) => nameIn(locale, findLocation(id) ?? { name: id });

/** Per kind of push: what fills its title and its body, and the data that the app gets. */
const CONTENTS = {
  slot({ locale, serviceId, locationId, slotStart, monitorId, matchId, persons, slotCount }) {
    const service = serviceName(locale, serviceId);
    const location = locationName(locale, locationId);
    const day = formatDay(locale, slotDay(slotStart), 'full');
    return {
      title: { service, count: persons },
      body: { location, day, time: slotTime(slotStart), count: slotCount - 1 },
      data: { service, location, slotStart, monitorId, matchId },
    };
  },
  test: ({ kind }) => ({ data: { kind } }),
  expired: ({ kind, locale, serviceId, monitorId }) => ({
    title: { service: serviceName(locale, serviceId) },
    data: { kind, monitorId },
  }),
  outage: ({ kind, locale, serviceId, locationIds, monitorId }) => ({
    title: { service: serviceName(locale, serviceId) },
    body: { locations: locationIds.map((id) => locationName(locale, id)).join(', ') },
    data: { kind, monitorId },
  }),
  pro_ended: ({ kind, pausedCount }) => ({ body: { count: pausedCount }, data: { kind } }),
};

/** @param {import('../db/outbox.js').Push} push with its details */
export function toMessage(push) {
  const { title, body, data } = CONTENTS[push.kind](push);
  return {
    id: push.id,
    token: push.token,
    priority: push.urgency === 'notice' ? 'normal' : 'high',
    expiresAt: new Date(Date.now() + LIFETIME_MS).toISOString(),
    title: translate(push.locale, `push.${push.kind}.title`, title),
    body: translate(push.locale, `push.${push.kind}.body`, body),
    data,
  };
}
