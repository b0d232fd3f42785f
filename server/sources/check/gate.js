/** The gate of a single run, which needs no database. */
import { ReadFailure } from '../contract.js';

/** @returns {import('../contract.js').Gate} never asks a site again once it has refused */
export function createOneRunGate() {
  const refusing = new Set();
  return {
    async enter(site) {
      if (refusing.has(site)) throw new ReadFailure('not asked, as the site has refused', 'paused');
    },
    async refused(site) {
      refusing.add(site);
    },
  };
}
