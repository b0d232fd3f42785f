import { AUTHORITIES, findLocation, maxPersonsOf, servicesOf } from '../../../domain/catalogue.js';
import { addDays, dutchToday } from '../../../domain/days.js';
import { FAULTS } from '../../sites/index.js';

export const SITE_NAMES = {
  IND: 'IND',
  DEN_HAAG: 'Den Haag',
  ROTTERDAM: 'Rotterdam',
  UTRECHT: 'Utrecht',
};

const FAULT_NAMES = {
  'server-error': 'Fails with a 500',
  forbidden: 'Refuses with a 403',
  'rate-limited': 'Refuses with a 429',
  hang: 'Hangs',
  html: 'Shows a maintenance page',
  login: 'Asks for a login',
  captcha: 'Shows a CAPTCHA',
  'cut-off': 'Cuts its replies off',
  oversized: 'Sends oversized replies',
  changed: 'Has changed its format',
  'bad-date': 'Sends unreadable dates',
  untidy: 'Works, but untidily',
};

export const nameOfFault = (fault) => FAULT_NAMES[fault] ?? fault;

/** A service's booking page at the stand-in site. */
export function standInUrl(sites, { authority, bookingUrl }) {
  return bookingUrl.replace(new URL(bookingUrl).origin, sites.env[`${authority}_URL`]);
}

/** What the panel's forms offer. */
export function panelOptions(sites) {
  const today = dutchToday();
  return {
    today,
    suggestedDay: addDays(today, 7),
    faults: FAULTS.map((id) => ({ id, name: nameOfFault(id) })),
    sites: AUTHORITIES.map((authority) => ({
      authority,
      name: SITE_NAMES[authority],
      url: standInUrl(sites, servicesOf(authority)[0]),
      fault: sites.faults()[authority],
      services: servicesOf(authority).map((service) => ({
        id: service.id,
        name: service.name,
        maxPersons: maxPersonsOf(service),
        locations: service.locationIds.map(findLocation),
      })),
    })),
  };
}
