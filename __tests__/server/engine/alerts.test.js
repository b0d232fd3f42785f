import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const SLOT = '03-15 08:30';

/** A watcher who has had an alert for `SLOT`. */
async function alertedWatcher(settings, slotDetails) {
  const watcher = await world.watcher(settings, { plan: 'pro' });
  world.publish(SLOT, slotDetails);
  await world.check();
  expect(watcher.phone.alerted()).toEqual([SLOT]);
  return watcher;
}

async function goAndReturn(away) {
  world.withdraw(SLOT);
  await world.check();
  await world.passTime(away);
  world.publish(SLOT);
  await world.check();
}

describe('many slots in one check', () => {
  const THREE = ['03-12 10:00', '03-15 10:00', '03-16 10:00'];

  test('three each get an alert', async () => {
    const { phone } = await world.watcher();
    THREE.forEach((when) => world.publish(when));
    await world.check();
    expect(phone.alerted()).toEqual(THREE);
  });

  test('four get one, which names the earliest and counts the rest, and all count as alerted', async () => {
    const { phone, monitor } = await world.watcher({
      locationIds: ['ind-amsterdam', 'ind-zwolle'],
    });
    THREE.forEach((when) => world.publish(when));
    world.publish('03-11 10:00', { locationId: 'ind-zwolle' });
    await world.check();
    await phone.edit(monitor, { dateTo: '2038-04-30' });
    await world.check();

    expect(phone.pushes()).toMatchObject([
      { body: 'IND Zwolle, Thu 11 Mar 2038 at 10:00, and 3 more slots' },
    ]);
  });
});

describe('a slot that has alerted', () => {
  test.each([
    [{ hours: 23, minutes: 59 }, 1],
    [{ hours: 24, minutes: 1 }, 2],
  ])('and returns after %j has alerted %i times', async (away, times) => {
    const { phone, monitor } = await alertedWatcher();
    await goAndReturn(away);
    expect(phone.alerted()).toHaveLength(times);
    expect(await phone.see(monitor)).toMatchObject({ status: 'found', matches: [{ open: true }] });
  });

  test('counts its 24 hours from the alert, and not from its last return', async () => {
    const { phone } = await alertedWatcher();
    await goAndReturn({ hours: 20 });
    await goAndReturn({ hours: 5 });
    expect(phone.alerted()).toEqual([SLOT, SLOT]);
  });

  test.each([
    ['nothing', async () => {}],
    ['an edit', (phone, monitor) => phone.edit(monitor, { dateTo: '2038-04-30' })],
    ['a larger party', (phone, monitor) => phone.edit(monitor, { persons: 2 })],
    [
      'a new monitor in its place',
      (phone, monitor) => phone.remove(monitor).then(() => phone.save()),
    ],
    ['a new token', (phone) => phone.report({ pushToken: 'another' })],
  ])('and stays open for days does not alert again after %s', async (_, change) => {
    const { phone, monitor } = await alertedWatcher({}, { persons: 2 });
    await world.tick({ hours: 50 });
    await change(phone, monitor);
    await world.check();

    expect(world.relay.messages).toHaveLength(1);
    expect((await phone.sync()).monitors).toMatchObject([{ status: 'found' }]);
  });

  test('does not alert for another service on the same calendar, which is read once', async () => {
    const permit = { serviceId: 'ind-permit-collection' };
    const { phone } = await alertedWatcher(permit, permit);
    const twin = await phone.save({ serviceId: 'ind-document-collection' });
    await world.check();

    expect(await phone.see(twin)).toMatchObject({ status: 'found' });
    expect(phone.alerted()).toEqual([SLOT]);
    expect(world.reads()).toBe(2);
  });

  test('alerts a family when it returns for them, though it stayed open for one person', async () => {
    await world.watcher();
    const { phone } = await alertedWatcher({ persons: 4 }, { persons: 4 });
    world.publish(SLOT, { persons: 1 });
    await world.tick({ hours: 30 });
    world.publish(SLOT, { persons: 4 });
    await world.check();
    expect(phone.alerted()).toEqual([SLOT, SLOT]);
  });
});

describe('tokens', () => {
  test('without one there are matches, and those still open alert when it arrives', async () => {
    const { phone, monitor } = await world.watcher({}, { pushToken: null });
    [SLOT, '03-16 10:00'].forEach((when) => world.publish(when));
    await world.check();
    world.withdraw('03-16 10:00');
    await world.check();
    expect((await phone.see(monitor)).matches).toMatchObject([
      { notified: false },
      { open: false },
    ]);
    expect(world.relay.messages).toEqual([]);

    await phone.report({ pushToken: phone.token });
    await world.tick();
    expect(phone.alerted()).toEqual([SLOT]);
  });

  test('a reinstall takes its token along, and gets no alerts from the old monitors', async () => {
    const pushToken = 'x'.repeat(4096);
    await world.watcher({}, { pushToken });
    const reinstall = await world.watcher({ dateFrom: '2038-03-20' }, { pushToken });
    [SLOT, '03-25 10:00'].forEach((when) => world.publish(when));
    await world.check();
    expect(world.relay.messages).toMatchObject([{ data: { monitorId: reinstall.monitor.id } }]);
  });

  test('one that the relay calls invalid is forgotten, and the next one gets the alert', async () => {
    const { phone } = await world.watcher({}, { pushToken: 'stale' });
    world.relay.behave(() => ({ invalidTokens: ['stale'] }));
    world.publish(SLOT);
    await world.check();
    await world.tick({ seconds: 2 });
    expect(await world.count('devices WHERE push_token IS NOT NULL')).toBe(0);
    expect(await world.count('outbox')).toBe(0);

    await phone.report({ pushToken: phone.token });
    await world.tick();
    expect(phone.alerted()).toEqual([SLOT]);
  });
});

test("an alert gives the party size, in the device's language", async () => {
  const { phone } = await world.watcher({ persons: 4 }, { locale: 'NL-be' });
  world.publish('03-29 08:30', { persons: 4 });
  await world.check();
  expect(phone.pushes()).toMatchObject([
    {
      title: 'Biometrie: plekje vrij voor 4 personen',
      body: 'IND Amsterdam, ma 29 mrt 2038 om 08:30',
      data: { slotStart: '2038-03-29T08:30:00+02:00' },
    },
  ]);
});
