/** Reads what a push or a link carries. Both come from outside, so only checked fields pass. */
import { isSlotStart } from './days.js';
import { isUuid } from './schemas.js';

const BROKEN = { kind: 'broken' };

const isName = (value) => typeof value === 'string' && value.length > 0 && value.length <= 200;

/** A push's payload, with a `kind`: `slot`, one of the notices, or `broken`. */
export function readPayload(payload) {
  const { kind = 'slot', monitorId, matchId, service, location, slotStart } = payload ?? {};
  if (kind === 'test' || kind === 'pro_ended') return { kind };
  if (!isUuid(monitorId)) return BROKEN;
  if (kind === 'expired' || kind === 'outage') return { kind, monitorId };

  const isSlot = kind === 'slot' && isUuid(matchId) && isSlotStart(slotStart);
  if (!isSlot || !isName(service) || !isName(location)) return BROKEN;
  return { kind, monitorId, matchId, slot: { service, location, slotStart } };
}

/**
 * A parsed `plekje://monitors/<id>?matchId=<id>`, in the shape of a read payload. Any other link
 * gives null.
 */
export function readLink({ hostname, path, queryParams }) {
  const [, monitorId] = /(?:^|\/)monitors\/([^/]+)\/?$/.exec(`${hostname}/${path ?? ''}`) ?? [];
  if (monitorId === undefined) return null;
  if (!isUuid(monitorId)) return BROKEN;
  const matchId = isUuid(queryParams?.matchId) ? queryParams.matchId : undefined;
  return { kind: 'link', monitorId, matchId };
}
