/** What a reader can do on a page: open it, act on it, and wait until it shows something. */
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';

/** A page counts as being at rest when it has neither changed nor asked anything for this long. */
const REST_MS = 40;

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
 * @param {object} parts
 * @param {import('playwright-core').Page} parts.page
 * @param {ReturnType<import('./traffic.js').watchTraffic>} parts.traffic
 * @param {string} parts.origin
 * @param {() => View} parts.look runs in the page, and says what it shows
 * @param {number} parts.patienceMs how long a page that asks for nothing may take to change
 */
export function createVisit({ page, traffic, origin, look, patienceMs }) {
  async function glance() {
    try {
      return { ...(await page.evaluate(lookAround)), view: await page.evaluate(look) };
    } catch (error) {
      const isBetweenDocuments = error.message.includes('Execution context was destroyed');
      if (isBetweenDocuments) return { heading: '', isParsed: false };
      throw error;
    }
  }

  /**
   * @param {string} what for the reason, such as `press "Verder"`
   * @param {(page: import('playwright-core').Page) => Promise<unknown>} action
   */
  async function act(what, action) {
    try {
      await action(page);
    } catch (error) {
      // A request that failed explains more than the click that waited for it.
      await traffic.settle();
      throw new ReadFailure(`could not ${what}: ${quote(error.message.split('\n')[0])}`);
    }
  }

  return {
    act,
    replies: traffic.replies,

    open(path) {
      traffic.startOver();
      return act('open the page', () => page.goto(origin + path, { waitUntil: 'commit' }));
    },

    /**
     * @param {string} what is expected, for the reason
     * @param {(view: View) => unknown} isShown asked only while the page is at rest
     * @returns {Promise<View>}
     */
    async waitFor(what, isShown) {
      let before = {};
      let giveUpAt;
      for (;;) {
        await traffic.settle();
        const now = { requests: traffic.requestCount(), ...(await glance()) };
        if (now.hasCaptcha) throw new ReadFailure('the site shows a CAPTCHA');
        if (now.hasLogin) throw new ReadFailure('the site asks for a login');

        const isAtRest = isDeepStrictEqual(now, before) && now.requests === traffic.requestCount();
        if (isAtRest && now.isParsed && isShown(now.view)) return now.view;
        if (now.requests !== before.requests) giveUpAt = Date.now() + patienceMs;
        if (Date.now() > giveUpAt) {
          throw new ReadFailure(`the page ${quote(now.heading)} does not show ${what}`);
        }
        before = now;
        await sleep(REST_MS);
      }
    },
  };
}

/** @typedef {ReturnType<typeof createVisit>} Visit */
