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

/** @param {{ locationId: string, earliest?: object, fault: string | null }[]} places */
export function locationList(places, variant) {
  const cards = places.map((place, index) => {
    const spaced = (text) =>
      place.fault === 'untidy' ? ` ${text} `.replaceAll(' ', '\u00a0 ') : text;
    const label = spaced(findLocation(place.locationId).name.replace('Rotterdam ', ''));
    const status = spaced(statusOf(place, variant));
    return variant.restyled
      ? choice(`locaties:${index}`, label, status, 'btn')
      : choice(`keuzes:${index}:give-focus`, label, status);
  });
  return `<h2>Kies een locatie</h2><div class="list-group">${cards.join('')}</div>`;
}
