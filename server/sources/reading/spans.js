/**
 * The time that a read speaks for. Lists of spans come out sorted and merged, so that an unchanged
 * site gives an identical read.
 *
 * @typedef {import('../contract.js').Span} Span
 * @typedef {import('../contract.js').GoodRead} GoodRead
 */
import { addDays } from '../../../domain/days.js';
import { ALL_TIME } from '../contract.js';

// An open end, as text that sorts before or after every time.
const DAWN = '0';
const DUSK = '9';

const toPair = ({ from, until }) => [from ?? DAWN, until ?? DUSK];
const toSpan = ([from, until]) => ({
  from: from === DAWN ? null : from,
  until: until === DUSK ? null : until,
});
const lasts = ([from, until]) => from < until;

export const midnight = (day) => `${day}T00:00`;

/** @returns {Span} whole days, both included */
export const spanOfDays = (first, last = first) => ({
  from: midnight(first),
  until: midnight(addDays(last, 1)),
});

/** @returns {Span[]} */
export function mergeSpans(spans) {
  const pairs = spans.map(toPair).filter(lasts);
  const merged = [];
  for (const [from, until] of pairs.sort(([a], [b]) => (a < b ? -1 : 1))) {
    const last = merged.at(-1);
    if (!last || from > last[1]) merged.push([from, until]);
    else if (until > last[1]) last[1] = until;
  }
  return merged.map(toSpan);
}

/** @returns {Span[]} */
export function allTimeExcept(spans) {
  const holes = mergeSpans(spans).map(toPair);
  const starts = [DAWN, ...holes.map(([, until]) => until)];
  return starts
    .map((from, index) => [from, holes[index]?.[0] ?? DUSK])
    .filter(lasts)
    .map(toSpan);
}

/** Whether merged spans hold the whole of another span. */
export function coversSpan(spans, span) {
  const [start, end] = toPair(span);
  return spans.map(toPair).some(([from, until]) => from <= start && end <= until);
}

/** @returns {Span[]} the time that all of the lists have in common */
export const sharedSpans = (...lists) => allTimeExcept(lists.flatMap(allTimeExcept));

function slotsWithin(spans, slots) {
  const pairs = spans.map(toPair);
  return slots.filter((slot) => pairs.some(([from, until]) => from <= slot && slot < until));
}

/** @returns {GoodRead} whatever order the site used, and however often it repeated itself */
export const goodRead = (slots, covers = ALL_TIME) => ({
  slots: [...new Set(slots)].sort(),
  covers: mergeSpans(covers),
});

/** @returns {GoodRead} what "the earliest time is this" says: that, and that none is before it */
export function earliestRead(slot) {
  const nextMinute = new Date(Date.parse(`${slot.slice(0, 16)}Z`) + 60_000);
  return goodRead([slot], [{ from: null, until: nextMinute.toISOString().slice(0, 16) }]);
}

/** @returns {GoodRead} several reads of one place as one; where they overlap, the later is right */
export function overlayReads(reads) {
  const slots = reads.flatMap((read, index) => {
    const later = reads.slice(index + 1).flatMap(({ covers }) => covers);
    return slotsWithin(allTimeExcept(later), read.slots);
  });
  const covers = reads.flatMap((read) => read.covers);
  return goodRead(slots, covers);
}

/** @returns {GoodRead} the union of several offices' slots, with the intersection of their covers */
export function poolReads(reads) {
  const slots = reads.flatMap((read) => read.slots);
  return goodRead(slots, sharedSpans(...reads.map((read) => read.covers)));
}
