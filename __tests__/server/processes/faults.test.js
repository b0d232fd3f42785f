import { setTimeout as sleep } from 'node:timers/promises';
import { AT_UTRECHT, whenOf } from '../support/phone.js';
import { setUpProcesses } from '../support/processes.js';
import { eventually } from '../support/surroundings.js';

const world = setUpProcesses();

const PRO = { plan: 'pro' };
const [FIRST, SECOND] = ['03-15 08:30', '03-16 08:30'];

const testWithSignals = process.platform === 'win32' ? test.skip : test;

/** The relay may be handed a message twice, but each slot must come under exactly one id. */
async function expectOneIdEach(phone, slots) {
  await world.afterChecks(2);
  const byId = new Map(phone.pushes().map(({ id, data }) => [id, whenOf(data)]));
  expect([...byId.values()].sort()).toEqual(slots);
}

describe('after SIGKILL no alert is lost or doubled, and checks resume', () => {
  const stalledAt = (event) => async () => {
    const release = await world.stall(event);
    return { reached: () => world.untilWaiting(1), release };
  };

  const MOMENTS = {
    'while it holds a job': stalledAt('UPDATE ON feeds'),
    'while it reads the site': () => {
      const reads = world.reads();
      world.sites.setFault('IND', 'hang');
      return {
        reached: () => eventually(() => expect(world.reads()).toBeGreaterThan(reads)),
        release: () => world.sites.setFault('IND', null),
      };
    },
    'between storing a slot and queueing its alert': stalledAt('INSERT ON outbox'),
    'before the relay has taken the alert': () => {
      let isOffered = false;
      world.relay.behave(() => new Promise(() => (isOffered = true)));
      return {
        reached: () => eventually(() => expect(isOffered).toBe(true)),
        release: () => world.relay.behave(),
      };
    },
    'after the relay has taken it': stalledAt('INSERT ON alerted'),
  };

  test.each(Object.keys(MOMENTS))('%s', async (moment) => {
    const server = await world.start();
    const { phone } = await world.watcher({}, PRO);
    world.publish(FIRST);
    await expectOneIdEach(phone, [FIRST]);

    const { reached, release } = await MOMENTS[moment]();
    world.publish(SECOND);
    await reached();
    await server.kill('SIGKILL');
    release();

    await world.start();
    await expectOneIdEach(phone, [FIRST, SECOND]);
  });
});

describe('when PostgreSQL drops its connections', () => {
  test('over and over, the server carries on and every slot alerts once', async () => {
    const server = await world.start();
    const { phone } = await world.watcher({}, PRO);
    const slots = [FIRST, SECOND, '03-17 08:30'];
    for (const when of slots) {
      world.publish(when);
      for (const ms of [10, 40, 150, 900]) await sleep(ms).then(world.dropConnections);
    }
    await expectOneIdEach(phone, slots);
    expect(server.child.exitCode).toBeNull();
    expect((await phone.call('get', '/health')).status).toBe(200);
  });

  test('just as a job is being finished, checks resume', async () => {
    await world.start();
    const release = await world.stall('DELETE ON graphile_worker._private_jobs');
    const { phone } = await world.watcher({}, PRO);
    await world.untilWaiting(1);
    await world.dropConnections();
    release();

    world.publish(FIRST);
    await expectOneIdEach(phone, [FIRST]);
  });
});

test.each([
  ['down', () => ({ status: 502 })],
  ['too slow', () => new Promise(() => {})],
])('while the relay is %s checks go on, and the alert is retried under its id', async (_, fail) => {
  await world.start();
  const { phone } = await world.watcher({}, PRO);
  const offered = [];
  world.relay.behave(([{ id }]) => (offered.push(id) === 1 ? fail() : {}));
  world.publish(FIRST);

  await expectOneIdEach(phone, [FIRST]);
  expect(offered).toEqual([offered[0], offered[0]]);
});

test('two servers on one database read a feed once a turn, and one takes over from the other', async () => {
  const servers = await Promise.all([world.start(), world.start()]);
  const { phone } = await world.watcher({}, PRO);
  world.relay.behave(() => sleep(600));
  world.publish(FIRST);
  await world.afterChecks(6);

  const times = world.sites.requests('IND').map(({ at }) => at);
  expect(times.length).toBeLessThanOrEqual(Math.ceil((times.at(-1) - times[0]) / 1000) + 1);
  expect(phone.pushes()).toHaveLength(1);

  world.sites.setFault('IND', 'hang');
  const reads = world.reads();
  await eventually(() => expect(world.reads()).toBeGreaterThan(reads));
  await sleep(4000);
  expect(world.reads()).toBe(reads + 1);

  await servers[0].kill('SIGKILL');
  world.sites.setFault('IND', null);
  world.publish(SECOND);
  await expectOneIdEach(phone, [FIRST, SECOND]);
});

test('a hanging site delays no other site', async () => {
  await world.start();
  world.sites.setFault('IND', 'hang');
  const phone = await world.phone(PRO);
  for (const serviceId of ['ind-biometrics', 'ind-return-visa']) {
    for (const persons of [1, 2, 3, 4, 5, 6]) await phone.save({ serviceId, persons });
  }
  await eventually(() => expect(world.reads()).toBe(4));

  await phone.save(AT_UTRECHT);
  world.publish(FIRST, AT_UTRECHT);
  await expectOneIdEach(phone, [FIRST]);
  expect(world.reads()).toBe(4);
});

describe('a Free feed that is being read', () => {
  async function interruptRead(interrupt) {
    const server = await world.start();
    const { phone, monitor } = await world.watcher();
    await world.afterChecks(1);
    world.sites.setFault('IND', 'hang');
    await world.passTime({ hours: 1 });
    await eventually(() => expect(world.reads()).toBe(2));
    await interrupt(server);

    world.sites.setFault('IND', null);
    world.publish(FIRST);
    await world.start();
    await eventually(() => expect(phone.alerted()).toEqual([FIRST]));
    expect(await phone.see(monitor)).toMatchObject({ degradedLocationIds: [] });
  }

  testWithSignals('keeps its turn through SIGTERM, which finishes cleanly', () =>
    interruptRead(async (server) => {
      expect(await server.kill('SIGTERM')).toBe(0);
      expect(server.stderr()).toBe('');
      expect(world.logLines.filter(({ level }) => level > 30)).toEqual([]);
    }),
  );

  testWithSignals('is taken over at its next turn from a process that has frozen', () =>
    interruptRead(async (server) => {
      server.child.kill('SIGSTOP');
      await world.passTime({ hours: 1 });
    }),
  );
});

testWithSignals('SIGTERM waits for the batch that is at the relay', async () => {
  const server = await world.start();
  const { phone } = await world.watcher();
  world.relay.behave(() => {
    server.child.kill('SIGTERM');
    return sleep(500);
  });
  await phone.call('post', '/test-alerts');

  expect(await server.exitCode).toBe(0);
  expect(phone.pushes()).toHaveLength(1);
  expect(await world.count('outbox')).toBe(0);
});
