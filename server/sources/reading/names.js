/**
 * Finds a service or a location in a site's own list.
 *
 * @typedef {object} Wanted How upstream.json describes it. The first of these that finds anything
 *   decides.
 * @property {string} [id]
 * @property {number} [internalId]
 * @property {string} [name] the whole name
 * @property {string[]} [terms] best first. A term fits when each of its words starts a word of the
 *   name, so `paspoort aanvra` fits "Paspoort (aanvraag)" but not "Zakenpaspoort aanvragen"
 * @property {string[]} [without] no term fits a name that holds one of these
 */
import { ReadFailure } from '../contract.js';
import { quote, tidy } from './failures.js';

const MAX_NAMES_IN_REASON = 40;

const simplify = (text) =>
  tidy(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

function fits(name, term, without) {
  const text = ` ${simplify(name)}`;
  const words = simplify(term).split(' ');
  return (
    words.every((word) => text.includes(` ${word}`)) && !without.some((word) => text.includes(word))
  );
}

/**
 * @template {{ name: string }} Entry
 * @param {Entry[]} entries
 * @param {Wanted} wanted
 * @returns {Entry[]}
 */
export function findAll(entries, { id, internalId, name, terms = [], without = [] }) {
  const tests = [
    (entry) => id !== undefined && entry.id === id,
    (entry) => internalId !== undefined && entry.internalId === internalId,
    (entry) => name !== undefined && simplify(entry.name) === simplify(name),
    ...terms.map((term) => (entry) => fits(entry.name, term, without)),
  ];
  const decisive = tests.find((test) => entries.some(test));
  return decisive ? entries.filter(decisive) : [];
}

function listNames(entries) {
  const names = entries.slice(0, MAX_NAMES_IN_REASON).map(({ name }) => quote(name));
  return names.join(', ') || 'none';
}

/**
 * Never guesses: the wrong service would alert people to slots that they cannot use. An entry that
 * the site repeats counts once.
 * @template {{ id?: string, name: string }} Entry
 * @param {Entry[]} entries
 * @param {Wanted} wanted
 * @param {string} what the entries are, for the reason
 * @returns {Entry}
 * @throws {ReadFailure} that lists the candidates
 */
export function findOne(entries, wanted, what) {
  const found = findAll(entries, wanted);
  const label = quote(wanted.name ?? wanted.terms.at(-1));
  if (found.length === 0) {
    throw new ReadFailure(`no ${what} matches ${label}; the site lists ${listNames(entries)}`);
  }
  if (new Set(found.map(({ id, name }) => id ?? simplify(name))).size > 1) {
    throw new ReadFailure(`more than one ${what} matches ${label}: ${listNames(found)}`);
  }
  return found[0];
}

/**
 * Says of each entry in a site's list which of ours it is.
 * @param {{ id?: string, name: string }[]} entries
 * @param {Record<string, Wanted>} known
 * @returns {import('../sites.js').Listed[]}
 */
export function identify(entries, known) {
  const found = Object.entries(known).map(([id, wanted]) => [id, findAll(entries, wanted)]);
  return entries.map((entry) => ({
    id: entry.id,
    name: entry.name,
    knownAs: found.find(([, matches]) => matches.includes(entry))?.[0],
  }));
}
