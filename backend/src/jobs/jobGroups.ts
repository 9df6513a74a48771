import type {Config} from '../config';
import type {JobName, JobPayloads} from '../db/jobQueue';
import type {Dependencies} from '../dependencies';
import {refreshSubscriptions} from '../services/billing/refreshSubscriptions';
import {purgeDeletedData} from '../services/maintenance/purgeDeletedData';
import {deliverPush} from '../services/push/pushDelivery';
import {rebuildMapStats} from '../services/map/mapStats';
import {runTranscription} from '../services/transcriptions/runTranscription';

type JobHandlers = {
  [Name in JobName]: (
    dependencies: Dependencies,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

type JobGroup = {jobNames: JobName[]; concurrency: number; crontab?: string[]};

/** Delivery is at least once, so every handler is idempotent. */
export const JOB_HANDLERS: JobHandlers = {
  'transcribe-audio': runTranscription,
  'purge-deleted-data': purgeDeletedData,
  'refresh-subscriptions': refreshSubscriptions,
  'send-push': deliverPush,
  'rebuild-map-stats': rebuildMapStats,
};

/** Each group has its own concurrency, so no group can delay another. */
export function getJobGroups(config: Config): JobGroup[] {
  return [
    {
      jobNames: ['transcribe-audio'],
      concurrency: config.TRANSCRIPTION_CONCURRENCY,
    },
    {
      jobNames: ['purge-deleted-data'],
      concurrency: 1,
      crontab: ['30 * * * * purge-deleted-data ?jobKey=purge-deleted-data'],
    },
    {
      jobNames: ['send-push', 'refresh-subscriptions'],
      concurrency: 4,
      crontab: [
        '15 * * * * refresh-subscriptions ?jobKey=refresh-subscriptions',
      ],
    },
    {
      jobNames: ['rebuild-map-stats'],
      concurrency: 1,
      crontab: [
        '0 * * * * rebuild-map-stats ?fill=1h&jobKey=rebuild-map-stats',
      ],
    },
  ];
}
