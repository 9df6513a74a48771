import {
  JOB_ERRORS,
  JOB_TIMEOUT_MS,
  type JobError,
} from '@moonwake/contracts/generationJobs';
import {eq} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import {mediaItems} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';
import {matchActiveJobs, type JobTable} from './activeJobs';
import {failAnalysisJobs, failMediaJobs} from './failJobs';

const CANCELLATION_POLL_INTERVAL_MS = 1000;

type RunningJob = {id: string; userId: string; createdAt: Date};

type JobSteps<Result> = {
  /** `signal` aborts once the job has timed out, failed or been deleted. */
  generateResult: (signal: AbortSignal) => Promise<Result>;
  storeResult: (result: Result) => Promise<void>;
};

function classifyError(error: unknown): JobError {
  return error instanceof ApiError && error.code === 'safety_refused'
    ? JOB_ERRORS.safetyRefused
    : JOB_ERRORS.generationFailed;
}

/** Runs `steps`. An error or a timeout fails `job` and refunds it. */
export async function superviseJob<Result>(
  dependencies: Dependencies,
  table: JobTable,
  job: RunningJob,
  steps: JobSteps<Result>,
): Promise<void> {
  const {database, logger} = dependencies;
  const isThisJob = eq(table.id, job.id);
  const controller = new AbortController();
  const isExpired = (): boolean =>
    dependencies.getCurrentTime().getTime() - job.createdAt.getTime() >=
    JOB_TIMEOUT_MS;

  function assertNotExpired(): void {
    if (isExpired()) {
      throw new Error(`Job exceeded JOB_TIMEOUT_MS=${JOB_TIMEOUT_MS}`);
    }
  }

  async function abortIfCancelled(): Promise<void> {
    if (
      isExpired() ||
      (await database.$count(table, matchActiveJobs(table, isThisJob))) === 0
    ) {
      controller.abort();
    }
  }

  const timer = setInterval(() => {
    abortIfCancelled().catch((error: unknown) =>
      logger.warn({err: error, id: job.id}, 'Cancellation check failed'),
    );
  }, CANCELLATION_POLL_INTERVAL_MS);
  try {
    assertNotExpired();
    const result = await steps.generateResult(controller.signal);
    assertNotExpired();
    await steps.storeResult(result);
  } catch (error) {
    logger.warn({err: error, id: job.id}, 'Generation failed');
    const failJobs = table === mediaItems ? failMediaJobs : failAnalysisJobs;
    const jobError = isExpired() ? JOB_ERRORS.timeout : classifyError(error);
    await withUserLock(database, job.userId, transaction =>
      failJobs(transaction, isThisJob, jobError),
    );
  } finally {
    clearInterval(timer);
  }
}
