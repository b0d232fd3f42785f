/** What Free and Pro allow. */
import { isRunning } from './status.js';

/** In the order that they are served. */
export const PLANS = ['pro', 'free'];

export const INTERVAL_SECONDS = { pro: 60, free: 900 };

export const FREE_RUNNING_MONITORS = 1;

/** A store renews while the app is closed, so a renewing subscription outlives its last report. */
export const RENEWAL_GRACE_DAYS = 35;

/**
 * Whether saving a monitor would run more of them than the plan allows.
 * @param {'free' | 'pro'} plan
 * @param {{ id: string, active: boolean, dateTo: string }} monitor as it would be saved
 * @param {{ id: string, active: boolean, dateTo: string }[]} monitors all that the device has now
 * @param {string} today
 */
export function exceedsPlan(plan, monitor, monitors, today) {
  if (plan === 'pro' || !isRunning(monitor, today)) return false;
  const others = monitors.filter((other) => other.id !== monitor.id && isRunning(other, today));
  return others.length >= FREE_RUNNING_MONITORS;
}
