/**
 * Stand-ins for the four booking sites. Each speaks its real site's wire format, as far as that is
 * publicly known, and shares no code or ids with the reader that it is there to try.
 */
import { findService } from '../../domain/catalogue.js';
import { denHaag } from './den-haag/index.js';
import { ind } from './ind.js';
import { rotterdam } from './rotterdam/index.js';
import { believableSlots } from './seed.js';
import { serve } from './serve.js';
import { utrecht } from './utrecht.js';

export { FAULTS } from './faults.js';

const STAND_INS = { IND: ind, DEN_HAAG: denHaag, ROTTERDAM: rotterdam, UTRECHT: utrecht };

/** Starts all four with empty calendars. */
export async function startSites() {
  const sites = {};
  for (const [authority, standIn] of Object.entries(STAND_INS)) {
    sites[authority] = await serve(standIn);
  }
  const each = (use) => Object.entries(sites).map(([authority, site]) => use(site, authority));

  function diaryOf({ serviceId, locationId }) {
    const service = findService(serviceId);
    if (!service) throw new Error(`Unknown service: ${serviceId}`);
    if (locationId && !service.locationIds.includes(locationId)) {
      throw new Error(`${serviceId} is not offered at ${locationId}`);
    }
    return sites[service.authority].diary;
  }

  /** @param {import('./diary.js').Slot} slot */
  const publish = (slot) => diaryOf(slot).publish(slot);

  return {
    /** The settings that point the server at the stand-ins. */
    env: Object.fromEntries(each(({ url }, authority) => [`${authority}_URL`, url])),

    publish,
    withdraw: (slot) => diaryOf(slot).withdraw(slot),
    /** @param {{ serviceId: string, locationId?: string }} place */
    list: (place) => diaryOf(place).list(place),
    seed: () => believableSlots().forEach(publish),

    /**
     * @param {string} authority
     * @param {string | null} fault one of `FAULTS`
     * @param {{ locationId?: string, retryAfter?: number | string }} [details]
     */
    setFault: (authority, fault, details) => sites[authority].trouble.set(fault, details),
    faults: () =>
      Object.fromEntries(each((site, authority) => [authority, site.trouble.current()])),
    /** Each stand-in lists its own variants. */
    setVariant: (authority, variant) => sites[authority].setVariant(variant),

    /** @returns {{ method: string, url: string, at: number, userAgent: string }[]} the latest */
    requests: (authority) => [...sites[authority].requests],
    /** The calls that would have held or booked a slot at a real site. */
    holds: () =>
      each(({ holds }, authority) => holds.map((hold) => ({ authority, ...hold }))).flat(),

    /** Clears slots, faults, variants and records. */
    reset() {
      each((site) => site.reset());
    },

    async close() {
      await Promise.all(each((site) => site.close()));
    },
  };
}
