import { formatDay } from '../../domain/sentences/index.js';
import { expect, test } from './support/fixtures.js';
import {
  createMonitor,
  finishOnboarding,
  pressButton,
  getVisibleText,
} from './support/journeys.js';

const WINDOWS = {
  'beside the panel': { width: 1280, height: 900 },
  'at phone width': { width: 360, height: 740 },
};

for (const [name, viewport] of Object.entries(WINDOWS)) {
  test.describe(name, () => {
    test.use({ viewport });

    test('an IND slot opens, and its alert leads to the booking page', async ({ app, panel }) => {
      await finishOnboarding(app, panel);
      await createMonitor(app, { serviceId: 'ind-biometrics', locationIds: ['ind-amsterdam'] });
      await expect(getVisibleText(app, 'Searching')).toBeVisible();
      await expect(getVisibleText(app, 'Last checked just now')).toBeVisible();

      const { day, time } = await panel.publishMatchingSlot();
      await expect(panel.alerts).toHaveCount(1);
      await expect(panel.alerts).toContainText('Biometrics enrollment');
      await expect(panel.alerts).toContainText(
        `IND Amsterdam, ${formatDay('en', day, 'full')} at ${time}`,
      );

      await panel.tapAlert();
      await expect(getVisibleText(app, 'From your alert')).toBeInViewport();
      await expect(getVisibleText(app, new RegExp(time))).toBeInViewport();
      await expect(getVisibleText(app, 'Open booking site')).toBeInViewport();

      await pressButton(app, 'Open booking site');
      await expect(panel.phone.getByRole('dialog')).toContainText('oap.ind.nl');
      await expect(panel.bookingSite.getByText(`${day} at ${time}, IND Amsterdam`)).toBeVisible();
    });
  });
}
