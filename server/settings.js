/** The server's settings, read from environment variables. */
import express from 'express';
import * as yup from 'yup';
import { INTERVAL_SECONDS } from '../domain/plans.js';

/** A missing or invalid setting. The message names it and never holds its value. */
export class SettingError extends Error {}

const WEB = ['http:', 'https:'];

const address = (expected, accepts) =>
  yup
    .string()
    .test((text) => text === undefined || (URL.canParse(text) && accepts(new URL(text))))
    .meta({ expected });

const isWebAddress = (url) => WEB.includes(url.protocol) && !url.username && !url.password;
const webAddress = address('an http or https address', isWebAddress);
const origin = address(
  'a scheme and host, such as https://example.org',
  (url) => isWebAddress(url) && url.href === `${url.origin}/`,
);

const postgresAddress = yup
  .string()
  .matches(/^postgres(ql)?:\/\//)
  .meta({ expected: 'an address such as postgres://plekje@localhost/plekje' });

const wholeNumber = (least, most) =>
  yup
    .number()
    .integer()
    .min(least)
    .max(most)
    .meta({ expected: `a whole number from ${least} to ${most}` });

const port = wholeNumber(0, 65_535);
const seconds = wholeNumber(1, 31_536_000);
const rate = wholeNumber(1, 1_000_000_000);
const text = yup
  .string()
  .matches(/^[\x20-\x7e]+$/)
  .meta({ expected: 'printable text' });

/** Express reads a hop count or a boolean only if it is not text. */
const proxies = yup
  .mixed()
  .transform((value) => (/^(true|false|0|[1-9]\d*)$/.test(value) ? JSON.parse(value) : value))
  .test((value) => {
    try {
      return Boolean(express().set('trust proxy', value));
    } catch {
      return false;
    }
  })
  .meta({ expected: 'a number of hops, or addresses and subnets such as loopback, 10.0.0.0/8' });

function read(env, name, schema) {
  const value = env[name]?.trim() || undefined;
  if (!schema.isValidSync(value)) {
    const problem = value === undefined ? 'is not set' : 'is invalid';
    throw new SettingError(`${name} ${problem}: it must be ${schema.meta().expected}.`);
  }
  return schema.cast(value);
}

/** What reading the booking sites takes. `sources:check` needs no more than this. */
export function readSourceSettings(env) {
  const site = (name, official) => new URL(read(env, name, origin.default(official))).origin;
  const contactUrl = read(env, 'CONTACT_URL', webAddress);
  return {
    origins: {
      IND: site('IND_URL', 'https://oap.ind.nl'),
      DEN_HAAG: site('DEN_HAAG_URL', 'https://denhaag.mijnafspraakmaken.nl'),
      ROTTERDAM: site('ROTTERDAM_URL', 'https://concern.ir.rotterdam.nl'),
      UTRECHT: site('UTRECHT_URL', 'https://afspraak.utrecht.nl'),
    },
    requestsPerMinute: read(env, 'SOURCE_REQUESTS_PER_MINUTE', rate.default(240)),
    contactUrl: contactUrl && new URL(contactUrl).href,
    chromiumPath: read(env, 'CHROMIUM_PATH', yup.string()),
  };
}

/**
 * @param {Record<string, string | undefined>} env
 * @throws {SettingError}
 */
export function readSettings(env) {
  return {
    databaseUrl: read(env, 'DATABASE_URL', postgresAddress.required()),
    relay: {
      url: read(env, 'PUSH_RELAY_URL', webAddress.required()),
      token: read(env, 'PUSH_RELAY_TOKEN', text),
    },
    host: read(env, 'HOST', text.default('127.0.0.1')),
    port: read(env, 'PORT', port.default(3000)),
    metricsPort: read(env, 'METRICS_PORT', port),
    trustProxy: read(env, 'TRUST_PROXY', proxies.default('loopback')),
    apiRequestsPerMinute: read(env, 'API_REQUESTS_PER_MINUTE', rate.default(600)),
    intervals: {
      pro: read(env, 'PRO_INTERVAL_SECONDS', seconds.default(INTERVAL_SECONDS.pro)),
      free: read(env, 'FREE_INTERVAL_SECONDS', seconds.default(INTERVAL_SECONDS.free)),
    },
    sources: readSourceSettings(env),
  };
}
