// graphile-worker leaves the jobs of a killed process locked for 4 hours.
// Each worker therefore records a heartbeat and unlocks jobs that have none.
import {lt, sql} from 'drizzle-orm';

import type {Database} from '../db/database';
import {workerHeartbeats} from '../db/tables/infrastructure';
import type {Dependencies} from '../dependencies';

const MISSED_HEARTBEAT_LIMIT = 6;

async function recordHeartbeat(
  database: Database,
  poolIds: string[],
): Promise<void> {
  await database
    .insert(workerHeartbeats)
    .values(poolIds.map(poolId => ({poolId})))
    .onConflictDoUpdate({
      target: workerHeartbeats.poolId,
      set: {updatedAt: sql`now()`},
    });
}

async function unlockOrphanedJobs(
  database: Database,
  timeoutMs: number,
): Promise<void> {
  const cutoffTime = sql`now() - ${timeoutMs} * interval '1 millisecond'`;
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct jobs.locked_by))
    from graphile_worker.jobs
    left join ${workerHeartbeats} on ${workerHeartbeats.poolId} = jobs.locked_by
    where jobs.locked_by is not null
      and greatest(${workerHeartbeats.updatedAt}, jobs.locked_at) < ${cutoffTime}
  `);
  await database
    .delete(workerHeartbeats)
    .where(lt(workerHeartbeats.updatedAt, cutoffTime));
}

/** Returns a function that stops the heartbeat. */
export function startHeartbeat(
  {config, database, logger}: Dependencies,
  getPoolIds: () => string[],
): () => void {
  const intervalMs = config.WORKER_HEARTBEAT_INTERVAL_MS;
  const timer = setInterval(() => {
    recordHeartbeat(database, getPoolIds())
      .then(() =>
        unlockOrphanedJobs(database, intervalMs * MISSED_HEARTBEAT_LIMIT),
      )
      .catch((error: unknown) =>
        logger.warn({err: error}, 'Worker heartbeat failed'),
      );
  }, intervalMs);
  return () => clearInterval(timer);
}
