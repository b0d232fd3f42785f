import { AT_UTRECHT } from '../support/phone.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const PRO = { plan: 'pro' };

/** Lets a little over a minute pass so many times, and says at which of them IND got a request. */
async function minutesWithRequests(count) {
  const minutes = [];
  for (let minute = 0; minute < count; minute += 1) {
    const before = world.reads();
    await world.tick({ seconds: 60.05 });
    if (world.reads() > before) minutes.push(minute);
  }
  return minutes;
}

describe('a failed read', () => {
  test.each(['server-error', 'html', 'changed', 'cut-off'])(
    '(%s) changes no slot and is no check, until the next good one',
    async (fault) => {
      const { phone, monitor } = await world.watcher({}, PRO);
      world.publish('03-15 08:30');
      await world.tick();
      const good = await phone.see(monitor);

      world.sites.setFault('IND', fault);
      await world.tick({ minutes: 1 });
      expect(await phone.see(monitor)).toEqual({ ...good, degradedLocationIds: ['ind-amsterdam'] });

      world.sites.setFault('IND', null);
      await world.tick({ hours: 30 });
      expect(await phone.see(monitor)).toMatchObject({ status: 'found', degradedLocationIds: [] });
      expect(phone.alerted()).toHaveLength(1);
    },
  );

  test('at one location leaves the other checked', async () => {
    const { phone, monitor } = await world.watcher({
      locationIds: ['ind-amsterdam', 'ind-zwolle'],
    });
    world.sites.setFault('IND', 'server-error', { locationId: 'ind-zwolle' });
    world.publish('03-15 08:30');
    await world.tick();
    expect(await phone.see(monitor)).toMatchObject({
      status: 'found',
      degradedLocationIds: ['ind-zwolle'],
      lastCheckedAt: expect.any(String),
    });
  });
});

describe('a site that refuses', () => {
  test.each(['forbidden', 'rate-limited'])(
    '(%s) is left alone for one interval, doubling up to 15 minutes',
    async (fault) => {
      await world.watcher({ locationIds: ['ind-amsterdam', 'ind-zwolle'] }, PRO);
      world.sites.setFault('IND', fault);
      expect(await minutesWithRequests(47)).toEqual([0, 1, 3, 7, 15, 30, 45]);
    },
  );

  test('is left alone by all its feeds for as long as it asks, and they say so', async () => {
    await world.watcher({}, PRO);
    world.sites.setFault('IND', 'rate-limited', { retryAfter: 1230 });
    await world.tick();
    world.sites.setFault('IND', null);

    const other = await world.watcher({ serviceId: 'ind-return-visa' }, PRO);
    const elsewhere = await world.watcher(AT_UTRECHT);
    expect(await minutesWithRequests(20)).toEqual([]);
    expect((await other.phone.see(other.monitor)).degradedLocationIds).toEqual(['ind-amsterdam']);
    expect((await elsewhere.phone.see(elsewhere.monitor)).lastCheckedAt).not.toBeNull();
    expect(await minutesWithRequests(2)).toEqual([0, 1]);
  });

  test('starts from one interval again once it has answered', async () => {
    await world.watcher({}, PRO);
    world.sites.setFault('IND', 'forbidden');
    await minutesWithRequests(7);
    world.sites.setFault('IND', null);
    await minutesWithRequests(1);
    world.sites.setFault('IND', 'forbidden');
    expect(await minutesWithRequests(4)).toEqual([0, 1, 3]);
  });
});

test('a feed that gets only 5xx three checks running backs off, until it gets an answer', async () => {
  await world.watcher({}, PRO);
  world.sites.setFault('IND', 'server-error');
  expect(await minutesWithRequests(17)).toEqual([0, 1, 2, 3, 5, 9]);
  world.sites.setFault('IND', null);
  expect(await minutesWithRequests(3)).toEqual([0, 1, 2]);
});

test('a first check of a newly watched location runs during a 5xx backoff', async () => {
  await world.watcher({}, PRO);
  world.sites.setFault('IND', 'server-error', { locationId: 'ind-amsterdam' });
  await minutesWithRequests(6);
  world.publish('03-15 08:30', { locationId: 'ind-zwolle' });

  const { phone } = await world.watcher({ locationIds: ['ind-zwolle'] });
  await world.tick();
  expect(phone.alerted()).toEqual(['03-15 08:30']);
});

test.each([
  [20, 'searching'],
  [21, 'found'],
])(
  'after a drop from %i slots to none a monitor is %s until the next read',
  async (count, status) => {
    const { phone, monitor } = await world.watcher();
    for (let index = 0; index < count; index += 1) world.publish(`03-${10 + index} 10:00`);
    await world.check();
    world.sites.reset();

    await world.check();
    expect(await phone.see(monitor)).toMatchObject({ status });
    await world.check();
    expect(await phone.see(monitor)).toMatchObject({ status: 'searching' });
  },
);
