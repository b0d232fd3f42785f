/** Everything that happens by the clock. */
import { findFeedsToCheck } from '../db/feeds.js';
import { queueChecks } from '../db/jobs.js';
import { queueOutageNotices } from '../db/outageNotices.js';
import { releaseDeferredAlerts } from '../db/outbox.js';
import { settleDueDevices } from '../devices/settle.js';
import { runHousekeeping } from '../housekeeping.js';
import { repeat } from '../repeat.js';
import { startWorker } from './worker.js';

const CRONTAB = `
  * * * * * noticeOutages ?max=1
  17 * * * * runHousekeeping ?max=1`;

/** @returns {() => Promise<void>} stops it */
export function startSchedule({ pool, checker, sender, intervals, log }) {
  const taskList = {
    // The job only starts the check. Were it to wait, a hanging site would tie up every worker.
    check({ feedId }) {
      checker.check(feedId).catch((err) => log.error({ err, feedId }, 'check failed'));
    },
    noticeOutages: () => queueOutageNotices(pool),
    runHousekeeping: () => runHousekeeping(pool),
  };

  /** Goes by what the tables say, so it finds new monitors and lost jobs alike. */
  async function sweep() {
    const feedIds = await findFeedsToCheck(pool, intervals);
    if (feedIds.length > 0) await queueChecks(pool, feedIds, 0);
  }

  const stops = [
    startWorker(pool, log, { taskList, crontab: CRONTAB }),
    repeat({ name: 'sweep', pauseMs: 500, log }, sweep),
    repeat({ name: 'sending', pauseMs: 250, log }, sender.wake),
    repeat({ name: 'alert release', pauseMs: 1000, log }, () => releaseDeferredAlerts(pool)),
    repeat({ name: 'settling', pauseMs: 1000, log }, () => settleDueDevices(pool)),
    repeat({ name: 'lock renewal', pauseMs: 3000, log }, checker.renewLocks),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}
