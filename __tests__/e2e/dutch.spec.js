/** The app and its alerts in Dutch. */
import { createWording } from '../../domain/wording.js';
import { expectNoClippedText } from './support/clipping.js';
import { formatFullDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  createFirstMonitor,
  getControl,
  getRow,
  getVisibleText,
  pressButton,
} from './support/journeys.js';
import { BIOMETRICS_SLOT } from './support/testData.js';

const { t } = createWording('nl');

const SLOT_TEXT = `${formatFullDay(BIOMETRICS_SLOT.day, 'nl')} om ${BIOMETRICS_SLOT.time}`;

/** Waits for the screen that shows `text`, and asserts that nothing on it is clipped. */
async function expectUnclippedScreen(app, text) {
  await expect(getVisibleText(app, text)).toBeVisible();
  await expectNoClippedText(app);
}

async function getDeviceLocale({ pool }) {
  const { rows } = await pool.query('SELECT locale FROM devices');
  return rows[0].locale;
}

test.describe('on a Dutch phone, 320 points wide', () => {
  test.use({ locale: 'nl-NL', viewport: { width: 320, height: 640 } });

  test('the main flow runs in Dutch with nothing clipped', async ({ app, panel }) => {
    await test.step('onboarding', async () => {
      for (const name of ['watches', 'neverBooks', 'independent']) {
        await expectUnclippedScreen(app, t(`onboarding.${name}.title`));
        await pressButton(app, t('onboarding.continue'));
      }
      await panel.answer('Allow');
      await expectUnclippedScreen(app, t('monitors.emptyTitle'));
    });

    await test.step('new monitor', async () => {
      await pressButton(app, t('monitors.add'));
      await expectUnclippedScreen(app, t('form.questions.authority'));
      await getRow(app, 'IND').click();
      await expectUnclippedScreen(app, t('form.questions.service'));
      await getRow(app, 'Biometrie').click();
      await expectUnclippedScreen(app, t('form.questions.locations'));
      await getRow(app, 'IND Amsterdam', 'checkbox').check();
      await pressButton(app, t('form.next'));
      await getControl(app, 'radio', t('form.windows.outsideWork')).check();
      await expectUnclippedScreen(app, t('form.questions.when'));
      await pressButton(app, t('form.save'));
      await expectUnclippedScreen(app, 'Laatste controle zojuist');
    });

    await test.step('alert', async () => {
      await panel.publishSlot(BIOMETRICS_SLOT);
      await expect(panel.alerts).toContainText('Biometrie: plekje vrij');
      await expect(panel.alerts).toContainText(`IND Amsterdam, ${SLOT_TEXT}`);
      await expectUnclippedScreen(app, SLOT_TEXT);
      await panel.tapAlert();
      await expectUnclippedScreen(app, 'Uit je melding');
    });

    await test.step('booking', async () => {
      await pressButton(app, 'Open afsprakensite');
      await expect(panel.phone.getByRole('dialog')).toContainText('oap.ind.nl');
      await panel.answer('Done');
      await expectUnclippedScreen(app, t('booked.question'));
      await pressButton(app, t('booked.yes'));
      await expectUnclippedScreen(app, t('booked.title'));
    });
  });
});

test('choosing Dutch in Settings also translates alerts', async ({ app, panel, stack }) => {
  await createFirstMonitor(app, panel);
  await pressButton(app, 'Settings');

  await getRow(app, 'Nederlands', 'radio').check();
  await expect(getControl(app, 'heading', 'Instellingen')).toBeVisible();
  await expect.poll(() => getDeviceLocale(stack)).toBe('nl');
  await panel.publishSlot(BIOMETRICS_SLOT);

  await expect(panel.alerts).toContainText('Biometrie: plekje vrij');
});
