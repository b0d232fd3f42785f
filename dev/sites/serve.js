/**
 * Runs one stand-in site on a free loopback port.
 *
 * @typedef {object} StandIn
 * @property {(serviceId: string) => string | number} productOf equal for services that share slots
 * @property {(backstage: Backstage) => import('express').Router} routes
 *
 * @typedef {object} Backstage
 * @property {ReturnType<typeof createDiary>} diary
 * @property {ReturnType<typeof createTrouble>} trouble
 * @property {() => object} variant how the site behaves where the real one's way is unknown
 * @property {(req: import('express').Request) => void} recordHold for calls that would hold a slot
 */
import { once } from 'node:events';
import express from 'express';
import { createDiary } from './diary.js';
import { createTrouble } from './faults.js';
import { LOGIN_PAGE } from './pages.js';

const MAX_RECORDS = 10_000;

function record(records, { method, originalUrl, headers }) {
  records.push({ method, url: originalUrl, at: Date.now(), userAgent: headers['user-agent'] });
  if (records.length > MAX_RECORDS) records.shift();
}

/** @param {StandIn} standIn */
export async function serve({ productOf, routes }) {
  const diary = createDiary(productOf);
  const trouble = createTrouble();
  const requests = [];
  const holds = [];
  let variant = {};

  const app = express().set('etag', false);
  app.use((req, res, next) => {
    record(requests, req);
    next();
  });
  app.use(
    routes({ diary, trouble, variant: () => variant, recordHold: (req) => record(holds, req) }),
  );
  app.get('/login', (req, res) => res.send(LOGIN_PAGE));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    diary,
    trouble,
    requests,
    holds,

    setVariant(next) {
      variant = next;
    },

    reset() {
      diary.clear();
      trouble.set(null);
      variant = {};
      requests.length = 0;
      holds.length = 0;
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
