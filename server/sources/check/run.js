/** Reads calendars one by one, and prints what it finds as it goes. */
import { findService, locations, services } from '../../../domain/catalogue.js';
import { addDays, dutchToday, slotDay, slotTime } from '../../../domain/days.js';
import { quote } from '../reading/failures.js';
import { CALENDARS, SITES } from '../sites.js';

const widest = (entries) => Math.max(...entries.map(({ id }) => id.length));
const [SERVICE_WIDTH, LOCATION_WIDTH] = [services, locations].map(widest);

const entriesOf = ({ serviceIds }) =>
  serviceIds.flatMap((serviceId) =>
    findService(serviceId).locationIds.map((locationId) => ({ serviceId, locationId })),
  );
const locationIdsOf = (calendar) => [
  ...new Set(entriesOf(calendar).map(({ locationId }) => locationId)),
];

function outcomeOf({ failure, slots }) {
  if (failure) return `FAILED  ${failure.message}`;
  if (slots.length === 0) return 'empty';
  const count = slots.length === 1 ? '1 slot' : `${slots.length} slots`;
  return `ok      ${count}, earliest ${slotDay(slots[0])} ${slotTime(slots[0])}`;
}

const label = ({ name, id }) => (id ? `${quote(name)} (id ${quote(id)})` : quote(name));

/** @returns {string[]} where a site's own lists and the catalogue disagree */
function differences(calendar, survey) {
  if (survey.failure) return [`FAILED to read the site's lists: ${survey.failure.message}`];
  const lines = survey.services
    .filter(({ knownAs }) => !knownAs)
    .map((service) => `The catalogue lacks the service ${label(service)}`);

  const ours = locationIdsOf(calendar);
  if (ours.some((id) => SITES[calendar.site].upstream.locations[id].anyOffice)) return lines;
  const lacking = survey.locations.filter(({ knownAs }) => !ours.includes(knownAs));
  const gone = ours.filter((id) => !survey.locations.some(({ knownAs }) => knownAs === id));
  return [
    ...lines,
    ...lacking.map(
      (place) => `The catalogue lacks the location ${label(place)} for ${calendar.id}`,
    ),
    ...gone.map((id) => `The site does not list ${id} for ${calendar.id}`),
  ];
}

/**
 * @param {ReturnType<import('../index.js').createSources>} sources
 * @param {{ sites: string[], days: number, origins: Record<string, string> }} options
 * @param {(line: string) => void} print
 * @returns {Promise<boolean>} whether everything could be read
 */
export async function runCheck(sources, { sites, days, origins }, print) {
  const calendars = CALENDARS.filter(({ site }) => sites.includes(site));
  const ranges = [{ from: dutchToday(), to: addDays(dutchToday(), days) }];
  const total = String(calendars.flatMap(entriesOf).length);
  const results = [];
  const surveys = [];

  async function readCalendar(calendar) {
    const queryLocations = locationIdsOf(calendar).map((id) => ({ id, ranges }));
    const read = await sources.read({
      calendar: calendar.id,
      persons: 1,
      locations: queryLocations,
    });
    for (const { serviceId, locationId } of entriesOf(calendar)) {
      results.push(read[locationId]);
      const progress = `${String(results.length).padStart(total.length)}/${total}`;
      const entry = `${serviceId.padEnd(SERVICE_WIDTH)}  ${locationId.padEnd(LOCATION_WIDTH)}`;
      print(`  ${progress}  ${entry}  ${outcomeOf(read[locationId])}`);
    }
  }

  for (const site of sites) {
    print(`${site} (${origins[site]})`);
    const notes = [];
    for (const calendar of calendars.filter((each) => each.site === site)) {
      await readCalendar(calendar);
      surveys.push(await sources.survey(calendar.id));
      notes.push(...differences(calendar, surveys.at(-1)));
    }
    new Set(notes).forEach((note) => print(`  ${note}`));
    print('');
  }

  const failedCount = results.filter(({ failure }) => failure).length;
  const emptyCount = results.filter(({ slots }) => slots?.length === 0).length;
  const okCount = results.length - failedCount - emptyCount;
  const hasSurveyFailure = surveys.some(({ failure }) => failure);
  const suffix = hasSurveyFailure ? "; a site's list of services or locations was unreadable" : '';
  print(`${okCount} ok, ${emptyCount} empty, ${failedCount} failed${suffix}`);
  return failedCount === 0 && !hasSurveyFailure;
}
