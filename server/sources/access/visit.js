/** What a reader can do on a page: open it, act on it, and wait until it shows something. */
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';

/** A page is stable when two consecutive polls find the same state and request count. */
const POLL_INTERVAL_MS = 40;

/** Runs in the page. */
function lookAround() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].find((element) => element.checkVisibility());
  const heading = shown('h1')?.innerText ?? document.title;
  const captcha =
    ':is(.g-recaptcha, .h-captcha, .cf-turnstile, iframe[src*="captcha"])' +
    ':not([data-size="invisible"], [src*="invisible"])';
  return {
    heading,
    isParsed: document.readyState !== 'loading',
    hasCaptcha: Boolean(shown(captcha)),
    hasLogin: Boolean(shown('input[type="password"]')) || /\b(inloggen|log in)\b/i.test(heading),
  };
}

/**
 * @template View
 * @param {object} options
 * @param {import('playwright-core').Page} options.page
 * @param {ReturnType<import('./traffic.js').watchTraffic>} options.traffic
 * @param {string} options.origin
 * @param {() => View} options.readView runs in the page and returns its visible state
 * @param {import('../sites.js').Timeouts} options.timeouts
 * @param {(message: string) => void} options.logWarning
 */
export function createVisit({ page, traffic, origin, readView, timeouts, logWarning }) {
  async function readPageState() {
    try {
      return { ...(await page.evaluate(lookAround)), view: await page.evaluate(readView) };
    } catch (error) {
      const isNavigating = error.message.includes('Execution context was destroyed');
      if (isNavigating) return { heading: '', isParsed: false };
      throw error;
    }
  }

  /**
   * @param {string} description for the failure message, such as `press "Verder"`
   * @param {(page: import('playwright-core').Page) => Promise<unknown>} action
   */
  async function runAction(description, action) {
    try {
      await action(page);
    } catch (error) {
      // A failed request is the root cause, so its error takes precedence.
      await traffic.waitForIdle();
      throw new ReadFailure(`could not ${description}: ${quote(error.message.split('\n')[0])}`);
    }
  }

  return {
    runAction,
    logWarning,
    getReplies: traffic.getReplies,

    openPage(path) {
      traffic.resetState();
      return runAction('open the page', () => page.goto(origin + path, { waitUntil: 'commit' }));
    },

    /**
     * @param {string} description of the expected content, for the failure message
     * @param {(view: View) => unknown} isExpected called only while the page is stable
     * @returns {Promise<View>}
     */
    async waitFor(description, isExpected) {
      let previous = {};
      let deadline;
      for (;;) {
        await traffic.waitForIdle();
        const requestCount = traffic.getRequestCount();
        const current = { requestCount, ...(await readPageState()) };
        if (current.hasCaptcha) throw new ReadFailure('the site shows a CAPTCHA');
        if (current.hasLogin) throw new ReadFailure('the site asks for a login');

        const isStable =
          isDeepStrictEqual(current, previous) && requestCount === traffic.getRequestCount();
        if (isStable && current.isParsed && isExpected(current.view)) return current.view;
        if (requestCount !== previous.requestCount) deadline = Date.now() + timeouts.renderMs;
        if (Date.now() > deadline) {
          throw new ReadFailure(`the page ${quote(current.heading)} does not show ${description}`);
        }
        previous = current;
        await sleep(POLL_INTERVAL_MS);
      }
    },
  };
}

/** @typedef {ReturnType<typeof createVisit>} Visit */
