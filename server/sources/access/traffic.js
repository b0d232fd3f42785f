/** Holds a page's own document and data requests to the same rules as plain HTTP. */
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { checkSize, connectionFailed, failureOfStatus, isRedirect, tooSlow } from './replies.js';

/** How Chromium reports a request that the page itself no longer wanted. */
const CANCELLED = 'net::ERR_ABORTED';

function checkConnection(request) {
  const cause = request.failure()?.errorText;
  if (cause && cause !== CANCELLED) throw connectionFailed(cause);
}

/**
 * @param {import('playwright-core').Page} page
 * @param {object} options
 * @param {(request: import('playwright-core').Request) => boolean} options.isData
 * @param {number} options.deadlineMs for each request, body included
 * @param {(reply: { url: string, status: number, body: string }) => void} options.onReply
 */
export function watchTraffic(page, { isData, deadlineMs, onReply }) {
  const newRound = () => ({ pending: new Set(), replies: [], failure: null });
  let round = newRound();
  let refusal = null;
  let requestCount = 0;

  async function receive(request, { replies }) {
    const response = await request.response();
    if (!response) return checkConnection(request);
    const [url, status, headers] = [request.url(), response.status(), response.headers()];
    if (isRedirect(status)) return;

    const failure = failureOfStatus(status, headers['retry-after']);
    if (failure?.kind === 'refused') refusal ??= failure;
    checkSize(Number(headers['content-length']));
    // There is no body when the connection broke, or when the page has already moved on.
    const [{ value: bytes }] = await Promise.allSettled([response.body()]);
    const body = bytes?.toString();
    onReply({ url, status, body: body ?? '' });
    if (failure) throw failure;
    checkConnection(request);
    checkSize(bytes?.length);
    if (bytes) replies.push({ url: new URL(url), body });
  }

  function follow(request, itsRound) {
    let timer;
    const followed = new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(tooSlow(deadlineMs)), deadlineMs).unref();
      receive(request, itsRound).then(resolve, reject);
    })
      .catch((error) => {
        itsRound.failure ??=
          error instanceof ReadFailure ? error : connectionFailed(quote(error.message));
      })
      .finally(() => {
        clearTimeout(timer);
        itsRound.pending.delete(followed);
      });
    itsRound.pending.add(followed);
  }

  page.on('request', (request) => {
    const isDocument = request.isNavigationRequest() && request.frame() === page.mainFrame();
    if (!isDocument && !isData(request)) return;
    requestCount += 1;
    follow(request, round);
  });

  return {
    /** @returns {{ url: URL, body: string }[]} the good replies, in the order that they came */
    replies: () => round.replies,

    requestCount: () => requestCount,

    wasRefused: () => refusal !== null,

    /** Waits until no request is under way, and rejects if any has failed. */
    async settle() {
      while (round.pending.size > 0 && !round.failure) await Promise.race(round.pending);
      if (refusal ?? round.failure) throw refusal ?? round.failure;
    },

    /** Forgets replies and failures, though never a refusal. */
    startOver() {
      round = newRound();
    },
  };
}
