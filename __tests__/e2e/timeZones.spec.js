/** Dates and times are Amsterdam's, whatever the phone's time zone. */
import { formatFullDay, formatSlot, getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  createFirstMonitor,
  expectAlertedSlot,
  getControl,
  getRow,
  getVisibleText,
  pressButton,
} from './support/journeys.js';
import { fetchServerState } from './support/server.js';
import { BIOMETRICS_MONITOR, BIOMETRICS_SLOT } from './support/testData.js';

const DUTCH_DAY = getRelativeDay(1);

// `dateFrom` keeps the form's default, which must be today in Amsterdam. The slot is on the last
// day of the range, at a time when it is still the previous day in Los Angeles.
const MONITOR = {
  ...BIOMETRICS_MONITOR,
  dateTo: BIOMETRICS_SLOT.day,
  timeFrom: '08:00',
  timeTo: '09:00',
};

const PHONES = [
  { timezoneId: 'Europe/Amsterdam', utcTime: '03:00', phoneDay: DUTCH_DAY, zoneLabel: '' },
  {
    timezoneId: 'America/Los_Angeles',
    utcTime: '03:00',
    phoneDay: getRelativeDay(0),
    zoneLabel: ' Dutch time',
  },
  {
    timezoneId: 'Australia/Sydney',
    utcTime: '18:00',
    phoneDay: getRelativeDay(2),
    zoneLabel: ' Dutch time',
  },
];

/** The Swedish locale formats dates as `YYYY-MM-DD`. */
const getPhoneDay = (app) =>
  app.locator('body').evaluate(() => new Date().toLocaleDateString('sv-SE'));

for (const { timezoneId, utcTime, phoneDay, zoneLabel } of PHONES) {
  test.describe(`a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test.beforeEach(async ({ context, stack }) => {
      const instant = new Date(`${DUTCH_DAY}T${utcTime}:00Z`);
      await stack.setClock(instant);
      await context.clock.install({ time: instant });
    });

    test('saves Dutch dates and times', async ({ app, panel, page }) => {
      await createFirstMonitor(app, panel, MONITOR);

      expect(await getPhoneDay(app)).toBe(phoneDay);
      expect(await fetchServerState(page)).toMatchObject({
        monitors: [{ ...MONITOR, dateFrom: DUTCH_DAY }],
      });

      await getRow(app, 'Biometrics enrollment').click();
      await pressButton(app, 'Edit');
      const firstDayLabel = `First day: ${formatFullDay(DUTCH_DAY)}`;
      const lastDayLabel = `Last day: ${formatFullDay(MONITOR.dateTo)}`;
      await expect(getControl(app, 'button', firstDayLabel)).toBeVisible();
      await expect(getControl(app, 'button', lastDayLabel)).toBeVisible();
    });

    test('shows a slot in Dutch time', async ({ app, panel }) => {
      await createFirstMonitor(app, panel, MONITOR);

      await panel.publishSlot(BIOMETRICS_SLOT);

      const card = getRow(app, 'Biometrics enrollment');
      await expect(getVisibleText(card, formatSlot(BIOMETRICS_SLOT) + zoneLabel)).toBeVisible();
      await expect(getVisibleText(card, `08:00–09:00${zoneLabel}`)).toBeVisible();
      await expect(panel.alerts).toContainText(formatSlot(BIOMETRICS_SLOT));
      await panel.tapAlert();
      await expectAlertedSlot(app, BIOMETRICS_SLOT);
    });
  });
}
