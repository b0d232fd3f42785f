/** What the stand-in phone's screen shows: the app, the home screen and the system's own layers. */
import { byId, clockTime, stamp, watch } from './dom.js';

/** Lays a system layer over the app until one of its buttons is pressed, and gives that answer. */
function present(layer, answers) {
  const screen = byId('screen');
  const covered = [...screen.children].filter((child) => !child.inert);
  covered.forEach((child) => (child.inert = true));
  screen.append(layer);
  answers[0].button.focus({ preventScroll: true });

  return new Promise((resolve) => {
    for (const { button, value } of answers) {
      button.addEventListener('click', () => {
        layer.remove();
        covered.forEach((child) => (child.inert = false));
        resolve(value);
      });
    }
  });
}

export function ask(question) {
  const { root, yes, no } = stamp('question', question);
  return present(root, [
    { button: yes, value: true },
    { button: no, value: false },
  ]);
}

export function browse(url, officialUrl) {
  const { root, site, done } = stamp('browser', { host: new URL(officialUrl).host });
  site.src = url;
  return present(root, [{ button: done }]);
}

export const closeBrowser = () => document.querySelector('.browser [data-part=done]')?.click();

export function bindScreen(phone) {
  let frame = null;

  function launch() {
    frame = Object.assign(stamp('app').root, { phone });
    byId('screen').prepend(frame);
  }

  function kill() {
    closeBrowser();
    frame?.remove();
    frame = null;
  }

  watch(phone.memory, ['app'], ({ app }) => {
    if (app === 'closed') kill();
    else if (!frame) launch();
    byId('screen').dataset.app = app;
  });
  byId('launch').addEventListener('click', () => phone.memory.write({ app: 'open' }));

  watch(phone.memory, ['connection'], ({ connection }) => {
    byId('signal').textContent = connection === 'online' ? '5G' : 'Flight mode';
  });

  const tick = () => (byId('clock').textContent = clockTime(Date.now()));
  setInterval(tick, 1000);
  tick();
}
