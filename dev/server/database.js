/** Databases for development, tests and the benchmark, on a PostgreSQL that is already running. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEV_DATABASE = 'plekje_dev';
const OLDEST_VERSION = 15;

const ROLE_REMEDY =
  'Create a role with `createuser --createdb --pwprompt plekje`, and set DATABASE_URL to postgres://plekje:<password>@localhost/plekje_dev.';

/** By PostgreSQL's error code. Any other error means that it could not be reached. */
const REMEDIES = { 28000: ROLE_REMEDY, '28P01': ROLE_REMEDY, 42501: ROLE_REMEDY };

function explain(error) {
  const remedy = /password/.test(error.message) ? ROLE_REMEDY : REMEDIES[error.code];
  return remedy
    ? `PostgreSQL refused (${error.message}). ${remedy}`
    : `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`;
}

function addressIn(env) {
  const address = env.DATABASE_URL?.trim() || `postgres://127.0.0.1/${DEV_DATABASE}`;
  if (!/^postgres(ql)?:/.test(address) || !URL.canParse(address)) {
    throw new Error('DATABASE_URL is invalid. Write it as postgres://user:password@host/database.');
  }
  const url = new URL(address);
  // pg takes its default user from USER, which may be unset.
  if (!new pg.Client(address).user) url.searchParams.set('user', userInfo().username);
  return url;
}

const withDatabase = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

/** Works on the server's own database, so that the one in the address is never touched. */
async function administer(url, work) {
  const client = new pg.Client({
    connectionString: withDatabase(url, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw new Error(explain(error), { cause: error });
  } finally {
    await client.end();
  }
}

async function ensureDatabase(url, name) {
  const version = await administer(url, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    return parseInt((await client.query('SHOW server_version')).rows[0].server_version, 10);
  });
  if (version < OLDEST_VERSION) {
    throw new Error(`PostgreSQL ${version} is too old. Use version ${OLDEST_VERSION} or later.`);
  }
  return withDatabase(url, name);
}

/** The address of `DATABASE_URL`'s database, or else of `plekje_dev`, created if it is missing. */
export async function devDatabase(env) {
  const url = addressIn(env);
  return ensureDatabase(url, decodeURIComponent(url.pathname.slice(1)) || DEV_DATABASE);
}

/** A new, empty database on that same server. */
export async function throwawayDatabase() {
  const server = addressIn(process.env);
  const name = `plekje_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(server, name),
    drop: () => administer(server, (client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
