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

/** A 403 for an optional resource, such as a stylesheet, does not mean that the client is blocked. */
const isResourceRefusal = (response) =>
  response.status() === 429 ||
  (response.status() === 403 && response.request().resourceType() === 'script');

const getFailure = (response) =>
  failureOfStatus(response.status(), response.headers()['retry-after']);

/**
 * @param {import('playwright-core').Page} page
 * @param {object} options
 * @param {string} options.origin the site's origin
 * @param {(request: import('playwright-core').Request) => boolean} options.isData
 * @param {number} options.timeoutMs for each request, body included
 * @param {(reply: { url: string, status: number, body: string }) => void} options.onReply
 */
export function watchTraffic(page, { origin, isData, timeoutMs, onReply }) {
  const createState = () => ({ pending: new Set(), replies: [], failure: null });
  let state = createState();
  let refusal = null;
  let requestCount = 0;

  async function receiveReply(request, { replies }) {
    const response = await request.response();
    if (!response) return checkConnection(request);
    const [url, status] = [request.url(), response.status()];
    if (isRedirect(status)) return;

    const failure = getFailure(response);
    if (failure?.kind === 'refused') refusal ??= failure;
    checkSize(Number(response.headers()['content-length']));
    // There is no body after a connection error or a later navigation.
    const [{ value: bytes }] = await Promise.allSettled([response.body()]);
    const body = bytes?.toString();
    onReply({ url, status, body: body ?? '' });
    if (failure) throw failure;
    checkConnection(request);
    checkSize(bytes?.length);
    if (bytes) replies.push({ url: new URL(url), body });
  }

  function trackRequest(request, requestState) {
    let timer;
    const completion = new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(tooSlow(timeoutMs)), timeoutMs).unref();
      receiveReply(request, requestState).then(resolve, reject);
    })
      .catch((error) => {
        requestState.failure ??=
          error instanceof ReadFailure ? error : connectionFailed(quote(error.message));
      })
      .finally(() => {
        clearTimeout(timer);
        requestState.pending.delete(completion);
      });
    requestState.pending.add(completion);
  }

  page.on('request', (request) => {
    const isDocument = request.isNavigationRequest() && request.frame() === page.mainFrame();
    if (!isDocument && !isData(request)) return;
    requestCount += 1;
    trackRequest(request, state);
  });

  page.on('response', (response) => {
    const isSameOrigin = new URL(response.url()).origin === origin;
    if (isSameOrigin && isResourceRefusal(response)) refusal ??= getFailure(response);
  });

  return {
    /** @returns {{ url: URL, body: string }[]} the successful replies, in order of arrival */
    getReplies: () => state.replies,

    getRequestCount: () => requestCount,

    wasRefused: () => refusal !== null,

    /** Waits until no request is pending, and rejects if any has failed. */
    async waitForIdle() {
      while (state.pending.size > 0 && !state.failure) await Promise.race(state.pending);
      if (refusal ?? state.failure) throw refusal ?? state.failure;
    },

    /** Clears replies and failures, but keeps a refusal. */
    resetState() {
      state = createState();
    },
  };
}
