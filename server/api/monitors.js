import { Router } from 'express';
import { statusOf } from '../../domain/status.js';
import { listResults } from '../db/results.js';
import { noSuchMonitor, removeMonitor, saveMonitor } from '../devices/monitors.js';
import { requireDevice } from './guards.js';
import { readId, readMonitor } from './input.js';

const toAnswer = (monitor, today) => ({
  ...monitor,
  status: statusOf(monitor, today),
  matches: monitor.matches.map(({ id, locationId, slotStart, foundAt, notified, open }) => ({
    id,
    monitorId: monitor.id,
    slotKey: `${monitor.serviceId}|${locationId}|${slotStart}`,
    locationId,
    slotStart,
    foundAt: new Date(foundAt),
    notified,
    open,
  })),
});

/** The calls about the monitors of the calling device. */
export const monitorRoutes = ({ pool, intervals }) =>
  Router()
    .get('/monitors', requireDevice(pool), async ({ device }, response) => {
      const monitors = await listResults(pool, device.id);
      response.json({
        serverTime: device.now,
        plan: device.plan,
        intervalSeconds: intervals[device.plan],
        monitors: monitors.map((monitor) => toAnswer(monitor, device.today)),
      });
    })

    .put('/monitors/:id', requireDevice(pool), async (request, response) => {
      const { device } = request;
      const settings = readMonitor(request);
      await saveMonitor(pool, device, settings);
      const [monitor] = await listResults(pool, device.id, settings.id);
      if (!monitor) throw noSuchMonitor();
      response.json(toAnswer(monitor, device.today));
    })

    .delete('/monitors/:id', requireDevice(pool), async (request, response) => {
      await removeMonitor(pool, request.device, readId(request, 'id'));
      response.status(204).end();
    });
