/** A stand-in for IND's appointment planner. */
import { Router } from 'express';
import { findLocation, servicesOf } from '../../domain/catalogue.js';
import { untidyRecords } from './faults.js';
import { openSlots, page } from './pages.js';

const PRODUCTS = {
  'ind-biometrics': 'BIO',
  'ind-permit-collection': 'DOC',
  'ind-document-collection': 'DOC',
  'ind-endorsement-sticker': 'VAA',
  'ind-return-visa': 'TKV',
};

const DESKS = [
  ['AM', 'ind-amsterdam', 'DOC BIO VAA TKV'],
  ['DH', 'ind-den-haag', 'DOC BIO VAA TKV'],
  ['ZW', 'ind-zwolle', 'DOC BIO VAA TKV'],
  ['DB', 'ind-den-bosch', 'DOC VAA TKV'],
  ['ba60652efaf2be4de158be0367ee4763', 'ind-den-bosch-biometrics', 'BIO'],
  ['6b425ff9f87de136a36b813cccf26e23', 'ind-haarlem', 'BIO'],
  ['fa24ccf0acbc76a7793765937eaee440', 'ind-expat-utrecht', 'BIO VAA TKV'],
  ['3535aca0fb9a2e8e8015f768fb3fa69d', 'ind-expat-enschede', 'BIO'],
  ['6c5280823686521552efe85094e607cf', 'ind-expat-maastricht', 'DOC BIO VAA TKV'],
].map(([key, locationId, products]) => ({ key, locationId, products: products.split(' ') }));

/** A real desk whose key is not known, so that `sources:check` has one to report. */
const UNLISTED_DESK = { key: 'stand-in-goes', name: 'IND Service Point Goes', version: 1 };

const MINUTES_A_PERSON = 10;

const envelope = (reply) => `)]}',\n${JSON.stringify({ status: 'OK', ...reply })}`;
const desksFor = (productKey) => DESKS.filter(({ products }) => products.includes(productKey));
const twoDigits = (number) => String(number).padStart(2, '0');

function toWire({ day, time }, parts) {
  const end = Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + parts * MINUTES_A_PERSON;
  return {
    key: (day + time).replace(/\D/g, '').padEnd(32, 'c0ffee'),
    date: day,
    startTime: time,
    endTime: `${twoDigits(Math.floor(end / 60) % 24)}:${twoDigits(end % 60)}`,
    parts,
  };
}

function slotsReply(slots, fault) {
  if (fault === 'changed') return { result: { appointments: slots } };
  if (fault === 'bad-date') return { data: [...slots, toWire({ day: 'soon', time: '09:00' }, 1)] };
  return { data: fault === 'untidy' ? untidyRecords(slots, 'date', 'startTime') : slots };
}

function routes({ diary, trouble, recordHold }) {
  // Strict, because IND rejects a slash after `slots` and needs one after `desks`.
  const router = Router({ strict: true });

  router.get('/oap/en/', (req, res) => {
    const slots = openSlots(diary, servicesOf('IND'));
    res.send(page('IND', `<main lang="en"><h1>IND appointments</h1></main>${slots}`));
  });

  router.get('/oap/api/desks/', (req, res) => {
    const desks = desksFor(req.query.productKey).map(({ key, locationId }) => ({
      key,
      name: findLocation(locationId).name,
      version: 1,
    }));
    trouble.send(res.type('json'), () => envelope({ data: [...desks, UNLISTED_DESK] }));
  });

  router.get('/oap/api/desks/:desk/slots', (req, res) => {
    const { productKey, persons } = req.query;
    const desk = desksFor(productKey).find(({ key }) => key === req.params.desk);
    if (!desk || !/^[1-6]$/.test(persons)) return res.sendStatus(400);
    const party = Number(persons);
    const slots = diary
      .openings(productKey, desk.locationId)
      .filter((opening) => opening.persons >= party)
      .map((opening) => toWire(opening, party));
    trouble.send(res.type('json'), (fault) => envelope(slotsReply(slots, fault)), desk.locationId);
  });

  router.post('/oap/api/desks/*rest', (req, res) => {
    recordHold(req);
    res.type('json').send(envelope({ data: null }));
  });

  return router;
}

/** @type {import('./serve.js').StandIn} */
export const ind = { productOf: (serviceId) => PRODUCTS[serviceId], routes };
