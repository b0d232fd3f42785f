import { AT_UTRECHT } from '../support/phone.js';
import { eventually } from '../support/surroundings.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const PRO = { plan: 'pro' };
const SLOT = '03-15 08:30';

async function passMinutes(count) {
  for (let minute = 0; minute < count; minute += 1) await world.tick({ minutes: 1 });
}

test.each([
  ['pro', 60],
  ['free', 900],
])('%s is checked at once, and then every %i seconds', async (plan, seconds) => {
  const { phone } = await world.watcher({}, { plan });
  await world.tick();
  expect(await phone.sync()).toMatchObject({
    intervalSeconds: seconds,
    monitors: [{ lastCheckedAt: expect.stringContaining('2038-03-01T09:00') }],
  });

  await world.tick({ seconds: seconds - 10 });
  expect(world.reads()).toBe(1);
  await world.tick({ seconds: 10 });
  expect(world.reads()).toBe(2);
  expect(world.logged('check')).toHaveLength(2);
});

test("Free shares Pro's reads, and at its own time catches up on all that it skipped", async () => {
  const pro = await world.watcher({}, PRO);
  await world.tick();
  const free = await world.watcher();
  await world.tick();
  const { lastCheckedAt } = await free.phone.see(free.monitor);

  world.publish(SLOT);
  await passMinutes(14);
  expect(pro.phone.alerted()).toEqual([SLOT]);
  expect(await free.phone.see(free.monitor)).toMatchObject({ status: 'searching', lastCheckedAt });

  await passMinutes(1);
  expect(free.phone.alerted()).toEqual([SLOT]);
  expect(world.reads()).toBe(16);
});

test('Free is still on time when the last Pro watcher leaves', async () => {
  const pro = await world.watcher({}, PRO);
  const free = await world.watcher();
  await world.tick();
  world.publish(SLOT);
  await passMinutes(13);
  await pro.phone.remove(pro.monitor);
  await passMinutes(2);
  expect(free.phone.alerted()).toEqual([SLOT]);
});

test('only watched locations are read, and an unwatched feed not at all', async () => {
  const { phone, monitor } = await world.watcher({ locationIds: ['ind-zwolle'], persons: 3 });
  await world.tick();
  const paused = await phone.edit(monitor, { active: false });
  await world.tick({ hours: 1 });

  expect(world.sites.requests('IND')).toMatchObject([
    { url: '/oap/api/desks/ZW/slots?productKey=BIO&persons=3' },
  ]);
  expect(paused).toMatchObject({ status: 'paused', lastCheckedAt: expect.any(String) });
  expect(await phone.see(monitor)).toEqual(paused);
});

test('of the days between two ranges, only those nearest to either are read', async () => {
  await world.watcher({ ...AT_UTRECHT, dateFrom: '2038-03-01', dateTo: '2038-03-12' });
  await world.watcher({ ...AT_UTRECHT, dateFrom: '2038-03-24' }, PRO);
  for (const day of [11, 15, 18, 22, 25]) world.publish(`03-${day} 10:00`, AT_UTRECHT);
  await world.tick();

  const days = world.sites.requests('UTRECHT').flatMap(({ url }) => url.match(/2038-..-../) ?? []);
  expect(days.sort()).toEqual(['2038-03-11', '2038-03-15', '2038-03-22', '2038-03-25']);
});

test('a feed that is still being read skips its turn', async () => {
  await world.watcher({}, PRO);
  world.sites.setFault('IND', 'hang');
  const slow = world.tick();
  await eventually(() => expect(world.reads()).toBe(1));
  await world.tick({ seconds: 70 });
  world.sites.setFault('IND', null);
  await slow;

  await world.tick();
  expect(world.reads()).toBe(1);
  await world.tick({ seconds: 50 });
  expect(world.reads()).toBe(2);
});

describe('a first check', () => {
  test('uses a read that is younger than the Pro interval, however often people save', async () => {
    const { phone, monitor } = await world.watcher();
    world.publish(SLOT);
    await world.tick();

    for (let day = 20; day < 30; day += 1) {
      await phone.edit(monitor, { dateTo: `2038-04-${day}` });
      const newcomer = await world.watcher();
      await world.tick({ seconds: 4 });
      expect(newcomer.phone.alerted()).toEqual([SLOT]);
    }
    expect(world.reads()).toBe(1);
  });

  test('rereads a location at most twice per Pro interval, however many saves ask for new days', async () => {
    for (let day = 10; day <= 30; day += 1) world.publish(`04-${day} 10:00`, AT_UTRECHT);
    const { phone, monitor } = await world.watcher(AT_UTRECHT);
    await world.tick();

    for (let day = 12; day <= 30; day += 3) {
      await phone.edit(monitor, { dateFrom: `2038-04-${day}`, dateTo: `2038-04-${day}` });
      await world.tick({ seconds: 3.1 });
    }

    const reads = world.sites.requests('UTRECHT').filter(({ url }) => url.includes('/dates;'));
    expect(reads).toHaveLength(3);
  });

  test('reads just the locations that no recent read covers', async () => {
    await world.watcher();
    await world.tick();
    await world.watcher({ locationIds: ['ind-amsterdam', 'ind-zwolle'] });
    await world.tick();
    expect(world.sites.requests('IND').map(({ url }) => url.split('/')[4])).toEqual(['AM', 'ZW']);
  });

  test('is not caused by a save that changes nothing', async () => {
    const { phone, monitor } = await world.watcher();
    await world.tick();
    await phone.edit(monitor);
    await world.tick({ minutes: 5 });
    expect(world.reads()).toBe(1);
  });

  test.each([
    ['an upgrade', (phone) => phone.report(PRO)],
    [
      'a resume',
      (phone, monitor) => phone.edit(monitor, { active: false }).then(() => phone.edit(monitor)),
    ],
  ])('follows %s at once', async (_, change) => {
    const { phone, monitor } = await world.watcher();
    await world.tick();
    world.publish(SLOT);
    await world.tick({ minutes: 2 });
    expect(phone.alerted()).toEqual([]);

    await change(phone, monitor);
    await world.tick();
    expect(phone.alerted()).toEqual([SLOT]);
  });

  test('that fails is tried again after the Pro interval, and then finds the older slots', async () => {
    await world.watcher();
    world.publish(SLOT);
    await world.tick();
    world.sites.setFault('IND', 'html');
    const { phone } = await world.watcher();
    await world.tick({ minutes: 2 });
    world.sites.setFault('IND', null);

    await world.tick({ seconds: 30 });
    expect(phone.alerted()).toEqual([]);
    await world.tick({ seconds: 30 });
    expect(phone.alerted()).toEqual([SLOT]);
  });
});
