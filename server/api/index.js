import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { describeError } from '../log.js';
import { Refusal } from '../refusal.js';
import { createDeviceRouter } from './devices.js';
import { limitRate } from './guards.js';
import { createHealthRouter } from './health.js';
import { jsonBody } from './input.js';
import { createMonitorRouter } from './monitors.js';
import { answerProblem } from './problems.js';

/** Logs the calls that fail, by route. A URL or a header may hold an installId, so neither is. */
const logFailures = (logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method }) => ({ method }),
      res: ({ statusCode, req }) => ({ route: req.route?.path, statusCode }),
      err: describeError,
    },
    customLogLevel(request, { statusCode }) {
      if (statusCode >= 500) return 'error';
      return statusCode >= 400 ? 'info' : 'silent';
    },
  });

/** The API, as docs/openapi.yaml describes it. */
export function createApi({ pool, settings, log }) {
  const parts = { pool, intervals: settings.intervals };
  return express()
    .set('trust proxy', settings.trustProxy)
    .set('etag', false)
    .use(logFailures(log), helmet(), (request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(createHealthRouter(parts))
    .use(limitRate(settings.apiRequestsPerMinute, 'requests'), jsonBody)
    .use(createMonitorRouter(parts), createDeviceRouter(parts))
    .use(() => {
      throw new Refusal('not_found', 'There is no such call.');
    })
    .use(answerProblem);
}
