import { array, assert, nat, property, tuple } from 'fast-check';
import {
  allTimeExcept,
  goodRead,
  mergeSpans,
  overlayReads,
  poolReads,
  spanOfDays,
} from '../../../server/sources/reading/spans.js';
import { getRelativeDay, isCovered } from './support/reads.js';

describe('any list of spans', () => {
  const arbitrarySpan = tuple(nat(20), nat(3)).map(([startOffset, extraDays]) =>
    spanOfDays(getRelativeDay(startOffset), getRelativeDay(startOffset + extraDays)),
  );
  const arbitrarySpans = array(arbitrarySpan);
  const arbitraryDay = nat(25).map(getRelativeDay);
  const containsDay = (spans, day) => isCovered({ covers: spans }, day, '00:00');

  it('merges to the same result in either order', () => {
    assert(
      property(arbitrarySpans, (spans) => {
        expect(mergeSpans(spans.toReversed())).toEqual(mergeSpans(spans));
      }),
    );
  });

  it('contains the same days after mergeSpans', () => {
    assert(
      property(arbitrarySpans, arbitraryDay, (spans, day) => {
        expect(containsDay(mergeSpans(spans), day)).toBe(containsDay(spans, day));
      }),
    );
  });

  it('contains exactly the other days after allTimeExcept', () => {
    assert(
      property(arbitrarySpans, arbitraryDay, (spans, day) => {
        expect(containsDay(allTimeExcept(spans), day)).toBe(!containsDay(spans, day));
      }),
    );
  });
});

describe('two overlapping reads', () => {
  const createSlot = (dayOfMonth) => `2027-03-${dayOfMonth}T09:00:00+01:00`;
  const createCovers = (first, last) => [spanOfDays(`2027-03-${first}`, `2027-03-${last}`)];
  const reads = [
    goodRead([10, 15].map(createSlot), createCovers(10, 15)),
    goodRead([14, 20].map(createSlot), createCovers(14, 20)),
  ];

  it('overlayReads takes the overlap from the later read', () => {
    expect(overlayReads(reads)).toEqual({
      slots: [10, 14, 20].map(createSlot),
      covers: createCovers(10, 20),
    });
  });

  it('poolReads keeps every slot', () => {
    expect(poolReads(reads).slots).toEqual([10, 14, 15, 20].map(createSlot));
  });

  it('poolReads covers only the overlap', () => {
    expect(poolReads(reads).covers).toEqual(createCovers(14, 15));
  });
});
