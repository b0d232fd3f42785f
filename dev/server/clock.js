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
