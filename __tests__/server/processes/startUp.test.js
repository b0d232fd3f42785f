import { setUpProcesses } from '../support/processes.js';

const world = setUpProcesses();

async function expectOneLineNaming(name, env) {
  const server = world.launch(env);
  expect(await server.exitCode).toBe(1);
  expect(server.stderr().trim().split('\n')).toEqual([expect.stringContaining(name)]);
}

test.each([
  ['DATABASE_URL', ''],
  ['PUSH_RELAY_URL', 'relay'],
  ['IND_URL', 'http://127.0.0.1/oap'],
  ['PRO_INTERVAL_SECONDS', '0'],
  ['TRUST_PROXY', 'my proxy'],
])('%s=%j stops start-up with one line that names it', (name, value) =>
  expectOneLineNaming(name, { [name]: value }),
);

test('so does a database that does not exist', () =>
  expectOneLineNaming('DATABASE_URL', {
    DATABASE_URL: world.env.DATABASE_URL.replace('plekje_test', 'plekje_missing'),
  }));

test('so does a port that is taken', () =>
  expectOneLineNaming('PORT', { PORT: new URL(world.relay.url).port }));
