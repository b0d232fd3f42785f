/**
 * A stand-in for Rotterdam's appointment form, which is bound to a session as Wicket's pages are.
 *
 * Variants:
 * - `ajax`: the form is sent by Ajax, with a loading box meanwhile
 * - `english`: dates are in English
 * - `skipsPeople`: the locations come without the step for the number of people
 * - `tenureAsList`: the housing question is a list instead of radio buttons
 * - `restyled`: cards have neither their known names nor Bootstrap's classes
 * - `cardsAsLinks`: cards are links, which the reader does not recognise
 * - `cardLabels`: other card headings, by location id
 * - `whenFull`: `waiting-list` for that wording, `disabled` to disable a full location's card, or
 *   `apology` to omit it
 */
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { servicesOf } from '../../../domain/catalogue.js';
import { dutchToday } from '../../../domain/days.js';
import { jumble } from '../faults.js';
import { openSlots, page } from '../pages.js';
import * as steps from './steps.js';

const ENTRY = '/afspraak/maken/:kind/:term';
const SLUGS = { 'indienen-naturalisatieverzoek': 'rotterdam-naturalisation' };
const AJAX_SCRIPT = fileURLToPath(new URL('ajax.js', import.meta.url));

const SUBJECTS = [
  { name: 'Identiteitskaart afhalen' },
  { name: 'Omwisseling buitenlands rijbewijs' },
  { name: 'Zakenpaspoort aanvragen' },
  ...servicesOf('ROTTERDAM').map((service) => ({ name: service.localName, service })),
];

/** The search is generous, so that a reader has to choose. */
function subjectsAt({ kind, term }) {
  if (kind === 'product')
    return SUBJECTS.filter(({ service }) => service && service.id === SLUGS[term]);
  const [firstWord] = term.toLowerCase().split(' ');
  return SUBJECTS.filter(({ name }) => name.toLowerCase().includes(firstWord));
}

function createRouter({ diary, trouble, variant, recordHold }) {
  const router = Router();
  // A plain submit redirects to a new page number, and that GET consumes the buffered step.
  const bufferedSteps = new Map();
  let pageCount = 0;

  function locations({ service }, siteFault) {
    if (siteFault === 'changed') return steps.REDESIGN;
    const today = dutchToday();
    const places = (service?.locationIds ?? []).map((locationId) => ({
      locationId,
      earliest: diary.openings(service.id, locationId).find(({ day }) => day >= today),
      fault: trouble.faultAt(locationId),
    }));
    const listed = places.filter(({ earliest }) => earliest || variant().whenFull !== 'apology');
    const apology = listed.length < places.length ? steps.APOLOGY : '';
    return (
      apology +
      steps.renderLocationList(siteFault === 'untidy' ? jumble(listed) : listed, variant())
    );
  }

  const afterSubject = (subject, fault) =>
    variant().skipsPeople ? locations(subject, fault) : steps.PEOPLE;

  /** A button counts as pressed when its name is among the fields. */
  function nextStep(req, fault) {
    const fields = Object.entries(req.body);
    const field = (pattern) => fields.find(([name]) => pattern.test(name));
    const chosen = field(/^matches:.*:give-focus$/);
    const index = Number(chosen?.[0].split(':')[3] ?? req.body.subject ?? 0);
    const subject = subjectsAt(req.params)[index];
    const remembered = `<input type="hidden" name="subject" value="${index}">`;

    if (field(/^(keuzes|locaties):/)) {
      recordHold(req);
      return steps.OPENED_CARD;
    }
    if (field(/^verder$/)) return locations(subject, fault);
    const hasHome =
      field(/:huurOfKoop:field$/)?.[1] && /^30\d\d[A-Z]{2}$/.test(field(/:postcode$/)?.[1]);
    const mustAsk = subject.service?.id === 'rotterdam-first-registration' && !hasHome;
    return (
      remembered +
      (mustAsk ? steps.housingQuestion(index, variant()) : afterSubject(subject, fault))
    );
  }

  function wholePage(req, step) {
    const services = subjectsAt(req.params).flatMap(({ service }) => service ?? []);
    const script = variant().ajax ? '<script type="module" src="/ajax.js"></script>' : '';
    const form = `<form method="post" action="?0-1.-form">${step}</form>`;
    return page(
      'Rotterdam',
      `<main><h1>Afspraak maken</h1>${form}</main>${script}${openSlots(diary, services)}`,
    );
  }

  router.get('/ajax.js', (req, res) => res.sendFile(AJAX_SCRIPT, { dotfiles: 'allow' }));

  router.get(ENTRY, (req, res) => {
    const subjects = subjectsAt(req.params);
    if (subjects.length === 0) return res.sendStatus(404);
    const [pageNumber] = Object.keys(req.query);
    const bufferedStep = bufferedSteps.get(pageNumber);
    bufferedSteps.delete(pageNumber);
    if (bufferedStep) return trouble.send(res.type('html'), () => wholePage(req, bufferedStep));
    if (pageNumber !== '0') return res.cookie('JSESSIONID', 'stand-in').redirect(`${req.path}?0`);
    const firstStep = (fault) =>
      req.params.kind === 'product'
        ? afterSubject(subjects[0], fault)
        : steps.subjectList(subjects);
    trouble.send(res.type('html'), (fault) => wholePage(req, firstStep(fault)));
  });

  router.post(ENTRY, express.urlencoded(), (req, res) => {
    if (!req.get('cookie')?.includes('JSESSIONID=')) return res.status(410).send('Page Expired');
    if (!req.get('wicket-ajax')) {
      pageCount += 1;
      bufferedSteps.set(String(pageCount), nextStep(req, trouble.faultAt()));
      return res.redirect(`${req.path}?${pageCount}`);
    }
    const component = (fault) => `<component><![CDATA[${nextStep(req, fault)}]]></component>`;
    trouble.send(res.type('xml'), (fault) => `<ajax-response>${component(fault)}</ajax-response>`);
  });

  return router;
}

/** @type {import('../serve.js').StandIn} */
export const rotterdam = { productOf: (serviceId) => serviceId, routes: createRouter };
