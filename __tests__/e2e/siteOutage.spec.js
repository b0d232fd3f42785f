/** A booking site that cannot be read is reported as such, never as "no slots". */
import { formatSlot } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { createFirstMonitor, getRow } from './support/journeys.js';
import { BIOMETRICS_MONITOR, BIOMETRICS_SLOT } from './support/testData.js';

const WARNING = 'Source temporarily unavailable';

test('the card warns during an outage, and its slots alert on recovery', async ({ app, panel }) => {
  await createFirstMonitor(app, panel);
  const card = getRow(app, 'Biometrics enrollment');

  await panel.setFault('IND', 'rate-limited');
  await panel.publishSlot(BIOMETRICS_SLOT);
  await expect(card).toContainText(WARNING);

  await panel.setFault('IND', null);
  await expect(card).not.toContainText(WARNING);
  await expect(panel.alerts).toContainText(formatSlot(BIOMETRICS_SLOT));
});

test('the warning names only the failing location', async ({ app, panel, stack }) => {
  const locationIds = ['ind-amsterdam', 'ind-zwolle'];
  await createFirstMonitor(app, panel, { ...BIOMETRICS_MONITOR, locationIds });

  stack.sites.setFault('IND', 'html', { locationId: 'ind-zwolle' });
  await panel.checkNow();

  const card = getRow(app, 'Biometrics enrollment');
  await expect(card).toContainText(WARNING);
  await expect(card).toContainText('IND Zwolle');
  await expect(card).not.toContainText('IND Amsterdam');
});
