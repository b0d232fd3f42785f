/** The `test` for visiting screens: it adds a stubbed API, localised actions and layout checks. */
import path from 'node:path';
import axe from 'axe-core';
import { localeFor } from '../../../../domain/sentences/index.js';
import { createWording } from '../../../../domain/wording.js';
import { test as base, expect } from '../../support/fixtures.js';
import { finishOnboarding, getVisibleText, pressButton } from '../../support/journeys.js';
import { checkLayout } from './checkLayout.js';
import { stubMonitorApi } from './stubApi.js';

// A phone's height without its system bars, plus the 45 px bar of the dev page.
const REGULAR_VIEWPORT = { width: 390, height: 808 };
const SMALL_VIEWPORT = { width: 320, height: 593 };

/** The small viewport is last, so a test continues in it after `checkState`. */
const VARIANTS_BY_LOCALE = {
  en: [
    { viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
    { viewport: REGULAR_VIEWPORT, colorScheme: 'dark' },
    { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
    { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  ],
  nl: [{ viewport: SMALL_VIEWPORT, colorScheme: 'light' }],
};

export const test = base.extend({
  viewport: SMALL_VIEWPORT,

  wording: ({ locale }, provide) => provide(createWording(localeFor(locale))),

  /** Presses the button whose label is the sentence with `sentenceKey`. */
  pressByKey: ({ app, wording }, provide) =>
    provide((sentenceKey) => pressButton(app, wording.t(sentenceKey))),

  /** A handle to the dev page's stand-in phone, for `phone.evaluate(({ push }) => ...)`. */
  async phone({ panel }, provide) {
    await provide(await panel.phone.getByTitle('Plekje').evaluateHandle((frame) => frame.phone));
  },

  /** Finishes onboarding, and ends on Monitors with `monitors` synced. */
  async showMonitors({ app, page, panel, phone, wording }, provide) {
    await provide(async (monitors, { plan = 'free' } = {}) => {
      const apiState = await stubMonitorApi(page);
      await finishOnboarding(app, panel, { locale: wording.locale });
      apiState.plan = plan;
      for (const monitor of monitors) apiState.monitors.set(monitor.id, monitor);
      if (plan === 'pro') await phone.evaluate(({ appProps }) => appProps.billing.subscribe());
      await phone.evaluate(({ revisitApp }) => revisitApp());
      const emptyState = getVisibleText(app, wording.t('monitors.emptyTitle'));
      await expect(emptyState).toBeVisible({ visible: monitors.length === 0 });
    });
  },

  /**
   * Waits for the sentence with `sentenceKey`, then runs `checkLayout` for each variant of the
   * locale. `beforeEachVariant` recreates a state that times out, such as a toast.
   */
  async checkState({ app, page, wording }, provide, { project }) {
    await provide(async (stateName, sentenceKey, { sentenceValues, beforeEachVariant } = {}) => {
      for (const { viewport, colorScheme } of VARIANTS_BY_LOCALE[wording.locale]) {
        const variantName = `${wording.locale}-${viewport.width}-${colorScheme}`;
        const screenshotPath = path.join(
          project.outputDir,
          'screens',
          variantName,
          `${stateName}.png`,
        );
        await base.step(`${stateName}, ${variantName}`, async () => {
          await beforeEachVariant?.();
          await expect(
            getVisibleText(app, wording.t(sentenceKey, sentenceValues)).first(),
          ).toBeVisible();
          await checkLayout({ page, app, viewport, colorScheme, screenshotPath });
        });
      }
    });
  },

  async page({ page }, provide) {
    await page.addInitScript(axe.source);
    await provide(page);
  },
});

/** Calls `declareTests` once for English and once for Dutch. */
export function describeEachLocale(declareTests) {
  for (const locale of ['en-GB', 'nl-NL']) {
    test.describe(locale, () => {
      test.use({ locale });
      declareTests();
    });
  }
}
