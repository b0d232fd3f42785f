/** The dev page's phone, and the panel's controls for it. */
import { expect, test } from './support/fixtures.js';
import {
  buyPro,
  finishOnboarding,
  pressButton,
  getVisibleText,
  createFirstMonitor,
} from './support/journeys.js';
import { panelOf } from './support/panel.js';

const WELCOME = 'Know when a slot opens';

const listMonitorRows = async ({ pool }) => (await pool.query('SELECT * FROM monitors')).rows;

test('offline, the app notices, its calls fail and alerts wait', async ({ app, panel, stack }) => {
  await createFirstMonitor(app, panel);
  await panel.setConnection('Offline');
  await expect(getVisibleText(app, 'Offline — showing last known status')).toBeVisible();

  await getVisibleText(app, 'Biometrics enrollment').click();
  await pressButton(app, 'Pause');
  await panel.publishMatchingSlot();
  await expect.poll(() => stack.relay.messages).toHaveLength(1);
  await expect(panel.alerts).toHaveCount(0);
  expect(await listMonitorRows(stack)).toMatchObject([{ active: true }]);

  await panel.setConnection('Online');
  await expect(panel.alerts).toHaveCount(1);
  await expect.poll(() => listMonitorRows(stack)).toMatchObject([{ active: false }]);
});

test.describe('a phone with Pro, a monitor and an alert', () => {
  test.beforeEach(async ({ app, panel }) => {
    await createFirstMonitor(app, panel);
    await buyPro(app);
    await panel.publishMatchingSlot();
    await expect(panel.alerts).toHaveCount(1);
  });

  test('keeps its state across a page reload', async ({ app, panel, page, stack }) => {
    await page.reload();

    await expect(app.getByRole('button', { name: 'Pro plan' })).toBeVisible();
    await panel.publishMatchingSlot();
    await expect(panel.alerts).toHaveCount(2);
    expect(stack.relay.messages[1].token).toBe(stack.relay.messages[0].token);
  });

  test('is a fresh install after a reset', async ({ app, panel, stack }) => {
    await panel.reset();

    await finishOnboarding(app, panel);
    await expect(app.getByRole('button', { name: 'Free plan' })).toBeVisible();
    await expect(panel.alerts).toHaveCount(0);
    expect(await listMonitorRows(stack)).toEqual([]);
  });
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

test('the app runs alone too', async ({ panel, page }) => {
  await panel.root.getByRole('link', { name: 'Open the app alone' }).click();
  await expect(getVisibleText(page, WELCOME)).toBeVisible();
});
