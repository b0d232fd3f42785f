/** Middleware that decides who may call, and how often. */
import { rateLimit } from 'express-rate-limit';
import { authenticateDevice } from '../devices/registration.js';
import { Refusal } from '../refusal.js';
import { readBearer } from './input.js';

/** Puts the calling device on the request. */
export const requireDevice = (pool) => async (request, response, next) => {
  request.device = await authenticateDevice(pool, readBearer(request));
  next();
};

/**
 * @param {number} limit a minute
 * @param {string} what is being counted, for the refusal
 * @param {(request: object) => string} [keyGenerator] who is counted; by default, each address
 */
export const limitRate = (limit, what, keyGenerator) =>
  rateLimit({
    windowMs: 60_000,
    limit,
    keyGenerator,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(new Refusal('rate_limited', `Send at most ${limit} ${what} a minute.`)),
  });
