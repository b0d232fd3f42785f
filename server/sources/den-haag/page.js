/**
 * The portal's markup: what the page shows, and every control that Plekje presses. Days and times
 * are not among those, so no slot can be held.
 */
import { ReadFailure } from '../contract.js';
import { quote } from '../reading/failures.js';

/** Runs in the page. A click waits until the calendar stands still, so it should not slide open. */
export function prepare() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('.duet-date * { transition: none !important }');
  document.adoptedStyleSheets = [sheet];
}

/** Runs in the page. Controls of an office that was left stay behind, hidden. */
export function look() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const textOf = (selector) =>
    shown(selector)
      .map((element) => `${element.textContent} ${element.ariaLabel ?? ''}`)
      .join(' ')
      .trim();
  const isOff = (button) => button.matches(':disabled, [aria-disabled="true"], .is-disabled');
  const labelOf = (button, selector) => (button.querySelector(selector) ?? button).textContent;

  return {
    isAtServices: /kies wat u wilt regelen/i.test(textOf('h1')),
    isAtTimes: /kies plek en tijd/i.test(textOf('h1, h2, h3')),
    isLoading: /\bladen\b/i.test(textOf('[role="status"]')),
    error: shown('#notification-message[role="alert"]')[0]?.innerText.trim(),
    offices: shown('button.location-list-item').map((button, position) => ({
      name: labelOf(button, 'h2').trim(),
      position,
      isOff: isOff(button),
    })),
    canChangeOffice: /locatie/i.test(textOf('button.edit-button')),
    hasDateField:
      shown('#date-select, .duet-date__input').length > 0 ||
      /kalender te openen/i.test(textOf('button')),
    monthLabel: textOf('.duet-date__select-label'),
    isAtFirstMonth: shown('.duet-date__prev').some(isOff),
    isAtLastMonth: shown('.duet-date__next').some(isOff),
    freeDays: shown('button.duet-date__day')
      .filter((button) => !isOff(button))
      .map((button) => labelOf(button, '.duet-date__vhidden')),
  };
}

/** @typedef {ReturnType<typeof look>} View */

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
  visit.act(what, (page) => locate(page, detail).filter({ visible: true }).first().click());

export const press = {
  service: presser('choose the service', (page, name) =>
    page.locator('.activity-selectable-item').getByText(name, { exact: true }),
  ),
  nextStep: presser('press "Volgende stap"', (page) =>
    page.getByRole('button', { name: 'Volgende stap' }),
  ),
  office: presser('choose the office', (page, position) =>
    page.locator('button.location-list-item:visible').nth(position),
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
