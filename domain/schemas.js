/**
 * What a valid monitor and device look like, for the form and the API alike. Each error message is
 * a key into the sentence table.
 */
import * as yup from 'yup';
import { findService, maxPersonsOf } from './catalogue.js';
import { ALL_WEEKDAYS, addMonths, firstDayOn, isDay } from './days.js';
import { MAX_RANGE_MONTHS, WINDOW_STEP_MINUTES } from './limits.js';
import { PLANS } from './plans.js';

const isText = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const isAbsent = (value) => value === undefined || value === null;
const isListFrom = (allowed, list) =>
  Array.isArray(list) && list.every((item) => allowed.includes(item));

export const isUuid = isText(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i);

const isClockTime = isText(/^([01]\d|2[0-3]):[0-5]\d$/);
const isOnGrid = (time) => isClockTime(time) && Number(time.slice(3)) % WINDOW_STEP_MINUTES === 0;

const looksLikeInstant = isText(
  /^[1-9]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/,
);
// `Date` rolls 30 February over into March, so the day is compared after the round trip.
const isInstant = (value) =>
  looksLikeInstant(value) &&
  new Date(value.slice(0, 10)).toJSON()?.slice(0, 10) === value.slice(0, 10);

const hasRange = ({ dateFrom, dateTo }) => isDay(dateFrom) && isDay(dateTo);

// Nothing is cast: "2" is no number and 1 is no boolean.
const field = (message, test) => yup.mixed().nullable().test({ message, test });
const optional = (message, test) => field(message, (value) => value === undefined || test(value));
const nullable = (message, test) =>
  field(message, (value, context) => isAbsent(value) || test(value, context));

const isBoolean = (value) => typeof value === 'boolean';
const instant = nullable('invalid.instant', isInstant);

const windowEnd = (otherEnd) =>
  nullable('invalid.time', isOnGrid).test({
    message: 'invalid.halfWindow',
    test: (time, { parent }) => !isAbsent(time) || isAbsent(parent[otherEnd]),
  });

/** With `context.today`, as in the form, the days before today do not count. */
function hasWeekdayInRange(weekdays, { parent, options }) {
  if (!Array.isArray(weekdays) || !hasRange(parent)) return true;
  const today = options.context?.today;
  const firstDay = today && today > parent.dateFrom ? today : parent.dateFrom;
  const isEmptyRange = parent.dateTo < firstDay;
  return isEmptyRange || firstDayOn(weekdays, firstDay, parent.dateTo) !== undefined;
}

/** The settings that a person chooses. A past range is valid: it is simply expired. */
const settingsSchema = yup.object({
  serviceId: field('invalid.service', (id) => findService(id) !== undefined),
  locationIds: field('invalid.noLocation', (ids) => Array.isArray(ids) && ids.length > 0).test({
    message: 'invalid.location',
    test: (ids, { parent }) => isListFrom(findService(parent.serviceId)?.locationIds ?? [], ids),
  }),
  dateFrom: field('invalid.date', isDay),
  dateTo: field('invalid.date', isDay)
    .test({
      message: 'invalid.endBeforeStart',
      test: (dateTo, { parent }) => !hasRange(parent) || dateTo >= parent.dateFrom,
    })
    .test({
      message: 'invalid.rangeTooLong',
      test: (dateTo, { parent }) =>
        !hasRange(parent) || dateTo <= addMonths(parent.dateFrom, MAX_RANGE_MONTHS),
    }),
  timeFrom: windowEnd('timeTo'),
  timeTo: windowEnd('timeFrom').test({
    message: 'invalid.emptyWindow',
    test: (timeTo, { parent }) => isAbsent(timeTo) || timeTo !== parent.timeFrom,
  }),
  persons: nullable('invalid.persons', (persons, { parent }) => {
    const most = maxPersonsOf(findService(parent.serviceId) ?? {});
    return Number.isInteger(persons) && persons >= 1 && persons <= most;
  }),
  weekdays: nullable(
    'invalid.weekdays',
    (weekdays) => isListFrom(ALL_WEEKDAYS, weekdays) && weekdays.length > 0,
  ).test({
    message: 'invalid.weekdaysOutsideRange',
    test: hasWeekdayInRange,
  }),
});

/** The body of `PUT /monitors/{id}`. */
export const monitorSchema = settingsSchema.shape({
  active: field('invalid.boolean', isBoolean),
  createdAt: instant,
  updatedAt: instant,
});

/**
 * The form. Its context is `{ today, savedDateFrom }`: a start in the past is refused unless it is
 * the one that the monitor already had.
 */
export const monitorFormSchema = settingsSchema.shape({
  dateFrom: settingsSchema.fields.dateFrom.test({
    message: 'invalid.startInPast',
    test: (dateFrom, { options: { context } }) =>
      dateFrom >= context.today || dateFrom === context.savedDateFrom,
  }),
});

/** The body of `PUT /devices/{installId}`. */
export const deviceSchema = yup.object({
  pushToken: nullable('invalid.pushToken', isText(/^[\x20-\x7e]{1,4096}$/)),
  plan: optional('invalid.plan', (plan) => PLANS.includes(plan)),
  planExpiresAt: instant,
  planRenews: optional('invalid.boolean', isBoolean),
  locale: nullable('invalid.locale', isText(/^\s*[a-z]{2,3}([-_][a-z0-9]{1,8}){0,8}\s*$/i)),
});

/**
 * The first error of each invalid field, in the order of the schema's fields.
 * @param {yup.ObjectSchema} schema
 * @param {object} input
 * @param {object} [context]
 * @returns {Record<string, string>} sentence keys by field; empty when all is well
 */
export function findErrors(schema, input, context) {
  try {
    schema.validateSync(input, { strict: true, abortEarly: false, context });
    return {};
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    const firstErrors = Object.keys(schema.fields).flatMap(
      (name) => error.inner.find(({ path }) => path === name) ?? [],
    );
    return Object.fromEntries(firstErrors.map(({ path, message }) => [path, message]));
  }
}
