/** Puts a monitor's settings and results into words. */
import { findLocation, findService, nameIn } from './catalogue.js';
import { ALL_WEEKDAYS, slotDay, slotTime } from './days.js';
import { formatDay, translate } from './sentences/index.js';

const MINUTES_PER_DAY = 24 * 60;

const inSameYear = (day, other) => day.slice(0, 4) === other.slice(0, 4);

/**
 * @param {'en' | 'nl'} locale
 * @param {boolean} [isAbroad] whether the reader is in another time zone
 */
export function createWording(locale, isAbroad = false) {
  const t = (key, values) => translate(locale, key, values);
  const zone = isAbroad ? ` ${t('monitor.dutchTime')}` : '';

  const say = {
    /** Goes after a time. */
    zone,
    service: (id) => nameIn(locale, findService(id)),
    location: (id) => nameIn(locale, findLocation(id)),
    locationList: (ids) => ids.map(say.location).join(' · '),
    locations: (ids) =>
      ids.length === 1 ? say.location(ids[0]) : t('monitor.locations', { count: ids.length }),

    fullDay: (day) => formatDay(locale, day, 'full'),
    /** "14 Mar", with the year only where it is not this one. */
    day: (day, today) => formatDay(locale, day, inSameYear(day, today) ? 'short' : 'medium'),
    range({ dateFrom, dateTo }) {
      const end = formatDay(locale, dateTo, 'medium');
      return dateFrom === dateTo ? end : `${say.day(dateFrom, dateTo)} – ${end}`;
    },
    weekdays: (weekdays) =>
      weekdays.length === ALL_WEEKDAYS.length
        ? t('monitor.everyDay')
        : weekdays.map((weekday) => t(`weekdays.short.${weekday}`)).join(', '),

    window({ timeFrom, timeTo }) {
      if (timeFrom === null) return t('monitor.anyTime');
      const key = timeFrom > timeTo ? 'monitor.outsideHours' : 'monitor.betweenHours';
      return t(key, { timeFrom, timeTo }) + zone;
    },
    slot: (slotStart) =>
      t('monitor.slot', { day: say.fullDay(slotDay(slotStart)), time: slotTime(slotStart) }) + zone,

    age(minutes) {
      if (minutes < 60) return t('monitor.minutesAgo', { count: minutes });
      if (minutes < MINUTES_PER_DAY)
        return t('monitor.hoursAgo', { count: Math.floor(minutes / 60) });
      return t('monitor.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
    },
    refusal: (code) => t(`refusal.reasons.${code}`, { defaultValue: t('refusal.reasons.other') }),
    interval: (seconds) =>
      seconds > 60
        ? t('plan.everyMinutes', { count: Math.round(seconds / 60) })
        : t('plan.everySeconds', { count: seconds }),
  };

  return { locale, t, say };
}
