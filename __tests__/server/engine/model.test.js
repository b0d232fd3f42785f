/** Random histories, played on the real engine and on a naive model of the rules. */
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { one } from '../../../server/db/pool.js';
import { settleDueDevices } from '../../../server/devices/settle.js';
import { calendarOf } from '../../../server/sources/index.js';
import { createNaiveModel } from '../support/naiveModel.js';
import { MONDAY_MORNING } from '../support/phone.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const SERVICES = ['ind-permit-collection', 'ind-document-collection'];
const LOCATIONS = ['ind-amsterdam', 'ind-zwolle'];
const DAYS = ['2038-03-02', '2038-03-05', '2038-03-10', '2038-03-18'];
const FEEDS = [1, 2].map((persons) => ({ serviceId: SERVICES[0], persons }));

const slotChanges = fc.array(
  fc.record({
    serviceId: fc.constant(SERVICES[0]),
    locationId: fc.constantFrom(...LOCATIONS),
    day: fc.constantFrom(...DAYS),
    time: fc.constantFrom('08:45', '16:45'),
    persons: fc.constantFrom(0, 0, 1, 2, 2),
  }),
  { maxLength: 12, size: 'max' },
);

const settings = fc
  .record({
    serviceId: fc.constantFrom(...SERVICES),
    locationIds: fc.subarray(LOCATIONS, { minLength: 1 }),
    dateFrom: fc.constantFrom('2038-03-01', '2038-03-05'),
    dateTo: fc.constantFrom('2038-03-05', '2038-03-10', '2038-03-18', '2038-03-31'),
    window: fc.constantFrom([null, null], [null, null], ['08:45', '16:45'], ['16:45', '08:45']),
    weekdays: fc.constantFrom([1, 2, 3, 4, 5, 6, 7], [2, 4, 5], [3, 5]),
    persons: fc.constantFrom(1, 2),
  })
  .map(({ window: [timeFrom, timeTo], ...rest }) => ({ ...rest, timeFrom, timeTo, active: true }));

/** What a person can do, to the server and to the model alike. */
const DEEDS = {
  async create({ phone, device, model }, change) {
    const monitor = { id: randomUUID(), ...change };
    const { status } = await phone.trySave(monitor);
    expect(status).toBe(model.save(device, monitor) ? 200 : 403);
  },
  edit: (person, change, monitor) => DEEDS.create(person, { ...monitor, ...change }),
  pauseOrResume: (person, change, monitor) =>
    DEEDS.create(person, { ...change, ...monitor, active: !monitor?.active }),
  async remove({ phone, device }, _, monitor = { id: randomUUID() }) {
    await phone.remove(monitor);
    device.monitors = device.monitors.filter((other) => other !== monitor);
  },
  changePlan({ phone, device, model }) {
    model.setPlan(device, device.plan === 'pro' ? 'free' : 'pro');
    return phone.report({ plan: device.plan });
  },
  allowOrDenyAlerts({ phone, device }) {
    device.hasToken = !device.hasToken;
    return phone.report({ pushToken: device.hasToken ? phone.token : null });
  },
};

const deed = fc.record({
  name: fc.constantFrom('create', ...Object.keys(DEEDS)),
  who: fc.nat(2),
  which: fc.nat(5),
  settings,
});

/** Either a minute passes and only Pro is due, or hours pass and everyone is checked. */
const step = fc.oneof(
  fc.record({ slotChanges }),
  fc.record({
    slotChanges,
    hours: fc.constantFrom(0.5, 7.5, 13, 25),
    deeds: fc.array(deed, { maxLength: 3 }),
  }),
);

const inOrder = (alerts) => alerts.map((alert) => JSON.stringify(alert)).sort();

const takeAlerts = () =>
  world.relay.messages
    .splice(0)
    .filter(({ data }) => data.slotStart)
    .map(({ token, body, data }) => ({
      to: token,
      start: data.slotStart.slice(0, 16),
      more: Number(body.match(/(\d+) more/)?.[1] ?? 0),
    }));

async function checkFeed({ serviceId, persons }, force) {
  const { id } = await one(world.db, 'SELECT id FROM feeds WHERE calendar = $1 AND persons = $2', [
    calendarOf(serviceId),
    persons,
  ]);
  await world.server.checker.check(id, { force });
  await world.send();
}

async function expectSameMatches({ phone, model }) {
  for (const monitor of (await phone.sync()).monitors.filter(({ active }) => active)) {
    const open = monitor.matches.filter((match) => match.open);
    expect(open.map(({ slotStart }) => slotStart.slice(0, 16))).toEqual(model.openMatches(monitor));
  }
}

async function play(firstMonitors, steps) {
  await world.reset();
  const model = createNaiveModel(MONDAY_MORNING);
  const alerts = [];

  // Someone who watches everything, so that the engine sees each slot come and go as the model does.
  const bystander = await world.phone({ plan: 'pro', pushToken: null });
  for (const feed of FEEDS) await bystander.save({ ...feed, locationIds: LOCATIONS });

  const people = [];
  for (const monitor of firstMonitors) {
    const phone = await world.phone();
    people.push({ phone, model, device: model.addDevice(phone.token) });
    await DEEDS.create(people.at(-1), monitor);
  }
  await DEEDS.changePlan(people[0]);

  for (const { slotChanges = [], hours = 0, deeds = [] } of [{ hours: 1 }, ...steps]) {
    // The odd seconds keep every sum of steps clear of exactly 24 hours, and of a slot's start.
    await world.passTime({ hours, seconds: 67 });
    model.pass((hours * 3600 + 67) * 1000);
    await settleDueDevices(world.server.pool);

    for (const slot of slotChanges) {
      world.sites[slot.persons > 0 ? 'publish' : 'withdraw'](slot);
    }
    const lastChanges = new Map(slotChanges.map((s) => [s.locationId + s.day + s.time, s]));
    lastChanges.forEach((slot) => model.setSlot(slot));

    for (const { name, who, which, settings } of deeds) {
      const own = people[who].device.monitors.filter(({ lapsed }) => !lapsed);
      await DEEDS[name](people[who], settings, own[which % own.length]);
    }

    for (const feed of FEEDS) {
      await checkFeed(feed, hours > 0);
      const expected = model.check(feed, hours > 0 ? ['pro', 'free'] : ['pro']);
      expect(inOrder(takeAlerts())).toEqual(inOrder(expected));
      alerts.push(...expected);
    }
    if (hours > 0) await Promise.all(people.map(expectSameMatches));
  }
  return alerts;
}

test("the engine's alerts and matches are those of a naive model of the rules", async () => {
  const alerts = [];
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(settings, settings, settings),
      fc.array(step, { minLength: 20, maxLength: 20 }),
      async (...history) => void alerts.push(...(await play(...history))),
    ),
    {
      seed: 2027,
      numRuns: Number(process.env.MODEL_RUNS ?? 15),
      unbiased: true,
      endOnFailure: true,
    },
  );
  expect(alerts.filter(({ more }) => more === 0).length).toBeGreaterThan(100);
  expect(alerts.filter(({ more }) => more > 0).length).toBeGreaterThan(0);
}, 600_000);
