/**
 * A stand-in for Den Haag's JCC portal: a page that runs the real Duet Date Picker, and its API.
 *
 * Variants:
 * - `apiElsewhere`: the API is on another origin than the page
 * - `oneOffice`: every service has only its first office, so there is no list
 * - `withoutNumbers`: services have no `number`
 * - `withoutFirstTimes`: the page never asks for each office's earliest time
 * - `unnamedDateField`: the date field has a label, but not the id `date-select`
 * - `fiftyDays`: the page loads 50 days at a time instead of a month
 * - `opensOnFirstFree`: the calendar starts at the earliest free day
 * - `disabledWhenFull`: with no earliest time, the calendar is disabled and loads nothing
 * - `leadTimeDays`: how far ahead the calendar starts
 * - `horizonDays`: how far ahead the calendar ends
 * - `delayMs`: how long the page waits, with no sign of it, before it loads another month
 * - `timesCall`: another name for `availabletimelist`
 * - `firstTimeField`: another name for `firstAvailableTime`
 * - `scriptStatus`: an HTTP error status for the page's scripts
 * - `productShift`: added to the number in `?product=`
 */
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { servicesOf } from '../../../domain/catalogue.js';
import { escapeHtml, openSlots, page } from '../pages.js';
import { TOKEN, createApiRouter } from './api.js';

const API_PATH = '/JCC/Afspraakgeleiding/Api/api';
const PAGE_SCRIPTS = fileURLToPath(new URL('page', import.meta.url));
const DUET = dirname(
  createRequire(import.meta.url).resolve('@duetds/date-picker/dist/duet/duet.esm.js'),
);

const REDESIGN = '<main><h1>Waarvoor komt u langs?</h1><button class="btn">Ga door</button></main>';

const portal = (settings) => `
  <link rel="stylesheet" href="/duet/themes/default.css">
  <script type="module" src="/duet/duet.esm.js"></script>
  <script type="module" src="/scripts/portal.js"></script>
  <img src="/logo.png" alt="">
  <main data-settings="${escapeHtml(JSON.stringify(settings))}">
    <h1></h1>
    <p id="notification-message" role="alert"></p>
    <div id="step"></div>
    <p role="status" hidden>Laden…</p>
  </main>`;

function createRouter(context) {
  const { diary, trouble, variant } = context;
  const router = Router();
  router.use('/duet', express.static(DUET));
  router.use('/scripts', (req, res, next) =>
    variant().scriptStatus ? res.sendStatus(variant().scriptStatus) : next(),
  );
  router.use('/scripts', express.static(PAGE_SCRIPTS));
  router.use(API_PATH, createApiRouter(context));
  // The page has an image so that tests can assert that the reader does not request it.
  router.get('/logo.png', (req, res) => res.sendStatus(204));

  router.get('/', (req, res) => {
    const host = variant().apiElsewhere ? `http://localhost:${req.socket.localPort}` : '';
    const settings = { ...variant(), api: host + API_PATH, token: TOKEN };
    const linked = servicesOf('DEN_HAAG').filter(({ bookingUrl }) => bookingUrl.endsWith(req.url));
    const write = (fault) => (fault === 'changed' ? REDESIGN : portal(settings));
    trouble.send(res.type('html'), (fault) =>
      page('Den Haag', write(fault) + openSlots(diary, linked)),
    );
  });

  return router;
}

/** @type {import('../serve.js').StandIn} */
export const denHaag = { productOf: (serviceId) => serviceId, routes: createRouter };
