/**
 * Between the app's `YYYY-MM-DD` and `HH:mm` text and the native pickers' `Date`. Only the digits
 * that the picker shows count, so the phone's time zone changes nothing.
 */
import { lightFormat } from 'date-fns/lightFormat';
import { fromLocalDate, toLocalDate } from '../../domain/days';
import { WINDOW_STEP_MINUTES } from '../../domain/limits';

// Mid-January, when no clock change skips an hour.
const toLocalTime = (time) => new Date(2001, 0, 15, ...time.split(':').map(Number));

/** The props that both native pickers take. */
export function toNativeProps({ mode, value, min, max }) {
  if (mode === 'time') {
    return { mode, value: toLocalTime(value), minuteInterval: WINDOW_STEP_MINUTES };
  }
  return {
    mode,
    value: toLocalDate(value),
    minimumDate: min && toLocalDate(min),
    maximumDate: max && toLocalDate(max),
  };
}

export const fromNativeValue = (mode, date) =>
  mode === 'time' ? lightFormat(date, 'HH:mm') : fromLocalDate(date);
