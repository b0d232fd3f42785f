/**
 * The version of the stored state, and how older state is brought up to it. To change a stored
 * shape, or to take an entry out of the catalogue, raise the version and add a step under it:
 * `monitors: { 2: (state) => ... }`.
 */
export const STATE_VERSION = 1;

export const MIGRATIONS = { device: {}, monitors: {}, server: {} };
