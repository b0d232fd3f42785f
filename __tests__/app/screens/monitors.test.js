import { EXPIRED_RANGE, PASSPORT_SETTINGS, buildMatch, buildMonitor } from '../fixtures/apiData';
import { fakePhone } from '../support/fakePhone';
import { buildErrorResponse } from '../support/fakeServer';
import {
  advanceTime,
  advanceToNextSync,
  expectNoText,
  expectText,
  getControl,
  pressControl,
  runAction,
} from '../support/interactions';
import { openDetail } from '../support/openDetail';
import { renderApp } from '../support/renderApp';

const OFFLINE_TEXT = 'Offline — showing last known status';

describe('a card', () => {
  it.each([
    ['the defaults', {}, /Searching.*IND Amsterdam.*1 Mar – 1 Apr 2027.*Last checked 2 min ago/],
    ['a location count', PASSPORT_SETTINGS, /2 locations/],
    ['a time window', { timeFrom: '08:00', timeTo: '09:00' }, /08:00–09:00/],
    ['weekdays', { weekdays: [3, 5] }, /Wed, Fri/],
    ['a party size', { persons: 4 }, /4 people/],
    [
      'the earliest match',
      { matches: [buildMatch(), buildMatch()] },
      /Found.*Mon 15 Mar 2027 at 08:30.*and 1 more slot/,
    ],
    ['a pause', { active: false }, /Paused/],
    ['a lapse', { active: false, pausedReason: 'pro_ended' }, /Paused — Pro ended/],
    ['expiry', EXPIRED_RANGE, /Expired/],
    [
      'degraded locations',
      { degradedLocationIds: ['ind-zwolle'] },
      /Source temporarily unavailable.*IND Zwolle/,
    ],
    ['the nearest date', { nearestOutsideDate: '2027-04-14' }, /Nearest outside range: 14 Apr/],
    ['excluded slots', { otherSlotCount: 12 }, /12 slots at other times/],
  ])('shows %s', async (_, overrides, expectedText) => {
    await renderApp({ monitors: [buildMonitor(overrides)] });
    expect(getControl(/Last checked/)).toHaveTextContent(expectedText);
  });

  it("links to Rotterdam's site when an earlier slot hides the monitor's range", async () => {
    const monitor = buildMonitor({
      authority: 'ROTTERDAM',
      serviceId: 'rotterdam-naturalisation',
      locationIds: ['rotterdam-centrum'],
      dateFrom: '2027-03-10',
      nearestOutsideDate: '2027-03-04',
    });
    const { platform } = await renderApp({ monitors: [monitor] });
    expectText('Your dates cannot be seen');
    await pressControl('Open booking site');
    expect(platform.openInAppBrowser).toHaveBeenCalledWith(expect.stringContaining('rotterdam.nl'));
  });
});

describe('"Check delayed"', () => {
  it('appears when lastCheckedAt becomes older than three intervals', async () => {
    await renderApp({ monitors: [buildMonitor({ lastCheckedAt: '2027-03-01T08:15:10Z' })] });
    expectNoText('Check delayed');
    await advanceTime(20_000);
    expectText('Check delayed');
  });

  it('disappears after the next check', async () => {
    const monitor = buildMonitor({ lastCheckedAt: '2027-03-01T08:00:00Z' });
    const { server } = await renderApp({ monitors: [monitor] });
    expectText('Check delayed');
    server.updateMonitor(monitor.id, { lastCheckedAt: '2027-03-01T09:00:00Z' });
    await advanceToNextSync();
    expectNoText('Check delayed');
  });

  it('is suppressed during the first sync after returning to the foreground', async () => {
    const { server } = await renderApp({ monitors: [buildMonitor()] });
    await runAction(() => fakePhone.setAppState('background'));
    jest.setSystemTime(Date.parse('2027-03-01T17:00:00Z'));
    server.deferNextResponse('GET');
    await runAction(() => fakePhone.setAppState('active'));
    expectText('Last checked 8 hours ago');
    expectNoText('Check delayed');
  });
});

it("measures the age of the last check against the server's clock", async () => {
  const { server } = await renderApp({ monitors: [buildMonitor()] });
  server.clockOffsetMs = 10 * 60_000;
  await runAction(() => fakePhone.setAppState('active'));
  expectText('Last checked 12 min ago');
});

describe('a refused save', () => {
  const dismissToast = () => pressControl(/The server refused this change/);

  beforeEach(async () => {
    const { server } = await openDetail({ active: false });
    server.respondOnce('PUT /monitors', buildErrorResponse(403, 'plan_limit'));
    await pressControl('Resume');
    await dismissToast();
    await pressControl('Back');
  });

  it('stays on the card after its toast is dismissed', () => {
    expectText('Your plan has no room for another monitor.');
    expectText('Not watching yet');
  });

  it('is resent by Try again', async () => {
    await pressControl('Try again');
    expectText('Searching');
  });
});

describe('offline', () => {
  it('shows a banner until the connection returns', async () => {
    const { setOnline } = await renderApp();
    await setOnline(false);
    expectText(OFFLINE_TEXT);
    await setOnline(true);
    expectNoText(OFFLINE_TEXT);
  });

  it('queues an edit until the connection returns', async () => {
    const { setOnline, getServerCopy } = await openDetail();
    await setOnline(false);
    await pressControl('Pause');
    await pressControl('Back');
    expectText('Changes not synced');

    await setOnline(true);
    expect(getServerCopy().active).toBe(false);
    expectNoText('Changes not synced');
  });

  it('expires a monitor at midnight in Amsterdam', async () => {
    const { setOnline } = await renderApp({ monitors: [buildMonitor({ dateTo: '2027-03-01' })] });
    await setOnline(false);
    jest.setSystemTime(Date.parse('2027-03-01T23:59:45+01:00'));
    await advanceTime(10_000);
    expectText('Searching');
    await advanceTime(10_000);
    expectText('Expired');
  });
});
