import { runHousekeeping } from '../../../server/housekeeping.js';
import { whenOf } from '../support/phone.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

async function runHousekeepingAfter(days) {
  await world.tick({ hours: days * 24 });
  await runHousekeeping(world.server.pool);
}

test('a slot that has gone is erased after a week, with its matches and its alert record', async () => {
  const { phone, monitor } = await world.watcher();
  ['03-30 10:00', '03-31 10:00'].forEach((when) => world.publish(when));
  await world.check();
  world.withdraw('03-30 10:00');
  await world.check();

  await runHousekeepingAfter(6.9);
  expect((await phone.see(monitor)).matches).toHaveLength(2);

  await runHousekeepingAfter(0.2);
  expect((await phone.see(monitor)).matches.map(whenOf)).toEqual(['03-31 10:00']);
  expect([await world.count('slots'), await world.count('alerted')]).toEqual([1, 1]);
  expect(await world.count('matches WHERE size_of(slots) = 1')).toBe(1);
});

test('a slot that stays open is remembered for as long as it takes, and goes once it has passed', async () => {
  const { phone, monitor } = await world.watcher({ dateTo: '2038-12-31' });
  world.publish('09-01 10:00');
  await world.check();
  await runHousekeepingAfter(100);
  await phone.edit(monitor, { dateTo: '2038-12-30' });
  await world.check();
  expect(phone.alerted()).toEqual(['09-01 10:00']);

  await phone.edit(monitor, { active: false });
  await runHousekeepingAfter(100);
  expect([await world.count('slots'), await world.count('alerted')]).toEqual([0, 0]);
});

test('a device is erased after 180 days unseen, unless a monitor of its own is running', async () => {
  const running = await world.watcher({ dateTo: '2039-12-31' });
  const seen = await world.watcher({ active: false });
  const unseen = await world.watcher();
  await runHousekeepingAfter(179);
  expect(await world.count('devices')).toBe(3);
  await seen.phone.sync();

  await runHousekeepingAfter(2);
  const calls = [running, seen, unseen].map(({ phone }) => phone.call('get', '/monitors'));
  expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([200, 200, 401]);
});

test('jobs that failed, or that a killed process held, are erased', async () => {
  await world.db.query(
    `SELECT graphile_worker.add_job('check', job_key => key, max_attempts => 1)
     FROM unnest('{failed,held,waiting}'::text[]) key;
     UPDATE graphile_worker._private_jobs SET attempts = 1 WHERE key IN ('failed', 'held');
     UPDATE graphile_worker._private_jobs
     SET locked_by = 'killed', locked_at = now() - interval '2 hours' WHERE key = 'held'`,
  );
  await runHousekeeping(world.server.pool);
  expect(await world.count(`graphile_worker.jobs WHERE key IN ('failed', 'held')`)).toBe(0);
  expect(await world.count(`graphile_worker.jobs WHERE key = 'waiting'`)).toBe(1);
});

test('an idle device is kept until its expiry notice has been sent', async () => {
  const { phone } = await world.watcher({ dateTo: '2038-11-30' });
  await world.setClock('2038-12-01T00:17:00+01:00');
  await runHousekeepingAfter(0);

  await world.tick({ hours: 8 });
  expect(phone.pushes()).toMatchObject([{ data: { kind: 'expired' } }]);
});

test('a fragmented match set keeps its open slots and its 20 newest ranges of gone slots', async () => {
  const { phone, monitor } = await world.watcher({ timeFrom: '10:00', timeTo: '11:00' });
  const days = Array.from({ length: 22 }, (_, index) => `03-${10 + index}`);
  world.publish('03-10 10:30');
  await world.check();
  // The 12:00 slots do not match, so no two 10:00 slots have consecutive numbers.
  for (const day of days) ['10:00', '12:00'].forEach((time) => world.publish(`${day} ${time}`));
  await world.check();
  for (const day of days) world.withdraw(`${day} 10:00`);
  await world.check();

  await runHousekeepingAfter(0);

  expect(await world.count('matches WHERE size_of(slots) = 21')).toBe(1);
  const { matches } = await phone.see(monitor);
  expect(matches.slice(0, 2).map(whenOf)).toEqual(['03-10 10:30', '03-12 10:00']);
});
