/** Stored results that no longer describe the booking site or the monitor's settings. */
import { screen } from '@testing-library/react-native';
import { buildMatch, buildMonitor } from '../fixtures/apiData';
import { buildErrorResponse } from '../support/fakeServer';
import { advanceTime, expectNoText, expectText, pressControl } from '../support/interactions';
import { openDetail, openEditForm } from '../support/openDetail';
import { renderApp } from '../support/renderApp';

const CLOCK_TICK_MS = 5_000;

async function setClock(instant) {
  jest.setSystemTime(Date.parse(instant));
  await advanceTime(CLOCK_TICK_MS);
}

describe('a card', () => {
  it('returns to Searching when its only slot starts while offline', async () => {
    const matches = [buildMatch({ slotStart: '2027-03-01T10:15:00+01:00' })];
    const { setOnline } = await renderApp({ monitors: [buildMonitor({ matches })] });
    await setOnline(false);
    expectText('Found');
    await setClock('2027-03-01T10:15:00+01:00');
    expectText('Searching');
  });

  it('marks a slot at a degraded location as unconfirmed', async () => {
    const overrides = { matches: [buildMatch()], degradedLocationIds: ['ind-amsterdam'] };
    await renderApp({ monitors: [buildMonitor(overrides)] });
    expectText('Not confirmed');
  });
});

describe('offline for more than three intervals', () => {
  beforeEach(async () => {
    const { setOnline } = await openDetail({ matches: [buildMatch()] });
    await setOnline(false);
    await setClock('2027-03-01T11:00:00+01:00');
  });

  it('the detail screen shows the offline banner', () => {
    expectText('Offline — showing last known status');
  });

  it('the detail screen marks the slot as unconfirmed', () => {
    expect(screen.getByLabelText('Earliest slot')).toHaveTextContent(/Not confirmed/);
  });

  it('the card marks the slot as unconfirmed', async () => {
    await pressControl('Back');
    expectText('Not confirmed');
  });
});

describe('a match for the previous party size', () => {
  let context;

  beforeEach(async () => {
    context = await openEditForm({ matches: [buildMatch()] });
    await pressControl('More people');
  });

  it('is hidden after an offline edit', async () => {
    await context.setOnline(false);
    await pressControl('Save');
    expectText('Changes not synced');
    expectNoText('Earliest slot');
  });

  it('is hidden after a refused edit', async () => {
    context.server.respondOnce('PUT /monitors', buildErrorResponse(400, 'invalid'));
    await pressControl('Save');
    expectText('Try again');
    expectNoText('Earliest slot');
  });
});

it('shows "Not watching yet" once the server copy of a monitor extended offline expires', async () => {
  const { setOnline } = await openEditForm({ dateTo: '2027-03-01' });
  await setOnline(false);
  await pressControl('2 weeks', 'radio');
  await pressControl('Save');
  expectText('Searching');
  await setClock('2027-03-02T00:00:00+01:00');
  expectText('Not watching yet');
});
