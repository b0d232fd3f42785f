/** Stretches of the app that many tests walk through. `locale` is the language that it shows. */
import { expect } from '@playwright/test';
import { findService } from '../../../domain/catalogue.js';
import { createWording } from '../../../domain/wording.js';

const ONBOARDING_PANELS = ['watches', 'neverBooks', 'independent'];
const PICKED_FIELDS = ['dateFrom', 'dateTo', 'timeFrom', 'timeTo'];

const control = (app, role, name) => app.getByRole(role, { name, exact: true });

export const press = (app, name) => control(app, 'button', name).click();

/** Text on the screen that is on top. The screens under it stay in the page. */
export const shown = (app, text) => app.getByText(text, { exact: true }).filter({ visible: true });

/** @param {{ answer?: 'Allow' | 'Don’t allow', locale?: string }} [options] */
export async function finishOnboarding(app, panel, { answer = 'Allow', locale = 'en' } = {}) {
  const { t } = createWording(locale);
  for (const name of ONBOARDING_PANELS) {
    await expect(shown(app, t(`onboarding.${name}.title`))).toBeVisible();
    await press(app, t('onboarding.continue'));
  }
  await panel.answer(answer);
  await expect(shown(app, t('monitors.emptyTitle'))).toBeVisible();
}

/** Sets a date (`YYYY-MM-DD`) or a time (`HH:mm`) through its picker. */
export async function pick(app, label, value, locale = 'en') {
  await app.getByRole('button', { name: `${label}:` }).click();
  const input = control(app, 'textbox', label);
  await input.fill(value);
  await press(app, createWording(locale).t('common.done'));
  await expect(input).toBeHidden();
}

/**
 * Goes from Monitors through the four steps, and saves.
 * @param {object} settings as the API names them. Only `serviceId` is needed: the rest keep the
 *   form's defaults, at the service's first location
 */
export async function createMonitor(app, settings, locale = 'en') {
  const { t, say } = createWording(locale);
  const service = findService(settings.serviceId);
  const { locationIds = service.locationIds.slice(0, 1), weekdays = [], persons = 1 } = settings;

  await press(app, t('monitors.add'));
  await press(app, t(`authorities.${service.authority}.name`));
  await press(app, say.service(service.id));
  for (const id of locationIds) await control(app, 'checkbox', say.location(id)).check();
  await press(app, t('form.next'));

  if (settings.timeFrom) await control(app, 'radio', t('form.windows.custom')).check();
  for (const field of PICKED_FIELDS.filter((name) => settings[name])) {
    await pick(app, t(`form.${field}`), settings[field], locale);
  }
  for (const day of weekdays) await control(app, 'checkbox', t(`weekdays.long.${day}`)).check();
  for (let count = 1; count < persons; count += 1) await press(app, t('form.morePersons'));
  await press(app, t('form.save'));
}

/** From a fresh install to one monitor that the server has checked. */
export async function startWatching(app, panel, settings = { serviceId: 'ind-biometrics' }) {
  await finishOnboarding(app, panel);
  await createMonitor(app, settings);
  await expect(shown(app, 'Last checked just now')).toBeVisible();
}
