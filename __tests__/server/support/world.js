/** The real server with its schedule left off, so that a test says when time passes and checks run. */
import { checkNow } from '../../../dev/server/checkNow.js';
import { findFeedsToCheck } from '../../../server/db/feeds.js';
import { queueOutageNotices } from '../../../server/db/outageNotices.js';
import { releaseDeferredAlerts } from '../../../server/db/outbox.js';
import { settleDueDevices } from '../../../server/devices/settle.js';
import { createLog } from '../../../server/log.js';
import { readSettings } from '../../../server/settings.js';
import { openServer } from '../../../server/start.js';
import { MONDAY_MORNING } from './phone.js';
import { surround } from './surroundings.js';

const EMPTY_DATABASE = `
  DELETE FROM devices; DELETE FROM slots; DELETE FROM cursors; DELETE FROM readings;
  DELETE FROM site_pauses;
  UPDATE feeds SET turn_at = DEFAULT, resting_until = DEFAULT, server_errors = 0,
    unfinished_turn_count = 0`;

/** Each test starts with nothing stored, at `MONDAY_MORNING`. */
export function setUpWorld(env) {
  const world = {
    async send() {
      world.server.sender.wake();
      await world.server.sender.whenIdle();
    },

    /** Checks every watched feed, due or not, and sends what comes of it. */
    async check() {
      await checkNow(world.server);
      await world.send();
    },

    /** Lets time pass, and then does just what the schedule would. */
    async tick(time) {
      if (time) await world.passTime(time);
      const { pool, checker } = world.server;
      await settleDueDevices(pool);
      for (const id of await findFeedsToCheck(pool, world.intervals)) await checker.check(id);
      await queueOutageNotices(pool);
      await releaseDeferredAlerts(pool);
      await world.send();
    },

    async reset() {
      await world.db.query(EMPTY_DATABASE);
      await world.setClock(MONDAY_MORNING);
      world.sites.reset();
      world.relay.behave();
      world.relay.messages.length = 0;
      world.logLines.length = 0;
    },
  };

  beforeAll(async () => {
    await surround(world);
    const settings = readSettings({ ...world.env, ...env });
    const log = createLog({ write: (line) => world.logLines.push(JSON.parse(line)) });
    const server = await openServer(settings, log);
    Object.assign(world, { server, url: server.url, intervals: settings.intervals });
  });

  beforeEach(() => world.reset());

  afterEach(() => expect(world.logLines.filter(({ level }) => level >= 50)).toEqual([]));

  afterAll(async () => {
    await world.server.stop();
    await world.close();
  });

  return world;
}
