import { ALL_TIME } from '../../../server/sources/contract.js';
import { parseSlots } from '../../../server/sources/ind/parse.js';
import { createFixture } from './support/fixture.js';
import { formatSlots } from './support/reads.js';

const fixture = createFixture();
const zwolle = { serviceId: 'ind-permit-collection', locationId: 'ind-zwolle' };

it('sends one request per desk, with the product and party size', async () => {
  await fixture.readLocation(zwolle, { persons: 4 });

  expect(fixture.getRequestUrls('IND')).toEqual([
    '/oap/api/desks/ZW/slots?productKey=DOC&persons=4',
  ]);
});

it('returns only slots that fit the party', async () => {
  fixture.publishSlot(zwolle, 3, '09:00', 3);
  const slotForFour = fixture.publishSlot(zwolle, 3, '10:00', 4);

  expect(formatSlots(await fixture.readLocation(zwolle, { persons: 4 }))).toEqual([slotForFour]);
});

it('covers all time, whatever the watched range', async () => {
  const read = await fixture.readLocation(zwolle);

  expect(read.covers).toEqual(ALL_TIME);
});

it.each([")]}',\n", ''])('parses a reply that starts with %j', (prefix) => {
  const body = '{"status":"OK","data":[{"date":"2027-07-02","startTime":"11:06"}]}';

  expect(parseSlots(prefix + body)).toEqual(['2027-07-02T11:06:00+02:00']);
});

it('parses data: null as no slots', () => {
  expect(parseSlots('{"status":"OK","data":null}')).toEqual([]);
});

it.each([
  ['', /empty/],
  ['null', /not OK/],
  ['{"status":"ERROR","data":[]}', /not OK/],
  ['{"status":"OK"}', /expected a list/],
  ['{"status":"OK","data":[null]}', /unreadable date/],
  ['{"status":"OK","data":[{"date":"2027-', /cut off/],
])('rejects the reply %j', (body, messagePattern) => {
  expect(() => parseSlots(body)).toThrow(messagePattern);
});
