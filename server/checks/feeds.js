import { maxPersonsOf, services } from '../../domain/catalogue.js';
import { calendarOf } from '../sources/index.js';

/** Every calendar and party size that the catalogue lets someone watch. */
export const catalogueFeeds = () =>
  services.flatMap((service) =>
    Array.from({ length: maxPersonsOf(service) }, (_, index) => ({
      site: service.authority,
      calendar: calendarOf(service.id),
      persons: index + 1,
    })),
  );
