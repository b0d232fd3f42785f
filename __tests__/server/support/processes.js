/** Real server processes on a one-second schedule, each test with a database of its own. */
import { launchServer } from '../../../dev/server/launch.js';
import { eventually, surround } from './surroundings.js';

const STALL_LOCK = 42;

const WAITING = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

export function setUpProcesses() {
  let servers;
  let stalls;

  const world = {
    /** Runs `node server/index.js` without waiting for it. */
    launch(env) {
      const settings = { ...world.env, PRO_INTERVAL_SECONDS: '1', FREE_INTERVAL_SECONDS: '3600' };
      const { logLines } = world;
      const server = launchServer({ ...settings, ...env }, (line) => logLines.push(line));
      servers.push(server);
      return server;
    },

    /** Starts a server, which the phones call from now on. */
    async start(env) {
      const server = world.launch(env);
      world.url = (await server.listening()).url;
      return server;
    },

    /** Waits for so many more checks to finish, and for all their alerts to leave. */
    async afterChecks(count) {
      const target = world.logged('check').length + count;
      await eventually(() => expect(world.logged('check').length).toBeGreaterThanOrEqual(target));
      await eventually(async () => expect(await world.count('outbox')).toBe(0));
    },

    /** Waits until so many statements are waiting for a lock. */
    untilWaiting: (count) =>
      eventually(
        async () => expect(await world.count(WAITING)).toBeGreaterThanOrEqual(count),
        8000,
      ),

    /**
     * Halts every statement just before `event`, such as `INSERT ON outbox`, which turns a race
     * that is lost now and then into one that is lost every time.
     * @returns {Promise<() => void>} lets them go on
     */
    async stall(event) {
      const holder = await world.db.connect();
      await holder.query(
        `SELECT pg_advisory_lock(${STALL_LOCK});
         CREATE FUNCTION stall() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
           PERFORM pg_advisory_xact_lock_shared(${STALL_LOCK}); RETURN coalesce(NEW, OLD);
         END $$;
         CREATE TRIGGER stall BEFORE ${event} FOR EACH ROW EXECUTE FUNCTION stall()`,
      );
      const release = () => stalls.delete(release) && holder.release(true);
      stalls.add(release);
      return release;
    },

    /** Ends the servers' connections, as a restart of PostgreSQL would. */
    dropConnections: () =>
      world.db.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'plekje'`,
      ),
  };

  beforeEach(() => {
    servers = [];
    stalls = new Set();
    return surround(world);
  });

  afterEach(async () => {
    stalls.forEach((release) => release());
    await Promise.all(servers.map((server) => server.kill('SIGKILL')));
    await world.close();
  });

  return world;
}
