/** graphile-worker's queue, through its SQL interface. */

/** A feed has one waiting job at most: queueing another moves it. A failed one is not retried. */
export const queueChecks = (db, feedIds, inSeconds) =>
  db.query(
    `SELECT graphile_worker.add_job('check', json_build_object('feedId', id),
       job_key => 'check:' || id, run_at => now() + seconds($2), max_attempts => 1)
     FROM (SELECT id FROM unnest($1::int[]) id ORDER BY id) feed`,
    [feedIds, inSeconds],
  );

/** Erases the jobs that failed, and those that a killed process was holding. */
export async function pruneJobs(db) {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(array(
       SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '1 hour'))`,
  );
  await db.query(
    `SELECT graphile_worker.complete_jobs(array(
       SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL))`,
  );
}
