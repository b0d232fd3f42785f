import supertest from 'supertest';
import { transaction } from '../../../server/db/pool.js';
import { setUpWorld } from '../support/world.js';

const fixture = setUpWorld();

/** Also discards the error log lines, which would otherwise fail the test. */
async function getHealthStatus() {
  const { status } = await supertest(fixture.url).get('/health');
  fixture.logLines.length = 0;
  return status;
}

async function runFailingChecks(checkCount) {
  await fixture.watcher({}, { plan: 'pro' });
  fixture.publish('03-15 08:30');
  await fixture.db.query('ALTER TABLE matches ADD CONSTRAINT reject_all CHECK (false)');
  for (let index = 0; index < checkCount; index += 1) {
    await expect(fixture.tick({ minutes: 1 })).rejects.toThrow('reject_all');
  }
  await fixture.db.query('ALTER TABLE matches DROP CONSTRAINT reject_all');
}

test.each([
  [2, 200],
  [3, 503],
])('after %i consecutive checks of a feed throw, /health returns %i', async (count, expected) => {
  await runFailingChecks(count);
  expect(await getHealthStatus()).toBe(expected);
});

test('/health recovers when a check of that feed completes', async () => {
  await runFailingChecks(3);
  await fixture.tick({ minutes: 1 });
  expect(await getHealthStatus()).toBe(200);
});

test('/health returns 503 when its query times out', async () => {
  const status = await transaction(fixture.db, async (db) => {
    await db.query('LOCK TABLE feeds');
    return getHealthStatus();
  });
  expect(status).toBe(503);
});
