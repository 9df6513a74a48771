import {MAX_ACTIVE_JOB_COUNT} from '@moonwake/contracts/generationJobs';
import {findQuotaRefusal, type QuotaName} from '@moonwake/contracts/quotas';
import {eq} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import type {Transaction} from '../../db/database';
import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {chargeQuota} from '../quotas/quotaCharges';
import {readUsage} from '../quotas/usage';
import {consumeRateLimit} from '../rateLimits/rateLimits';
import {withUserLock} from '../users/userLock';
import {listActiveJobs} from './activeJobs';
import {expireJobs} from './expireJobs';
import {assertTextAllowed} from './safety';

type JobRequest<Row> = {
  quotaNames: QuotaName[];
  prompt: string;
  /** Finds the row of an earlier request that had the same client id. */
  findExistingRow: (transaction: Transaction) => Promise<Row | undefined>;
  assertPreconditions: (transaction: Transaction) => Promise<void>;
  /** Inserts the row and enqueues its job. */
  insertRow: (transaction: Transaction, createdAt: Date) => Promise<Row>;
};

/** Resolves to the row of a repeated request. Otherwise throws unless a job may start. */
async function checkRequest<Row>(
  transaction: Transaction,
  user: UserRow,
  request: JobRequest<Row>,
  now: Date,
): Promise<Row | undefined> {
  const existingRow = await request.findExistingRow(transaction);
  if (existingRow) {
    return existingRow;
  }
  const usage = await readUsage(transaction, user, now);
  const refusal = findQuotaRefusal(usage, request.quotaNames);
  if (refusal?.limit === 0) {
    throw new ApiError(
      'tier_required',
      `The user's tier does not include quota=${refusal.quota}`,
      refusal,
    );
  }
  await request.assertPreconditions(transaction);
  if (refusal) {
    throw new ApiError(
      'quota_exceeded',
      `quota=${refusal.quota} has reached limit=${refusal.limit}`,
      refusal,
    );
  }

  const activeJobs = await listActiveJobs(transaction, table =>
    eq(table.userId, user.id),
  );
  if (activeJobs.length >= MAX_ACTIVE_JOB_COUNT) {
    throw new ApiError(
      'too_many_jobs',
      `The user has reached MAX_ACTIVE_JOB_COUNT=${MAX_ACTIVE_JOB_COUNT}`,
    );
  }
  return undefined;
}

/**
 * Commits the charge, the row and the job together, or throws and changes nothing.
 * The safety check is too slow to hold the user lock, so the other checks run
 * before it and again after it.
 */
export async function admitJob<Row>(
  dependencies: Dependencies,
  user: UserRow,
  request: JobRequest<Row>,
): Promise<Row> {
  const {database, getCurrentTime} = dependencies;
  await expireJobs(dependencies, {userId: user.id});
  const existingRow = await withUserLock(database, user.id, transaction =>
    checkRequest(transaction, user, request, getCurrentTime()),
  );
  if (existingRow) {
    return existingRow;
  }

  // Refused and cancelled requests use no quota, so this bounds their cost.
  await consumeRateLimit(
    dependencies,
    'RATE_LIMIT_GENERATIONS_PER_USER',
    user.id,
  );
  await assertTextAllowed(dependencies, request.prompt);

  return withUserLock(database, user.id, async transaction => {
    const createdAt = getCurrentTime();
    const concurrentRow = await checkRequest(
      transaction,
      user,
      request,
      createdAt,
    );
    if (concurrentRow) {
      return concurrentRow;
    }
    await chargeQuota(
      transaction,
      {userId: user.id, createdAt},
      request.quotaNames,
    );
    return request.insertRow(transaction, createdAt);
  });
}
