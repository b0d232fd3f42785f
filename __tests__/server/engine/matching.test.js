import { AT_UTRECHT, whenOf } from '../support/phone.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const MORNING = { timeFrom: '08:00', timeTo: '09:00' };
const OUTSIDE_WORK = { timeFrom: '17:00', timeTo: '09:00' };

/** What a monitor shows after one check of these slots. */
async function resultOf(settings, ...slots) {
  const { phone, monitor } = await world.watcher(settings);
  for (const slot of slots) world.publish(...[slot].flat());
  await world.check();
  return { ...(await phone.see(monitor)), alerted: phone.alerted(), pushes: phone.pushes() };
}

describe('acceptance checks', () => {
  test('4: a slot in range but outside the window sends no alert', async () => {
    expect(await resultOf(MORNING, '03-15 14:00')).toMatchObject({
      status: 'searching',
      otherSlotCount: 1,
      alerted: [],
    });
  });

  test('5: a slot in range and window is pushed with service, location, date and time', async () => {
    const { id, status, matches, pushes } = await resultOf(MORNING, '03-15 08:30');

    expect(status).toBe('found');
    expect(matches).toMatchObject([
      {
        slotKey: 'ind-biometrics|ind-amsterdam|2038-03-15T08:30:00+01:00',
        open: true,
        notified: true,
      },
    ]);
    expect(pushes).toMatchObject([
      {
        priority: 'high',
        title: 'Biometrics enrollment: slot open',
        body: 'IND Amsterdam, Mon 15 Mar 2038 at 08:30',
        data: {
          service: 'Biometrics enrollment',
          location: 'IND Amsterdam',
          slotStart: '2038-03-15T08:30:00+01:00',
          monitorId: id,
          matchId: matches[0].id,
        },
      },
    ]);
  });

  test('6: two monitors that match one slot get one alert, which names the first created', async () => {
    const phone = await world.phone({ plan: 'pro' });
    await phone.save({ createdAt: '2038-02-02T00:00:00Z' });
    const first = await phone.save({ createdAt: '2038-02-01T00:00:00Z' });
    world.publish('03-15 08:30');
    await world.check();

    expect(phone.pushes()).toMatchObject([{ data: { monitorId: first.id } }]);
    const { monitors } = await phone.sync();
    expect(monitors.map(({ matches }) => matches.length)).toEqual([1, 1]);
  });

  test('7: with slots only after the range, the nearest of them is given', async () => {
    expect(await resultOf({}, '04-20 10:00', '04-06 10:00')).toMatchObject({
      status: 'searching',
      nearestOutsideDate: '2038-04-06',
    });
  });

  test('8: a monitor that ended yesterday is expired, and no check is made or logged', async () => {
    const result = await resultOf({ dateFrom: '2038-02-01', dateTo: '2038-02-28' });
    await world.tick({ hours: 1 });

    expect(result).toMatchObject({ status: 'expired', lastCheckedAt: null, pushes: [] });
    expect(world.reads()).toBe(0);
    expect(world.logged('check')).toEqual([]);
  });
});

test.each([
  ['the day before the range', {}, '03-09 23:59', false],
  ['its first minute', {}, '03-10 00:00', true],
  ['its last minute', {}, '03-31 23:59', true],
  ['the day after it', {}, '04-01 00:00', false],
  ['just before the window', MORNING, '03-15 07:59', false],
  ['the start of the window', MORNING, '03-15 08:00', true],
  ['its last minute', MORNING, '03-15 08:59', true],
  ['its end', MORNING, '03-15 09:00', false],
  ['the window in summer time', MORNING, '03-29 08:00', true],
  ['its end in summer time', MORNING, '03-29 09:00', false],
  ['just before work', OUTSIDE_WORK, '03-15 08:59', true],
  ['the start of work', OUTSIDE_WORK, '03-15 09:00', false],
  ['the last minute of work', OUTSIDE_WORK, '03-15 16:59', false],
  ['the end of work', OUTSIDE_WORK, '03-15 17:00', true],
  ['a chosen Wednesday', { weekdays: [3, 5] }, '03-17 23:59', true],
  ['the Thursday between', { weekdays: [3, 5] }, '03-18 00:00', false],
  ['a chosen Sunday', { weekdays: [7] }, '03-14 10:00', true],
  ['a minute ago', { dateFrom: '2038-03-01' }, '03-01 09:59', false],
  ['two minutes from now', { dateFrom: '2038-03-01' }, '03-01 10:02', true],
  ['another location', {}, ['03-15 10:00', { locationId: 'ind-zwolle' }], false],
  ['another service', {}, ['03-15 10:00', { serviceId: 'ind-return-visa' }], false],
  ['room for three of four', { persons: 4 }, ['03-15 10:00', { persons: 3 }], false],
  ['room for all four', { persons: 4 }, ['03-15 10:00', { persons: 4 }], true],
])('%s, for %j at %j, matches: %s', async (_, settings, slot, isMatch) => {
  const { matches, alerted } = await resultOf(settings, slot);
  expect([matches.length, alerted.length]).toEqual(isMatch ? [1, 1] : [0, 0]);
});

