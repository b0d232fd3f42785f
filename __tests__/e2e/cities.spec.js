/** Each city runs a different booking system, so each has its own reader. */
import { formatSlot, getRelativeDay } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { createFirstMonitor, expectAlertedSlot, pressButton } from './support/journeys.js';

const CITIES = [
  {
    serviceId: 'den-haag-passport-adult',
    locationId: 'den-haag-leyweg',
    locationName: 'Stadskantoor Leyweg, Den Haag',
    bookingHost: 'denhaag.mijnafspraakmaken.nl',
  },
  {
    serviceId: 'rotterdam-passport-adult',
    locationId: 'rotterdam-hoogvliet',
    locationName: 'Rotterdam Hoogvliet',
    bookingHost: 'concern.ir.rotterdam.nl',
  },
  {
    serviceId: 'utrecht-passport-adult',
    locationId: 'utrecht-vleuten',
    locationName: 'Utrecht Vleuten-De Meern',
    bookingHost: 'afspraak.utrecht.nl',
  },
];

for (const { serviceId, locationId, locationName, bookingHost } of CITIES) {
  test(`a slot at ${locationName} alerts and leads to the city’s site`, async ({ app, panel }) => {
    const slot = { serviceId, locationId, day: getRelativeDay(7), time: '10:20' };
    await createFirstMonitor(app, panel, { serviceId, locationIds: [locationId] });

    await panel.publishSlot(slot);

    await expect(panel.alerts).toContainText('Passport (adult): slot open');
    await expect(panel.alerts).toContainText(`${locationName}, ${formatSlot(slot)}`);
    await panel.tapAlert();
    await expectAlertedSlot(app, slot);
    await pressButton(app, 'Open booking site');
    await expect(panel.phone.getByRole('dialog')).toContainText(bookingHost);
    const openSlotList = panel.bookingSite.getByRole('complementary');
    await expect(openSlotList).toContainText(`${slot.day} at ${slot.time}, ${locationName}`);
  });
}
