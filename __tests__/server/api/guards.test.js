import supertest from 'supertest';
import { all } from '../../../server/db/pool.js';
import { setUpWorld } from '../support/world.js';

const LIMIT = 300;
const world = setUpWorld({ API_REQUESTS_PER_MINUTE: String(LIMIT) });

test("no device can read, change or delete another's monitor", async () => {
  const owner = await world.watcher();
  const { phone: other, monitor: own } = await world.watcher();

  const change = await other.trySave({ id: owner.monitor.id, dateTo: '2038-04-30' });
  expect(change.body).toMatchObject({ status: 404, code: 'not_found' });
  await other.remove(owner.monitor);

  expect((await other.sync()).monitors).toEqual([own]);
  expect((await owner.phone.sync()).monitors).toEqual([owner.monitor]);
});

test('a device keeps 200 monitors at most, and can still edit them', async () => {
  const { phone, monitor } = await world.watcher({}, { plan: 'pro' });
  for (let count = 1; count < 200; count += 1) await phone.save({ active: false });

  expect((await phone.trySave()).body).toMatchObject({
    code: 'plan_limit',
    detail: 'A device keeps at most 200 monitors.',
  });
  expect(await phone.edit(monitor, { persons: 2 })).toMatchObject({ persons: 2 });
});

test('each client address has its own request limit, which /health is outside of', async () => {
  const get = (path, address) => supertest(world.url).get(path).set('X-Forwarded-For', address);
  for (let count = 0; count < LIMIT; count += 1) await get('/monitors', '192.0.2.1').expect(401);

  const { body, headers } = await get('/monitors', '192.0.2.1');
  expect(body).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  await get('/monitors', '192.0.2.2').expect(401);
  await get('/health', '192.0.2.1').expect(200);
});

test('each device may send three test alerts a minute', async () => {
  const [eager, other] = [await world.phone(), await world.phone()];
  const statuses = [];
  for (const phone of [eager, eager, eager, eager, other]) {
    statuses.push((await phone.call('post', '/test-alerts')).status);
  }
  await world.send();
  expect(statuses).toEqual([202, 202, 202, 429, 202]);
  expect(eager.pushes()).toHaveLength(3);
});

test('Delete all data leaves no row, and a late save does not bring the device back', async () => {
  const { phone, monitor } = await world.watcher();
  world.publish('03-15 08:30');
  await world.check();
  world.sites.setFault('IND', 'html');
  await world.check();
  await world.tick({ hours: 12 });
  expect(await world.tablesWithPersonalRows()).toEqual(
    expect.arrayContaining(['alerted', 'matches', 'outage_notices', 'outbox', 'watches']),
  );

  await phone.erase();
  expect((await phone.trySave(monitor)).status).toBe(401);
  expect(await world.tablesWithPersonalRows()).toEqual([]);
});

test('an installId is neither stored nor logged, and a token is not logged, whatever fails', async () => {
  const { phone } = await world.watcher();
  const path = `/devices/${phone.installId}`;
  world.relay.behave(() => ({ status: 500 }));
  world.publish('03-15 08:30');
  await world.check();
  await phone.call('put', path, { pushToken: phone.token, plan: 'gold' });
  await supertest(world.url).put(path).send(`{"pushToken": "${phone.token}`).expect(400);
  await supertest(world.url).put(`${path}%`).expect(400);
  await supertest(world.url).get(`${path}/more`).expect(404);

  // PostgreSQL quotes the whole row when it refuses one.
  await world.db.query(`ALTER TABLE devices ADD CONSTRAINT broken CHECK (locale = 'en')`);
  const { body } = await phone.call('put', path, { locale: 'nl' });
  await world.db.query('ALTER TABLE devices DROP CONSTRAINT broken');
  expect(body).toMatchObject({ status: 503, code: 'unavailable' });

  const log = JSON.stringify(world.logLines.splice(0));
  expect(log).toContain('violates check constraint');
  expect(log).not.toContain(phone.installId);
  expect(log).not.toContain(phone.token);
  expect(JSON.stringify(await all(world.db, 'TABLE devices'))).not.toContain(phone.installId);
});
