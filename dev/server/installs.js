import { isUuid } from '../../domain/schemas.js';
import { isFromThisComputer } from './guards.js';

export const INSTALL_ID_COOKIE = 'plekje-dev-install';

/**
 * Lets the panel act for "my phone" without reaching into the app. The installId is noted from the
 * app's own API calls: a browser's in a cookie, and a real phone's here.
 */
export function trackInstalls(apiUrl) {
  const realPhones = new Set();

  const inBrowser = (request) =>
    request.get('Cookie')?.match(`${INSTALL_ID_COOKIE}=([\\w-]+)`)?.slice(1) ?? [];

  const call = (method, path, installId) =>
    fetch(apiUrl + path, { method, headers: { Authorization: `Bearer ${installId}` } });

  async function monitorsOf(installId) {
    const response = await call('GET', '/monitors', installId);
    const { monitors, code } = await response.json();
    if (code === 'unknown_device') return [];
    if (!response.ok) throw new Error(`The server could not list the monitors: ${code}.`);
    return monitors;
  }

  return {
    notice(request, response, next) {
      const installId = request.get('Authorization')?.replace('Bearer ', '');
      if (!isUuid(installId)) return next();
      if (!isFromThisComputer(request)) realPhones.add(installId);
      response.cookie(INSTALL_ID_COOKIE, installId, {
        path: '/dev',
        httpOnly: true,
        sameSite: 'strict',
      });
      return next();
    },

    /** The running monitors of this browser and of any real phone, newest first. */
    async runningMonitors(request) {
      const lists = await Promise.all([...inBrowser(request), ...realPhones].map(monitorsOf));
      return lists
        .flat()
        .filter(({ status }) => ['searching', 'found'].includes(status))
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    },

    /** Erases this browser's install from the server, so that nothing keeps checking for it. */
    erase: (request) =>
      Promise.all(inBrowser(request).map((id) => call('DELETE', `/devices/${id}`, id))),
  };
}
