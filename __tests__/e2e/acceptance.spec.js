/** The product's 11 acceptance checks. */
import { formatDay } from '../../domain/sentences/index.js';
import { TODAY, formatSlot, getMidday, getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  buyPro,
  createFirstMonitor,
  createMonitor,
  createMonitorsOnPro,
  expectAlertedSlot,
  finishOnboarding,
  getControl,
  getRow,
  getVisibleText,
  pressButton,
  restartApp,
  setPickerValue,
  waitForCheckedMonitors,
} from './support/journeys.js';
import {
  advanceClock,
  expectSlotIgnored,
  fetchServerState,
  getLoggedChecks,
  registerMonitor,
  waitForEmptyOutbox,
} from './support/server.js';
import { BIOMETRICS_MONITOR, BIOMETRICS_SLOT, PERMIT_MONITOR } from './support/testData.js';

const EARLY_MORNING_MONITOR = { ...BIOMETRICS_MONITOR, timeFrom: '08:00', timeTo: '09:00' };

test('1: a fresh install shows onboarding, then an empty Monitors list', async ({ app, panel }) => {
  for (const title of ['Know when a slot opens', 'You book it yourself', 'Not the government']) {
    await expect(getVisibleText(app, title)).toBeVisible();
    await pressButton(app, 'Continue');
  }
  await panel.answer('Allow');

  await expect(getControl(app, 'heading', 'Monitors')).toBeVisible();
  await expect(getVisibleText(app, 'No monitors yet')).toBeVisible();
  await expect(getControl(app, 'button', 'New monitor')).toBeVisible();
});

test('2: a Den Haag passport monitor with two locations is Searching and checked', async ({
  app,
  panel,
  stack,
}) => {
  await finishOnboarding(app, panel);
  await expect(getControl(app, 'button', 'Free plan')).toBeVisible();

  await createMonitor(app, {
    serviceId: 'den-haag-passport-adult',
    locationIds: ['den-haag-spui', 'den-haag-leyweg'],
  });
  await waitForCheckedMonitors(app, 1);

  const card = getRow(app, 'Passport (adult)');
  await expect(card).toContainText('2 locations');
  await expect(card).toContainText('Searching');
  await expect(card).toContainText('Last checked just now');
  await expect
    .poll(() => getLoggedChecks(stack))
    .toMatchObject([{ locations: { 'den-haag-spui': 0, 'den-haag-leyweg': 0 } }]);
});

test('3: on Free with one active monitor, New monitor opens the Paywall', async ({
  app,
  panel,
}) => {
  await createFirstMonitor(app, panel);

  await pressButton(app, 'New monitor');

  await expect(getControl(app, 'heading', 'Plekje Pro')).toBeVisible();
  await expect(getVisibleText(app, '€4.99 a month')).toBeVisible();
  await expect(getControl(app, 'button', 'Subscribe')).toBeVisible();
});

test('4: a slot at 14:00 sends no alert for an 08:00–09:00 window', async ({
  app,
  panel,
  stack,
}) => {
  await createFirstMonitor(app, panel, EARLY_MORNING_MONITOR);

  const slot = await panel.publishSlot({ ...BIOMETRICS_SLOT, time: '14:00' });

  await expectSlotIgnored(stack, slot);
  const card = getRow(app, 'Biometrics enrollment');
  await expect(card).toContainText('1 slot at another time');
  await expect(card).toContainText('Searching');
});

test('5: a slot in the range and window sends a push that opens its match', async ({
  app,
  panel,
  stack,
}) => {
  await createFirstMonitor(app, panel, EARLY_MORNING_MONITOR);
  await panel.setApp('Closed');

  // The panel would force a check. Here the scheduler finds the slot, one Free interval later.
  stack.sites.publish(BIOMETRICS_SLOT);
  await advanceClock(stack, 15 * 60);

  await expect(panel.alerts).toHaveCount(1);
  await expect(panel.alerts).toContainText('Biometrics enrollment');
  await expect(panel.alerts).toContainText(`IND Amsterdam, ${formatSlot(BIOMETRICS_SLOT)}`);

  await panel.tapAlert();
  await expect(getControl(app, 'heading', 'Biometrics enrollment')).toBeVisible();
  await expectAlertedSlot(app, BIOMETRICS_SLOT);
});

test('6: a slot that matches two monitors sends exactly one alert', async ({
  app,
  panel,
  page,
  stack,
}) => {
  await createMonitorsOnPro(app, panel, [
    BIOMETRICS_MONITOR,
    { ...BIOMETRICS_MONITOR, locationIds: ['ind-amsterdam', 'ind-zwolle'] },
  ]);

  await panel.publishSlot(BIOMETRICS_SLOT);
  await waitForEmptyOutbox(stack);

  await expect(getVisibleText(app, 'Found')).toHaveCount(2);
  await expect(panel.alerts).toHaveCount(1);
  const { monitors } = await fetchServerState(page);
  const firstMonitor = monitors.find(({ locationIds }) => locationIds.length === 1);
  expect(stack.relay.messages).toMatchObject([{ data: { monitorId: firstMonitor.id } }]);
});

