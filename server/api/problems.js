/** Errors as RFC 9457 problem details. */
import { STATUS_CODES } from 'node:http';
import { Refusal } from '../refusal.js';
import { MAX_BODY_KB } from './input.js';

const STATUSES = {
  invalid: 400,
  unknown_device: 401,
  plan_limit: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
};

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('too_large', `Send at most ${MAX_BODY_KB} KB.`);
  if (error.name === 'URIError') return new Refusal('invalid', 'path: It is malformed.', 'path');
  if (error.status < 500) return new Refusal('invalid', 'body: Send JSON, in UTF-8.', 'body');
  return new Refusal('unavailable', 'The server cannot do this now. Try again shortly.');
}

/** Express's error handler, which it knows by the four parameters. */
export function answerProblem(error, request, response, _next) {
  const { code, message: detail, field } = asRefusal(error);
  const status = STATUSES[code];
  // pino-http logs it. A client's own errors are left out, as they may quote what it sent.
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response
    .status(status)
    .type('application/problem+json')
    .json({ type: 'about:blank', title: STATUS_CODES[status], status, code, detail, field });
}
