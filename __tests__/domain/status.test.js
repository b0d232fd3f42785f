import { isCheckDelayed, statusOf } from '../../domain/status.js';

const TODAY = '2027-03-15';
const MONITOR = { active: true, dateTo: TODAY, matches: [] };

test.each([
  ['searching', 'on its last day', {}],
  ['searching', 'with only closed matches', { matches: [{ open: false }] }],
  ['found', 'with an open match', { matches: [{ open: false }, { open: true }] }],
  [
    'paused',
    'when inactive, even with an open match',
    { active: false, matches: [{ open: true }] },
  ],
  ['expired', 'after its last day, even when inactive', { active: false, dateTo: '2027-03-14' }],
])('a monitor is %s %s', (expected, _, overrides) => {
  expect(statusOf({ ...MONITOR, ...overrides }, TODAY)).toBe(expected);
});

test.each([
  ['2027-03-15T10:03:00Z', false],
  ['2027-03-15T10:03:01Z', true],
])(
  'with a 60 s interval and a last check at 10:00, isCheckDelayed at %s is %s',
  (now, expected) => {
    expect(isCheckDelayed('2027-03-15T10:00:00Z', 60, Date.parse(now))).toBe(expected);
  },
);
