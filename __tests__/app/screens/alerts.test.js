import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { findService } from '../../../domain/catalogue';
import { buildAlertPayload, buildMatch, buildMonitor } from '../fixtures/apiData';
import { fakePhone } from '../support/fakePhone';
import { expectNoText, expectText, pressControl, runAction } from '../support/interactions';
import { openEditForm } from '../support/openDetail';
import { renderApp } from '../support/renderApp';

const match = buildMatch({ slotStart: '2027-03-29T11:15:00+02:00' });
const monitor = buildMonitor({ matches: [buildMatch(), match] });
const monitorWithoutMatches = { ...monitor, matches: [] };
const payload = buildAlertPayload(monitor, match);
const deepLink = `plekje://monitors/${monitor.id}?matchId=${match.id}`;

const OPEN_SLOT_TEXT = /Open.*Mon 29 Mar 2027.*11:15.*IND Amsterdam/;

const getAlertedSlot = () => screen.getByLabelText('From your alert');

const tapAlert = ({ pushControls }) => pushControls.tap(payload);

function setLaunchUrl() {
  fakePhone.launchUrl = deepLink;
}

describe.each([
  ['an alert tap', tapAlert],
  ['a deep link', setLaunchUrl],
])('a cold start from %s', (_, beforeLaunch) => {
  beforeEach(() => renderApp({ monitors: [monitor], beforeLaunch }));

  it('highlights the match', () => {
    expect(getAlertedSlot()).toHaveTextContent(OPEN_SLOT_TEXT);
  });

  it('has Monitors below it on the stack', async () => {
    await pressControl('Back');
    expectText('Monitors');
  });
});

it.each([
  ['an alert tap', tapAlert],
  ['a deep link', () => fakePhone.openLink(deepLink)],
])('closes an open sheet to show the match of %s', async (_, openMatch) => {
  const context = await renderApp({ monitors: [monitor] });
  await pressControl('Settings');
  await pressControl('Delete all data');
  await runAction(() => openMatch(context));
  expect(getAlertedSlot()).toHaveTextContent(OPEN_SLOT_TEXT);
  expect(screen.queryByText('Delete everything', { includeHiddenElements: true })).toBeNull();
});

describe('an alert received in the foreground', () => {
  beforeEach(async () => {
    const { pushControls, server } = await renderApp({ monitors: [monitorWithoutMatches] });
    server.updateMonitor(monitor.id, { matches: monitor.matches });
    await runAction(() => pushControls.receive(payload));
  });

  it('triggers a sync', () => {
    expectText('Found');
  });

  it('shows a toast that opens the match', async () => {
    await pressControl(/IND Amsterdam, Mon 29 Mar 2027 at 11:15/);
    expect(getAlertedSlot()).toHaveTextContent(OPEN_SLOT_TEXT);
  });
});

it('includes the party size in the toast of an alert', async () => {
  const { pushControls } = await renderApp({ monitors: [{ ...monitor, persons: 4 }] });
  await runAction(() => pushControls.receive(payload));
  expectText('Biometrics enrollment: slot open for 4 people');
});

describe('an alert tapped over a changed form', () => {
  let context;

  const tapPayload = (tappedPayload) => runAction(() => context.pushControls.tap(tappedPayload));

  beforeEach(async () => {
    context = await openEditForm(monitor);
    await pressControl('2 weeks', 'radio');
  });

  it('hides an open picker', async () => {
    await pressControl(/^Last day/);
    await tapPayload(payload);
    expect(screen.queryAllByTestId('picker', { includeHiddenElements: true }).length).toBe(0);
  });

  it('dismisses the keyboard', async () => {
    jest.spyOn(Keyboard, 'dismiss');
    await tapPayload(payload);
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  it('keeps the draft', async () => {
    await tapPayload(payload);
    await pressControl('Back');
    await pressControl('Save');
    expect(context.getServerCopy().dateTo).toBe('2027-03-15');
  });

  it('returns to the form to confirm an action that would discard the draft', async () => {
    await tapPayload(buildAlertPayload(buildMonitor(), match));
    await pressControl('Back to monitors');
    expectText('Leave without saving?');
  });
});

describe('a tapped alert', () => {
  it('is rendered from its payload when the monitor does not list the match', async () => {
    await renderApp({ monitors: [monitorWithoutMatches], beforeLaunch: tapAlert });
    expect(getAlertedSlot()).toHaveTextContent(/Not confirmed.*29 Mar 2027.*11:15.*IND Amsterdam/);
  });

  it('is followed by the earliest open slot when its own slot has gone', async () => {
    const matches = [buildMatch(), { ...match, open: false }];
    await renderApp({ monitors: [{ ...monitor, matches }], beforeLaunch: tapAlert });
    expect(getAlertedSlot()).toHaveTextContent(/Gone.*Mon 29 Mar 2027/);
    expect(screen.getByLabelText('Earliest slot')).toHaveTextContent(/Open.*Mon 15 Mar 2027/);
  });

  it('is no longer shown after an edit', async () => {
    await renderApp({ monitors: [monitorWithoutMatches], beforeLaunch: tapAlert });
    await pressControl('Edit');
    await pressControl('More people');
    await pressControl('Save');
    expectText('Searching');
    expectNoText('From your alert');
  });

  it('opens the booking URL from the catalogue, not from its payload', async () => {
    const { pushControls, platform } = await renderApp({ monitors: [monitorWithoutMatches] });
    await runAction(() => pushControls.tap({ ...payload, bookingUrl: 'https://example.invalid' }));
    await pressControl('Open booking site');
    const { bookingUrl } = findService(monitor.serviceId);
    expect(platform.openInAppBrowser).toHaveBeenCalledWith(bookingUrl);
  });

  it('is labelled "Dutch time" in another time zone', async () => {
    fakePhone.timeZone = 'Australia/Sydney';
    await renderApp({ monitors: [monitor], beforeLaunch: tapAlert });
    expect(getAlertedSlot()).toHaveTextContent(/Mon 29 Mar 2027.*11:15 Dutch time/);
  });

  it.each([
    ['a deleted monitor', 'This monitor was deleted', buildAlertPayload(buildMonitor(), match)],
    ['an invalid slotStart', 'This alert could not be read', { ...payload, slotStart: 'soon' }],
    ['a null payload', 'This alert could not be read', null],
    ['an expiry notice', 'Edit', { kind: 'expired', monitorId: monitor.id }],
    ['an outage notice', 'Open in system browser', { kind: 'outage', monitorId: monitor.id }],
    ['a test alert', 'Send a test alert', { kind: 'test' }],
    ['the end of Pro', 'New monitor', { kind: 'pro_ended' }],
  ])('for %s shows "%s"', async (_, expectedText, tappedPayload) => {
    const { pushControls } = await renderApp({ monitors: [monitor] });
    await pressControl('Free plan');
    await runAction(() => pushControls.tap(tappedPayload));
    expectText(expectedText);
  });
});

it.each([
  ['push', 'onTap'],
  ['billing', 'onEntitlementChange'],
])('logs the error and keeps running when %s.%s throws', async (service, method) => {
  const error = new Error('The native module is not linked');
  console.error.mockImplementation(() => {});
  await renderApp({
    monitors: [monitor],
    beforeLaunch: (context) =>
      jest.spyOn(context[service], method).mockImplementation(() => {
        throw error;
      }),
  });
  expectText('Found');
  expect(console.error.mock.calls).toEqual([[error]]);
  console.error.mockClear();
});
