/** The one headless Chromium that the browser readers share. It starts when first needed. */
import which from 'which';
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { unlessAborted } from './abort.js';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Google\\Chrome\\Application\\chrome.exe',
];

const LAUNCH_DEADLINE_MS = 30_000;
const CLOSE_DEADLINE_MS = 10_000;

/**
 * @param {string} [path] the setting `CHROMIUM_PATH`
 * @returns {string} the program to run
 */
export function findChromium(path) {
  const places = path ? [path] : USUAL_PLACES;
  const found = places.map((place) => which.sync(place, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to it');
  return found;
}

async function launch(path) {
  const executablePath = findChromium(path);
  // Playwright is large, and a server whose users watch only IND and Utrecht never needs it.
  const { chromium } = await import('playwright-core');
  // Chromium is driven through a pipe and exits when that closes, even if the server is killed.
  return chromium.launch({
    executablePath,
    // Chromium refuses to use its sandbox as root.
    chromiumSandbox: process.getuid?.() !== 0,
    args: ['--disable-gpu', '--disable-quic'],
    timeout: LAUNCH_DEADLINE_MS,
    handleSIGHUP: false,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
}

/** @param {{ path?: string, log: import('pino').Logger }} options */
export function createChromium({ path, log }) {
  let running = null;
  let closed = false;
  let hasLoggedLaunchError = false;

  async function startBrowser() {
    try {
      const browser = await launch(path);
      hasLoggedLaunchError = false;
      browser.on('disconnected', () => {
        running = null;
        if (!closed) log.warn('Chromium stopped; the next visit starts it again');
      });
      return browser;
    } catch (error) {
      running = null;
      // Every visit retries the launch, and its own failure repeats the reason.
      if (!hasLoggedLaunchError) {
        log.error(
          { err: error },
          'Chromium did not start, so the sites that need it are unreadable',
        );
      }
      hasLoggedLaunchError = true;
      throw new ReadFailure(`the browser did not start: ${quote(error.message)}`);
    }
  }

  async function closeContext(browser, opening) {
    try {
      const closing = opening.then((context) => context.close());
      await unlessAborted(closing, AbortSignal.timeout(CLOSE_DEADLINE_MS));
    } catch (error) {
      if (closed || !browser.isConnected()) return;
      // A frozen browser would fail every later visit. Playwright kills one that will not close.
      log.warn({ err: error }, 'Chromium does not respond, and is being closed');
      await browser.close();
    }
  }

  return {
    /**
     * Lends a fresh context, without the cookies of earlier visits, and closes it afterwards.
     * @template Result
     * @param {import('playwright-core').BrowserContextOptions} options
     * @param {AbortSignal} signal
     * @param {(context: import('playwright-core').BrowserContext) => Promise<Result>} work
     * @returns {Promise<Result>}
     */
    async withContext(options, signal, work) {
      const browser = await unlessAborted((running ??= startBrowser()), signal);
      const opening = browser.newContext(options);
      try {
        return await unlessAborted(opening.then(work), signal);
      } finally {
        await closeContext(browser, opening);
      }
    },

    async close() {
      closed = true;
      // A start that failed has been logged, and left nothing to close.
      const [{ value: browser }] = await Promise.allSettled([running]);
      await browser?.close();
    },
  };
}
