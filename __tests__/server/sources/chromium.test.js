import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import pino from 'pino';
import { createChromium } from '../../../server/sources/access/chromium.js';
import { waitUntil } from './support/fixture.js';

/** Is also serialised into a child process, so it must not reference this module's scope. */
async function getBrowserPid(context) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return processInfo.find(({ type }) => type === 'browser').id;
}

async function isProcessRunning(pid) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'pid=', '-o', 'stat=']);
  return new RegExp(`^ *${pid} +[^Z ]`, 'm').test(stdout);
}

let chromium;
const runInContext = (callback) => chromium.withContext({}, new AbortController().signal, callback);

beforeAll(() => {
  chromium = createChromium({ path: process.env.CHROMIUM_PATH, log: pino({ level: 'silent' }) });
});

afterAll(() => chromium.close());

it('shares one process between concurrent visits', async () => {
  const pids = await Promise.all([runInContext(getBrowserPid), runInContext(getBrowserPid)]);

  expect(pids[0]).toBe(pids[1]);
});

it('closes the context after a visit', async () => {
  const browser = await runInContext((context) => context.browser());

  expect(browser.contexts()).toEqual([]);
});

it('restarts after a crash during a visit', async () => {
  const crashedPid = await runInContext(getBrowserPid);
  const interruptedVisit = runInContext(async (context) => {
    const page = await context.newPage();
    process.kill(crashedPid, 'SIGKILL');
    await waitUntil(() => !context.browser().isConnected());
    await page.title();
  });
  await expect(interruptedVisit).rejects.toThrow(/closed|crashed/);

  expect(await runInContext(getBrowserPid)).not.toBe(crashedPid);
});

const itOnPosix = process.platform === 'win32' ? it.skip : it;

itOnPosix('exits when its parent process is killed', async () => {
  const moduleUrl = new URL('../../../server/sources/access/chromium.js', import.meta.url);
  const script = `
    const { createChromium } = await import(${JSON.stringify(moduleUrl)});
    const chromium = createChromium({ path: process.env.CHROMIUM_PATH, log: console });
    const pid = await chromium.withContext({}, new AbortController().signal, ${getBrowserPid});
    process.stdout.write(String(pid));`;
  const parentProcess = spawn(process.execPath, ['--input-type=module', '--eval', script]);
  const [pid] = await once(parentProcess.stdout, 'data');
  expect(await isProcessRunning(pid)).toBe(true);

  parentProcess.kill('SIGKILL');

  await waitUntil(async () => !(await isProcessRunning(pid)));
});
