/** Purchases, the Free limit, and the lapse and return of Pro. */
import { expect, test } from './support/fixtures.js';
import {
  buyPro,
  createFirstMonitor,
  createMonitorsOnPro,
  finishOnboarding,
  getControl,
  getRow,
  getVisibleText,
  pressButton,
} from './support/journeys.js';
import { fetchServerState } from './support/server.js';
import { BIOMETRICS_MONITOR, PERMIT_MONITOR } from './support/testData.js';

test.describe('on the Paywall', () => {
  test.beforeEach(async ({ app, panel }) => {
    await finishOnboarding(app, panel);
    await pressButton(app, 'Free plan');
  });

  for (const { outcome, expectedMessage } of [
    { outcome: 'Is cancelled', expectedMessage: 'Purchase cancelled' },
    { outcome: 'Fails', expectedMessage: 'The purchase failed' },
  ]) {
    test(`"${expectedMessage}" leaves the plan Free`, async ({ app, panel }) => {
      await panel.setNextPurchase(outcome);

      await pressButton(app, 'Subscribe');

      await expect(getVisibleText(app, expectedMessage)).toBeVisible();
      await pressButton(app, 'Close');
      await expect(getControl(app, 'button', 'Free plan')).toBeVisible();
    });
  }

  test('Restore reports that there is no purchase', async ({ app }) => {
    await pressButton(app, 'Restore purchases');

    await expect(getVisibleText(app, 'No purchase to restore')).toBeVisible();
  });

  test('Restore activates Pro that was bought on another phone', async ({ app, panel, page }) => {
    await panel.buyOnAnotherPhone();

    await pressButton(app, 'Restore purchases');

    await expect(getVisibleText(app, 'Pro is restored')).toBeVisible();
    await expect(getControl(app, 'button', 'Pro plan')).toBeVisible();
    await expect.poll(() => fetchServerState(page)).toMatchObject({ plan: 'pro' });
  });
});

test.describe('at the Free limit, New monitor continues', () => {
  test.beforeEach(async ({ app, panel }) => {
    await createFirstMonitor(app, panel);
    await pressButton(app, 'New monitor');
  });

  test('after a purchase', async ({ app }) => {
    await pressButton(app, 'Subscribe');

    await expect(getVisibleText(app, 'Who is the appointment with?')).toBeVisible();
  });

  test('after pausing the active monitor', async ({ app, page }) => {
    await pressButton(app, 'Pause it and continue');

    await expect(getVisibleText(app, 'Who is the appointment with?')).toBeVisible();
    await expect
      .poll(() => fetchServerState(page))
      .toMatchObject({ plan: 'free', monitors: [{ status: 'paused' }] });
  });
});

test.describe('after Pro lapses', () => {
  test.beforeEach(async ({ app, panel }) => {
    await createMonitorsOnPro(app, panel, [BIOMETRICS_MONITOR, PERMIT_MONITOR]);
    await panel.endPro();
    await expect(getVisibleText(app, 'Paused — Pro ended')).toBeVisible();
  });

  test('only the oldest monitor runs, at the Free interval', async ({ app, page }) => {
    await expect(getRow(app, 'Biometrics enrollment')).toContainText('Searching');
    await expect(getRow(app, 'Residence permit collection')).toContainText('Paused — Pro ended');
    await expect(getControl(app, 'button', 'Free plan')).toBeVisible();
    expect(await fetchServerState(page)).toMatchObject({ plan: 'free', intervalSeconds: 900 });
  });

  test('a new purchase resumes the paused monitor', async ({ app, panel }) => {
    await buyPro(app);

    await expect(getRow(app, 'Residence permit collection')).toContainText('Searching');
    await panel.publishMatchingSlot();
    await expect(panel.alerts.first()).toContainText('Residence permit collection: slot open');
  });
});
