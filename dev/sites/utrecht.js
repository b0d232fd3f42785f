/**
 * A stand-in for Utrecht's Qmatic Web Booking.
 *
 * Variants: `wrapped` sends each list as `{ value }`, `renumbered` gives every branch and service a
 * new id, and `sparse` sends only the fields that have been seen at Utrecht itself.
 */
import { Router } from 'express';
import { findService, servicesOf } from '../../domain/catalogue.js';
import { untidyRecords } from './faults.js';
import { openSlots, page } from './pages.js';

const REST = '/qmaticwebbooking/rest/schedule';
const SCHEDULE =
  /^dates(?:\/([\d-]+)\/times)?;servicePublicId=([^;/]+)(?:;customSlotLength=(\d+)|\/)$/;

const DURATION = 25;
const ADDITIONAL_DURATION = 15;

const BRANCHES = [
  {
    locationId: 'utrecht-stadskantoor',
    id: '6799b9a23eb23e3be8cff82b78da95d10503b9057b8cf48bc34c4bc47f0',
    internalId: 3,
    name: 'Publiekszaken',
  },
  {
    locationId: 'utrecht-vleuten',
    id: 'stand-in-vleuten',
    internalId: 900,
    name: 'Wijkservicecentrum Vleuten-De Meern',
  },
];

/** A real service that the catalogue lacks, so that `sources:check` has one to report. */
const UNLISTED_SERVICE = ['stand-in-uic', 'Utrecht International Center'];

/** A service's public id is the end of its deep link. */
const productOf = (serviceId) =>
  findService(serviceId).bookingUrl.split('/services/')[1] ?? `stand-in-${serviceId}`;

/** The only catalogue service whose real `internalId` is known. */
const STUDENT_SERVICE = { publicId: productOf('utrecht-student-registration'), internalId: 166 };

/** @returns {[string, string][]} public ids and names */
function servicesAt({ locationId }) {
  const offered = servicesOf('UTRECHT').filter(({ locationIds }) =>
    locationIds.includes(locationId),
  );
  const names = new Map(offered.map(({ id, localName }) => [productOf(id), localName]));
  return [...names, UNLISTED_SERVICE];
}

function createRouter({ diary, trouble, variant, recordHold }) {
  const router = Router();
  const onWire = (id) => (variant().renumbered ? `new${id}` : id);
  const unlessSparse = (fields) => (variant().sparse ? {} : fields);

  function sendList(res, records, textField) {
    const write = (fault) => {
      if (fault === 'changed') return JSON.stringify({ results: records });
      const list = fault === 'untidy' ? untidyRecords(records, textField) : [...records];
      if (fault === 'bad-date' && textField === 'date') list.push({ date: '2027-02-30' });
      return JSON.stringify(variant().wrapped ? { value: list } : list);
    };
    trouble.send(res.type('json'), write, res.locals.branch?.locationId);
  }

  router.get('/qmaticwebbooking/', (req, res) => {
    const slots = openSlots(diary, servicesOf('UTRECHT'));
    res.send(page('Utrecht', `<main><h1>Afspraak maken in Utrecht</h1></main>${slots}`));
  });

  router.param('branch', (req, res, next, id) => {
    res.locals.branch = BRANCHES.find((branch) => onWire(branch.id) === id);
    next(res.locals.branch ? undefined : 'route');
  });

  router.get(`${REST}/branches`, (req, res) => {
    const branches = BRANCHES.map(({ id, internalId, name }) => ({
      id: onWire(id),
      internalId,
      ...unlessSparse({ name, timeZone: 'Europe/Amsterdam' }),
    }));
    sendList(res, branches, 'name');
  });

  router.get(`${REST}/branches/:branch/services`, (req, res) => {
    const services = servicesAt(res.locals.branch).map(([publicId, name], index) => ({
      publicId: onWire(publicId),
      internalId: publicId === STUDENT_SERVICE.publicId ? STUDENT_SERVICE.internalId : 900 + index,
      name,
      ...unlessSparse({ duration: DURATION, additionalDuration: ADDITIONAL_DURATION }),
    }));
    sendList(res, services, 'name');
  });

  router.get(`${REST}/branches/:branch/*rest`, (req, res) => {
    const { branch } = res.locals;
    const [, day, publicId, length = DURATION] = SCHEDULE.exec(req.params.rest.join('/')) ?? [];
    const [product] = servicesAt(branch).find(([id]) => onWire(id) === publicId) ?? [];
    if (!product) return res.sendStatus(404);

    const openings = diary
      .openings(product, branch.locationId)
      .filter(({ persons }) => DURATION + ADDITIONAL_DURATION * (persons - 1) >= Number(length));
    if (!day) {
      const dates = [...new Set(openings.map((opening) => opening.day))].map((date) => ({ date }));
      return sendList(res, dates, 'date');
    }
    const times = openings
      .filter((opening) => opening.day === day)
      .map(({ time }) => ({ ...unlessSparse({ date: day }), time }));
    sendList(res, times, 'time');
  });

  router.post(`${REST}/*rest`, (req, res) => {
    recordHold(req);
    res.json({});
  });

  return router;
}

/** @type {import('./serve.js').StandIn} */
export const utrecht = { productOf, routes: createRouter };
