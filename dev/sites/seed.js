/** A believable calendar: full for weeks, and then a few slots on working days. */
import { maxPersonsOf, services } from '../../domain/catalogue.js';
import { addDays, dutchToday, weekdayOf } from '../../domain/days.js';

/** Long enough for a new one-month monitor to start as Searching. */
const FULL_DAYS = 36;

const OPEN_DAYS = [0, 6, 11, 19, 22, 30];
const TIMES = ['09:00', '09:40', '10:20', '11:15', '13:00', '13:45', '14:30', '15:10', '16:15'];

function slotsAt(service, locationId, spread) {
  const firstDay = addDays(dutchToday(), FULL_DAYS + (spread % 17));
  return OPEN_DAYS.map((offset) => addDays(firstDay, offset))
    .filter((day) => weekdayOf(day) <= 5)
    .map((day, index) => ({
      serviceId: service.id,
      locationId,
      day,
      time: TIMES[(spread + index * 4) % TIMES.length],
      persons: Math.min(1 + index * 2, maxPersonsOf(service)),
    }));
}

/** @returns {import('./diary.js').Slot[]} the same all day, and different from place to place */
export const believableSlots = () =>
  services.flatMap((service, row) =>
    service.locationIds.flatMap((id, column) => slotsAt(service, id, row * 3 + column * 5)),
  );
