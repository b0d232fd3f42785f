import { buildMonitor } from '../fixtures/apiData';
import { fakePhone } from '../support/fakePhone';
import { buildErrorResponse } from '../support/fakeServer';
import { expectText, pressControl, runAction } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openSettings(options) {
  const context = await renderApp(options);
  await pressControl('Settings');
  return context;
}

it.each([
  ['the plan', 'Pro plan'],
  ['the renewal date', 'Renews on Wed 31 Mar 2027'],
  ['the notification status', 'Notifications are on'],
  ['the retention periods', /erased 7 days after.*for 180 days/],
  ['the independence notice', /not affiliated with/],
])('shows %s', async (_, expectedText) => {
  await openSettings({ isPro: true });
  expectText(expectedText);
});

describe('a test alert', () => {
  it('is requested from the server', async () => {
    const { server } = await openSettings();
    await pressControl('Send a test alert');
    expect(server.getRequests('POST /test-alerts')).toHaveLength(1);
    expectText(/^Sent/);
  });

  it('is labelled as a test when it arrives', async () => {
    const { pushControls } = await openSettings();
    await runAction(() => pushControls.receive({ kind: 'test' }));
    expectText(/only a test/);
  });

  it.each([
    [429, 'rate_limited', /Too many tests/],
    [400, 'invalid', /Turn on notifications first/],
    [503, 'unavailable', /The test was not sent/],
  ])('explains a %i %s response', async (status, code, expectedText) => {
    const { server } = await openSettings();
    server.respondOnce('POST', buildErrorResponse(status, code));
    await pressControl('Send a test alert');
    expectText(expectedText);
  });
});

describe('the language of screens and alerts', () => {
  let server;

  beforeEach(async () => {
    fakePhone.languageTag = 'nl-BE';
    ({ server } = await renderApp({ monitors: [buildMonitor()] }));
  });

  it("defaults to the phone's language", () => {
    expectText('Biometrie');
    expectText('1 mrt – 1 apr 2027');
    expect(server.device.locale).toBe('nl');
  });

  it('follows the choice in Settings', async () => {
    await pressControl('Instellingen');
    await pressControl('English', 'radio');
    expectText('Settings');
    expect(server.device.locale).toBe('en');
  });
});

describe('Delete all data', () => {
  it('warns that it does not cancel Pro', async () => {
    await openSettings({ isPro: true });
    await pressControl('Delete all data');
    expectText(/does not cancel Pro/);
  });

  it('unregisters the device and returns to onboarding', async () => {
    const { server } = await openSettings({ monitors: [buildMonitor()] });
    await pressControl('Delete all data');
    await pressControl('Delete everything');
    expectText('Know when a slot opens');
    expect(server.device).toBeNull();
  });
});
