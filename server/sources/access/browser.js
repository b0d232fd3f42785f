/** Access to a site that needs a browser. */
import { DUTCH_ZONE } from '../../../domain/days.js';
import { createBudget } from './budget.js';
import { watchTraffic } from './traffic.js';
import { createVisit } from './visit.js';

const REQUESTS_PER_VISIT = 10;

const BLOCKED_RESOURCE_TYPES = ['image', 'font', 'media'];

/**
 * @typedef {import('playwright-core').Request} Request
 *
 * @param {import('../sites.js').AccessOptions} options
 * @param {object} rules
 * @param {() => object} rules.readView runs in the page and returns its visible state
 * @param {() => void} [rules.initScript] runs in the page, before its own scripts
 * @param {(request: Request) => boolean} rules.isData whether the read depends on a request
 * @param {(request: Request) => boolean} rules.mayPost whether anything but a GET may leave
 */
export function createBrowserAccess(options, { readView, initScript, isData, mayPost }) {
  const { site, origin, userAgent, requestsPerMinute, timeouts, chromium, log, onReply } = options;
  // One page per site, so a hanging site never blocks another site's visits.
  const runWithinBudget = createBudget({
    ...options,
    turnsPerMinute: requestsPerMinute / REQUESTS_PER_VISIT,
    atOnce: 1,
    deadlineMs: timeouts.visitMs,
  });
  // A service worker's requests would bypass the route below.
  const contextOptions = {
    userAgent,
    locale: 'nl-NL',
    timezoneId: DUTCH_ZONE,
    serviceWorkers: 'block',
  };

  const isAllowed = (request) =>
    request.method() === 'GET'
      ? !BLOCKED_RESOURCE_TYPES.includes(request.resourceType())
      : mayPost(request);

  async function startVisit(context) {
    context.setDefaultTimeout(timeouts.requestMs);
    if (initScript) await context.addInitScript(initScript);
    const page = await context.newPage();
    const traffic = watchTraffic(page, {
      origin,
      isData,
      timeoutMs: timeouts.requestMs,
      onReply: (reply) => onReply?.({ site, ...reply }),
    });
    await context.route('**/*', (route, request) =>
      isAllowed(request) && !traffic.wasRefused() ? route.continue() : route.abort(),
    );
    const logWarning = (message) => log.warn({ site }, message);
    return createVisit({ page, traffic, origin, readView, timeouts, logWarning });
  }

  return {
    /**
     * @template Result
     * @param {(visit: import('./visit.js').Visit) => Promise<Result>} work
     * @returns {Promise<Result>}
     */
    visit: (work) =>
      runWithinBudget((signal) =>
        chromium.withContext(contextOptions, signal, (context) => startVisit(context).then(work)),
      ),
  };
}
