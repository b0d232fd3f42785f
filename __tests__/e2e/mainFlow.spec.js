/** The flow that the dev page guides a new developer through. */
import { formatSlot } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  createFirstMonitor,
  expectAlertedSlot,
  getVisibleText,
  pressButton,
} from './support/journeys.js';

test('an IND slot opens, and its alert leads to the booking page', async ({ app, panel }) => {
  await createFirstMonitor(app, panel);
  await expect(getVisibleText(app, 'Searching')).toBeVisible();

  const slot = await panel.publishMatchingSlot();
  await expect(panel.alerts).toHaveCount(1);
  await expect(panel.alerts).toContainText('Biometrics enrollment');
  await expect(panel.alerts).toContainText(`IND Amsterdam, ${formatSlot(slot)}`);

  await panel.tapAlert();
  await expectAlertedSlot(app, slot);
  await expect(getVisibleText(app, 'Open booking site')).toBeInViewport();

  await pressButton(app, 'Open booking site');
  await expect(panel.phone.getByRole('dialog')).toContainText('oap.ind.nl');
  await expect(
    panel.bookingSite.getByText(`${slot.day} at ${slot.time}, IND Amsterdam`),
  ).toBeVisible();
});
