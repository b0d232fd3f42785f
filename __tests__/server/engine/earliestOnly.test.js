/** Rotterdam shows one slot a location, and leaves out its year, so these run on the real clock. */
import { addDays, dutchToday, slotDay } from '../../../domain/days.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

const serviceId = 'rotterdam-naturalisation';
const locationId = 'rotterdam-centrum';
const today = dutchToday();
const day = (offset) => addDays(today, offset);
const slotOn = (offset) => ({ serviceId, locationId, day: day(offset), time: '10:00' });
const daysAlerted = ({ phone }) => phone.pushes().map(({ data }) => slotDay(data.slotStart));

const watchDays = (from, to) =>
  world.watcher({ serviceId, locationIds: [locationId], dateFrom: day(from), dateTo: day(to) });

async function change(action, ...offsets) {
  offsets.map(slotOn).forEach(world.sites[action]);
  await world.check();
}

beforeEach(() => world.setClock(new Date()));

test('a slot that a booking uncovers is a match, and alerts only those for whom it is the first', async () => {
  const [broad, late] = [await watchDays(1, 30), await watchDays(12, 30)];
  await change('publish', 10, 11, 12, 13);
  for (const booked of [10, 11, 12]) await change('withdraw', booked);

  expect(daysAlerted(broad)).toEqual([day(10)]);
  expect(daysAlerted(late)).toEqual([day(12)]);
  const { matches } = await broad.phone.see(broad.monitor);
  expect(matches).toHaveLength(4);
  expect(matches[0]).toMatchObject({ open: true, notified: false });

  await change('publish', 11);
  expect(daysAlerted(broad)).toEqual([day(10), day(11)]);
});

test('a slot behind an earlier one is unknown: not gone, and no match for a newcomer', async () => {
  const first = await watchDays(10, 30);
  await change('publish', 20);
  await change('publish', 5);
  const newcomer = await watchDays(10, 30);
  await world.tick();

  expect(await first.phone.see(first.monitor)).toMatchObject({ status: 'found' });
  expect(await newcomer.phone.see(newcomer.monitor)).toMatchObject({
    status: 'searching',
    nearestOutsideDate: day(5),
  });

  await change('withdraw', 5);
  expect([first, newcomer].map(daysAlerted)).toEqual([[day(20)], [day(20)]]);
});
