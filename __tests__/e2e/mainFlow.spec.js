import { formatDay } from '../../domain/sentences/index.js';
import { expect, test } from './support/fixtures.js';
import { createMonitor, finishOnboarding, press, shown } from './support/journeys.js';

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
      await expect(shown(app, 'Searching')).toBeVisible();
      await expect(shown(app, 'Last checked just now')).toBeVisible();

      const { day, time } = await panel.publishMatchingSlot();
      await expect(panel.alerts).toHaveCount(1);
      await expect(panel.alerts).toContainText('Biometrics enrollment');
      await expect(panel.alerts).toContainText(
        `IND Amsterdam, ${formatDay('en', day, 'full')} at ${time}`,
      );

      await panel.tapAlert();
      await expect(shown(app, 'From your alert')).toBeInViewport();
      await expect(shown(app, new RegExp(time))).toBeInViewport();
      await expect(shown(app, 'Open booking site')).toBeInViewport();

      await press(app, 'Open booking site');
      await expect(panel.phone.getByRole('dialog')).toContainText('oap.ind.nl');
      await expect(panel.bookingSite.getByText(`${day} at ${time}, IND Amsterdam`)).toBeVisible();
    });
  });
}
