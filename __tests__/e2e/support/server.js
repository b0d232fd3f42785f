/** Reads and drives the server behind a test, without going through the app. */
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getServerTime } from '../../../dev/server/clock.js';
import { INSTALL_ID_COOKIE } from '../../../dev/server/installs.js';
import { findService } from '../../../domain/catalogue.js';
import { TODAY, getRelativeDay } from './dates.js';

/** Registers a new device with one monitor through the API. Only `serviceId` is required. */
export async function registerMonitor(request, { serviceId, ...settings }) {
  const installId = randomUUID();
  await request.put(`/api/devices/${installId}`, { data: { pushToken: randomUUID() } });
  const response = await request.put(`/api/monitors/${randomUUID()}`, {
    headers: { Authorization: `Bearer ${installId}` },
    data: {
      serviceId,
      locationIds: findService(serviceId).locationIds,
      dateFrom: TODAY,
      dateTo: getRelativeDay(30),
      active: true,
      ...settings,
    },
  });
  await expect(response).toBeOK();
}

/** @returns {Promise<object>} the body of `GET /monitors` for the install that runs in `page` */
export async function fetchServerState(page) {
  const cookies = await page.context().cookies();
  const installId = cookies.find(({ name }) => name === INSTALL_ID_COOKIE).value;
  const response = await page.request.get('/api/monitors', {
    headers: { Authorization: `Bearer ${installId}` },
  });
  await expect(response).toBeOK();
  return response.json();
}

export async function countRows({ pool }, tableName) {
  const { rowCount } = await pool.query(`SELECT FROM ${tableName}`);
  return rowCount;
}

/** @returns {object[]} one log line per check. `locations` maps a location id to its slot count */
export const getLoggedChecks = ({ logLines }) => logLines.filter(({ msg }) => msg === 'check');

/** A push leaves the outbox only after the relay accepts it, so `relay.messages` is then complete. */
export const waitForEmptyOutbox = (stack) =>
  expect.poll(() => countRows(stack, 'outbox'), 'rows in the outbox').toBe(0);

/** Asserts that a check read exactly one slot at `slot.locationId`, and that no push was sent. */
export async function expectSlotIgnored(stack, slot) {
  const slotCounts = getLoggedChecks(stack).map(({ locations }) => locations[slot.locationId]);
  expect(slotCounts, `slots read per check at ${slot.locationId}`).toContain(1);
  await waitForEmptyOutbox(stack);
  expect(stack.relay.messages, 'pushes sent').toEqual([]);
}

/** Moves the server's clock forward. Its scheduler then runs whatever has become due. */
export async function advanceClock(stack, seconds) {
  const now = await getServerTime(stack.pool);
  await stack.setClock(new Date(now + seconds * 1000));
}
