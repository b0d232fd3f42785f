/** The HTML that the stand-in sites share. */
import { findLocation } from '../../domain/catalogue.js';

const SLOTS_SHOWN = 12;

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #222; max-width: 40rem; margin: auto; padding: 1rem }
  header { background: #ffe9a8; border-radius: 0.5rem; padding: 0.75rem 1rem }
  aside { border-top: 1px solid #ccc; margin-top: 2rem }
  aside h3 { font-size: 1rem; margin-bottom: 0 }
  aside ul { margin-top: 0.25rem; padding-left: 1.25rem }
  label { display: block; margin: 0.5rem 0 }
  .btn, .list-group-item, .location-list-item, .activity-selectable-item {
    display: block; font: inherit; margin: 0.5rem 0; padding: 0.6rem 1rem; text-align: left }
  button :is(h2, h3, p) { font-size: 1rem; margin: 0 }
  [aria-pressed='true'] { font-weight: bold }
  [hidden] { display: none }`;

export const escapeHtml = (text) =>
  String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** A whole page, marked as a stand-in. */
export const page = (title, body) => `<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} (stand-in)</title>
<style>${STYLE}</style>
<header lang="en"><strong>Stand-in booking site.</strong> This is not the real site, and nothing can be booked here.</header>
${body}
</html>`;

function slotList(diary, service) {
  const slots = diary.list({ serviceId: service.id });
  if (slots.length === 0) return '';
  const lines = slots
    .slice(0, SLOTS_SHOWN)
    .map(({ day, time, locationId }) => `${day} at ${time}, ${findLocation(locationId).name}`);
  if (slots.length > SLOTS_SHOWN) lines.push(`and ${slots.length - SLOTS_SHOWN} more`);
  const items = lines.map((line) => `<li>${escapeHtml(line)}</li>`).join('');
  return `<h3>${escapeHtml(service.name)}</h3><ul>${items}</ul>`;
}

/** What is open for some catalogue services, for the person who followed a booking link. */
export function openSlots(diary, services) {
  const lists = services.map((service) => slotList(diary, service)).join('');
  return `<aside lang="en"><h2>Open slots</h2>${lists || '<p>None at the moment.</p>'}</aside>`;
}

export const MAINTENANCE_PAGE = page(
  'Onderhoud',
  '<main><h1>Onderhoud</h1><p>Het spijt ons. Door onderhoud is deze site niet bereikbaar.</p></main>',
);

export const LOGIN_PAGE = page(
  'Inloggen',
  '<main><h1>Inloggen met DigiD</h1><label>Wachtwoord <input type="password" disabled></label></main>',
);

export const CAPTCHA_PAGE = page(
  'Controle',
  '<main><h1>Een ogenblik</h1><label class="g-recaptcha"><input type="checkbox"> Ik ben geen robot</label></main>',
);
