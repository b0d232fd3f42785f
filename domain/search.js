/** Finds a service by its English name, its Dutch name or a keyword, however it is typed. */
import { servicesOf } from './catalogue.js';

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s\-–,.;:()/]+/)
    .filter(Boolean);

// Joined without spaces, since Dutch writes as one word what English writes as two.
const searchTextOf = ({ name, localName, keywords = [] }) =>
  [name, localName, ...keywords].map((text) => wordsOf(text).join('')).join(' ');

/** An authority's services that hold every word of the query. An empty query finds them all. */
export function searchServices(authority, query) {
  const words = wordsOf(query);
  return servicesOf(authority).filter((service) => {
    const text = searchTextOf(service);
    return words.every((word) => text.includes(word));
  });
}
