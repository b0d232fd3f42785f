import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { one } from '../../../server/db/pool.js';
import { listen } from '../../../server/listen.js';
import { MARCH_MONITOR } from '../support/phone.js';
import { setUpProcesses } from '../support/processes.js';
import { eventually } from '../support/surroundings.js';

const world = setUpProcesses();

const PRO = { plan: 'pro' };
const SLOT = '03-15 08:30';

const SHARED_ADVISORY_LOCKS = `pg_locks JOIN pg_database ON pg_database.oid = database
  WHERE datname = current_database() AND locktype = 'advisory' AND mode = 'ShareLock'`;

/** Has `deed` arrive while a check is halfway through matching `SLOT`. */
async function duringCheck(deed) {
  const release = await world.stall('INSERT ON outbox');
  world.publish(SLOT, { persons: 2 });
  await world.untilWaiting(1);
  const done = deed();
  await Promise.race([done, world.untilWaiting(2)]);
  release();
  await done;
  await world.afterChecks(3);
}

test('two party sizes that see one slot at once give one alert', async () => {
  await world.start();
  const { phone } = await world.watcher({}, PRO);
  await phone.save({ persons: 2 });
  const releaseInserts = await world.stall('INSERT ON outbox');

  world.publish(SLOT, { persons: 2 });
  await world.untilWaiting(2);
  releaseInserts();
  await world.afterChecks(3);

  expect(phone.alerted()).toEqual([SLOT]);
});

test('a monitor that is created during a check gets the slot of that check', async () => {
  await world.start();
  await world.watcher({}, PRO);
  const latecomer = await world.phone(PRO);
  await duringCheck(() => latecomer.save());
  expect(latecomer.alerted()).toEqual([SLOT]);
});

test('a monitor that is edited during a check keeps no match for its old settings', async () => {
  await world.start();
  const { phone, monitor } = await world.watcher({}, PRO);
  await world.afterChecks(1);
  await duringCheck(() => phone.edit(monitor, { timeFrom: '12:00', timeTo: '13:00' }));
  expect(await phone.see(monitor)).toMatchObject({ status: 'searching', matches: [] });
});

test('Delete all data during a check leaves no row, and does not upset the check', async () => {
  await world.start();
  const [leaver, stayer] = [await world.watcher({}, PRO), await world.watcher({}, PRO)];
  await world.afterChecks(2);
  await duringCheck(() => leaver.phone.erase());

  expect(stayer.phone.alerted()).toEqual([SLOT]);
  await stayer.phone.erase();
  expect(await world.tablesWithPersonalRows()).toEqual([]);
  expect(world.logged('check failed')).toEqual([]);
});

test('Delete all data holds no calendar lock while it waits for a slow relay', async () => {
  await world.start();
  const { phone } = await world.watcher({}, PRO);
  const pendingResponses = [];
  world.relay.behave(() => new Promise((respond) => pendingResponses.push(respond)));
  world.publish(SLOT);
  await eventually(() => expect(pendingResponses).toHaveLength(1));

  const erasure = phone.erase();
  await world.untilWaiting(1);

  // Without watches, no check can queue another alert that the deletion would have to wait for.
  expect(await world.count('watches')).toBe(0);
  expect(await world.count(SHARED_ADVISORY_LOCKS)).toBe(0);
  pendingResponses[0]();
  expect((await erasure).status).toBe(204);
});

test('a save that waits behind Delete all data does not bring the device back', async () => {
  await world.start();
  const phone = await world.phone();
  const release = await world.stall('DELETE ON devices');
  const erasure = phone.erase();
  await world.untilWaiting(1);
  const save = phone.trySave();
  await world.untilWaiting(2);
  release();

  expect([(await erasure).status, (await save).status]).toEqual([204, 401]);
  expect(await world.tablesWithPersonalRows()).toEqual([]);
});

