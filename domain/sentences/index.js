/** Every sentence that a person reads, on a screen or in a push, in English and Dutch. */
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl as nlNL } from 'date-fns/locale/nl';
import { I18n } from 'i18n-js';
import { toLocalDate } from '../days.js';
import en from './en/index.js';
import nl from './nl/index.js';

export const SENTENCES = { en, nl };

export const LOCALES = Object.keys(SENTENCES);

export const DEFAULT_LOCALE = 'en';

const i18n = new I18n(SENTENCES, { defaultLocale: DEFAULT_LOCALE });

const DATE_LOCALES = { en: enGB, nl: nlNL };

const DAY_PATTERNS = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  weekday: 'EEE d MMM',
  full: 'EEE d MMM yyyy',
};

/** The language to speak to a phone that is set to `tag`, such as `nl-BE`. */
export function localeFor(tag) {
  const [language] = (tag ?? '').trim().toLowerCase().split(/[-_]/);
  return LOCALES.includes(language) ? language : DEFAULT_LOCALE;
}

/** A sentence, with its `%{name}` gaps filled from `values`. A `count` chooses the plural. */
export const translate = (locale, key, values) => i18n.t(key, { ...values, locale });

/**
 * A day in words, such as "Mon 15 Mar 2027".
 * @param {'en' | 'nl'} locale
 * @param {string} day
 * @param {keyof typeof DAY_PATTERNS} style
 */
export function formatDay(locale, day, style) {
  // Dutch shortens a weekday to two letters, and calendars drop the full stop after a month.
  const pattern = DAY_PATTERNS[style].replace('EEE', locale === 'nl' ? 'EEEEEE' : 'EEE');
  return format(toLocalDate(day), pattern, { locale: DATE_LOCALES[locale] }).replace('.', '');
}
