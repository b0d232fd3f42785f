/** The one headless Chromium that the browser readers share. It starts when first needed. */
import which from 'which';
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';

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

  async function start() {
    try {
      const browser = await launch(path);
      browser.on('disconnected', () => {
        running = null;
        if (!closed) log.warn('Chromium stopped; the next visit starts it again');
      });
      return browser;
    } catch (error) {
      running = null;
      log.error({ err: error }, 'Chromium did not start, so the sites that need it are unreadable');
      throw new ReadFailure(`the browser did not start: ${quote(error.message)}`);
    }
  }

  return {
    /** @returns {Promise<import('playwright-core').Browser>} */
    open: () => (running ??= start()),

    async close() {
      closed = true;
      // A start that failed has been logged, and left nothing to close.
      const [{ value: browser }] = await Promise.allSettled([running]);
      await browser?.close();
    },
  };
}
