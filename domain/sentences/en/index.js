/** The English sentence table, by screen or topic. */
import alerts from './alerts.js';
import authorities from './authorities.js';
import booked from './booked.js';
import common from './common.js';
import detail from './detail.js';
import form from './form.js';
import invalid from './invalid.js';
import monitor from './monitor.js';
import monitors from './monitors.js';
import notifications from './notifications.js';
import onboarding from './onboarding.js';
import paywall from './paywall.js';
import plan from './plan.js';
import purchase from './purchase.js';
import push from './push.js';
import refusal from './refusal.js';
import settings from './settings.js';
import weekdays from './weekdays.js';

export default {
  alerts,
  authorities,
  booked,
  common,
  detail,
  form,
  invalid,
  monitor,
  monitors,
  notifications,
  onboarding,
  paywall,
  plan,
  purchase,
  push,
  refusal,
  settings,
  weekdays,
};
