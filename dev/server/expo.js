import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { LOOPBACK, freePort } from './ports.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Before it listens, Expo tests the port by opening and closing it, which resets a connection.
const STARTUP_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET'];
const RETRY_DELAY_MS = 200;

// Expo then needs no network or account, and opens no window of its own.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs an Expo command on the dev entry. */
export const runExpo = (args, { env, stdio }) =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { ...SELF_CONTAINED, ...process.env, ...env },
    stdio,
  });

// Expo's own address is left out: the app finds no API there.
function report(line) {
  if (line.trim() && !/Waiting on|Logs for your project/.test(line)) console.log(line);
}

async function fetchWithRetry(url) {
  for (;;) {
    try {
      return await fetch(url);
    } catch (error) {
      if (!STARTUP_ERROR_CODES.includes(error.cause?.code)) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** Asks for the web bundle as a browser would, and says whether it built. */
async function buildFirstBundle(origin) {
  const page = await (await fetchWithRetry(origin)).text();
  const script = page.match(/<script src="([^"]+)"/)?.[1];
  if (!script) return false;
  const bundle = await fetch(new URL(script, origin));
  await bundle.arrayBuffer();
  return bundle.ok;
}

/** Expo's dev server on a port of its own, and the proxy that puts it behind the one address. */
export async function prepareExpo(lanAddress) {
  const port = await freePort();
  const origin = `http://${LOOPBACK}:${port}`;
  let child;

  return {
    proxy: createProxyMiddleware({ target: origin }),
    phoneUrl: `exp://${lanAddress}:${port}`,

    start({ devPort, onCrash }) {
      child = runExpo(['start', '--port', port, lanAddress ? '--lan' : '--localhost'], {
        env: { EXPO_PUBLIC_DEV_ORIGIN: `http://${lanAddress ?? LOOPBACK}:${devPort}` },
        stdio: ['ignore', 'pipe', 'pipe'],
      });
      [child.stdout, child.stderr].forEach((input) => createInterface(input).on('line', report));
      child.on('close', () => onCrash(new Error('Expo has stopped. Its last words are above.')));
      return buildFirstBundle(origin);
    },

    stop: () => child?.removeAllListeners('close').kill(),
  };
}
