/** The anonymous API of JCC-Afspraken, as the stand-in portal's page calls it. */
import { Router } from 'express';
import { addDays, dutchToday } from '../../../domain/days.js';
import { jumble, untidyRecords } from '../faults.js';
import { ACTIVITIES, OFFICES } from './products.js';

export const TOKEN = 'stand-in-portal-token';

const MAX_WINDOW_DAYS = 50;
const HORIZON_DAYS = 750;

const padded = (date) => date.replace(/\b\d\b/g, '0$&');
const timestampOf = ({ day, time }) => `${day}T${time}:00`;
const byId = (list, id) => list.find((entry) => entry.id === id);
const tidyOrNot = (records, fault) =>
  fault === 'untidy' ? untidyRecords(records, 'description') : records;

function timesReply(times, fault) {
  if (fault === 'changed') return { timeSlots: times };
  if (fault === 'bad-date') return { availableTimesList: [...times, '2027-13-01T09:00:00'] };
  const list = fault === 'untidy' ? jumble(times).map((time) => `${time} `) : times;
  return { availableTimesList: list, appointmentDuration: 600 };
}

/** @param {import('../serve.js').Backstage} backstage */
export function createApiRouter({ diary, trouble, variant, recordHold }) {
  const router = Router();
  const getFirstDay = () => addDays(dutchToday(), variant().leadTimeDays ?? 0);
  const getLastDay = () => addDays(dutchToday(), variant().horizonDays ?? HORIZON_DAYS);

  function send(res, dataFor, locationId) {
    const write = (fault) => JSON.stringify({ data: dataFor(fault), success: true });
    trouble.send(res.type('json'), write, locationId);
  }

  const timesBetween = (activity, office, from, until) =>
    diary
      .openings(activity.serviceId, office.locationId)
      .filter(({ day }) => from <= day && day < until)
      .map(timestampOf);

  router.use((req, res, next) => {
    res.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': 'authorization, language',
    });
    if (req.method === 'OPTIONS') return res.end();
    if (req.get('authorization') === `Bearer ${TOKEN}` && req.get('referer')) return next();
    res.status(400).send('Not a valid request');
  });

  router.post('/warp/login', (req, res) => res.json({ success: true }));

  router.get('/proxy/warp/activity/listforappointment', (req, res) => {
    const activities = ACTIVITIES.map(({ id, number, description }) => ({
      id,
      number: variant().withoutNumbers ? undefined : number,
      description,
    }));
    send(res, (fault) => tidyOrNot(activities, fault));
  });

  router.get('/proxy/warp/activity/appointmentdaterange', (req, res) => {
    send(res, () => ({
      minDate: `${getFirstDay()}T00:00:00`,
      maxDate: `${getLastDay()}T00:00:00`,
    }));
  });

  router.get('/proxy/warp/location/forappointment', (req, res) => {
    const offices = byId(ACTIVITIES, req.query.selectedActivityId)
      .offices.slice(0, variant().oneOffice ? 1 : undefined)
      .map(({ id, locationNumber, description }) => ({ id, locationNumber, description }));
    send(res, (fault) => tidyOrNot(offices, fault));
  });

  router.get('/proxy/warp/appointment/firstAvailableAppointmentTime', (req, res) => {
    const activity = byId(ACTIVITIES, req.query.activityId);
    const until = padded(req.query.toDate);
    const fieldName = variant().firstTimeField ?? 'firstAvailableTime';
    const firstTimes = activity.offices.map((office) => ({
      locationId: office.id,
      [fieldName]: timesBetween(activity, office, dutchToday(), until)[0] ?? null,
    }));
    send(res, () => firstTimes);
  });

  router.get('/proxy/warp/appointment/:timesCall', (req, res) => {
    const activity = byId(ACTIVITIES, req.query.activityId);
    const office = byId(OFFICES, req.query.locationId);
    const [from, until] = [req.query.fromDate, req.query.toDate].map(padded);
    if (!activity || !office || until > addDays(from, MAX_WINDOW_DAYS)) {
      return res.status(400).json({ title: 'Bad request', status: 400, code: 6001 });
    }
    const times = timesBetween(activity, office, from, until);
    send(res, (fault) => timesReply(times, fault), office.locationId);
  });

  // The real call that holds a time is not known, so any write counts as one.
  router.post('/proxy/warp/*rest', (req, res) => {
    recordHold(req);
    res.json({ success: true });
  });

  return router;
}
