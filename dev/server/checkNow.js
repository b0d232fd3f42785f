import { setTimeout as sleep } from 'node:timers/promises';
import { all } from '../../server/db/pool.js';

/** Lifts every pause and checks each watched feed for both plans, so that nobody has to wait. */
export async function checkNow({ pool, checker }) {
  await pool.query('DELETE FROM site_pauses');
  const feeds = await all(pool, 'SELECT DISTINCT feed_id AS id FROM watches');
  await Promise.all(
    feeds.map(async ({ id }) => {
      // A check that is under way may have read the site too early, so this one follows it.
      while (!(await checker.check(id, { force: true }))) await sleep(25);
    }),
  );
}
