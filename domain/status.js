/** A monitor's status, by the same rule on the phone and on the server. */

export const isExpired = (monitor, today) => monitor.dateTo < today;

/** Whether a monitor is being checked: neither paused nor expired. */
export const isRunning = (monitor, today) => monitor.active && !isExpired(monitor, today);

/**
 * @param {{ active: boolean, dateTo: string, matches: { open: boolean }[] }} monitor
 * @param {string} today
 * @returns {'expired' | 'paused' | 'found' | 'searching'}
 */
export function statusOf(monitor, today) {
  if (isExpired(monitor, today)) return 'expired';
  if (!monitor.active) return 'paused';
  return monitor.matches.some((match) => match.open) ? 'found' : 'searching';
}

/** Whether the last check is more than three intervals old. */
export const isCheckDelayed = (lastCheckedAt, intervalSeconds, now) =>
  now - Date.parse(lastCheckedAt) > 3 * intervalSeconds * 1000;
