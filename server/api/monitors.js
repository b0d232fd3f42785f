import { Router } from 'express';
import { statusOf } from '../../domain/status.js';
import { findDeviceWithResults, findMonitorWithResults } from '../db/results.js';
import { noSuchMonitor, removeMonitor, saveMonitor } from '../devices/monitors.js';
import { authenticateDevice } from '../devices/registration.js';
import { requireDevice } from './guards.js';
import { readBearer, readId, readMonitor } from './input.js';

const formatInstant = (instant) => instant && new Date(instant).toISOString();

const serializeMonitor = (monitor, today) => ({
  ...monitor,
  createdAt: formatInstant(monitor.createdAt),
  updatedAt: formatInstant(monitor.updatedAt),
  lastCheckedAt: formatInstant(monitor.lastCheckedAt),
  status: statusOf(monitor, today),
  matches: monitor.matches.map(({ id, locationId, slotStart, foundAt, notified, open }) => ({
    id,
    monitorId: monitor.id,
    slotKey: `${monitor.serviceId}|${locationId}|${slotStart}`,
    locationId,
    slotStart,
    foundAt,
    notified,
    open,
  })),
});

/** The routes for the calling device's monitors. */
export const createMonitorRouter = ({ pool, intervals }) =>
  Router()
    .get('/monitors', async (request, response) => {
      const device = await authenticateDevice(pool, readBearer(request), findDeviceWithResults);
      response.json({
        serverTime: device.now,
        plan: device.plan,
        intervalSeconds: intervals[device.plan],
        monitors: device.monitors.map((monitor) => serializeMonitor(monitor, device.today)),
      });
    })

    .put('/monitors/:id', requireDevice(pool), async (request, response) => {
      const { device } = request;
      const settings = readMonitor(request);
      await saveMonitor(pool, device, settings);
      const monitor = await findMonitorWithResults(pool, device.id, settings.id);
      if (!monitor) throw noSuchMonitor();
      response.json(serializeMonitor(monitor, device.today));
    })

    .delete('/monitors/:id', requireDevice(pool), async (request, response) => {
      await removeMonitor(pool, request.device, readId(request, 'id'));
      response.status(204).end();
    });
