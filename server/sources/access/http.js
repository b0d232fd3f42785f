/** Plain HTTP access to a site. It can only GET, so it cannot hold or book a slot. */
import { ReadFailure } from '../contract.js';
import { quote, tidy } from '../reading/failures.js';
import { createBudget } from './budget.js';
import { checkSize, connectionFailed, failureOfStatus, isRedirect } from './replies.js';

const REQUESTS_AT_ONCE = 4;

function failureOf({ status, headers }) {
  return isRedirect(status)
    ? new ReadFailure(`the site redirects to ${quote(headers.get('location'))}`)
    : failureOfStatus(status, headers.get('retry-after'));
}

async function readBody(response) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    checkSize(bytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/**
 * @param {import('../sites.js').AccessOptions} options
 * @returns {{ get: (path: string, headers?: Record<string, string>) => Promise<string> }} `get`
 *   gives the body of a good reply, and rejects with a `ReadFailure` otherwise
 */
export function createHttpAccess(options) {
  const { site, origin, userAgent, requestsPerMinute, timeouts, onReply } = options;
  const runWithinBudget = createBudget({
    ...options,
    turnsPerMinute: requestsPerMinute,
    atOnce: REQUESTS_AT_ONCE,
    deadlineMs: timeouts.requestMs,
  });

  async function request(url, headers, signal) {
    const response = await fetch(url, {
      headers: { accept: 'application/json', 'user-agent': userAgent, ...headers },
      redirect: 'manual',
      signal,
    });
    const failure = failureOf(response);
    // Other requests would leave while the body of a refusal trickles in.
    const body = await (failure?.kind === 'refused' ? response.body?.cancel() : readBody(response));
    onReply?.({ site, url, status: response.status, body: body ?? '' });
    if (failure) throw failure;
    return body;
  }

  return {
    get: (path, headers) =>
      runWithinBudget((signal) =>
        request(origin + path, headers, signal).catch((error) => {
          // fetch reports every network fault as a TypeError with a cause.
          throw error.cause
            ? connectionFailed(error.cause.code ?? tidy(error.cause.message))
            : error;
        }),
      ),
  };
}
