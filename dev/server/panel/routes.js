import express from 'express';
import { findService, services } from '../../../domain/catalogue.js';
import { createWording } from '../../../domain/wording.js';
import { checkNow } from '../checkNow.js';
import { getServerTime } from '../clock.js';
import { publishMatchingSlot } from './matchingSlot.js';
import { readFault, readFutureSlot, readPlace, readSlot } from './input.js';
import { SITE_NAMES, nameOfFault, panelOptions, standInUrl } from './options.js';
import { DevRefusal } from '../refusal.js';

const NO_MONITOR = 'No monitor is running. Create or resume one in the app first.';

const { say } = createWording('en');

const when = ({ day, time, persons }) =>
  `${say.fullDay(day)} at ${time}${persons > 1 ? ` for ${persons}` : ''}`;

const whenAndWhere = (slot) => `${when(slot)}, ${say.location(slot.locationId)}`;

const describeMonitor = (monitor) =>
  [say.service(monitor.serviceId), say.locations(monitor.locationIds), say.range(monitor)].join(
    ', ',
  );

function describeSite(authority, fault) {
  const behaviour = fault ? nameOfFault(fault) : 'Works again';
  return `${SITE_NAMES[authority]} ${behaviour[0].toLowerCase()}${behaviour.slice(1)}.`;
}

/** What the dev page's panel can do. Every change is checked at once, so nobody waits for it. */
export function panelRoutes({ server, sites, installs }) {
  const routes = express.Router().use(express.json());

  async function checkPublished(slot) {
    await checkNow(server);
    const { authority } = findService(slot.serviceId);
    const fault = sites.faults()[authority];
    const warning = fault ? ` Note that ${describeSite(authority, fault)}` : '';
    return { slot, message: `Published ${whenAndWhere(slot)}.${warning}` };
  }

  routes.get('/options', (request, response) => response.json(panelOptions(sites)));

  routes.get('/monitors', async (request, response) => {
    const monitors = await installs.runningMonitors(request);
    response.json(monitors.map((monitor) => ({ id: monitor.id, name: describeMonitor(monitor) })));
  });

  routes.post('/matching-slots', async (request, response) => {
    const monitors = await installs.runningMonitors(request);
    const monitor = monitors.find(({ id }) => id === request.body?.monitorId) ?? monitors[0];
    if (!monitor) return response.json({ message: NO_MONITOR });
    return response.json(
      await checkPublished(await publishMatchingSlot({ server, sites }, monitor)),
    );
  });

  routes.get('/slots', ({ query }, response) => {
    response.json(sites.list(readPlace(query)).map((slot) => ({ slot, when: when(slot) })));
  });

  routes.post('/slots', async ({ body }, response) => {
    const slot = readFutureSlot(body, await getServerTime(server.pool));
    sites.publish(slot);
    response.json(await checkPublished(slot));
  });

  routes.delete('/slots', async ({ body }, response) => {
    const slot = readSlot(body);
    sites.withdraw(slot);
    await checkNow(server);
    response.json({ message: `Took away ${whenAndWhere(slot)}.` });
  });

  routes.put('/faults/:authority', async ({ params, body }, response) => {
    const { authority, fault } = readFault(params, body);
    sites.setFault(authority, fault);
    await checkNow(server);
    response.json({ message: describeSite(authority, fault) });
  });

  routes.post('/checks', async (request, response) => {
    await checkNow(server);
    response.json({ message: 'Checked everything that is being watched.' });
  });

  routes.get('/booking-page', ({ query }, response) => {
    const service = services.find(({ bookingUrl }) => bookingUrl === query.url);
    if (!service) throw new DevRefusal(404, 'That is not a booking address from the catalogue.');
    response.redirect(standInUrl(sites, service));
  });

  routes.delete('/install', async (request, response) => {
    await installs.erase(request);
    response.json({});
  });

  return routes;
}
