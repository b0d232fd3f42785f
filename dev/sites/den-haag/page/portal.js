/** Runs in the browser: the stand-in portal's steps. */
import { createCalendar } from './calendar.js';
import { call, element, get, queryDate, settings } from './shell.js';

const step = document.querySelector('#step');

function show(heading, ...content) {
  document.querySelector('main h1').textContent = heading;
  step.replaceChildren(...content);
}

function loadFirstTimes(activity, offices, { maxDate }) {
  if (settings.withoutFirstTimes) return [];
  return get('appointment/firstAvailableAppointmentTime', [
    ['toDate', queryDate(new Date(maxDate))],
    ['activityId', activity.id],
    ['amount', 1],
    ...offices.map(({ locationNumber }) => ['locationNumber', locationNumber]),
  ]);
}

async function showPlaceAndTime(activity) {
  show('Kies plek en tijd');
  const [offices, range] = await Promise.all([
    get('location/forappointment', { selectedActivityId: activity.id }),
    get('activity/appointmentdaterange', { activityId: activity.id }),
  ]);
  const firstTimes = await loadFirstTimes(activity, offices, range);

  function calendarOf(office) {
    const first = firstTimes.find(({ locationId }) => locationId === office.id);
    return createCalendar({ activity, office, range, firstTime: first?.firstAvailableTime });
  }
  if (offices.length === 1) return step.append(calendarOf(offices[0]));

  const list = element('div');
  function choose(office) {
    const back = element('button', { className: 'btn edit-button' }, 'Wijzig locatie');
    const panel = element(
      'div',
      {},
      element('h2', {}, office.description),
      calendarOf(office),
      back,
    );
    back.onclick = () => {
      // As on the real portal, the old controls stay in the page.
      panel.hidden = true;
      list.hidden = false;
    };
    list.hidden = true;
    step.append(panel);
  }
  for (const office of offices) {
    const properties = { className: 'location-list-item', onclick: () => choose(office) };
    list.append(element('button', properties, element('h2', {}, office.description)));
  }
  step.append(list);
}

async function showServices() {
  await call('warp/login', 'POST');
  const activities = await get('activity/listforappointment');
  const product = Number(new URLSearchParams(location.search).get('product'));
  const next = element('button', { className: 'btn', disabled: true }, 'Volgende stap');
  const buttons = activities.map(({ description }) =>
    element('button', { className: 'activity-selectable-item' }, description),
  );

  activities.forEach((activity, index) => {
    buttons[index].onclick = () => {
      buttons.forEach((button) => (button.ariaPressed = String(button === buttons[index])));
      Object.assign(next, { disabled: false, onclick: () => showPlaceAndTime(activity) });
    };
    if (activity.number === product + (settings.productShift ?? 0)) buttons[index].click();
  });
  show('Kies wat u wilt regelen', ...buttons, next);
}

showServices();
