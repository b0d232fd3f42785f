/** The "I booked it" flow. */
import { PASSPORT_SETTINGS, buildMatch, buildMonitor } from '../fixtures/apiData';
import {
  advanceToNextSync,
  expectNoText,
  expectText,
  getControl,
  pickValue,
  pressControl,
} from '../support/interactions';
import { openDetail } from '../support/openDetail';

const PROMPT_TEXT = 'Did you get an appointment?';
const REMINDER_TEXT = 'Your Pro subscription continues';

async function stopWatching() {
  await pressControl('I booked it');
  await pressControl('Stop watching');
}

it('prompts after a visit to the booking site, until the prompt is answered', async () => {
  await openDetail({ matches: [buildMatch()] });
  await pressControl('Open booking site');
  expectText(PROMPT_TEXT);
  await pressControl('Not yet');
  expectNoText(PROMPT_TEXT);
});

it('proposes the day of the opened slot after the booking has removed it from the site', async () => {
  const match = buildMatch({ slotStart: '2027-03-15T08:30:00+01:00' });
  const { server, monitor } = await openDetail({ matches: [match] });
  await pressControl('Open booking site');
  server.updateMonitor(monitor.id, { matches: [{ ...match, open: false }] });
  await advanceToNextSync();
  await pressControl('Yes, I booked it');
  expect(getControl(/^Date you booked/)).toHaveTextContent(/Mon 15 Mar 2027/);
});

describe('Look for earlier dates', () => {
  it('sets dateTo to the day before the opened slot', async () => {
    const { getServerCopy } = await openDetail({ matches: [buildMatch()] });
    await pressControl('Open booking site');
    await pressControl('Yes, I booked it');
    await pressControl('Look for earlier dates');
    expect(getServerCopy()).toMatchObject({ dateTo: '2027-03-14', active: true });
  });

  it('is disabled when the booked day is the first day of the range', async () => {
    await openDetail();
    await pressControl('I booked it');
    await pickValue('Date you booked', '2027-03-01');
    expect(getControl('Look for earlier dates')).toBeDisabled();
    expectText(/no days left/);
  });
});

describe('Stop watching', () => {
  it('pauses the monitor', async () => {
    const { getServerCopy } = await openDetail();
    await stopWatching();
    expect(getServerCopy().active).toBe(false);
  });

  it.each([
    ['on Free', {}],
    [
      'while another monitor runs',
      { isPro: true, otherMonitors: [buildMonitor(PASSPORT_SETTINGS)] },
    ],
  ])('shows no subscription reminder %s', async (_, options) => {
    await openDetail({}, options);
    await stopWatching();
    expectNoText(REMINDER_TEXT);
  });

  it('offers to manage the subscription when the last monitor on Pro stops', async () => {
    const { platform } = await openDetail({}, { isPro: true });
    await stopWatching();
    expectText(REMINDER_TEXT);
    await pressControl('Manage subscription');
    expect(platform.openSubscriptions).toHaveBeenCalledTimes(1);
  });
});
