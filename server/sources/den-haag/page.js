/**
 * The portal's markup: what the page shows, and every control that Plekje presses. Days and times
 * are not among those, so no slot can be held.
 */
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';
import { isApiCall, isLogin } from './overheard.js';

/** Runs in the page. Playwright delays a click until its target's CSS transition has ended. */
function disableTransitions() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('.duet-date * { transition: none !important }');
  document.adoptedStyleSheets = [sheet];
}

/** Runs in the page. Only visible elements count: a previous office's controls stay in the DOM. */
function readView() {
  const queryVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const getText = (selector) =>
    queryVisible(selector)
      .map((element) => `${element.textContent} ${element.ariaLabel ?? ''}`)
      .join(' ')
      .trim();
  const isDisabled = (button) => button.matches(':disabled, [aria-disabled="true"], .is-disabled');
  const getLabel = (button, selector) => (button.querySelector(selector) ?? button).textContent;
  const daysMessage = getText('#days-available-message');

  return {
    isAtServices: /kies wat u wilt regelen/i.test(getText('h1')),
    isAtTimes: /kies plek en tijd/i.test(getText('h1, h2, h3')),
    isLoading: /\bladen\b/i.test(getText('[role="status"]')),
    error: queryVisible('#notification-message[role="alert"]')[0]?.innerText.trim(),
    offices: queryVisible('button.location-list-item').map((button, index) => ({
      name: getLabel(button, 'h2').trim(),
      index,
      isDisabled: isDisabled(button),
    })),
    canChangeOffice: /locatie/i.test(getText('button.edit-button')),
    hasDateField:
      queryVisible('#date-select, .duet-date__input').length > 0 ||
      /kalender te openen/i.test(getText('button')),
    isDateFieldDisabled: queryVisible('.duet-date__toggle').some(isDisabled),
    noDaysMessage: /geen dagen beschikbaar/i.test(daysMessage) ? daysMessage : '',
    monthLabel: getText('.duet-date__select-label'),
    isAtFirstMonth: queryVisible('.duet-date__prev').some(isDisabled),
    isAtLastMonth: queryVisible('.duet-date__next').some(isDisabled),
    freeDays: queryVisible('button.duet-date__day')
      .filter((button) => !isDisabled(button))
      .map((button) => getLabel(button, '.duet-date__vhidden')),
  };
}

/** @typedef {ReturnType<typeof readView>} View */

/** The page's anonymous login is the only non-GET request that is allowed. */
export const BROWSER_RULES = {
  readView,
  initScript: disableTransitions,
  isData: (request) => isApiCall(new URL(request.url())),
  mayPost: (request) => isLogin(new URL(request.url())),
};

/**
 * Waits for the portal to finish loading, and to show something or its own error.
 * @param {import('../access/visit.js').Visit} visit
 * @param {string} what
 * @param {(view: View) => unknown} isShown
 * @returns {Promise<View>}
 */
export async function see(visit, what, isShown) {
  const view = await visit.waitFor(what, (now) => now.error || (!now.isLoading && isShown(now)));
  if (view.error) throw new ReadFailure(`the site says ${quote(view.error)}`);
  return view;
}

const presser = (what, locate) => (visit, detail) =>
  visit.runAction(what, (page) => locate(page, detail).filter({ visible: true }).first().click());

export const press = {
  service: presser('choose the service', (page, name) =>
    page.locator('.activity-selectable-item').getByText(name, { exact: true }),
  ),
  nextStep: presser('press "Volgende stap"', (page) =>
    page.getByRole('button', { name: 'Volgende stap' }),
  ),
  office: presser('choose the office', (page, index) =>
    page.locator('button.location-list-item:visible').nth(index),
  ),
  changeOffice: presser('press "Wijzig locatie"', (page) =>
    page.getByRole('button', { name: 'locatie' }).and(page.locator('.edit-button')),
  ),
  openCalendar: presser('open the calendar', (page) =>
    page.getByRole('button', { name: 'kalender te openen' }),
  ),
  closeCalendar: presser('close the calendar', (page) => page.locator('.duet-date__close')),
  previousMonth: presser('go back a month', (page) => page.locator('.duet-date__prev')),
  nextMonth: presser('go on a month', (page) => page.locator('.duet-date__next')),
};

/**
 * Selects a value in the date picker's year or month dropdown.
 * @param {import('../access/visit.js').Visit} visit
 * @param {'year' | 'month'} unit
 * @param {number} value a full year, or a month from 0 to 11. If it is out of the picker's range,
 *   the nearest enabled option is selected
 */
export const selectPickerOption = (visit, unit, value) =>
  visit.runAction(`select the ${unit}`, async (page) => {
    const select = page.locator(`.duet-date__select--${unit}:visible`);
    const enabledValues = await select
      .locator('option:enabled')
      .evaluateAll((options) => options.map((option) => Number(option.value)));
    const clampedValue = Math.min(Math.max(value, enabledValues[0]), enabledValues.at(-1));
    await select.selectOption({ value: String(clampedValue) });
  });
