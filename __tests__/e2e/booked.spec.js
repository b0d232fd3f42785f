/** "I booked it": stop the monitor, or keep it running for earlier dates only. */
import { addDays } from '../../domain/days.js';
import { formatSlot, getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  createFirstMonitor,
  createMonitorsOnPro,
  getRow,
  getVisibleText,
  pressButton,
  setPickerValue,
} from './support/journeys.js';
import { expectSlotIgnored, fetchServerState } from './support/server.js';
import { BIOMETRICS_MONITOR, BIOMETRICS_SLOT } from './support/testData.js';

test('after "I booked it", only earlier slots alert', async ({ app, panel, page, stack }) => {
  const bookedDay = getRelativeDay(14);
  const previousDay = addDays(bookedDay, -1);
  await createFirstMonitor(app, panel);
  await getRow(app, 'Biometrics enrollment').click();
  await pressButton(app, 'Open booking site');
  await panel.answer('Done');

  await pressButton(app, 'Yes, I booked it');
  await setPickerValue(app, 'Date you booked', bookedDay);
  await pressButton(app, 'Look for earlier dates');
  await expect
    .poll(() => fetchServerState(page))
    .toMatchObject({ monitors: [{ dateTo: previousDay }] });

  const sameDaySlot = await panel.publishSlot({ ...BIOMETRICS_SLOT, day: bookedDay });
  await expectSlotIgnored(stack, sameDaySlot);

  const earlierSlot = await panel.publishSlot({ ...BIOMETRICS_SLOT, day: previousDay });
  await expect(panel.alerts).toContainText(formatSlot(earlierSlot));
});

test('stopping the last monitor on Pro reminds of the subscription', async ({
  app,
  panel,
  page,
}) => {
  await createMonitorsOnPro(app, panel, [BIOMETRICS_MONITOR]);
  await getRow(app, 'Biometrics enrollment').click();

  await pressButton(app, 'I booked it');
  await pressButton(app, 'Stop watching');

  await expect(getVisibleText(app, 'Your Pro subscription continues')).toBeVisible();
  await expect.poll(() => fetchServerState(page)).toMatchObject({ monitors: [{ active: false }] });
});
