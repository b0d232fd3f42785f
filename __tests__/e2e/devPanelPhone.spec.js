/** The dev page's phone, and the panel's controls for it. */
import { addDays, dutchToday } from '../../domain/days.js';
import { expect, test } from './support/fixtures.js';
import {
  finishOnboarding,
  pressButton,
  getVisibleText,
  createFirstMonitor,
} from './support/journeys.js';
import { panelOf } from './support/panel.js';

const WELCOME = 'Know when a slot opens';

const monitorsOnServer = async ({ pool }) => (await pool.query('SELECT * FROM monitors')).rows;

for (const state of ['Background', 'Closed']) {
  test(`a tap opens the match when the app is: ${state}`, async ({ app, panel }) => {
    await createFirstMonitor(app, panel);
    await panel.setApp(state);
    await expect(panel.phone.getByTitle('Plekje')).toHaveCount(state === 'Closed' ? 0 : 1);

    await panel.publishMatchingSlot();
    await panel.phone.getByRole('button', { name: 'Biometrics enrollment' }).click();
    await expect(getVisibleText(app, 'From your alert')).toBeVisible();
    await expect(panel.alerts).toHaveCount(0);
  });
}

test('offline, the app notices, its calls fail and alerts wait', async ({ app, panel, stack }) => {
  await createFirstMonitor(app, panel);
  await panel.setConnection('Offline');
  await expect(getVisibleText(app, 'Offline — showing last known status')).toBeVisible();

  await getVisibleText(app, 'Biometrics enrollment').click();
  await pressButton(app, 'Pause');
  await panel.publishMatchingSlot();
  await expect.poll(() => stack.relay.messages).toHaveLength(1);
  await expect(panel.alerts).toHaveCount(0);
  expect(await monitorsOnServer(stack)).toMatchObject([{ active: true }]);

  await panel.setConnection('Online');
  await expect(panel.alerts).toHaveCount(1);
  await expect.poll(() => monitorsOnServer(stack)).toMatchObject([{ active: false }]);
});

test('notifications follow the prompt, the settings and the panel', async ({ app, panel }) => {
  const banner = getVisibleText(app, 'Notifications are off');
  await finishOnboarding(app, panel, { answer: 'Don’t allow' });
  await expect(banner).toBeVisible();

  await pressButton(app, 'Open system settings');
  await panel.answer('Allow');
  await expect(banner).toBeHidden();

  await panel.setNotifications('Denied');
  await expect(banner).toBeVisible();
});

test('a purchase fails, is cancelled or succeeds, and Pro can end', async ({ app, panel }) => {
  await finishOnboarding(app, panel);
  await pressButton(app, 'Free plan');

  const OUTCOMES = {
    Fails: 'The purchase failed',
    'Is cancelled': 'Purchase cancelled',
    Succeeds: 'You now have Pro',
  };
  for (const [choice, words] of Object.entries(OUTCOMES)) {
    await panel.setNextPurchase(choice);
    await pressButton(app, 'Subscribe');
    await expect(getVisibleText(app, words)).toBeVisible();
  }

  await panel.endPro();
  await panel.buyOnAnotherPhone();
  await pressButton(app, 'Free plan');
  await pressButton(app, 'Restore purchases');
  await expect(getVisibleText(app, 'Pro is restored')).toBeVisible();
});

test('the phone survives a reload, but not a reset', async ({ app, panel, page, stack }) => {
  await createFirstMonitor(app, panel);
  await pressButton(app, 'Free plan');
  await pressButton(app, 'Subscribe');
  await panel.publishMatchingSlot();
  await expect(panel.alerts).toHaveCount(1);

  await page.reload();
  await expect(app.getByRole('button', { name: 'Pro plan' })).toBeVisible();
  await panel.publishMatchingSlot();
  await expect(panel.alerts).toHaveCount(2);
  expect(stack.relay.messages[1].token).toBe(stack.relay.messages[0].token);

  await panel.reset();
  await finishOnboarding(app, panel);
  await expect(app.getByRole('button', { name: 'Free plan' })).toBeVisible();
  await expect(panel.alerts).toHaveCount(0);
  expect(await monitorsOnServer(stack)).toEqual([]);
});

test('another browser profile is another phone', async ({ app, panel, browser, stack }) => {
  await createFirstMonitor(app, panel);
  const otherPage = await browser.newPage();
  await otherPage.goto(stack.url);
  const other = panelOf(otherPage);
  await createFirstMonitor(other.app, other, { serviceId: 'utrecht-first-registration' });

  await panel.publishMatchingSlot();
  await other.publishMatchingSlot();
  await expect(other.alerts).toHaveText([/registration/]);
  await expect(panel.alerts).toHaveText([/Biometrics/]);
  await otherPage.close();
});

test('the browser’s pickers set dates and times', async ({ app, panel, stack }) => {
  const [dateFrom, dateTo] = [3, 50].map((count) => addDays(dutchToday(), count));
  const window = { timeFrom: '18:15', timeTo: '08:45' };
  await createFirstMonitor(app, panel, {
    serviceId: 'ind-biometrics',
    dateFrom,
    dateTo,
    ...window,
  });
  expect(await monitorsOnServer(stack)).toMatchObject([
    { date_from: dateFrom, date_to: dateTo, time_from: '18:15:00', time_to: '08:45:00' },
  ]);
});

test('the app runs alone too', async ({ panel, page }) => {
  await panel.root.getByRole('link', { name: 'Open the app alone' }).click();
  await expect(getVisibleText(page, WELCOME)).toBeVisible();
});
