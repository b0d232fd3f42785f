import { Router } from 'express';
import { queueTestAlert } from '../db/outbox.js';
import { changeDevice, eraseDevice, registerDevice } from '../devices/registration.js';
import { Refusal } from '../refusal.js';
import { limitRate, requireDevice } from './guards.js';
import { readDeviceReport, readId } from './input.js';

const TEST_ALERTS_PER_MINUTE = 3;

/** The calls about a device itself. */
export const createDeviceRouter = ({ pool, intervals }) =>
  Router()
    .put('/devices/:installId', async (request, response) => {
      const installId = readId(request, 'installId');
      const plan = await registerDevice(pool, installId, readDeviceReport(request));
      response.json({ plan, intervalSeconds: intervals[plan] });
    })

    .delete('/devices/:installId', async (request, response) => {
      await eraseDevice(pool, readId(request, 'installId'));
      response.status(204).end();
    })

    .post(
      '/test-alerts',
      requireDevice(pool),
      limitRate(TEST_ALERTS_PER_MINUTE, 'test alerts', (request) => request.device.id),
      async (request, response) => {
        if (!request.device.pushToken) {
          throw new Refusal('invalid', 'pushToken: Register one first.', 'pushToken');
        }
        await changeDevice(pool, request.device, queueTestAlert);
        response.status(202).end();
      },
    );
