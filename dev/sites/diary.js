/**
 * The open slots of one stand-in site.
 *
 * @typedef {object} Slot
 * @property {string} serviceId
 * @property {string} locationId
 * @property {string} day `YYYY-MM-DD`
 * @property {string} time `HH:mm`
 * @property {number} [persons] the largest party that fits; 1 if left out
 *
 * @typedef {{ day: string, time: string, persons: number }} Opening
 */
import { findService } from '../../domain/catalogue.js';

const byStart = (a, b) => (a.day + a.time < b.day + b.time ? -1 : 1);

/** @param {(serviceId: string) => string | number} productOf the site's own name for a service */
export function createDiary(productOf) {
  const pages = new Map();

  function pageOf(product, locationId) {
    const key = `${product}|${locationId}`;
    if (!pages.has(key)) pages.set(key, { openings: new Map(), sorted: null });
    return pages.get(key);
  }

  function edit({ serviceId, locationId }) {
    const page = pageOf(productOf(serviceId), locationId);
    page.sorted = null;
    return page.openings;
  }

  /** @returns {Opening[]} in order */
  function openings(product, locationId) {
    const page = pageOf(product, locationId);
    page.sorted ??= [...page.openings.values()].sort(byStart);
    return page.sorted;
  }

  return {
    openings,

    /** @param {Slot} slot */
    publish({ day, time, persons = 1, ...place }) {
      edit(place).set(day + time, { day, time, persons });
    },

    /** @param {Slot} slot */
    withdraw({ day, time, ...place }) {
      edit(place).delete(day + time);
    },

    /** @returns {Slot[]} in order, at one location or at all of the service's */
    list({ serviceId, locationId: only }) {
      const slotsAt = (locationId) =>
        openings(productOf(serviceId), locationId).map((at) => ({ serviceId, locationId, ...at }));
      return (only ? [only] : findService(serviceId).locationIds).flatMap(slotsAt).sort(byStart);
    },

    clear: () => pages.clear(),
  };
}
