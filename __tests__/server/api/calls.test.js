import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { openapi } from '../support/openapi.js';
import { MARCH_MONITOR, createPhone } from '../support/phone.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld({ METRICS_PORT: '0' });

describe('PUT /devices', () => {
  test('starts a device on Free, and leaves a field that is left out as it was', async () => {
    const phone = createPhone(world);
    expect(await phone.report({})).toEqual({ plan: 'free', intervalSeconds: 900 });
    await phone.report({ plan: 'pro', pushToken: phone.token, locale: 'nl' });
    expect(await phone.report({ planRenews: true, unknown: 1 })).toMatchObject({ plan: 'pro' });

    await phone.call('post', '/test-alerts');
    await world.send();
    expect(phone.pushes()).toMatchObject([{ title: 'Testmelding' }]);
  });

  test('gives a token to just one of the devices that claim it at once', async () => {
    await Promise.all(Array.from({ length: 8 }, () => world.phone({ pushToken: 'wanted' })));
    expect(await world.count('devices WHERE push_token IS NOT NULL')).toBe(1);
  });
});

describe('PUT /monitors', () => {
  test('answers with the monitor and its defaults, and a repeat changes nothing', async () => {
    const { phone, monitor } = await world.watcher();
    expect(monitor).toMatchObject({
      ...MARCH_MONITOR,
      authority: 'IND',
      persons: 1,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      createdAt: expect.stringContaining('2038-03-01T09:00'),
      status: 'searching',
      lastCheckedAt: null,
    });
    await phone.save(monitor);
    expect((await phone.sync()).monitors).toEqual([monitor]);
  });

  test('takes an id in capitals and repeated choices like clean input', async () => {
    const { phone, monitor } = await world.watcher();
    await phone.save({
      id: monitor.id.toUpperCase(),
      locationIds: ['ind-zwolle', 'ind-zwolle'],
      weekdays: [5, 3, 5],
    });
    const { body } = await supertest(world.url)
      .get('/monitors')
      .set('Authorization', `bearer ${phone.installId.toUpperCase()}`);
    expect(body.monitors).toMatchObject([
      { id: monitor.id, locationIds: ['ind-zwolle'], weekdays: [3, 5] },
    ]);
  });

  test.each([
    ['2038-03-01T11:59:59.999Z', '2038-03-31'],
    ['2038-03-01T12:00:00.001Z', '2038-04-30'],
  ])('after a save at noon, one from %s leaves the end at %s', async (updatedAt, dateTo) => {
    const { phone, monitor } = await world.watcher({ updatedAt: '2038-03-01T12:00:00Z' });
    expect(await phone.edit(monitor, { updatedAt, dateTo: '2038-04-30' })).toMatchObject({
      dateTo,
    });
  });

  test('keeps Free to one monitor when several are saved at once', async () => {
    const phone = await world.phone();
    const answers = await Promise.all(Array.from({ length: 6 }, () => phone.trySave()));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403, 403, 403]);
  });
});

test('deleting is answered alike when there is nothing left to delete', async () => {
  const { phone, monitor } = await world.watcher();
  const removals = [await phone.remove(monitor), await phone.remove(monitor)];
  expect((await phone.sync()).monitors).toEqual([]);
  const erasures = [await phone.erase(), await phone.erase()];
  expect([...removals, ...erasures].map(({ status }) => status)).toEqual([204, 204, 204, 204]);
});

test('a test alert needs a token', async () => {
  const phone = await world.phone({ pushToken: null });
  expect((await phone.call('post', '/test-alerts')).body).toMatchObject({ field: 'pushToken' });
});

test('every call that the OpenAPI file secures refuses an unknown device, and creates none', async () => {
  const secured = Object.entries(openapi.paths).flatMap(([path, calls]) =>
    Object.keys(calls)
      .filter((method) => calls[method].security)
      .map((method) => [method, path.replace('{id}', randomUUID())]),
  );
  expect(secured).toHaveLength(4);
  for (const [method, path] of secured) {
    const { body } = await createPhone(world).call(method, path, MARCH_MONITOR);
    expect(body).toMatchObject({ status: 401, code: 'unknown_device' });
    await supertest(world.url)[method](path).expect(401);
  }
  expect(await world.count('devices')).toBe(0);
});

test('/health fails once checks have stalled, and passes when they run again', async () => {
  const { phone } = await world.watcher({}, { plan: 'pro' });
  const health = async () => (await phone.call('get', '/health')).status;
  await world.tick();
  await world.passTime({ seconds: 170 });
  expect(await health()).toBe(200);
  await world.passTime({ seconds: 11 });
  expect(await health()).toBe(503);
  expect(world.logLines.pop()).toMatchObject({ err: { code: 'unavailable' } });

  await world.tick();
  expect(await health()).toBe(200);
});

test('metrics, on their own port, tell of reads, lateness and the outbox', async () => {
  await world.watcher({}, { plan: 'pro' });
  world.publish('03-15 08:30');
  await world.tick();
  world.relay.behave(() => ({ status: 500 }));
  world.publish('03-16 08:30');
  await world.tick({ minutes: 1 });
  world.sites.setFault('IND', 'html');
  await world.tick({ seconds: 300 });

  const { text } = await supertest(world.server.metricsUrl).get('/metrics').expect(200);
  expect(text).toMatch(/^plekje_last_good_read_age_seconds{site="IND"} 30\d/m);
  expect(text).toMatch(/^plekje_failing_locations{site="IND"} 1$/m);
  expect(text).toMatch(/^plekje_outbox_age_seconds 30\d/m);
  expect(text).toMatch(/^plekje_check_lateness_seconds_sum{site="IND"} \d{3}/m);
  expect(text).toMatch(/^plekje_read_to_relay_seconds_count{plan="pro"} 1$/m);
  await supertest(world.url).get('/metrics').expect(404);
});
