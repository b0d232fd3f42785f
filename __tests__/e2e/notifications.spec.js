/** The notification permission and the test alert. */
import { formatSlot } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  createMonitor,
  finishOnboarding,
  getControl,
  getRow,
  getVisibleText,
  pressButton,
  waitForCheckedMonitors,
} from './support/journeys.js';
import { waitForEmptyOutbox } from './support/server.js';
import { BIOMETRICS_MONITOR, BIOMETRICS_SLOT } from './support/testData.js';

test.describe('with notifications denied, a match', () => {
  test.beforeEach(async ({ app, panel }) => {
    await finishOnboarding(app, panel, { answer: 'Don’t allow' });
    await createMonitor(app, BIOMETRICS_MONITOR);
    await waitForCheckedMonitors(app, 1);
    await panel.publishSlot(BIOMETRICS_SLOT);
  });

  test('shows in the app without a push', async ({ app, stack }) => {
    await expect(getRow(app, 'Biometrics enrollment')).toContainText(formatSlot(BIOMETRICS_SLOT));
    await waitForEmptyOutbox(stack);
    expect(stack.relay.messages).toEqual([]);
  });

  test('alerts once they are allowed in system settings', async ({ app, panel }) => {
    await pressButton(app, 'Open system settings');
    await panel.answer('Allow');

    await expect(getVisibleText(app, 'Notifications are off')).toBeHidden();
    await expect(panel.alerts).toContainText(formatSlot(BIOMETRICS_SLOT));
  });
});

test('revoking the permission later shows the banner', async ({ app, panel }) => {
  await finishOnboarding(app, panel);

  await panel.setNotifications('Denied');

  await expect(getVisibleText(app, 'Notifications are off')).toBeVisible();
});

test('the test alert arrives through the relay and opens Settings', async ({
  app,
  panel,
  stack,
}) => {
  await finishOnboarding(app, panel);
  await pressButton(app, 'Settings');

  await pressButton(app, 'Send a test alert');

  await expect(panel.alerts).toContainText('This is only a test');
  expect(stack.relay.messages).toMatchObject([{ title: 'Test alert', data: { kind: 'test' } }]);
  await panel.setApp('Closed');
  await panel.tapAlert();
  await expect(getControl(app, 'heading', 'Settings')).toBeVisible();
});
