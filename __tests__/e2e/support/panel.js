import { expect } from '@playwright/test';

/** The dev page, used as a person would use it, at any window width. */
export function panelOf(page) {
  const root = page.getByRole('complementary', { name: 'Dev panel', includeHidden: true });
  const phone = page.getByRole('main', { name: 'Phone', includeHidden: true });
  const fold = page.getByRole('button', { name: 'Dev panel' });
  const outcome = root.getByRole('status', { includeHidden: true });
  const alerts = root.locator('#tray button');

  const button = (name) => root.getByRole('button', { name });
  const select = (name) => root.getByRole('combobox', { name, exact: true });

  async function unfolded(steps) {
    if (await root.isHidden()) await fold.click();
    await steps();
    if ((await fold.isVisible()) && (await root.isVisible())) await fold.click();
  }

  /** Runs steps that end in a call to the dev server, and gives its answer once the check is done. */
  async function untilChecked(steps) {
    const isAction = (response) =>
      response.url().includes('/dev/api/') && response.request().method() !== 'GET';
    const [response] = await Promise.all([page.waitForResponse(isAction), unfolded(steps)]);
    const answer = await response.json();
    await expect(outcome).toHaveText(answer.message);
    if (!response.ok()) throw new Error(answer.message);
    return answer.slot;
  }

  const press = (name) => unfolded(() => button(name).click());
  const choiceOf = (group) => (name) =>
    unfolded(() => root.getByRole('group', { name: group }).getByRole('radio', { name }).check());

  return {
    root,
    phone,
    outcome,
    app: phone.frameLocator('iframe[title="Plekje"]'),
    /** The tray's notifications, newest first. */
    alerts,
    /** The page in the in-app browser. */
    bookingSite: phone.frameLocator('iframe[title="Booking site"]'),

    /** Presses a button of the phone's own: a system question's answer, or the browser's Done. */
    answer: (name) => phone.getByRole('button', { name, exact: true }).click(),
    tapAlert: (hasText = '') => unfolded(() => alerts.filter({ hasText }).first().click()),

    /** For the newest running monitor. Resolves to the slot. */
    publishMatchingSlot: () => untilChecked(() => button('Publish a matching slot').click()),
    publishSlot: ({ serviceId, locationId, day, time, persons }) =>
      untilChecked(async () => {
        await select('Service').selectOption(serviceId);
        await select('Place').selectOption(locationId);
        await root.getByLabel('Day', { exact: true }).fill(day);
        await root.getByLabel('Dutch time').fill(time);
        if (persons) await select('Party size').selectOption(String(persons));
        await button('Publish this slot').click();
      }),
    /** The earliest slot of the place that was last published at. */
    takeSlotAway: () => untilChecked(() => button('Take away').first().click()),
    checkNow: () => untilChecked(() => button('Check now').click()),
    /** `site` as the panel names it, and one of `FAULTS` or null. */
    setFault: (site, fault) => untilChecked(() => select(site).selectOption(fault ?? '')),

    /** @type {(state: 'Open' | 'Background' | 'Closed') => Promise<void>} */
    setApp: choiceOf('App'),
    /** @type {(state: 'Online' | 'Offline') => Promise<void>} */
    setConnection: choiceOf('Connection'),
    /** @type {(state: 'Allowed' | 'Denied') => Promise<void>} */
    setNotifications: choiceOf('Notifications'),
    /** @type {(outcome: 'Succeeds' | 'Fails' | 'Is cancelled') => Promise<void>} */
    setNextPurchase: choiceOf('Next purchase'),
    buyOnAnotherPhone: () => press('Buy on another phone'),
    endPro: () => press('End Pro'),
    async reset() {
      if (await root.isHidden()) await fold.click();
      await Promise.all([page.waitForEvent('load'), button('Reset to a fresh install').click()]);
    },
  };
}
