/**
 * The server's clock, which differs from `Date.now()` after `setClock`.
 * @param {import('pg').Pool} pool
 * @returns {Promise<number>} milliseconds since the epoch
 */
export async function getServerTime(pool) {
  const { rows } = await pool.query('SELECT clock() AS now');
  return new Date(rows[0].now).getTime();
}
