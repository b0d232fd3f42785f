/** Saving and removing a device's monitors. */
import { MAX_MONITORS } from '../../domain/limits.js';
import { exceedsPlan } from '../../domain/plans.js';
import { shareCalendars } from '../db/locks.js';
import { deleteMatches, trimMatches } from '../db/matches.js';
import { deleteMonitor, isTaken, listMonitors, upsertMonitor } from '../db/monitors.js';
import { replaceWatches } from '../db/watches.js';
import { Refusal } from '../refusal.js';
import { calendarOf } from '../sources/index.js';
import { changeDevice } from './registration.js';

const FEED = ['calendar', 'persons'];
const SEARCH = [
  ...FEED,
  'serviceId',
  'locationIds',
  'dateFrom',
  'dateTo',
  'timeFrom',
  'timeTo',
  'weekdays',
];

export const noSuchMonitor = () => new Refusal('not_found', 'This device has no such monitor.');

const differ = (a, b, fields) => JSON.stringify(a, fields) !== JSON.stringify(b, fields);

/**
 * Decides `active` and `pausedReason` for a save. A pause caused by a lapse survives a retry or an
 * edit, which may predate the lapse. A newer save with unchanged filters is a user's pause or resume.
 */
function resolveRunState(device, monitor, stored, monitors) {
  const isOverLimit = exceedsPlan(device.plan, monitor, monitors, device.today);

  if (stored?.pausedReason) {
    const isEdit = differ(stored, monitor, SEARCH);
    const isRepeat = monitor.updatedAt <= stored.updatedAt;
    const staysPaused = isRepeat || (isEdit && (!monitor.active || isOverLimit));
    if (staysPaused) return { active: false, pausedReason: stored.pausedReason };
  }
  if (isOverLimit) {
    throw new Refusal(
      'plan_limit',
      'Free runs one monitor at a time. Pause the other, or get Pro.',
    );
  }
  return { active: monitor.active, pausedReason: null };
}

/** Creates or changes a monitor, unless a newer version of it is stored. */
export const saveMonitor = (pool, caller, settings) =>
  changeDevice(pool, caller, async (db, device) => {
    const monitor = {
      ...settings,
      calendar: calendarOf(settings.serviceId),
      createdAt: settings.createdAt ?? device.now,
      updatedAt: settings.updatedAt ?? device.now,
    };
    const monitors = await listMonitors(db, device.id);
    const stored = monitors.find(({ id }) => id === monitor.id);

    if (stored && monitor.updatedAt < stored.updatedAt) return;
    if (!stored && monitors.length >= MAX_MONITORS) {
      throw new Refusal('plan_limit', `A device keeps at most ${MAX_MONITORS} monitors.`);
    }
    if (!stored && (await isTaken(db, monitor.id))) throw noSuchMonitor();
    const state = resolveRunState(device, monitor, stored, monitors);

    await shareCalendars(db, [monitor.calendar, (stored ?? monitor).calendar]);
    if (!(await upsertMonitor(db, device.id, { ...monitor, ...state }))) throw noSuchMonitor();

    if (stored && differ(stored, monitor, FEED)) await deleteMatches(db, monitor.id);
    else if (stored && differ(stored, monitor, SEARCH)) await trimMatches(db, monitor.id);

    if (differ(stored, monitor, SEARCH) || stored.active !== state.active) {
      await replaceWatches(db, [monitor.id]);
    }
  });

/** Removes a monitor if it is the device's own. */
export const removeMonitor = (pool, caller, monitorId) =>
  changeDevice(pool, caller, async (db, device) => {
    const monitor = (await listMonitors(db, device.id)).find(({ id }) => id === monitorId);
    if (!monitor) return;
    await shareCalendars(db, [monitor.calendar]);
    await deleteMonitor(db, monitor.id);
  });
