import axe from 'axe-core';
import { expect, test } from './support/fixtures.js';
import { createFirstMonitor } from './support/journeys.js';

test.use({ viewport: { width: 320, height: 640 } });

test('at phone width the panel folds away, and nothing lies over the app', async ({
  panel,
  page,
}) => {
  const fold = page.getByRole('button', { name: 'Dev panel' });
  const button = await fold.boundingBox();
  const frame = await page.getByTitle('Plekje').boundingBox();
  await expect(panel.root).toBeHidden();
  expect(frame.y).toBeGreaterThanOrEqual(button.y + button.height);
  expect([frame.width, frame.y + frame.height]).toEqual([320, 640]);

  await fold.click();
  expect(await panel.root.evaluate((root) => root.scrollWidth)).toBe(320);
});

test('axe finds no fault in the dev page, light or dark', async ({ app, panel, page }) => {
  await createFirstMonitor(app, panel);
  await page.setViewportSize({ width: 1280, height: 1200 });
  await panel.setApp('Closed');
  await panel.publishMatchingSlot();
  await panel.setFault('Utrecht', 'captcha');
  await expect(panel.alerts).toHaveCount(1);

  await page.evaluate(axe.source);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate(() => window.axe.run());
    expect(violations).toEqual([]);
  }
});
