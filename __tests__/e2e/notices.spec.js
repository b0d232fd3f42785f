/** Each notice opens the screen where the user can act on it. */
import { queueOutageNotices } from '../../server/db/outageNotices.js';
import { TODAY, getMidday, getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  createFirstMonitor,
  createMonitorsOnPro,
  getControl,
  getRow,
  getVisibleText,
  pressButton,
} from './support/journeys.js';
import { advanceClock } from './support/server.js';
import { BIOMETRICS_MONITOR, PERMIT_MONITOR } from './support/testData.js';

test('the expiry notice opens the monitor, with Extend', async ({ app, panel, stack }) => {
  await createFirstMonitor(app, panel, { ...BIOMETRICS_MONITOR, dateTo: TODAY });
  await panel.setApp('Closed');

  await stack.setClock(getMidday(getRelativeDay(1)));
  await panel.tapAlert('Biometrics enrollment: monitor expired');

  await expect(getControl(app, 'heading', 'Biometrics enrollment')).toBeVisible();
  await expect(getVisibleText(app, 'Expired')).toBeVisible();
  await expect(getControl(app, 'button', 'Extend')).toBeVisible();
});

test('the outage notice opens the monitor, with its booking site', async ({
  app,
  panel,
  stack,
}) => {
  await createFirstMonitor(app, panel);
  await panel.setApp('Closed');
  await panel.setFault('IND', 'html');

  await advanceClock(stack, 61 * 60);
  // The cron job for this runs once a minute of real time, which `advanceClock` does not affect.
  await queueOutageNotices(stack.pool);
  await panel.tapAlert('Biometrics enrollment: Plekje cannot check');

  await expect(getControl(app, 'heading', 'Biometrics enrollment')).toBeVisible();
  await expect(getVisibleText(app, 'Source temporarily unavailable')).toBeVisible();
  await expect(getControl(app, 'button', 'Open booking site')).toBeVisible();
});

test('the Pro ended notice opens Monitors, with the paused monitor', async ({ app, panel }) => {
  await createMonitorsOnPro(app, panel, [BIOMETRICS_MONITOR, PERMIT_MONITOR]);
  await pressButton(app, 'Settings');

  await panel.endPro();
  await panel.tapAlert('Pro has ended');

  await expect(getControl(app, 'heading', 'Monitors')).toBeVisible();
  await expect(getRow(app, 'Residence permit collection')).toContainText('Paused — Pro ended');
});