test('a slot that returns just as its waiting alert is being dropped still alerts', async () => {
  await world.start();
  const { phone } = await world.watcher({}, PRO);
  const release = await world.stall('DELETE ON outbox');
  world.relay.behave(() => {
    world.withdraw(SLOT);
    return { status: 503 };
  });
  world.publish(SLOT);
  await world.untilWaiting(1);

  world.relay.behave();
  world.publish(SLOT);
  await sleep(2500);
  release();
  await world.afterChecks(3);
  expect(phone.alerted()).toEqual([SLOT]);
});

test('a slow read that lands after a newer one is discarded', async () => {
  const held = [];
  let isHolding = false;
  const slowSite = await listen(
    express().use(async (request, response) => {
      const body = await (await fetch(world.env.IND_URL + request.url)).text();
      if (isHolding) held.push(() => response.send(body));
      else response.send(body);
    }),
    0,
    '127.0.0.1',
  );
  await world.start({ IND_URL: slowSite.url });
  const { phone, monitor } = await world.watcher();
  await world.afterChecks(1);

  isHolding = true;
  await world.passTime({ hours: 1 });
  await eventually(() => expect(held).toHaveLength(1));

  // The first server loses its lock on the feed, so a second one can take the next turn.
  await world.dropConnections();
  world.publish(SLOT);
  await world.passTime({ hours: 1 });
  await world.start();
  await eventually(() => expect(phone.alerted()).toEqual([SLOT]));

  held[0]();
  await eventually(() => expect(world.logged('check')).toHaveLength(3));
  await slowSite.close();
  expect(await phone.see(monitor)).toMatchObject({ status: 'found', degradedLocationIds: [] });
});

test('a feed that nobody watched is read again before anyone is matched against it', async () => {
  await world.start();
  world.publish(SLOT);
  const leaver = await world.watcher();
  await world.afterChecks(1);
  await leaver.phone.erase();
  world.withdraw(SLOT);
  await world.passTime({ minutes: 5 });

  const { phone, monitor } = await world.watcher();
  await world.afterChecks(1);
  expect(await phone.see(monitor)).toMatchObject({
    lastCheckedAt: expect.any(String),
    matches: [],
  });
});

describe('time', () => {
  test('the 24 hours start when the relay took the alert, not when its transaction began', async () => {
    await world.start();
    let takenAt;
    world.relay.behave(async () => {
      await sleep(300);
      takenAt = (await one(world.db, 'SELECT clock_timestamp() AS now')).now;
    });
    world.publish(SLOT);
    await world.watcher();
    await world.afterChecks(1);

    const { quiet_until: quietUntil } = await one(world.db, 'TABLE alerted');
    expect(quietUntil - takenAt).toBeGreaterThanOrEqual(24 * 3_600_000);
  });

  test('they are 24 on the day that the clocks go forward, too', async () => {
    await world.start({ PGOPTIONS: '-c timezone=Europe/Amsterdam' });
    await world.setClock('2038-03-27T12:00:00+01:00');
    world.publish('03-31 10:00');
    const { phone, monitor } = await world.watcher({}, PRO);
    await world.afterChecks(1);
    world.withdraw('03-31 10:00');
    await world.afterChecks(2);

    await world.passTime({ hours: 23, minutes: 30 });
    world.publish('03-31 10:00');
    await world.afterChecks(2);
    expect(await phone.see(monitor)).toMatchObject({ status: 'found' });
    expect(phone.alerted()).toHaveLength(1);
  });

  test.each(['Australia/Sydney', 'America/Los_Angeles'])(
    'days stay Dutch with the server and the database in %s',
    async (zone) => {
      await world.start({ TZ: zone, PGOPTIONS: `-c timezone=${zone} -c datestyle=German` });
      ['03-09 23:45', '03-10 00:15'].forEach((when) => world.publish(when));
      const { phone, monitor } = await world.watcher();
      await world.afterChecks(1);

      expect(await phone.see(monitor)).toMatchObject(MARCH_MONITOR);
      expect(phone.pushes()).toMatchObject([{ body: 'IND Amsterdam, Wed 10 Mar 2038 at 00:15' }]);
    },
  );
});
