/** The panel's controls for the booking sites. */
import { expect, test } from './support/fixtures.js';
import { buyPro, createMonitor, getVisibleText, createFirstMonitor } from './support/journeys.js';
import { BIOMETRICS_SLOT } from './support/testData.js';

test('without a monitor, the panel says to create one', async ({ panel }) => {
  await panel.root.getByRole('button', { name: 'Publish a matching slot' }).click();
  await expect(panel.outcome).toContainText('No monitor is running');
});

test('a chosen slot has a party size, and can be taken away', async ({ app, panel, stack }) => {
  await createFirstMonitor(app, panel, { serviceId: 'ind-biometrics', persons: 4 });

  await panel.publishSlot({ ...BIOMETRICS_SLOT, persons: 4 });
  expect(stack.sites.list(BIOMETRICS_SLOT)).toEqual([{ ...BIOMETRICS_SLOT, persons: 4 }]);
  await expect(getVisibleText(app, 'Found')).toBeVisible();

  await panel.takeSlotAway();
  expect(stack.sites.list(BIOMETRICS_SLOT)).toEqual([]);
  await expect(getVisibleText(app, 'Searching')).toBeVisible();
});

test('Check now spares a Free monitor the wait', async ({ app, panel, stack }) => {
  await createFirstMonitor(app, panel);
  stack.sites.publish(BIOMETRICS_SLOT);
  await panel.checkNow();
  await expect(panel.alerts).toContainText(BIOMETRICS_SLOT.time);
});

test('with several monitors, the matching slot is for the chosen one', async ({ app, panel }) => {
  await createFirstMonitor(app, panel);
  await buyPro(app);
  await createMonitor(app, { serviceId: 'utrecht-first-registration' });
  const choice = panel.root.getByRole('combobox', { name: 'For monitor' });
  await expect(choice.getByRole('option')).toHaveText([/newest/, /registration/, /Biometrics/]);

  expect(await panel.publishMatchingSlot()).toMatchObject({ locationId: 'utrecht-stadskantoor' });
  await choice.selectOption({ index: 2 });
  expect(await panel.publishMatchingSlot()).toMatchObject({ locationId: 'ind-amsterdam' });
  await expect(panel.alerts).toHaveCount(2);
});
