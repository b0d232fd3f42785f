/** The rules of alerting, as loops over plain lists. It shares no code with the server. */

const HOUR = 3_600_000;

/** Early March is winter time. */
const dutchText = (instant) => new Date(instant + HOUR).toISOString().slice(0, 16);
const startOf = ({ day, time }) => `${day}T${time}`;
const productOf = (serviceId) => (serviceId.endsWith('collection') ? 'collection' : serviceId);
const keyOf = (slot) => `${startOf(slot)} ${slot.locationId} ${productOf(slot.serviceId)}`;

function isInWindow(time, { timeFrom, timeTo }) {
  if (timeFrom === null) return true;
  if (timeFrom < timeTo) return timeFrom <= time && time < timeTo;
  return !(timeTo <= time && time < timeFrom);
}

export function createNaiveModel(start) {
  let now = Date.parse(start);
  const slots = new Map();
  const devices = [];

  const isRunning = (monitor) => monitor.active && monitor.dateTo >= dutchText(now).slice(0, 10);

  const fits = (monitor, slot) =>
    productOf(monitor.serviceId) === productOf(slot.serviceId) &&
    monitor.locationIds.includes(slot.locationId) &&
    monitor.persons <= slot.persons &&
    monitor.dateFrom <= slot.day &&
    slot.day <= monitor.dateTo &&
    monitor.weekdays.includes(new Date(slot.day).getUTCDay() || 7) &&
    isInWindow(slot.time, monitor) &&
    startOf(slot) > dutchText(now);

  function alertsFor(device, { serviceId, persons }) {
    const isOnFeed = (monitor) =>
      productOf(monitor.serviceId) === productOf(serviceId) && monitor.persons === persons;
    const monitors = device.monitors.filter(isRunning).filter(isOnFeed);
    const news = [...slots.keys()].sort().flatMap((key) => {
      const slot = slots.get(key);
      const alertedAt = device.alertedAt.get(key) ?? -Infinity;
      const isNews = slot.openedAt[persons] > alertedAt + 24 * HOUR;
      return isNews && monitors.some((monitor) => fits(monitor, slot)) ? [slot] : [];
    });

    for (const slot of news) device.alertedAt.set(keyOf(slot), now);
    const alert = (slot, more) => ({ to: device.name, start: startOf(slot), more });
    return news.length > 3 ? [alert(news[0], news.length - 1)] : news.map((slot) => alert(slot, 0));
  }

  return {
    addDevice(name) {
      devices.push({ name, plan: 'free', hasToken: true, monitors: [], alertedAt: new Map() });
      return devices.at(-1);
    },

    pass(ms) {
      now += ms;
    },

    /** Gives a slot room for so many people. With none, it has gone. */
    setSlot(slot) {
      const before = slots.get(keyOf(slot)) ?? { persons: 0, openedAt: {} };
      const openedAt = { ...before.openedAt };
      for (let party = before.persons + 1; party <= slot.persons; party += 1) {
        const onlyGrew = before.persons > 0 && !(party in openedAt);
        openedAt[party] = onlyGrew ? openedAt[before.persons] : now;
      }
      slots.set(keyOf(slot), { ...slot, openedAt });
    },

    /** Says whether the plan allows it. */
    save(device, monitor) {
      const stored = device.monitors.find(({ id }) => id === monitor.id);
      const others = device.monitors.filter((other) => other !== stored && isRunning(other));
      if (device.plan === 'free' && isRunning(monitor) && others.length > 0) return false;
      if (stored) Object.assign(stored, monitor);
      else device.monitors.push({ ...monitor });
      return true;
    },

    setPlan(device, plan) {
      device.plan = plan;
      const lapsed = plan === 'free';
      const affected = lapsed
        ? device.monitors.filter(isRunning).slice(1)
        : device.monitors.filter((monitor) => monitor.lapsed);
      for (const monitor of affected) Object.assign(monitor, { active: !lapsed, lapsed });
    },

    /** The alerts of one check of a feed, for devices on these plans. */
    check: (feed, plans) =>
      devices
        .filter((device) => device.hasToken && plans.includes(device.plan))
        .flatMap((device) => alertsFor(device, feed)),

    openMatches: (monitor) =>
      [...slots.values()]
        .filter((slot) => fits(monitor, slot))
        .map(startOf)
        .sort(),
  };
}
