import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import supertest from 'supertest';
import { MARCH_MONITOR } from '../support/phone.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const PASSPORT = { serviceId: 'den-haag-passport-adult', locationIds: ['den-haag-spui'] };

test.each([
  ['id', { id: 'first' }],
  ['serviceId', { serviceId: 'ind-teleport' }],
  ['serviceId', { serviceId: undefined }],
  ['locationIds', { locationIds: [] }],
  ['locationIds', { locationIds: 'ind-amsterdam' }],
  ['locationIds', { locationIds: ['ind-amsterdam', 'den-haag-spui'] }],
  ['dateFrom', { dateFrom: '2038-02-29' }],
  ['dateFrom', { dateFrom: '2038-03-10T00:00:00Z' }],
  ['dateTo', { dateTo: '2038-03-09' }],
  ['dateTo', { dateTo: '2040-03-11' }],
  ['timeFrom', { timeFrom: '08:10', timeTo: '09:00' }],
  ['timeFrom', { timeTo: '09:00' }],
  ['timeTo', { timeFrom: '08:00' }],
  ['timeTo', { timeFrom: '08:00', timeTo: '08:00' }],
  ['timeTo', { timeFrom: '08:00', timeTo: '24:00' }],
  ['persons', { persons: 0 }],
  ['persons', { persons: 7 }],
  ['persons', { persons: '2' }],
  ['persons', { ...PASSPORT, persons: 2 }],
  ['weekdays', { weekdays: [] }],
  ['weekdays', { weekdays: [0] }],
  ['weekdays', { dateTo: '2038-03-12', weekdays: [1, 2, 6] }],
  ['active', { active: 'yes' }],
  ['updatedAt', { updatedAt: '2038-02-30T10:00:00Z' }],
])('a monitor is refused for its %s, and not stored: %j', async (field, settings) => {
  const { body } = await (await world.phone()).trySave(settings);
  expect(body).toMatchObject({ status: 400, code: 'invalid', field });
  expect(await world.count('monitors')).toBe(0);
});

test.each([
  { dateTo: '2038-03-10' },
  { dateTo: '2040-03-10' },
  { dateTo: '2038-03-12', weekdays: [5] },
  { timeFrom: '23:45', timeTo: '00:00' },
  { persons: 6 },
  { ...PASSPORT, persons: 1 },
])('a monitor on the right side of a limit is stored: %j', async (settings) => {
  expect((await world.watcher(settings)).monitor).toMatchObject(settings);
});

test.each([
  ['pushToken', ''],
  ['pushToken', 'line\nbreak'],
  ['pushToken', 'x'.repeat(4097)],
  ['plan', 'gold'],
  ['planExpiresAt', 'tomorrow'],
  ['planRenews', 1],
  ['locale', { nl: true }],
])('a device is refused for its %s (case %#)', async (field, value) => {
  const { body } = await supertest(world.url)
    .put(`/devices/${randomUUID()}`)
    .send({ [field]: value });
  expect(body).toMatchObject({ status: 400, field });
  expect(await world.count('devices')).toBe(0);
});

test.each([
  ['cut-off JSON', '{"plan":', { status: 400, field: 'body' }],
  ['a list', '[]', { status: 400, field: 'body' }],
  ['a form', 'plan=pro', { status: 400, field: 'body' }],
  ['over 16 KB', JSON.stringify({ more: 'x'.repeat(16_384) }), { status: 413, code: 'too_large' }],
])('a body that is %s is refused', async (_, text, problem) => {
  const { body } = await supertest(world.url).put(`/devices/${randomUUID()}`).send(text);
  expect(body).toMatchObject(problem);
});

test('no generated request gets a 5xx', async () => {
  const phone = await world.phone({ plan: 'pro' });
  const awkward = fc.constantFrom(
    ...['\0', "'; DROP TABLE monitors; --", '__proto__', '${path}', '\ud800', 'infinity'],
    ...['0000-01-01', '2999-12-31', '9999-12-31', '2038-13-01', '00:00', '23:45'],
    ...['1000-01-01T00:00:00+14:00', '9999-12-31T23:59:59.999999999-14:00', '2038-01-01T00:00Z'],
    ...[1e308, -1, 1.5, 6, [[]], [null], [1, 7], { toString: 1 }, { length: 1 }],
  );
  const field = fc.constantFrom(
    ...Object.keys(MARCH_MONITOR),
    ...['persons', 'weekdays', 'createdAt', 'updatedAt', 'constructor'],
    ...['pushToken', 'plan', 'planExpiresAt', 'planRenews', 'locale'],
  );
  const nearlyRight = fc
    .dictionary(field, fc.oneof(awkward, fc.jsonValue()), { maxKeys: 2 })
    .map((changes) => JSON.stringify({ ...MARCH_MONITOR, ...changes }));
  const mostly = (arbitrary, otherwise) => fc.oneof({ weight: 5, arbitrary }, otherwise);

  const requests = fc.record({
    method: mostly(fc.constant('put'), fc.constantFrom('get', 'post', 'delete', 'patch')),
    path: mostly(
      fc.constantFrom(`/monitors/${randomUUID()}`, `/devices/${randomUUID()}`),
      fc.oneof(fc.webPath(), fc.constantFrom('/monitors/%00', '/devices/%E0%A4%A', '/test-alerts')),
    ),
    headers: mostly(
      fc.constant({}),
      fc.constantFrom(
        { 'Content-Type': 'application/json; charset=klingon' },
        { 'Content-Type': ';;' },
        { 'Content-Encoding': 'gzip' },
        { Authorization: "Bearer ' OR 1=1" },
        { 'X-Forwarded-For': 'nowhere' },
      ),
    ),
    body: mostly(nearlyRight, fc.oneof(fc.json(), fc.string({ unit: 'binary' }))),
  });

  const statuses = new Set();
  await fc.assert(
    fc.asyncProperty(requests, async ({ method, path, headers, body }) => {
      const request = supertest(world.url)[method](path).auth(phone.installId, { type: 'bearer' });
      const { status } = await request.type('json').set(headers).send(body);
      statuses.add(status);
      expect(status).toBeLessThan(500);
    }),
    { seed: 2027, numRuns: 1200 },
  );
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 401, 404]));
});
