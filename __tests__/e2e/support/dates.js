/**
 * Dates relative to the server's clock. The `stack` fixture starts that clock at midday on `TODAY`
 * and the app follows it, so no test depends on the real time of day.
 */
import { addDays, dutchToday } from '../../../domain/days.js';
import { formatDay } from '../../../domain/sentences/index.js';

/** Not a fixed date, because the stand-in sites only serve dates near the real one. */
export const TODAY = dutchToday();

/** @returns {string} `TODAY` plus `dayCount` days, as `YYYY-MM-DD` */
export const getRelativeDay = (dayCount) => addDays(TODAY, dayCount);

/** @returns {Date} 12:00 (winter) or 13:00 (summer) Dutch time on `day` */
export const getMidday = (day) => new Date(`${day}T11:00:00Z`);

/** @returns {string} such as "Mon 15 Mar 2027" */
export const formatFullDay = (day, locale = 'en') => formatDay(locale, day, 'full');

/** @returns {string} such as "Mon 15 Mar 2027 at 08:30" */
export const formatSlot = ({ day, time }) => `${formatFullDay(day)} at ${time}`;
