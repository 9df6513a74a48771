import {JOB_ERRORS, JOB_TIMEOUT_MS} from '@moonwake/contracts/generationJobs';
import {subMilliseconds} from 'date-fns/subMilliseconds';
import {and, eq, lte, type SQL} from 'drizzle-orm';

import {analyses, mediaItems} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';
import {listActiveJobs, type JobTable} from './activeJobs';
import {failAnalysisJobs, failMediaJobs} from './failJobs';

/**
 * Fails the jobs that are older than `JOB_TIMEOUT_MS`, for one user or for all.
 * Requests call it too, so a job times out even if no worker is running.
 */
export async function expireJobs(
  {database, getCurrentTime}: Dependencies,
  {userId}: {userId?: string},
): Promise<void> {
  const cutoffTime = subMilliseconds(getCurrentTime(), JOB_TIMEOUT_MS);
  const matchExpired = (table: JobTable, ownerId?: string): SQL | undefined =>
    and(
      lte(table.createdAt, cutoffTime),
      ownerId ? eq(table.userId, ownerId) : undefined,
    );

  const jobs = await listActiveJobs(database, table =>
    matchExpired(table, userId),
  );
  for (const ownerId of new Set(jobs.map(job => job.userId))) {
    await withUserLock(database, ownerId, async transaction => {
      await failMediaJobs(
        transaction,
        matchExpired(mediaItems, ownerId),
        JOB_ERRORS.timeout,
      );
      await failAnalysisJobs(
        transaction,
        matchExpired(analyses, ownerId),
        JOB_ERRORS.timeout,
      );
    });
  }
}
