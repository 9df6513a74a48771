// A generation job is a media item or an analysis that a user has requested.
import {ACTIVE_JOB_STATUSES} from '@moonwake/contracts/jobStatus';
import {and, inArray, ne, type SQL} from 'drizzle-orm';

import type {QueryExecutor} from '../../db/database';
import {analyses, mediaItems} from '../../db/tables/generation';

export type JobTable = typeof mediaItems | typeof analyses;

/** Matches queued and running rows, except recaps, which have their own lifecycle. */
export function matchActiveJobs(
  table: JobTable,
  condition: SQL | undefined,
): SQL | undefined {
  return and(
    inArray(table.status, ACTIVE_JOB_STATUSES),
    table === mediaItems ? ne(mediaItems.kind, 'recap') : undefined,
    condition,
  );
}

/** Returns one row for each active job, in either table, that matches. */
export function listActiveJobs(
  executor: QueryExecutor,
  getCondition: (table: JobTable) => SQL | undefined,
): Promise<{userId: string}[]> {
  return executor
    .select({userId: mediaItems.userId})
    .from(mediaItems)
    .where(matchActiveJobs(mediaItems, getCondition(mediaItems)))
    .unionAll(
      executor
        .select({userId: analyses.userId})
        .from(analyses)
        .where(matchActiveJobs(analyses, getCondition(analyses))),
    );
}
