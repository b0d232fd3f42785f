import { GONE_SLOT_DAYS, IDLE_DEVICE_DAYS, MAX_MATCHES } from '../domain/limits.js';
import { pruneAlerted } from './db/alerted.js';
import { pruneDevices } from './db/devices.js';
import { listCalendars } from './db/feeds.js';
import { pruneJobs } from './db/jobs.js';
import { lockCalendar } from './db/locks.js';
import { pruneGoneMatches } from './db/matches.js';
import { transaction } from './db/pool.js';
import { pruneSlots } from './db/slots.js';

/** Deletes obsolete rows, so that storage does not grow over time. */
export async function runHousekeeping(pool) {
  for (const calendar of await listCalendars(pool)) {
    await transaction(pool, async (db) => {
      await lockCalendar(db, calendar);
      await pruneSlots(db, calendar, GONE_SLOT_DAYS);
      await pruneGoneMatches(db, calendar, MAX_MATCHES);
    });
  }
  await pruneAlerted(pool);
  await pruneDevices(pool, IDLE_DEVICE_DAYS);
  await pruneJobs(pool);
}
