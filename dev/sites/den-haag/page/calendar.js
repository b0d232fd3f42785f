/** Runs in the browser: an office's date picker and list of times. */
import { call, element, get, queryDate, settings } from './shell.js';

const inDutch = (date, format) => date.toLocaleDateString('nl-NL', format);
const monthNames = (month) =>
  Array.from({ length: 12 }, (_, index) => inDutch(new Date(2000, index), { month }));
const daysAfter = (date, days) =>
  new Date(date.getFullYear(), date.getMonth(), date.getDate() + days);
const isoDay = (date) => queryDate(date).replace(/\b\d\b/g, '0$&');

const DUTCH = {
  locale: 'nl-NL',
  buttonLabel: 'Klik hier om de kalender te openen',
  placeholder: 'Kies een dag',
  selectedDateMessage: 'Gekozen dag:',
  prevMonthLabel: 'Vorige maand',
  nextMonthLabel: 'Volgende maand',
  monthSelectLabel: 'Maand',
  yearSelectLabel: 'Jaar',
  closeLabel: 'Sluiten',
  calendarHeading: 'Kies een dag',
  dayNames: ['zondag', 'maandag', 'dinsdag', 'woensdag', 'donderdag', 'vrijdag', 'zaterdag'],
  monthNames: monthNames('long'),
  monthNamesShort: monthNames('short'),
};

/** The times that the page has loaded for one office, by day. */
function createTimetable({ activity, office, range }) {
  const timesByDay = new Map();
  const [opens, closes] = [new Date(range.minDate), daysAfter(new Date(range.maxDate), 1)];

  async function load(month) {
    const monthEnd = new Date(month.getFullYear(), month.getMonth() + 1);
    let from = new Date(Math.max(month, opens));
    while (timesByDay.has(isoDay(from))) from = daysAfter(from, 1);
    if (from >= Math.min(monthEnd, closes)) return;

    const until = new Date(Math.min(settings.fiftyDays ? daysAfter(from, 50) : monthEnd, closes));
    for (let day = from; day < until; day = daysAfter(day, 1)) timesByDay.set(isoDay(day), []);
    const reply = await get(`appointment/${settings.timesCall ?? 'availabletimelist'}`, {
      fromDate: queryDate(from),
      toDate: queryDate(until),
      activityId: activity.id,
      amount: 1,
      locationId: office.id,
      currentAppointmentId: null,
    });
    for (const time of reply.availableTimesList ?? []) {
      timesByDay.get(time.slice(0, 10))?.push(time.slice(11, 16));
    }
  }

  return {
    load,
    timesOn: (day) => timesByDay.get(day) ?? [],
    hasTimesIn: (month) =>
      [...timesByDay].some(
        ([day, times]) => times.length > 0 && day.startsWith(isoDay(month).slice(0, 7)),
      ),
  };
}

export function createCalendar({ firstTime, ...source }) {
  const timetable = createTimetable(source);
  const firstFreeDay = settings.opensOnFirstFree ? firstTime?.slice(0, 10) : undefined;
  const isDisabled = Boolean(settings.disabledWhenFull) && !firstTime;
  const identifier = settings.unnamedDateField ? `day-${source.office.id}` : 'date-select';
  const message = element('p', { id: 'days-available-message', hidden: true });
  const times = element('select', { id: 'time-select', ariaLabel: 'Tijd' });
  const picker = element('duet-date-picker', {
    identifier,
    localization: DUTCH,
    disabled: isDisabled,
    value: firstFreeDay ?? '',
    min: firstFreeDay ?? source.range.minDate.slice(0, 10),
    max: source.range.maxDate.slice(0, 10),
    isDateDisabled: () => true,
  });

  function showTimes() {
    const options = timetable.timesOn(picker.value).map((time) => new Option(time, time));
    times.replaceChildren(new Option('Kies tijd', ''), ...options);
  }

  async function showMonth(month) {
    if (!isDisabled) await timetable.load(month);
    picker.isDateDisabled = (date) => timetable.timesOn(isoDay(date)).length === 0;
    message.textContent = `Er zijn geen dagen beschikbaar in ${inDutch(month, { month: 'long' })}.`;
    message.hidden = timetable.hasTimesIn(month);
    showTimes();
  }

  let visibleMonth = new Date(`${picker.min.slice(0, 7)}-01T00:00`);
  showMonth(visibleMonth);

  // Duet has no event for a change of month.
  new MutationObserver(() => {
    const [month, year] = [...picker.querySelectorAll('select')].map(({ value }) => value);
    if (!year || isoDay(new Date(year, month)) === isoDay(visibleMonth)) return;
    visibleMonth = new Date(year, month);
    setTimeout(showMonth, settings.delayMs ?? 0, visibleMonth);
  }).observe(picker, { subtree: true, characterData: true, childList: true });

  picker.addEventListener('duetChange', showTimes);
  times.onchange = () => call('proxy/warp/appointment', 'POST');

  return element(
    'div',
    {},
    element('label', { htmlFor: identifier }, 'Dag'),
    picker,
    message,
    times,
  );
}
