/**
 * The browser tests' `test`. Each test gets its own browser profile, database, server and stand-ins,
 * and fails if the page logs an error or asks for any host but this computer.
 */
import { test as base, expect } from '@playwright/test';
import { checkNow } from '../../../dev/server/checkNow.js';
import { setClock } from '../../../dev/server/clock.js';
import { throwawayDatabase } from '../../../dev/server/database.js';
import { LOOPBACK } from '../../../dev/server/ports.js';
import { startStack } from '../../../dev/server/stack.js';
import { createLog } from '../../../server/log.js';
import { findChromium } from '../../../server/sources/access/chromium.js';
import { TODAY, getMidday } from './dates.js';
import { panelOf } from './panel.js';
import { serveWebBuild } from './webBuild.js';

const CHROMIUM_FLAGS = [
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
  '--no-proxy-server',
  '--disable-gpu',
  '--disable-quic',
];

// A test checks far more often than the budget for a real site allows.
const SERVER_ENV = {
  SOURCE_REQUESTS_PER_MINUTE: '100000',
  CHROMIUM_PATH: process.env.CHROMIUM_PATH,
};

export { expect };

export const test = base.extend({
  /** Server settings, as in `test.use({ serverEnv: { PRO_INTERVAL_SECONDS: '2' } })`. */
  serverEnv: [{}, { option: true }],

  /** A pattern for the console errors that a test provokes on purpose. */
  expectedErrors: [undefined, { option: true }],

  launchOptions: [
    ({ launchOptions }, provide) => {
      const executablePath = findChromium(process.env.CHROMIUM_PATH);
      return provide({ ...launchOptions, executablePath, args: CHROMIUM_FLAGS });
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async databaseUrl({}, provide) {
    const database = await throwawayDatabase();
    await provide(database.url);
    await database.drop();
  },

  /** The server and the stand-ins. The calendars start empty, and the clock at midday on `TODAY`. */
  async stack({ databaseUrl, serverEnv }, provide) {
    const logLines = [];
    const stack = await startStack({
      databaseUrl,
      env: { ...SERVER_ENV, ...serverEnv },
      app: serveWebBuild(),
      log: createLog({ write: (line) => logLines.push(JSON.parse(line)) }),
    });
    await setClock(stack.server.pool, getMidday(TODAY));
    await provide({
      ...stack,
      logLines,
      pool: stack.server.pool,
      checkNow: () => checkNow(stack.server),
      setClock: (date) => setClock(stack.server.pool, date),
    });
    await stack.stop();
    expect(stack.sites.holds(), 'calls that would hold a slot').toEqual([]);
  },

  // The browser context needs this, so the stack starts before the page and outlives it.
  baseURL: ({ stack }, provide) => provide(stack.appUrl),

  async context({ context, expectedErrors }, provide) {
    const problems = [];
    context.on('weberror', (failure) => problems.push(failure.error().stack));
    context.on('console', (message) => {
      if (message.type() === 'error')
        problems.push(`${message.text()} (${message.location().url})`);
    });
    context.on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (hostname && hostname !== LOOPBACK) problems.push(`Asked for ${request.url()}`);
    });
    await provide(context);
    expect(
      problems.filter((problem) => !expectedErrors?.test(problem)),
      'console errors and outside requests',
    ).toEqual([]);
  },

  /** The dev page, opened on a fresh install. */
  async panel({ page, stack }, provide) {
    await page.goto(stack.url);
    await page.getByTitle('Plekje').waitFor();
    await provide(panelOf(page));
  },

  /** The app in the dev page's phone. */
  app: ({ panel }, provide) => provide(panel.app),
});
