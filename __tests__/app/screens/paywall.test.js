import { PRICE } from '../../../dev/standIns/billing';
import { EXPIRED_RANGE, PASSPORT_SETTINGS, buildMonitor } from '../fixtures/apiData';
import {
  advanceTime,
  doublePressButton,
  expectNoText,
  expectText,
  getControl,
  pressControl,
  runAction,
} from '../support/interactions';
import { openDetail } from '../support/openDetail';
import { renderApp } from '../support/renderApp';

const PRICE_TIMEOUT_MS = 10_000;
const FIRST_STEP_TEXT = 'Who is the appointment with?';

const runningMonitor = buildMonitor(PASSPORT_SETTINGS);

async function exceedFreeLimit(options) {
  const context = await renderApp({ monitors: [runningMonitor], ...options });
  await pressControl('New monitor');
  return context;
}

it("shows the store's price and the renewal terms", async () => {
  await exceedFreeLimit();
  expectText(`${PRICE} a month`);
  expectText(/renews every month/);
});

describe('Subscribe', () => {
  it('continues to the form after a purchase', async () => {
    await exceedFreeLimit();
    await pressControl('Subscribe');
    expectText(FIRST_STEP_TEXT);
  });

  it('reports Pro to the server', async () => {
    const { server } = await exceedFreeLimit();
    await pressControl('Subscribe');
    expect(server.device.plan).toBe('pro');
  });

  it('starts one purchase on a double tap', async () => {
    const { billing } = await exceedFreeLimit();
    jest.spyOn(billing, 'subscribe');
    await doublePressButton('Subscribe');
    expect(billing.subscribe).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['cancelled', 'Purchase cancelled'],
    ['fails', 'The purchase failed'],
  ])('stays on Free after the outcome "%s"', async (outcome, expectedText) => {
    const { billingControls } = await exceedFreeLimit();
    billingControls.setNextPurchase(outcome);
    await pressControl('Subscribe');
    expectText(expectedText);
    await pressControl('Close');
    expect(getControl('Free plan')).toBeOnTheScreen();
  });

  it('is replaced by a notice in a build without Billing', async () => {
    await exceedFreeLimit({ appProps: { billing: undefined } });
    expectText('Purchases are not available in this build');
    expectNoText('Subscribe');
  });
});

describe('while getPrice() is pending', () => {
  beforeEach(() =>
    exceedFreeLimit({
      beforeLaunch: ({ billing }) =>
        jest.spyOn(billing, 'getPrice').mockReturnValueOnce(new Promise(() => {})),
    }),
  );

  it('disables Subscribe', () => {
    expect(getControl('Subscribe')).toBeDisabled();
  });

  it('offers a retry after the timeout', async () => {
    await advanceTime(PRICE_TIMEOUT_MS);
    await pressControl('Try again');
    expect(getControl('Subscribe')).toBeEnabled();
  });
});

describe('Restore purchases', () => {
  it('reports that there is no purchase', async () => {
    await exceedFreeLimit();
    await pressControl('Restore purchases');
    expectText('No purchase to restore');
  });

  it('continues to the form with a purchase from another phone', async () => {
    const { billingControls } = await exceedFreeLimit();
    billingControls.subscribeElsewhere();
    await pressControl('Restore purchases');
    expectText(FIRST_STEP_TEXT);
  });
});

describe('"Pause it and continue" after Resume', () => {
  let context;

  beforeEach(async () => {
    context = await openDetail({ active: false }, { otherMonitors: [runningMonitor] });
    await pressControl('Resume');
  });

  it('swaps the running monitor', async () => {
    await pressControl('Pause it and continue');
    expect(context.server.monitors.get(runningMonitor.id).active).toBe(false);
    expect(context.getServerCopy().active).toBe(true);
  });

  it('closes only the Paywall on a double tap', async () => {
    await doublePressButton('Pause it and continue');
    expectText('I booked it');
  });
});

it('defers saving an extended monitor until the purchase completes', async () => {
  const { getServerCopy } = await openDetail(EXPIRED_RANGE, { otherMonitors: [runningMonitor] });
  await pressControl('Extend');
  await pressControl('2 weeks', 'radio');
  await pressControl('Save');
  expect(getServerCopy().dateTo).toBe(EXPIRED_RANGE.dateTo);
  await pressControl('Subscribe');
  expect(getServerCopy().dateTo).toBe('2027-03-15');
});

it('reverts to Free on the phone and the server when Pro ends', async () => {
  const { server, billingControls } = await renderApp({ isPro: true });
  expect(getControl('Pro plan')).toBeOnTheScreen();
  await runAction(billingControls.endPro);
  expect(getControl('Free plan')).toBeOnTheScreen();
  expect(server.device.plan).toBe('free');
});
