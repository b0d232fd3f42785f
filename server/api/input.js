/** Turns what a request holds into clean values, or refuses it and names the field. */
import express from 'express';
import { ALL_WEEKDAYS } from '../../domain/days.js';
import { deviceSchema, findErrors, isUuid, monitorSchema } from '../../domain/schemas.js';
import { DEFAULT_LOCALE, localeFor, translate } from '../../domain/sentences/index.js';
import { Refusal } from '../refusal.js';

export const MAX_BODY_KB = 16;

/** Whatever its Content-Type, a body is read as JSON and never passed over. */
export const jsonBody = express.json({ limit: `${MAX_BODY_KB}kb`, type: () => true });

const invalid = (field, detail) => new Refusal('invalid', `${field}: ${detail}`, field);
const toDate = (instant) => (instant ? new Date(instant) : null);
const distinct = (list) => [...new Set(list)];

function validBody(schema, { body = {} }) {
  if (Array.isArray(body)) throw invalid('body', 'Send a JSON object.');
  const [error] = Object.entries(findErrors(schema, body));
  if (error) throw invalid(error[0], translate(DEFAULT_LOCALE, error[1]));
  return body;
}

export function readId(request, name) {
  const id = request.params[name];
  if (!isUuid(id)) throw invalid(name, 'Use a UUID.');
  return id.toLowerCase();
}

export const readBearer = (request) => request.get('authorization')?.match(/^bearer +(\S+)$/i)?.[1];

/** Only the fields that the device sent. */
export function readDeviceReport(request) {
  const { pushToken, plan, planExpiresAt, planRenews, locale } = validBody(deviceSchema, request);
  const report = {
    pushToken,
    reportedPlan: plan,
    planExpiresAt: planExpiresAt && toDate(planExpiresAt),
    planRenews,
    locale: locale === undefined ? undefined : localeFor(locale),
  };
  return Object.fromEntries(Object.entries(report).filter(([, value]) => value !== undefined));
}

export function readMonitor(request) {
  const id = readId(request, 'id');
  const body = validBody(monitorSchema, request);
  return {
    id,
    serviceId: body.serviceId,
    locationIds: distinct(body.locationIds),
    dateFrom: body.dateFrom,
    dateTo: body.dateTo,
    timeFrom: body.timeFrom ?? null,
    timeTo: body.timeTo ?? null,
    persons: body.persons ?? 1,
    weekdays: distinct(body.weekdays ?? ALL_WEEKDAYS).sort(),
    active: body.active,
    createdAt: toDate(body.createdAt),
    updatedAt: toDate(body.updatedAt),
  };
}
