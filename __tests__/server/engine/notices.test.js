import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const PRO = { plan: 'pro' };

async function tickAt(instant) {
  await world.setClock(instant);
  await world.tick();
}

describe('an expired monitor', () => {
  test('is told once, at 08:00 Dutch time', async () => {
    const { phone, monitor } = await world.watcher();
    await tickAt('2038-04-01T07:59:00+02:00');
    expect(phone.pushes()).toEqual([]);

    await world.tick({ minutes: 1 });
    await world.tick({ hours: 24 });
    expect(phone.pushes()).toMatchObject([
      {
        title: 'Biometrics enrollment: monitor expired',
        data: { kind: 'expired', monitorId: monitor.id },
      },
    ]);
  });

  test('is not told if it was extended in the night, but is when it expires again', async () => {
    const { phone, monitor } = await world.watcher();
    await tickAt('2038-04-01T01:00:00+02:00');
    await phone.edit(monitor, { dateTo: '2038-04-01' });
    await world.tick({ hours: 8 });
    expect(phone.pushes()).toEqual([]);

    await world.tick({ hours: 24 });
    expect(phone.pushes()).toHaveLength(1);
  });

  test('is not told if its owner had stopped it', async () => {
    const { phone } = await world.watcher({ active: false });
    await tickAt('2038-04-01T12:00:00+02:00');
    expect(phone.pushes()).toEqual([]);
  });
});

describe('the end of Pro', () => {
  test.each([
    ['20:59', 1],
    ['21:00', 0],
  ])('at %s is told %i times that evening, and once in all', async (time, times) => {
    const { phone } = await world.watcher({}, PRO);
    await phone.save();
    await world.setClock(`2038-03-01T${time}:01+01:00`);
    await phone.report({ plan: 'free' });
    await world.tick();
    expect(phone.pushes()).toHaveLength(times);

    await world.tick({ hours: 12 });
    expect(phone.pushes()).toMatchObject([
      { body: expect.stringContaining('1 monitor is paused'), data: { kind: 'pro_ended' } },
    ]);
  });

  test('is not told if it paused nothing', async () => {
    const { phone } = await world.watcher({}, PRO);
    await phone.report({ plan: 'free' });
    await world.tick();
    expect(phone.pushes()).toEqual([]);
  });
});

describe('an unreadable site', () => {
  async function outage(time) {
    world.sites.setFault('IND', 'html');
    await world.tick({ minutes: 1 });
    await world.tick(time);
  }

  async function recovery() {
    world.sites.setFault('IND', null);
    await world.tick({ minutes: 1 });
  }

  test('is told after an hour, once per device and outage', async () => {
    const { phone, monitor } = await world.watcher({}, PRO);
    await phone.save({ serviceId: 'ind-return-visa' });
    await outage({ minutes: 59 });
    expect(phone.pushes()).toEqual([]);

    await world.tick({ minutes: 1 });
    await phone.save({ persons: 2 });
    await outage({ hours: 2 });
    expect(phone.pushes()).toMatchObject([
      {
        body: expect.stringContaining('(IND Amsterdam). Check it yourself'),
        data: { kind: 'outage', monitorId: monitor.id },
      },
    ]);

    await recovery();
    await outage({ hours: 1 });
    expect(phone.pushes()).toHaveLength(2);
  });

  test('is not told in the morning if it recovered in the night', async () => {
    const { phone } = await world.watcher({}, PRO);
    await world.setClock('2038-03-01T23:00:00+01:00');
    await outage({ hours: 2 });
    await recovery();
    await world.tick({ hours: 8 });
    expect(phone.pushes()).toEqual([]);
  });

  test('sends no overnight notice for a new failure that is under an hour old', async () => {
    const { phone } = await world.watcher({}, PRO);
    await world.setClock('2038-03-01T23:00:00+01:00');
    await outage({ hours: 2 });
    await recovery();

    world.sites.setFault('IND', 'html');
    await world.tick({ hours: 8 });
    expect(phone.pushes()).toEqual([]);
  });

  test('notifies a device that registers its token during the outage', async () => {
    const { phone } = await world.watcher({}, { ...PRO, pushToken: null });
    await outage({ hours: 1 });

    await phone.report({ pushToken: phone.token });
    await world.tick({ hours: 1 });
    expect(phone.pushes()).toMatchObject([{ data: { kind: 'outage' } }]);
  });

  test('is told only to those who watch the location that fails', async () => {
    const blind = await world.watcher({ locationIds: ['ind-zwolle'] });
    await world.watcher();
    world.sites.setFault('IND', 'html', { locationId: 'ind-zwolle' });
    await world.tick();
    await world.tick({ hours: 1 });
    expect(world.relay.messages).toMatchObject([{ token: blind.phone.token }]);
  });
});

test('slot alerts and tests do not wait for the morning', async () => {
  const { phone } = await world.watcher();
  await world.setClock('2038-03-02T03:00:00+01:00');
  world.publish('03-15 08:30');
  await world.tick();
  expect((await phone.call('post', '/test-alerts')).status).toBe(202);
  await world.send();

  expect(phone.pushes()).toMatchObject([
    { title: 'Biometrics enrollment: slot open' },
    { title: 'Test alert', priority: 'high', data: { kind: 'test' } },
  ]);
});
