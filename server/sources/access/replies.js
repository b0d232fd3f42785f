/** What makes a reply a failure, over plain HTTP and in the browser alike. */
import { ReadFailure } from '../contract.js';

/** The largest reply on record, 3,589 times, is a fiftieth of this. */
const MAX_REPLY_MEGABYTES = 5;

/** A 403 or a 429: the site wants to be left alone. */
export class Refusal extends ReadFailure {
  constructor(status, retryAfterSeconds) {
    super(`the site refused the request (HTTP ${status})`, 'refused');
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * @param {string | null | undefined} header seconds, or an HTTP date
 * @returns {number | null} seconds from now
 */
export function parseRetryAfter(header, now = Date.now()) {
  const text = header?.trim() ?? '';
  if (/^\d{1,9}$/.test(text)) return Number(text);
  // `Date.parse` alone would also find a date in "-5".
  const until = text.endsWith(' GMT') ? Date.parse(text) : NaN;
  return until > now ? Math.ceil((until - now) / 1000) : null;
}

/** @returns {ReadFailure | undefined} */
export function failureOfStatus(status, retryAfter) {
  if (status >= 200 && status < 300) return undefined;
  if (status === 403 || status === 429) return new Refusal(status, parseRetryAfter(retryAfter));
  const kind = status >= 500 ? 'server-error' : 'unreadable';
  return new ReadFailure(`the site answered HTTP ${status}`, kind);
}

export const isRedirect = (status) => status >= 300 && status < 400;

/** @throws {ReadFailure} */
export function checkSize(bytes) {
  if (bytes > MAX_REPLY_MEGABYTES * 2 ** 20) {
    throw new ReadFailure(`the reply is larger than ${MAX_REPLY_MEGABYTES} MB`);
  }
}

export const tooSlow = (deadlineMs) =>
  new ReadFailure(`the site did not answer within ${deadlineMs / 1000} s`);

export const connectionFailed = (cause) =>
  new ReadFailure(`the connection failed or was cut off (${cause})`);
