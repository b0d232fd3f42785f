import { byId, clockTime, stamp, watch } from './dom.js';
import { closeBrowser } from './screen.js';

const ON_HOME_SCREEN = 3;

function hintFor({ tray, permission, connection }) {
  if (permission === 'denied') return 'Notifications are denied, so matches show in the app only.';
  if (connection === 'offline') return 'The phone is offline. Alerts arrive when it reconnects.';
  return tray.length === 0 ? 'Alerts for this phone arrive here.' : '';
}

/** The phone's notifications, in the panel and on its home screen. */
export function bindTray(phone, { onTap }) {
  function drawAlert(notification) {
    const { title, body, receivedAt } = notification;
    const { root, open } = stamp('alert', { title, body, time: clockTime(receivedAt) });
    open.addEventListener('click', () => {
      onTap();
      closeBrowser();
      phone.tap(notification);
    });
    return root;
  }

  watch(phone.memory, ['tray'], ({ tray }) => {
    byId('tray').replaceChildren(...tray.map(drawAlert));
    byId('home-alerts').replaceChildren(...tray.slice(0, ON_HOME_SCREEN).map(drawAlert));
    byId('clear-tray').hidden = tray.length === 0;
    for (const count of document.querySelectorAll('.count')) count.textContent = tray.length || '';
  });
  watch(phone.memory, ['tray', 'permission', 'connection'], (state) => {
    byId('tray-hint').textContent = hintFor(state);
  });
  byId('clear-tray').addEventListener('click', () => phone.memory.write({ tray: [] }));
}
