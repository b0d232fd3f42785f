import { restartApp } from '../support/journeys.js';
import { SAMPLE_MONITORS } from './support/sampleMonitors.js';
import { describeEachLocale, test } from './support/screenTest.js';

describeEachLocale(() => {
  test.beforeEach(({ showMonitors }) => showMonitors([SAMPLE_MONITORS.nearest]));

  test('opened from the plan chip', async ({ checkState, phone, pressByKey }) => {
    await pressByKey('plan.free.title');
    await checkState('paywall', 'paywall.headline');
    await checkState('paywall-failure-toast', 'purchase.failed', {
      async beforeEachVariant() {
        await phone.evaluate(({ store }) => store.setNextPurchase('fails'));
        await pressByKey('paywall.subscribe');
      },
    });
  });

  test('opened at the Free limit', async ({ checkState, pressByKey }) => {
    await pressByKey('monitors.add');
    await checkState('paywall-limit', 'paywall.limitHeadline');
  });

  test('without a working store', async ({ checkState, panel, phone, pressByKey }) => {
    await phone.evaluate(({ appProps }) => {
      appProps.billing.getPrice = () => Promise.reject(new Error('getPrice failed'));
    });
    await pressByKey('plan.free.title');
    await checkState('paywall-no-price', 'paywall.noPrice');

    await phone.evaluate(({ appProps }) => delete appProps.billing);
    await restartApp(panel);
    await pressByKey('plan.free.title');
    await checkState('paywall-no-billing', 'purchase.unavailable');
  });
});
