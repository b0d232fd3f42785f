import { spawnSync } from 'node:child_process';
import { freePort } from '../../dev/server/ports.js';
import { expect, test } from './support/fixtures.js';

function runDev(args, databaseUrl) {
  const { status, stdout, stderr } = spawnSync(process.execPath, ['dev/server/index.js', ...args], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL: databaseUrl, FORCE_COLOR: undefined },
    encoding: 'utf8',
    timeout: 30_000,
  });
  return { status, lines: (stdout + stderr).trim().split('\n') };
}

const failsWith = (line) => ({ status: 1, lines: [expect.stringMatching(line)] });

test.describe('npm run dev stops with one line and a remedy', () => {
  test('when PostgreSQL is unreachable', async () => {
    const nowhere = `postgres://127.0.0.1:${await freePort()}/plekje`;
    expect(runDev(['--port', '0'], nowhere)).toEqual(failsWith(/PostgreSQL.*DATABASE_URL/));
  });

  test('when its port is taken', ({ databaseUrl, stack: { port } }) => {
    const outcome = runDev(['--port', port], databaseUrl);
    expect(outcome).toEqual(failsWith(`Port ${port} is taken.*npm run dev -- --port`));
  });

  test('when its port is no number', ({ databaseUrl }) => {
    expect(runDev(['--port', 'eighty'], databaseUrl)).toEqual(failsWith(/port must be a whole/));
  });
});
