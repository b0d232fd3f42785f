import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** The arguments of `npm run server`. Node is spawned directly, so that signals reach it. */
const NODE_ARGUMENTS = manifest.scripts.server.split(' ').slice(1);

/**
 * Runs the server as a process of its own, on a free loopback port.
 * @param {Record<string, string>} env its settings, with the stand-ins' addresses among them
 * @param {(line: object) => void} onLogLine
 */
export function launchServer(env, onLogLine) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  const exitCode = once(child, 'close').then(([code]) => code);

  let stderr = '';
  child.stderr.on('data', (text) => (stderr += text));

  const listening = new Promise((resolve) => {
    createInterface(child.stdout).on('line', (text) => {
      const line = JSON.parse(text);
      onLogLine(line);
      if (line.msg === 'listening') resolve(line);
    });
  });

  return {
    child,
    exitCode,
    stderr: () => stderr,

    /** @returns {Promise<{ url: string, metricsUrl?: string }>} */
    async listening() {
      const addresses = await Promise.race([listening, exitCode.then(() => null)]);
      if (!addresses) throw new Error(`The server did not start: ${stderr}`);
      return addresses;
    },

    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
