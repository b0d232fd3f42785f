import { blankDraft, haveSameSettings, withService } from '../../domain/draft.js';
import { QUICK_RANGES, rangeBefore, rangeIncluding } from '../../domain/ranges.js';

const TODAY = '2027-03-01';

const monitor = {
  ...withService(blankDraft(TODAY), 'ind-biometrics'),
  locationIds: ['ind-amsterdam', 'ind-den-bosch-biometrics'],
  dateFrom: '2027-03-10',
  dateTo: '2027-03-31',
  persons: 4,
  active: true,
};

describe('withService', () => {
  it('keeps only the locations that offer the new service', () => {
    expect(withService(monitor, 'ind-permit-collection').locationIds).toEqual(['ind-amsterdam']);
  });

  it('selects the location of a service that has only one', () => {
    const { locationIds } = withService(monitor, 'rotterdam-naturalisation');
    expect(locationIds).toEqual(['rotterdam-centrum']);
  });

  it('sets the authority', () => {
    expect(withService(monitor, 'rotterdam-naturalisation').authority).toBe('ROTTERDAM');
  });

  it.each([
    ['ind-permit-collection', 4],
    ['rotterdam-naturalisation', 1],
  ])('clamps 4 persons for %s to %i', (serviceId, expected) => {
    expect(withService(monitor, serviceId).persons).toBe(expected);
  });
});

describe('haveSameSettings', () => {
  it('ignores the order of locationIds', () => {
    const locationIds = monitor.locationIds.toReversed();
    expect(haveSameSettings(monitor, { ...monitor, locationIds })).toBe(true);
  });

  it('detects a changed field', () => {
    expect(haveSameSettings(monitor, { ...monitor, weekdays: [3] })).toBe(false);
  });
});

it('clamps a one-month quick range to the end of a shorter month', () => {
  expect(QUICK_RANGES.oneMonth('2027-01-31').dateTo).toBe('2027-02-28');
});

describe('rangeIncluding', () => {
  it.each([
    ['2027-03-04', { dateFrom: '2027-03-04', dateTo: '2027-03-31' }],
    ['2027-04-14', { dateFrom: '2027-03-10', dateTo: '2027-04-14' }],
  ])('extends the range to %s', (day, expected) => {
    expect(rangeIncluding(monitor, day, TODAY)).toEqual(expected);
  });

  it('returns null when the range would exceed the maximum length', () => {
    expect(rangeIncluding(monitor, '2029-03-11', TODAY)).toBeNull();
  });
});

describe('rangeBefore', () => {
  it('ends on the day before bookedDay', () => {
    expect(rangeBefore(monitor, '2027-03-11', TODAY).dateTo).toBe('2027-03-10');
  });

  it('never moves dateTo later', () => {
    expect(rangeBefore(monitor, '2027-06-01', TODAY).dateTo).toBe('2027-03-31');
  });

  it('returns null when bookedDay is dateFrom', () => {
    expect(rangeBefore(monitor, '2027-03-10', TODAY)).toBeNull();
  });

  it('returns null when bookedDay is today', () => {
    expect(rangeBefore(monitor, '2027-03-20', '2027-03-20')).toBeNull();
  });

  it('returns null when no remaining day is one of the weekdays', () => {
    expect(rangeBefore({ ...monitor, weekdays: [5] }, '2027-03-12', TODAY)).toBeNull();
  });
});
