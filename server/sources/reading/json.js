/** Checks on JSON replies. They ask only for what a reader needs, so new fields do no harm. */
import { ReadFailure } from '../contract.js';
import { quote, tidy } from './failures.js';

/** @throws {ReadFailure} */
export function parseJson(body) {
  const text = body.trim();
  if (text === '') throw new ReadFailure('the reply is empty');
  if (text.startsWith('<')) throw new ReadFailure(`the reply is ${describePage(text)}, not data`);
  try {
    return JSON.parse(text);
  } catch {
    throw new ReadFailure(`the reply is cut off or not JSON: ${quote(text)}`);
  }
}

function describePage(html) {
  if (/captcha/i.test(html)) return 'a CAPTCHA';
  return /type=["']?password/i.test(html) ? 'a login page' : 'a web page';
}

/**
 * @param {unknown} value
 * @param {string} what the list holds, for the reason
 * @returns {any[]}
 */
export function expectList(value, what) {
  if (Array.isArray(value)) return value;
  throw new ReadFailure(`expected a list of ${what}, got ${quote(value)}`);
}

/** @returns {string} without stray spaces */
export function expectText(value, what) {
  const text = optionalText(value);
  if (text !== '') return text;
  throw new ReadFailure(`expected ${what}, got ${quote(value)}`);
}

/** @returns {string} without stray spaces, and empty if the value is no text */
export const optionalText = (value) => (typeof value === 'string' ? tidy(value) : '');