test('7: with slots only after the range, the card shows the nearest date', async ({
  app,
  panel,
  stack,
}) => {
  const nearestDay = getRelativeDay(12);
  stack.sites.publish({ ...BIOMETRICS_SLOT, day: getRelativeDay(20) });
  stack.sites.publish({ ...BIOMETRICS_SLOT, day: nearestDay });

  await createFirstMonitor(app, panel, { ...BIOMETRICS_MONITOR, dateTo: getRelativeDay(10) });

  const card = getRow(app, 'Biometrics enrollment');
  await expect(card).toContainText(
    `Nearest outside range: ${formatDay('en', nearestDay, 'short')}`,
  );
  await expect(card).toContainText('Searching');
});

test('8: a monitor that ended yesterday is Expired, and no checks are logged', async ({
  app,
  panel,
  request,
  stack,
}) => {
  await createFirstMonitor(app, panel, { ...BIOMETRICS_MONITOR, dateTo: TODAY });
  await panel.setApp('Closed');
  // Control: another device's monitor does not expire, so its checks prove that the scheduler runs.
  await registerMonitor(request, { serviceId: 'utrecht-first-registration' });
  await expect.poll(() => getLoggedChecks(stack)).toHaveLength(2);
  const indRequestCount = stack.sites.requests('IND').length;

  await stack.setClock(getMidday(getRelativeDay(1)));
  await panel.setApp('Open');

  await expect(getRow(app, 'Biometrics enrollment')).toContainText('Expired');
  await expect
    .poll(() => getLoggedChecks(stack).slice(2))
    .toMatchObject([{ locations: { 'utrecht-stadskantoor': 0 } }]);
  expect(stack.sites.requests('IND')).toHaveLength(indRequestCount);
});

test('9: an edit in flight mode is saved locally and synced on reconnect', async ({
  app,
  panel,
  page,
}) => {
  const originalDateTo = getRelativeDay(10);
  const editedDateTo = getRelativeDay(45);
  const card = getRow(app, 'Biometrics enrollment');
  await createFirstMonitor(app, panel, { ...BIOMETRICS_MONITOR, dateTo: originalDateTo });
  await panel.setConnection('Offline');

  await card.click();
  await pressButton(app, 'Edit');
  await setPickerValue(app, 'Last day', editedDateTo);
  await pressButton(app, 'Save');
  await expect(getVisibleText(app, 'Changes not synced')).toBeVisible();
  await restartApp(panel);

  await expect(getVisibleText(app, 'Offline — showing last known status')).toBeVisible();
  await expect(card).toContainText(formatDay('en', editedDateTo, 'medium'));
  expect(await fetchServerState(page)).toMatchObject({ monitors: [{ dateTo: originalDateTo }] });

  await panel.setConnection('Online');

  await expect
    .poll(() => fetchServerState(page))
    .toMatchObject({ monitors: [{ dateFrom: TODAY, dateTo: editedDateTo }] });
  await expect(card).not.toContainText('Changes not synced');
});

test('10: a Pro purchase allows a second monitor and a 60 s interval', async ({
  app,
  panel,
  page,
  stack,
}) => {
  await createFirstMonitor(app, panel);

  await buyPro(app);
  await expect(getControl(app, 'button', 'Pro plan')).toContainText('Pro');

  await createMonitor(app, PERMIT_MONITOR);
  await waitForCheckedMonitors(app, 2);
  expect(await fetchServerState(page)).toMatchObject({
    plan: 'pro',
    intervalSeconds: 60,
    monitors: [{ status: 'searching' }, { status: 'searching' }],
  });

  await getRow(app, 'Biometrics enrollment').click();
  await expect(getVisibleText(app, 'Checked every 60 seconds')).toBeVisible();
  stack.sites.publish(BIOMETRICS_SLOT);
  await advanceClock(stack, 60);
  await expect(panel.alerts).toContainText(formatSlot(BIOMETRICS_SLOT));
});

test('11: with notifications denied, a banner links to system settings', async ({ app, panel }) => {
  await finishOnboarding(app, panel, { answer: 'Don’t allow' });

  await expect(getVisibleText(app, 'Notifications are off')).toBeVisible();
  await pressButton(app, 'Open system settings');
  await expect(getControl(panel.phone, 'alertdialog', 'System settings')).toBeVisible();
});
