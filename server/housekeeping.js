import { GONE_SLOT_DAYS, IDLE_DEVICE_DAYS } from '../domain/limits.js';
import { pruneAlerted } from './db/alerted.js';
import { pruneDevices } from './db/devices.js';
import { listCalendars } from './db/feeds.js';
import { pruneJobs } from './db/jobs.js';
import { lockCalendar } from './db/locks.js';
import { transaction } from './db/pool.js';
import { pruneSlots } from './db/slots.js';

/** Erases what is of no more use, so that storage stays flat. */
export async function keepHouse(pool) {
  for (const calendar of await listCalendars(pool)) {
    await transaction(pool, async (db) => {
      await lockCalendar(db, calendar);
      await pruneSlots(db, calendar, GONE_SLOT_DAYS);
    });
  }
  await pruneAlerted(pool);
  await pruneDevices(pool, IDLE_DEVICE_DAYS);
  await pruneJobs(pool);
}
