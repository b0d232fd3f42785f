/** Takes in what a reader brought back. */
import { createHash } from 'node:crypto';
import { showsEarliestOnly } from '../../domain/catalogue.js';
import { addDays, slotDay, slotTime } from '../../domain/days.js';
import { lockCalendar } from '../db/locks.js';
import { transaction } from '../db/pool.js';
import { beginReadings, saveDoubt, saveFailure, saveGoodReads } from '../db/readings.js';
import { reviseSlots } from '../db/slots.js';
import { ALL_TIME } from '../sources/contract.js';

/** More slots than this do not go all at once as a rule, so that takes a second read to believe. */
const MOST_SLOTS_TO_VANISH = 20;

const isDoubtful = (previous, { slots }) =>
  slots.length === 0 && previous.slotCount > MOST_SLOTS_TO_VANISH && !previous.doubted;

const hashOf = (read) => createHash('sha1').update(JSON.stringify(read)).digest('base64');

/** The days that lie wholly inside spans. */
const wholeDays = (spans) =>
  spans
    .map(({ from, until }) => ({
      from: from && addDays(slotDay(from), slotTime(from) === '00:00' ? 0 : 1),
      to: until && addDays(slotDay(until), -1),
    }))
    .filter(({ from, to }) => !from || !to || from <= to);

async function applyGoodRead(db, feed, previous, read, askedDays) {
  const hash = hashOf(read);
  const isChanged = hash !== previous.hash;
  return {
    locationId: previous.locationId,
    revision: isChanged ? await reviseSlots(db, feed, previous, read) : previous.revision,
    hash,
    slotCount: read.slots.length,
    earliest: read.slots[0],
    serves: [...askedDays, ...wholeDays(showsEarliestOnly(feed.site) ? ALL_TIME : read.covers)],
  };
}

/**
 * Stores a read. A failure changes no slot: it is never "no slots".
 * @param {import('../db/feeds.js').Feed & { checkNumber: number }} feed
 * @param {import('../sources/contract.js').Query['locations']} locations what was asked
 * @param {import('../sources/contract.js').Read} read
 */
export const applyRead = (pool, feed, locations, read) =>
  transaction(pool, async (db) => {
    await lockCalendar(db, feed.calendar);
    const goodReads = [];

    for (const previous of await beginReadings(db, feed, locations)) {
      const { id, ranges } = locations.find((location) => location.id === previous.locationId);
      if (read[id].failure) await saveFailure(db, feed, id, read[id].failure.message);
      else if (isDoubtful(previous, read[id])) await saveDoubt(db, feed, id);
      else goodReads.push(await applyGoodRead(db, feed, previous, read[id], ranges));
    }
    await saveGoodReads(db, feed, goodReads);
  });
