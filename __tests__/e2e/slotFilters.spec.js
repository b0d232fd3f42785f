/** Party size and weekdays restrict which slots alert. */
import { addDays, firstDayOn } from '../../domain/days.js';
import { formatSlot, getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { createFirstMonitor, getControl, getRow } from './support/journeys.js';
import { expectSlotIgnored, getLoggedChecks, waitForEmptyOutbox } from './support/server.js';
import { BIOMETRICS_MONITOR, BIOMETRICS_SLOT } from './support/testData.js';

test.describe('a monitor for four people', () => {
  test.beforeEach(({ app, panel }) =>
    createFirstMonitor(app, panel, { ...BIOMETRICS_MONITOR, persons: 4 }),
  );

  test('sends no alert for a one-person slot', async ({ panel, stack }) => {
    await panel.publishSlot({ ...BIOMETRICS_SLOT, persons: 1 });

    // The site filters by party size, so the check after publishing reads no slot either.
    const emptyCheck = { persons: 4, locations: { 'ind-amsterdam': 0 } };
    expect(getLoggedChecks(stack)).toMatchObject([emptyCheck, emptyCheck]);
    await waitForEmptyOutbox(stack);
    expect(stack.relay.messages).toEqual([]);
  });

  test('alerts for a four-person slot, and shows the party size', async ({ app, panel }) => {
    await expect(getRow(app, 'Biometrics enrollment')).toContainText('4 people');

    await panel.publishSlot({ ...BIOMETRICS_SLOT, persons: 4 });

    await expect(panel.alerts).toContainText('Biometrics enrollment: slot open for 4 people');
    await panel.tapAlert();
    const alertedSlot = getControl(app, 'region', 'From your alert');
    await expect(alertedSlot).toContainText('4 people');
    await expect(getControl(alertedSlot, 'button', 'Open booking site')).toBeVisible();
  });
});

test('a Wednesday and Friday monitor ignores a Thursday', async ({ app, panel, stack }) => {
  const thursday = firstDayOn([4], getRelativeDay(7), getRelativeDay(13));
  const fridaySlot = { ...BIOMETRICS_SLOT, day: addDays(thursday, 1) };
  await createFirstMonitor(app, panel, { ...BIOMETRICS_MONITOR, weekdays: [3, 5] });
  await expect(getRow(app, 'Biometrics enrollment')).toContainText('Wed, Fri');

  const thursdaySlot = await panel.publishSlot({ ...BIOMETRICS_SLOT, day: thursday });
  await expectSlotIgnored(stack, thursdaySlot);

  await panel.publishSlot(fridaySlot);
  await expect(panel.alerts).toContainText(formatSlot(fridaySlot));
});
