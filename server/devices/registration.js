/** A device's comings and goings: it reports itself, is recognised, and is erased. */
import { isDeepStrictEqual } from 'node:util';
import * as devices from '../db/devices.js';
import { lockToken } from '../db/locks.js';
import { deleteMonitorsOfDevice } from '../db/monitors.js';
import { deletePushesOfDevice } from '../db/outbox.js';
import { transaction } from '../db/pool.js';
import { Refusal } from '../refusal.js';
import { holdMonitors, settle, settleDevice } from './settle.js';

const unknownDevice = () =>
  new Refusal('unknown_device', 'Register this install first, and send its id as a bearer token.');

const isUpToDate = (device, report) =>
  device?.seenLately &&
  device.plan === device.duePlan &&
  isDeepStrictEqual(device, { ...device, ...report });

/**
 * Creates a device or takes in what it reports.
 * @param {Partial<import('../db/devices.js').Device>} report only the fields that it sent
 * @returns {Promise<'pro' | 'free'>} the plan now in force
 */
export async function registerDevice(pool, installId, report) {
  // Every sync starts with this call, and nearly all of them have nothing new.
  const known = await devices.findDevice(pool, installId);
  if (isUpToDate(known, report)) return known.plan;

  return transaction(pool, async (db) => {
    if (report.pushToken) {
      await lockToken(db, report.pushToken);
      await devices.freeToken(db, report.pushToken, installId);
    }
    const before = await devices.addDevice(db, installId);
    const device = await devices.saveReport(db, { ...before, ...report });

    // A first check alerts for the open matches that had no token to go to.
    const checkAnew = before.pushToken === null && device.pushToken !== null;
    if (checkAnew || device.plan !== device.duePlan) await settle(db, device, { checkAnew });
    return device.duePlan;
  });
}

/**
 * Loads the calling device, after applying any plan change that is due.
 * @param {string | undefined} installId
 * @param {typeof devices.findDevice} [findDevice] must select at least `DEVICE_STATE`
 * @throws {Refusal} `unknown_device`
 */
export async function authenticateDevice(pool, installId, findDevice = devices.findDevice) {
  let device = installId && (await findDevice(pool, installId));
  if (device && device.plan !== device.duePlan) {
    await settleDevice(pool, device.id);
    device = await findDevice(pool, installId);
  }
  if (!device) throw unknownDevice();
  if (!device.seenLately) await devices.markSeen(pool, device.id);
  return device;
}

/** Does `work` as the only change to a device, unless the device has been erased meanwhile. */
export const changeDevice = (pool, { id }, work) =>
  transaction(pool, async (db) => {
    const device = await devices.lockDevice(db, id);
    if (!device) throw unknownDevice();
    return work(db, device);
  });

/** Deletes every row of a device. When it resolves, no push to that device is in flight. */
export async function eraseDevice(pool, installId) {
  const device = await devices.findDevice(pool, installId);
  if (!device) return;

  const runWithDeviceLock = (callback) =>
    transaction(pool, async (db) => {
      await devices.lockDevice(db, device.id);
      await holdMonitors(db, device);
      await callback(db);
    });

  // Deleting pushes can wait for a slow relay. With the monitors gone, that wait locks no calendar.
  await runWithDeviceLock((db) => deleteMonitorsOfDevice(db, device.id));
  await runWithDeviceLock(async (db) => {
    await deletePushesOfDevice(db, device.id);
    await devices.deleteDevice(db, device.id);
  });
}
