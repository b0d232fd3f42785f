/** Turning what went wrong into reasons that are safe to log. */
import { ReadFailure } from '../contract.js';

const MAX_QUOTE_LENGTH = 100;

/** Outside text on one line, without the control characters that would steer a terminal. */
export const tidy = (text) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A value from a site, short and tidy enough to stand in a reason. */
export function quote(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  const ending = text.length > MAX_QUOTE_LENGTH ? '…' : '';
  return `"${tidy(text.slice(0, MAX_QUOTE_LENGTH)).toWellFormed()}${ending}"`;
}

/**
 * Keeps one location's failure from spoiling the others.
 * @template Result
 * @param {() => Result | Promise<Result>} read
 * @returns {Promise<Result | { failure: ReadFailure }>}
 */
export async function attempt(read) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ReadFailure) return { failure: error };
    throw error;
  }
}

/**
 * Reads all of a query's locations at the same time.
 * @param {{ id: string }[]} locations
 * @param {(id: string) => unknown} read
 * @returns {Promise<import('../contract.js').Read>}
 */
export async function attemptEach(locations, read) {
  const entries = locations.map(async ({ id }) => [id, await attempt(() => read(id))]);
  return Object.fromEntries(await Promise.all(entries));
}
