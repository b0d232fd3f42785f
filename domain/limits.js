/** Limits that the server enforces and the app tells people about. */

export const MAX_MONITORS = 200;

export const MAX_MATCHES = 20;

export const MAX_RANGE_MONTHS = 24;

export const WINDOW_STEP_MINUTES = 15;

/** A slot that has gone or passed, and every match of it, is erased after this long. */
export const GONE_SLOT_DAYS = 7;

/** A device with no running monitor is erased once it has not been seen for this long. */
export const IDLE_DEVICE_DAYS = 180;
