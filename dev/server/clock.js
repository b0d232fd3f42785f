/**
 * Sets the clock of every server on a throwaway database. It runs on from there.
 * @param {import('pg').Pool} pool
 * @param {Date | string} instant
 */
export async function setClock(pool, instant) {
  const aheadMs = new Date(instant).getTime() - Date.now();
  await pool.query(
    `CREATE OR REPLACE FUNCTION clock() RETURNS timestamptz STABLE
     RETURN statement_timestamp() + interval '${aheadMs / 1000} seconds'`,
  );
}

/**
 * The server's clock, which differs from `Date.now()` after `setClock`.
 * @param {import('pg').Pool} pool
 * @returns {Promise<number>} milliseconds since the epoch
 */
export async function getServerTime(pool) {
  const { rows } = await pool.query('SELECT clock() AS now');
  return new Date(rows[0].now).getTime();
}
