/** Utrecht's branches and their services, which all feeds share and which seldom change. */
import { parseBranches, parseServices } from './parse.js';

const FRESH_MS = 24 * 3_600_000;
const FRESH_IN_DOUBT_MS = 15 * 60_000;

/** @param {(path: string) => Promise<string>} get */
export function createDirectory(get) {
  const lists = new Map();

  function forgetOlderThan(ageMs) {
    for (const [path, { loadedAt }] of lists) {
      if (Date.now() - loadedAt >= ageMs) lists.delete(path);
    }
  }

  function load(path, parse) {
    forgetOlderThan(FRESH_MS);
    if (!lists.has(path)) {
      const entries = get(path)
        .then(parse)
        .catch((error) => {
          lists.delete(path);
          throw error;
        });
      lists.set(path, { entries, loadedAt: Date.now() });
    }
    return lists.get(path).entries;
  }

  return {
    /** @returns {Promise<import('./parse.js').Branch[]>} */
    branches: () => load('/branches', parseBranches),

    /** @returns {Promise<import('./parse.js').Service[]>} */
    servicesAt: (branch) => load(`${pathOf(branch)}/services`, parseServices),

    /** A failed read may mean that an id has changed, which should not take a day to mend. */
    doubt: () => forgetOlderThan(FRESH_IN_DOUBT_MS),
  };
}

export const pathOf = (branch) => `/branches/${encodeURIComponent(branch.id)}`;