describe('the nearest date outside the range', () => {
  test.each([
    ['is on the nearer side', ['03-05 10:00', '04-02 10:00'], '2038-04-02'],
    ['is the earlier one in a tie', ['03-08 10:00', '04-02 10:00'], '2038-03-08'],
    ['is never in the past', ['02-28 10:00', '06-01 10:00'], '2038-06-01'],
    ['is none while a slot lies in the range', ['03-15 14:00', '04-02 08:30'], null],
  ])('%s', async (_, slots, nearestOutsideDate) => {
    expect(await resultOf(MORNING, ...slots)).toMatchObject({ nearestOutsideDate });
  });

  test('is cleared when no slots are left', async () => {
    const { phone, monitor } = await world.watcher();
    world.publish('04-02 10:00');
    await world.check();
    world.withdraw('04-02 10:00');
    await world.check();
    expect(await phone.see(monitor)).toMatchObject({ nearestOutsideDate: null });
  });
});

describe('matches', () => {
  const listed = ({ matches }) => matches.map((match) => [whenOf(match), match.open]);

  test('list the open ones first, earliest first, over all locations', async () => {
    const { phone, monitor } = await world.watcher({
      locationIds: ['ind-amsterdam', 'ind-zwolle'],
    });
    ['03-20 10:00', '03-11 10:00'].forEach((when) => world.publish(when));
    await world.check();
    world.withdraw('03-11 10:00');
    world.publish('03-15 10:00', { locationId: 'ind-zwolle' });
    await world.check();

    expect(listed(await phone.see(monitor))).toEqual([
      ['03-15 10:00', true],
      ['03-20 10:00', true],
      ['03-11 10:00', false],
    ]);
  });

  test('stop at the earliest 20', async () => {
    const slots = Array.from({ length: 21 }, (_, index) => `03-${31 - index} 10:00`);
    const { matches } = await resultOf({}, ...slots);
    expect(matches.map(whenOf)).toEqual(slots.slice(1).reverse());
  });

  test('leave a monitor searching again once they have gone or passed', async () => {
    const { phone, monitor } = await world.watcher();
    ['03-10 10:00', '03-20 10:00'].forEach((when) => world.publish(when));
    await world.check();
    world.withdraw('03-20 10:00');
    await world.check();
    expect(await phone.see(monitor)).toMatchObject({ status: 'found' });

    await world.setClock('2038-03-10T10:00:01+01:00');
    expect(await phone.see(monitor)).toMatchObject({ status: 'searching' });
  });

  test('keep their ids through an edit, which drops those that no longer fit', async () => {
    const { phone, monitor } = await world.watcher();
    ['03-11 10:00', '03-20 10:00'].forEach((when) => world.publish(when));
    await world.check();
    const [kept] = (await phone.see(monitor)).matches;

    expect((await phone.edit(monitor, { dateTo: '2038-03-19' })).matches).toEqual([kept]);
    expect((await phone.edit(monitor, { persons: 2 })).matches).toEqual([]);
  });

  test('never come from a day that has not been read since someone last watched it', async () => {
    const { phone, monitor } = await world.watcher(AT_UTRECHT, { pushToken: null });
    ['03-11 10:00', '03-25 10:00', '03-25 11:00'].forEach((when) =>
      world.publish(when, AT_UTRECHT),
    );
    await world.check();
    await phone.edit(monitor, { dateTo: '2038-03-12' });
    world.withdraw('03-25 10:00', AT_UTRECHT);
    await world.check();

    const newcomer = await world.watcher({ ...AT_UTRECHT, dateFrom: '2038-03-20' });
    await world.tick();
    await world.tick({ seconds: 4 });
    expect(newcomer.phone.alerted()).toEqual(['03-25 11:00']);
  });
});
