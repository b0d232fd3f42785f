/**
 * Locators and user flows shared by the browser tests. `app` is a page or frame locator, and
 * `locale` is the language that the app displays.
 */
import { expect } from '@playwright/test';
import { findLocation, findService } from '../../../domain/catalogue.js';
import { FIRST_CHECK_MS } from '../../../domain/outlook.js';
import { createWording } from '../../../domain/wording.js';
import { formatFullDay } from './dates.js';
import { BIOMETRICS_MONITOR } from './testData.js';

const ONBOARDING_PANELS = ['watches', 'neverBooks', 'independent'];
const PICKER_FIELDS = ['dateFrom', 'dateTo', 'timeFrom', 'timeTo'];

/** Locates an element by ARIA role and exact accessible name. */
export const getControl = (app, role, name) => app.getByRole(role, { name, exact: true });

/** Locates a list row or a card by its title, ignoring the rest of its text. */
export const getRow = (app, title, role = 'button') =>
  app.getByRole(role).filter({ has: app.getByText(title, { exact: true }) });

/** Locates text on the focused screen. The navigator keeps the other screens in the DOM, hidden. */
export const getVisibleText = (app, text) =>
  app.getByText(text, { exact: true }).filter({ visible: true });

export const pressButton = (app, name) => getControl(app, 'button', name).click();

/** @param {{ answer?: 'Allow' | 'Don’t allow', locale?: string }} [options] */
export async function finishOnboarding(app, panel, { answer = 'Allow', locale = 'en' } = {}) {
  const { t } = createWording(locale);
  for (const name of ONBOARDING_PANELS) {
    await expect(getVisibleText(app, t(`onboarding.${name}.title`))).toBeVisible();
    await pressButton(app, t('onboarding.continue'));
  }
  await panel.answer(answer);
  await expect(getVisibleText(app, t('monitors.emptyTitle'))).toBeVisible();
}

/** Sets a date (`YYYY-MM-DD`) or a time (`HH:mm`) through the picker of the field named `label`. */
export async function setPickerValue(app, label, value, locale = 'en') {
  await app.getByRole('button', { name: `${label}:` }).click();
  const input = getControl(app, 'textbox', label);
  await input.fill(value);
  await pressButton(app, createWording(locale).t('common.done'));
  await expect(input).toBeHidden();
}

/**
 * Starts on Monitors, completes the form's four steps and saves.
 * @param {object} settings monitor fields as named by the API. Only `serviceId` is required:
 *   `locationIds` defaults to the service's first location, the rest to the form's defaults
 */
export async function createMonitor(app, settings, locale = 'en') {
  const { t, say } = createWording(locale);
  const service = findService(settings.serviceId);
  const { locationIds = service.locationIds.slice(0, 1), weekdays = [], persons = 1 } = settings;

  await pressButton(app, t('monitors.add'));
  await getRow(app, t(`authorities.${service.authority}.name`)).click();
  await getRow(app, say.service(service.id)).click();
  for (const id of locationIds) await getRow(app, say.location(id), 'checkbox').check();
  await pressButton(app, t('form.next'));

  if (settings.timeFrom) await getControl(app, 'radio', t('form.windows.custom')).check();
  for (const field of PICKER_FIELDS.filter((name) => settings[name])) {
    await setPickerValue(app, t(`form.${field}`), settings[field], locale);
  }
  for (const day of weekdays) await getControl(app, 'checkbox', t(`weekdays.long.${day}`)).check();
  for (let count = 1; count < persons; count += 1) await pressButton(app, t('form.morePersons'));
  await pressButton(app, t('form.save'));
}

/** Waits until Monitors shows a completed check on `monitorCount` cards. */
export async function waitForCheckedMonitors(app, monitorCount) {
  await expect(getVisibleText(app, /^Last checked/)).toHaveCount(monitorCount, {
    timeout: FIRST_CHECK_MS,
  });
}

/** Starts on a fresh install, finishes onboarding, creates a monitor and waits for its first check. */
export async function createFirstMonitor(app, panel, settings = BIOMETRICS_MONITOR) {
  // The form's default dates follow the server's clock only after the first sync.
  const firstSync = panel.root.page().waitForResponse('**/api/monitors');
  await Promise.all([firstSync, finishOnboarding(app, panel)]);
  await createMonitor(app, settings);
  await waitForCheckedMonitors(app, 1);
}

/** Starts and ends on Monitors. */
export async function buyPro(app) {
  await pressButton(app, 'Free plan');
  await pressButton(app, 'Subscribe');
  await expect(getControl(app, 'button', 'Pro plan')).toBeVisible();
}

/** Like `createFirstMonitor`, but buys Pro and creates each of `monitors`, in order. */
export async function createMonitorsOnPro(app, panel, monitors) {
  await finishOnboarding(app, panel);
  await buyPro(app);
  for (const settings of monitors) await createMonitor(app, settings);
  await waitForCheckedMonitors(app, monitors.length);
}

/** Starts and ends on Monitors. */
export async function deleteMonitor(app, serviceName) {
  await getRow(app, serviceName).click();
  await pressButton(app, 'Delete');
  await pressButton(app, 'Delete monitor');
  await expect(getControl(app, 'heading', 'Monitors')).toBeVisible();
}

export async function restartApp(panel) {
  await panel.setApp('Closed');
  await panel.setApp('Open');
}

/**
 * Asserts that Monitor detail highlights `slot` as the match of a tapped alert.
 * @param {{ locationId: string, day: string, time: string }} slot
 * @param {'Open' | 'Gone'} [availability]
 */
export async function expectAlertedSlot(app, slot, availability = 'Open') {
  const region = getControl(app, 'region', 'From your alert');
  await expect(getVisibleText(region, formatFullDay(slot.day))).toBeInViewport();
  await expect(getVisibleText(region, slot.time)).toBeInViewport();
  await expect(getVisibleText(region, findLocation(slot.locationId).name)).toBeInViewport();
  await expect(getVisibleText(region, availability)).toBeInViewport();
}
