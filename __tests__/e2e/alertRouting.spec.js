/** Which screen a tapped slot alert or a link opens. */
import { formatSlot, getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  createFirstMonitor,
  deleteMonitor,
  expectAlertedSlot,
  getVisibleText,
  pressButton,
} from './support/journeys.js';
import { BIOMETRICS_SLOT } from './support/testData.js';

test.beforeEach(({ app, panel }) => createFirstMonitor(app, panel));

for (const appState of ['Closed', 'Background']) {
  test(`a tapped alert opens its match from app state ${appState}`, async ({ app, panel }) => {
    await panel.setApp(appState);
    await panel.publishSlot(BIOMETRICS_SLOT);

    await panel.phone.getByRole('button', { name: 'Biometrics enrollment: slot open' }).click();

    await expectAlertedSlot(app, BIOMETRICS_SLOT);
  });
}

test('in the open app, an alert is a toast that opens its match', async ({ app, panel }) => {
  await pressButton(app, 'Settings');
  await panel.publishSlot(BIOMETRICS_SLOT);

  await app.getByRole('alert').getByText(formatSlot(BIOMETRICS_SLOT)).click();

  await expectAlertedSlot(app, BIOMETRICS_SLOT);
});

test('a link opens the match that it names, not the earliest', async ({ panel, page, stack }) => {
  await panel.publishSlot(BIOMETRICS_SLOT);
  await expect(panel.alerts).toHaveCount(1);
  const { monitorId, matchId } = stack.relay.messages[0].data;
  await panel.publishSlot({ ...BIOMETRICS_SLOT, day: getRelativeDay(3) });

  await page.goto(`/monitors/${monitorId}?matchId=${matchId}`);

  await expectAlertedSlot(page, BIOMETRICS_SLOT);
});

test('an alert for a slot that has been taken shows it as gone', async ({ app, panel }) => {
  await panel.setApp('Closed');
  await panel.publishSlot(BIOMETRICS_SLOT);
  await expect(panel.alerts).toHaveCount(1);
  await panel.takeSlotAway();

  await panel.tapAlert();

  await expectAlertedSlot(app, BIOMETRICS_SLOT, 'Gone');
});

test('an alert for a deleted monitor says so', async ({ app, panel }) => {
  await panel.setApp('Closed');
  await panel.publishSlot(BIOMETRICS_SLOT);
  await expect(panel.alerts).toHaveCount(1);
  await panel.setApp('Open');
  await deleteMonitor(app, 'Biometrics enrollment');

  await panel.tapAlert();

  await expect(getVisibleText(app, 'This monitor was deleted')).toBeVisible();
  await pressButton(app, 'Back to monitors');
  await expect(getVisibleText(app, 'No monitors yet')).toBeVisible();
});
