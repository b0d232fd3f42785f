import {
  FIRST_CHECK_MS,
  getDisplayStatus,
  getHeartbeat,
  isWatched,
  notesOf,
  sortByUrgency,
} from '../../domain/outlook.js';
import { closePastMatches, splitMatches } from '../../domain/slots.js';

const now = Date.parse('2027-03-01T09:00:00Z');
const today = '2027-03-01';
const match = {
  id: 'match-1',
  locationId: 'ind-zwolle',
  slotStart: '2027-03-15T08:30:00+01:00',
  open: true,
};

const buildMonitor = (overrides) => ({
  authority: 'IND',
  dateFrom: '2027-03-10',
  dateTo: '2027-03-31',
  active: true,
  createdAt: '2027-02-01T00:00:00Z',
  serverRegistered: true,
  watchedUntil: '2027-03-31',
  matches: [],
  degradedLocationIds: [],
  refusal: null,
  awaitsCheckSince: null,
  lastCheckedAt: null,
  nearestOutsideDate: null,
  ...overrides,
});

it.each([
  ['2027-03-01', true],
  ['2027-02-28', false],
  [null, false],
])('isWatched with watchedUntil = %s is %s', (watchedUntil, expected) => {
  expect(isWatched(buildMonitor({ watchedUntil }), today)).toBe(expected);
});

it('sortByUrgency puts found monitors first and stopped monitors last', () => {
  const monitors = [
    buildMonitor({ dateTo: '2027-02-28' }),
    buildMonitor({ active: false }),
    buildMonitor(),
    buildMonitor({ watchedUntil: null }),
    buildMonitor({ matches: [match] }),
  ];
  const statuses = sortByUrgency(monitors, today).map((sorted) => getDisplayStatus(sorted, today));
  expect(statuses).toEqual(['found', 'notWatching', 'searching', 'paused', 'expired']);
});

describe('getHeartbeat with a 60 s interval', () => {
  const context = { now, today, intervalSeconds: 60 };
  const lastMonth = '2027-02-01T00:00:00Z';

  it.each([
    [false, 'a check three intervals ago', { lastCheckedAt: '2027-03-01T08:57:00Z' }],
    [true, 'a check over three intervals ago', { lastCheckedAt: '2027-03-01T08:56:59Z' }],
    [false, 'a paused monitor', { lastCheckedAt: lastMonth, active: false }],
    [false, 'a resumed monitor', { lastCheckedAt: lastMonth, awaitsCheckSince: now }],
    [false, 'a pending first check', { awaitsCheckSince: now - FIRST_CHECK_MS + 1 }],
    [true, 'an overdue first check', { awaitsCheckSince: now - FIRST_CHECK_MS }],
  ])('sets isDelayed to %s for %s', (expected, _, overrides) => {
    expect(getHeartbeat(buildMonitor(overrides), context).isDelayed).toBe(expected);
  });

  it('sets isStale for a resumed monitor until its first check', () => {
    const monitor = buildMonitor({ lastCheckedAt: lastMonth, awaitsCheckSince: now });
    expect(getHeartbeat(monitor, context).isStale).toBe(true);
  });
});

it.each([
  [['nearest'], { nearestOutsideDate: '2027-03-04' }],
  [['hiddenDates', 'nearest'], { authority: 'ROTTERDAM', nearestOutsideDate: '2027-03-04' }],
  [['nearest'], { authority: 'ROTTERDAM', nearestOutsideDate: '2027-04-04' }],
  [['hiddenTimes'], { authority: 'ROTTERDAM', otherSlotCount: 1 }],
  [['refused'], { serverRegistered: false, refusal: 'invalid' }],
  [[], { serverRegistered: false, watchedUntil: null }],
  [[], { matches: [match], otherSlotCount: 3 }],
  [[], { active: false, nearestOutsideDate: '2027-04-04', degradedLocationIds: ['ind-zwolle'] }],
])('notesOf returns %j for %j', (expected, overrides) => {
  expect(notesOf(buildMonitor(overrides), today)).toEqual(expected);
});

describe('closePastMatches', () => {
  const monitor = buildMonitor({ matches: [match] });
  const slotStartMs = Date.parse(match.slotStart);

  it('returns the same monitor before slotStart', () => {
    expect(closePastMatches(monitor, slotStartMs - 1)).toBe(monitor);
  });

  it('closes a match at slotStart', () => {
    expect(closePastMatches(monitor, slotStartMs).matches).toEqual([{ ...match, open: false }]);
  });
});

describe('splitMatches', () => {
  const context = { now, today, isStale: false };
  const alert = { matchId: match.id };

  it.each([
    ['open', 'a confirmed match', {}],
    ['unchecked', 'a paused monitor', { active: false }],
    ['unchecked', 'a degraded location', { degradedLocationIds: [match.locationId] }],
  ])('sets availability to %s for %s', (expected, _, overrides) => {
    const monitor = buildMonitor({ matches: [match], ...overrides });
    expect(splitMatches(monitor, alert, context).lead.availability).toBe(expected);
  });

  it('sets availability to unchecked when the last check is stale', () => {
    const monitor = buildMonitor({ matches: [match] });
    const { lead } = splitMatches(monitor, alert, { ...context, isStale: true });
    expect(lead.availability).toBe('unchecked');
  });

  it.each([
    ['closed', { ...match, open: false }],
    ['in the past', { ...match, slotStart: '2027-03-01T10:00:00+01:00' }],
  ])('returns an alerted match that is %s as goneAlert', (_, goneMatch) => {
    const slots = splitMatches(buildMonitor({ matches: [goneMatch] }), alert, context);
    expect(slots).toEqual({ goneAlert: goneMatch, lead: undefined, others: [] });
  });

  it('excludes the lead match from others', () => {
    expect(splitMatches(buildMonitor({ matches: [match] }), alert, context).others).toEqual([]);
  });

  it('prefers a confirmed match over an earlier unconfirmed one', () => {
    const confirmed = { ...match, id: 'match-2', locationId: 'ind-amsterdam' };
    const degradedLocationIds = [match.locationId];
    const monitor = buildMonitor({ matches: [match, confirmed], degradedLocationIds });
    expect(splitMatches(monitor, {}, context).lead.id).toBe(confirmed.id);
  });
});
