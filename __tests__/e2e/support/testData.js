/** Monitor settings and a slot that most tests use. */
import { getRelativeDay } from './dates.js';

export const BIOMETRICS_MONITOR = { serviceId: 'ind-biometrics', locationIds: ['ind-amsterdam'] };

export const PERMIT_MONITOR = { serviceId: 'ind-permit-collection', locationIds: ['ind-zwolle'] };

/** Matches `BIOMETRICS_MONITOR` with the form's default date range. */
export const BIOMETRICS_SLOT = {
  serviceId: 'ind-biometrics',
  locationId: 'ind-amsterdam',
  day: getRelativeDay(7),
  time: '08:30',
};
