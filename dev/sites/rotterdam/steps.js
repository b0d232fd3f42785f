/** The markup of each step of the stand-in for Rotterdam. */
import { findLocation } from '../../../domain/catalogue.js';
import { addMonths, dutchToday } from '../../../domain/days.js';
import { escapeHtml } from '../pages.js';

const button = (name, label) =>
  `<button type="submit" name="${name}" value="button" class="btn btn-secondary">${label}</button>`;

const choice = (name, heading, text, className = 'list-group-item list-group-item-action') =>
  `<button type="submit" name="${name}" class="${className}">` +
  `<h3>${escapeHtml(heading)}</h3><p>${escapeHtml(text)}</p></button>`;

export const APOLOGY =
  '<div class="alert alert-warning">Het spijt ons. Alle afspraken zijn vergeven.</div>';

export const REDESIGN = '<h2>Kies een dag</h2><rods-date-picker></rods-date-picker>';

export const PEOPLE = `
  <label>Aantal personen
    <select name="aantal"><option value="0">1</option><option value="1">2</option></select>
  </label>
  ${button('verder', 'Verder')}`;

export const OPENED_CARD =
  button('keuzes:0:in-focus:button', 'Verder') +
  button('keuzes:0:in-focus:wachtrij', 'Plaats in wachtrij');

export const subjectList = (subjects) =>
  subjects
    .map(({ name }, index) =>
      choice(`matches:form:keuzes:${index}:button:form:give-focus`, name, 'Op afspraak'),
    )
    .join('');

export function housingQuestion(index, { tenureAsList }) {
  const form = `matches:form:keuzes:${index}:button:form:in-focus:hvv:form`;
  const name = `${form}:huurOfKoop:field`;
  const tenure = tenureAsList
    ? `<select name="${name}"><option></option><option>HUUR</option><option>KOOP</option></select>`
    : `<label><input type="radio" name="${name}" value="HUUR"> Huur</label>
       <label><input type="radio" name="${name}" value="KOOP"> Koop</label>`;
  return `${tenure}
    <label>Postcode <input name="${form}:postcodeContainer:postcode" maxlength="6"></label>
    ${button(`${form}:afspraak`, 'Afspraak maken')}`;
}

function writeMoment({ day, time }, { english }) {
  const moment = new Date(`${day}T${time}Z`);
  const write = (format) =>
    moment.toLocaleString(english ? 'en-US' : 'nl-NL', { timeZone: 'UTC', ...format });
  const year = day < addMonths(dutchToday(), 11) ? undefined : 'numeric';
  const date = write({ day: 'numeric', month: 'long', year });
  return `${english ? 'from' : 'vanaf'} ${date}, ${write({ timeStyle: 'short' })}`;
}

function statusOf({ earliest, fault }, variant) {
  // All cards come in one reply, so at one location any fault can only spoil its card.
  if (fault && fault !== 'untidy') return 'vanaf binnenkort';
  if (earliest) return writeMoment(earliest, variant);
  return variant.whenFull === 'waiting-list' ? 'Wachtrij beschikbaar' : 'Geen tijden beschikbaar';
}

function renderCard(location, index, variant) {
  const addSpaces = (text) =>
    location.fault === 'untidy' ? ` ${text} `.replaceAll(' ', '\u00a0 ') : text;
  const defaultLabel = findLocation(location.locationId).name.replace('Rotterdam ', '');
  const label = addSpaces(variant.cardLabels?.[location.locationId] ?? defaultLabel);
  const status = addSpaces(statusOf(location, variant));

  if (variant.cardsAsLinks) return `<p><a href="#">${escapeHtml(`${label}: ${status}`)}</a></p>`;
  if (variant.restyled) return choice(`locaties:${index}`, label, status, 'btn');
  const card = choice(`keuzes:${index}:give-focus`, label, status);
  const isDisabled = variant.whenFull === 'disabled' && !location.earliest;
  return isDisabled ? card.replace('<button', '<button disabled') : card;
}

/** @param {{ locationId: string, earliest?: object, fault: string | null }[]} locations */
export function renderLocationList(locations, variant) {
  const cards = locations.map((location, index) => renderCard(location, index, variant));
  return `<h2>Kies een locatie</h2><div class="list-group">${cards.join('')}</div>`;
}
