import { all } from '../../../server/db/pool.js';
import { expectDocumentedBatch } from '../support/openapi.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld({ PUSH_RELAY_TOKEN: 'relay-secret' });

const SLOT = '03-15 08:30';
const FIVE = ['03-11 10:00', '03-12 10:00', '03-15 10:00', '03-16 10:00', '03-17 10:00'];

/** Has the relay refuse everything, and gives the ids that it is offered. */
function breakRelay() {
  const offered = [];
  world.relay.behave((messages) => {
    offered.push(...messages.map(({ id }) => id));
    return { status: 503 };
  });
  return offered;
}

async function mendRelay() {
  world.relay.behave();
  await world.tick({ seconds: 30 });
}

async function waitingAlert(slots = [SLOT]) {
  const offered = breakRelay();
  const watcher = await world.watcher();
  slots.forEach((when) => world.publish(when));
  await world.check();
  return { ...watcher, offered };
}

test('an alert is retried under one id, after 1 s at first and never more than 30 s', async () => {
  const { phone, offered } = await waitingAlert();
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    const before = offered.length;
    await world.tick({ seconds });
    expect(offered.length).toBeGreaterThan(before);
  }
  const tries = offered.length;
  await world.tick({ seconds: 10 });
  expect(offered).toHaveLength(tries);

  await mendRelay();
  expect([...new Set(offered)]).toEqual(phone.pushes().map(({ id }) => id));
});

test.each([
  ['its slot goes', () => world.withdraw(SLOT), () => world.publish(SLOT)],
  [
    'its monitor is paused',
    (phone, monitor) => phone.edit(monitor, { active: false }),
    (phone, monitor) => phone.edit(monitor),
  ],
  [
    'its monitor moves to other dates',
    (phone, monitor) => phone.edit(monitor, { dateFrom: '2038-03-20' }),
    (phone, monitor) => phone.edit(monitor),
  ],
  ['its monitor is deleted', (phone, monitor) => phone.remove(monitor), (phone) => phone.save()],
])('a waiting alert is dropped when %s, and does not count', async (_, change, undo) => {
  const { phone, monitor } = await waitingAlert();
  await change(phone, monitor);
  await world.check();
  await mendRelay();
  expect(phone.alerted()).toEqual([]);
  expect(await world.count('outbox')).toBe(0);

  await undo(phone, monitor);
  await world.check();
  expect(phone.alerted()).toEqual([SLOT]);
});

test('a waiting alert names only the slots that are left, and the others can still alert', async () => {
  const { phone } = await waitingAlert(FIVE);
  world.withdraw(FIVE[0]);
  await world.check();
  await mendRelay();
  expect(phone.pushes()).toMatchObject([
    { body: 'IND Amsterdam, Fri 12 Mar 2038 at 10:00, and 3 more slots' },
  ]);

  world.publish(FIVE[0]);
  await world.check();
  expect(phone.alerted()).toEqual(FIVE.slice(0, 2));
});

test('a slot that returns while the rest of its alert is at the relay is not lost', async () => {
  const { phone } = await waitingAlert(FIVE);
  world.withdraw(FIVE[0]);
  await world.check();
  const [feed] = await all(world.db, 'SELECT feed_id AS id FROM watches');

  world.relay.behave(async () => {
    world.relay.behave();
    world.publish(FIVE[0]);
    await world.server.checker.check(feed.id, { force: true });
  });
  await world.tick({ seconds: 30 });
  await world.send();
  expect(phone.alerted()).toEqual(FIVE.slice(0, 2));
});

test('pushes leave in batches of at most 500, Pro first, with the relay token', async () => {
  await world.phone({ pushToken: 'free' });
  await world.phone({ pushToken: 'pro', plan: 'pro' });
  await world.db.query(
    `INSERT INTO outbox (device_id, kind, urgency)
     SELECT id, 'test', plan::text::urgency FROM devices, generate_series(1, 500) ORDER BY id`,
  );
  const requests = [];
  world.relay.behave((_, request) => void requests.push(request));
  await world.send();

  const tokensOf = ({ body }) => [...new Set(body.messages.map(({ token }) => token))];
  expect(requests.map(tokensOf).sort()).toEqual([['free'], ['pro']]);
  for (const { body, headers } of requests) {
    expectDocumentedBatch(body);
    expect(headers.authorization).toBe('Bearer relay-secret');
    expect((Date.parse(body.messages[0].expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(1, 1);
  }
});

describe('when five checks each find a slot during a relay outage', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await world.watcher({}, { plan: 'pro' }));
    breakRelay();
    for (const slot of FIVE) {
      world.publish(slot);
      await world.tick({ minutes: 1 });
    }
  });

  test('the device gets the first three alerts and one summary of the rest', async () => {
    await mendRelay();
    await world.tick();

    expect(phone.alerted()).toEqual(FIVE.slice(0, 4));
    expect(phone.pushes().at(-1).body).toContain('and 1 more slot');
  });

  test('the summary is also sent if the first three slots have gone', async () => {
    FIVE.slice(0, 3).forEach((slot) => world.withdraw(slot));
    await world.tick({ minutes: 1 });
    await mendRelay();

    expect(phone.alerted()).toEqual([FIVE[3]]);
  });
});
