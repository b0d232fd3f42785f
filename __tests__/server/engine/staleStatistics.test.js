/** A burst of alerts must cost linear work, even if ANALYZE last saw `matches` and `outbox` empty. */
import { matchSlots } from '../../../server/db/matches.js';
import { claimDuePushes } from '../../../server/db/outbox.js';
import { all, one, transaction } from '../../../server/db/pool.js';
import { loadSendablePushes } from '../../../server/db/pushDetails.js';
import { replaceWatches } from '../../../server/db/watches.js';
import { setUpWorld } from '../support/world.js';

const DEVICE_COUNT = 2000;
const BATCH_SIZE = 500;

const CLONE_MONITOR = `
  WITH device AS (
    INSERT INTO devices (install_hash, push_token)
    SELECT int4send(index), 'token-' || index FROM generate_series(1, $1) index RETURNING id
  )
  INSERT INTO monitors (id, device_id, feed_id, service_id, location_ids, date_from, date_to,
                        weekdays, active, created_at, updated_at)
  SELECT gen_random_uuid(), device.id, feed_id, service_id, location_ids, date_from, date_to,
         weekdays, active, created_at, updated_at
  FROM device, monitors RETURNING id`;

const OUTBOX_SEQUENTIAL_SCANS = `SELECT pg_stat_get_xact_numscans('outbox'::regclass)::int AS value`;

const MATCH_ROWS_READ = `
  SELECT sum(pg_stat_get_xact_tuples_returned(oid))::int AS value
  FROM pg_class WHERE relname IN ('matches', 'matches_pkey')`;

const fixture = setUpWorld();

/** Runs `callback` in a transaction, and returns how much it increased the `counterQuery` value. */
const measureCounter = (counterQuery, callback) =>
  transaction(fixture.db, async (db) => {
    const before = await one(db, counterQuery);
    const result = await callback(db);
    const after = await one(db, counterQuery);
    return { result, increase: after.value - before.value };
  });

async function runFirstCheck(db) {
  const feed = await one(db, 'SELECT feeds.* FROM feeds JOIN monitors ON feeds.id = feed_id');
  const check = { locationIds: ['ind-amsterdam'], changes: [], secondsSinceRead: 0 };
  return matchSlots(db, feed, 'free', check);
}

beforeEach(async () => {
  for (const day of ['03-15', '03-16', '03-17', '03-18']) fixture.publish(`${day} 08:30`);
  await fixture.watcher();
  await fixture.check();
  await fixture.db.query('DELETE FROM matches; ANALYZE matches, outbox');

  const clones = await all(fixture.db, CLONE_MONITOR, [DEVICE_COUNT]);
  const cloneIds = clones.map(({ id }) => id);
  await replaceWatches(fixture.db, cloneIds);
  await fixture.db.query('ANALYZE devices, monitors, watches');
});

test('matchSlots does not scan the outbox while inserting into it', async () => {
  const { result, increase } = await measureCounter(OUTBOX_SEQUENTIAL_SCANS, runFirstCheck);

  expect(result).toBe(DEVICE_COUNT);
  expect(increase).toBe(0);
});

test('loadSendablePushes reads one row of matches per push', async () => {
  await transaction(fixture.db, runFirstCheck);

  const { result, increase } = await measureCounter(MATCH_ROWS_READ, async (db) =>
    loadSendablePushes(db, await claimDuePushes(db, BATCH_SIZE)),
  );

  expect(result).toHaveLength(BATCH_SIZE);
  expect(increase).toBe(BATCH_SIZE);
});
