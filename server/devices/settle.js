/** What time and plan changes do to a device's monitors: expiry, lapse and the return of Pro. */
import { findUnsettledDevices, lockDevice, savePlan } from '../db/devices.js';
import { shareCalendars } from '../db/locks.js';
import { listMonitors, pauseBeyondFree, resumeLapsed } from '../db/monitors.js';
import { queueNotice } from '../db/outbox.js';
import { transaction } from '../db/pool.js';
import { deleteWatches, findJustExpired, replaceWatches } from '../db/watches.js';

const DEVICES_PER_ROUND = 500;

/** Waits for the checks of a locked device's monitors, keeps new ones out, and gives the ids. */
export async function holdMonitors(db, device) {
  const monitors = await listMonitors(db, device.id);
  await shareCalendars(
    db,
    monitors.map(({ calendar }) => calendar),
  );
  return monitors.map(({ id }) => id);
}

async function changePlan(db, { id, duePlan }) {
  await savePlan(db, id, duePlan);
  if (duePlan === 'pro') await resumeLapsed(db, id);
  else if ((await pauseBeyondFree(db, id)) > 0) await queueNotice(db, id, 'pro_ended');
}

/**
 * Brings a locked device's monitors in line with the date and with the plan that it is due.
 * @param {import('../db/devices.js').Device} device
 * @param {{ checkAnew?: boolean }} [options] give them a first check even if the plan stays
 */
export async function settle(db, device, { checkAnew = false } = {}) {
  const monitorIds = await holdMonitors(db, device);

  for (const monitorId of await findJustExpired(db, device.id)) {
    await deleteWatches(db, [monitorId]);
    await queueNotice(db, device.id, 'expired', monitorId);
  }

  const planChanges = device.duePlan !== device.plan;
  if (planChanges) await changePlan(db, device);
  if (planChanges || checkAnew) await replaceWatches(db, monitorIds);
}

export const settleDevice = (pool, deviceId) =>
  transaction(pool, async (db) => {
    const device = await lockDevice(db, deviceId);
    if (device) await settle(db, device);
  });

/** Lets monitors expire and Pro lapse while the app is closed. */
export async function settleDueDevices(pool) {
  for (const deviceId of await findUnsettledDevices(pool, DEVICES_PER_ROUND)) {
    await settleDevice(pool, deviceId);
  }
}
