import { expect } from '@playwright/test';
import { expectNoClippedText } from '../../support/clipping.js';
import {
  findOverflowingElements,
  findSeriousViolations,
  findSmallControls,
  getHiddenHeight,
  waitForStableLayout,
} from './pageScripts.js';

const MIN_TARGET_SIZE = 44;

/** Recurses because a virtualised list renders more rows each time that the window grows. */
async function resizeToContent(page, body, { width, height }) {
  await page.setViewportSize({ width, height });
  await body.evaluate(waitForStableLayout);
  const hiddenHeight = await body.evaluate(getHiddenHeight);
  if (hiddenHeight > 0) await resizeToContent(page, body, { width, height: height + hiddenHeight });
}

/**
 * Checks the app's current state in one viewport and colour scheme, and saves a screenshot. The
 * window is temporarily as tall as the content, so that axe and the screenshot cover all of it.
 */
export async function checkLayout({ page, app, viewport, colorScheme, screenshotPath }) {
  const body = app.locator('body');
  await page.emulateMedia({ colorScheme });
  await resizeToContent(page, body, viewport);
  await page.getByTitle('Plekje').screenshot({ path: screenshotPath });

  expect.soft(await body.evaluate(findSeriousViolations), 'axe violations').toEqual([]);
  expect.soft(await body.evaluate(findOverflowingElements), 'overflowing elements').toEqual([]);
  expect
    .soft(await body.evaluate(findSmallControls, MIN_TARGET_SIZE), 'small controls')
    .toEqual([]);
  await expectNoClippedText(app);
  await page.setViewportSize(viewport);
}
