/** Access to a site that needs a browser. */
import { DUTCH_ZONE } from '../../../domain/days.js';
import { createBudget } from './budget.js';
import { watchTraffic } from './traffic.js';
import { createVisit } from './visit.js';

const REQUESTS_PER_VISIT = 10;

const DECORATION = ['image', 'font', 'media'];

/**
 * @typedef {import('playwright-core').Request} Request
 *
 * @param {import('../sites.js').AccessOptions} options
 * @param {object} rules
 * @param {() => object} rules.look runs in the page, and says what it shows
 * @param {() => void} [rules.prepare] runs in the page, before its own scripts
 * @param {(request: Request) => boolean} rules.isData whether the read depends on a request
 * @param {(request: Request) => boolean} rules.mayPost whether anything but a GET may leave
 */
export function createBrowserAccess(options, { look, prepare, isData, mayPost }) {
  const { site, origin, userAgent, requestsPerMinute, deadlines, chromium, onReply } = options;
  // One page a site, so that a site that hangs never keeps another from the browser.
  const takeTurn = createBudget({
    ...options,
    turnsPerMinute: requestsPerMinute / REQUESTS_PER_VISIT,
    atOnce: 1,
    deadlineMs: deadlines.visitMs,
  });
  // A service worker's requests would get past the route below.
  const visitor = { userAgent, locale: 'nl-NL', timezoneId: DUTCH_ZONE, serviceWorkers: 'block' };

  const isAllowed = (request) =>
    request.method() === 'GET' ? !DECORATION.includes(request.resourceType()) : mayPost(request);

  async function startVisit(context) {
    context.setDefaultTimeout(deadlines.requestMs);
    if (prepare) await context.addInitScript(prepare);
    const page = await context.newPage();
    const traffic = watchTraffic(page, {
      isData,
      deadlineMs: deadlines.requestMs,
      onReply: (reply) => onReply?.({ site, ...reply }),
    });
    await context.route('**/*', (route, request) =>
      isAllowed(request) && !traffic.wasRefused() ? route.continue() : route.abort(),
    );
    return createVisit({ page, traffic, origin, look, patienceMs: deadlines.requestMs });
  }

  return {
    /**
     * @template Result
     * @param {(visit: import('./visit.js').Visit) => Promise<Result>} work
     * @returns {Promise<Result>}
     */
    visit: (work) =>
      takeTurn((signal) =>
        chromium.withContext(visitor, signal, (context) => startVisit(context).then(work)),
      ),
  };
}
