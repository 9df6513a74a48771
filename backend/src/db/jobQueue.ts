import type {PushEvent} from '@moonwake/contracts/push';
import {sql} from 'drizzle-orm';

import type {QueryExecutor} from './database';

/** Payloads hold identifiers only, never user text. */
export type JobPayloads = {
  'transcribe-audio': {audioKey: string};
  'generate-image': {mediaId: string};
  'generate-video': {mediaId: string};
  'analyze-dreams': {analysisId: string};
  'extract-themes': {dreamId: string};
  'expire-jobs': object;
  'delete-files': {storageKeys: string[]};
  'purge-deleted-data': object;
  'refresh-subscriptions': object;
  'send-push': {userId: string; pushTokenId: string; event: PushEvent};
  'rebuild-map-stats': object;
  /** graphile-worker adds `_cron` to a scheduled run. */
  'build-recaps': {_cron?: {ts: string}};
  'render-recap': {mediaId: string};
};

export type JobName = keyof JobPayloads;

type JobOptions = {priority?: number; delaySeconds?: number; jobKey?: string};

/** When `executor` is a transaction, the job exists only if it commits. */
export async function enqueueJob<Name extends JobName>(
  executor: QueryExecutor,
  name: Name,
  payload: JobPayloads[Name],
  {priority = 0, delaySeconds = 0, jobKey}: JobOptions = {},
): Promise<void> {
  await executor.execute(
    sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      priority => ${priority},
      run_at => now() + ${delaySeconds} * interval '1 second',
      job_key => ${jobKey ?? null}
    )
  `,
  );
}

export async function cancelJob(
  executor: QueryExecutor,
  jobKey: string,
): Promise<void> {
  await executor.execute(sql`select graphile_worker.remove_job(${jobKey})`);
}
