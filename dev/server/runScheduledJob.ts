import {setTimeout} from 'node:timers/promises';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {runJob} from '@moonwake/backend/jobs/runJob';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 120_000;

export const SCHEDULED_JOB_NAMES = [
  'purge-deleted-data',
  'rebuild-map-stats',
  'refresh-subscriptions',
  'build-recaps',
] as const;

async function waitForFirstRecapAttempts({
  database,
}: Dependencies): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const query = `
    select from graphile_worker.jobs
    where task_identifier = 'render-recap' and (attempts = 0 or locked_at is not null)`;
  while ((await database.execute(query)).rowCount) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {signal});
  }
}

/** Resolves once the job, and any recap that it enqueued, has run. */
export async function runScheduledJob(
  dependencies: Dependencies,
  name: (typeof SCHEDULED_JOB_NAMES)[number],
): Promise<void> {
  await runJob(dependencies, name, {});
  if (name === 'build-recaps') {
    await waitForFirstRecapAttempts(dependencies);
  }
}
