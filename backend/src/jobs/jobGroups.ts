import type {Config} from '../config';
import type {JobName, JobPayloads} from '../db/jobQueue';
import type {Dependencies} from '../dependencies';
import {refreshSubscriptions} from '../services/billing/refreshSubscriptions';
import {deliverPush} from '../services/push/pushDelivery';
import {rebuildMapStats} from '../services/map/mapStats';
import {runAnalysisJob} from '../services/coach/runAnalysisJob';
import {runThemeExtraction} from '../services/dreams/dreamThemes';
import {expireJobs} from '../services/generation/expireJobs';
import {purgeDeletedData} from '../services/maintenance/purgeDeletedData';
import {deleteFiles} from '../services/media/deleteMedia';
import {runMediaJob} from '../services/media/runMediaJob';
import {buildRecaps} from '../services/recaps/recaps';
import {runRecapJob} from '../services/recaps/runRecapJob';
import {runTranscription} from '../services/transcriptions/runTranscription';

type JobHandlers = {
  [Name in JobName]: (
    dependencies: Dependencies,
    payload: JobPayloads[Name],
  ) => Promise<void>;
};

export type JobGroup = {
  jobNames: JobName[];
  concurrency: number;
  crontab?: string[];
};

/** Delivery is at least once, so every handler is idempotent. */
export const JOB_HANDLERS: JobHandlers = {
  'transcribe-audio': runTranscription,
  'generate-image': runMediaJob,
  'generate-video': runMediaJob,
  'analyze-dreams': runAnalysisJob,
  'extract-themes': runThemeExtraction,
  'expire-jobs': expireJobs,
  'delete-files': deleteFiles,
  'purge-deleted-data': purgeDeletedData,
  'refresh-subscriptions': refreshSubscriptions,
  'send-push': deliverPush,
  'build-recaps': buildRecaps,
  'render-recap': runRecapJob,
  'rebuild-map-stats': rebuildMapStats,
};

/**
 * Each group has its own concurrency, so no group can delay another. Each also
 * holds one connection of the pool.
 */
export function getJobGroups(config: Config): JobGroup[] {
  return [
    {
      jobNames: ['transcribe-audio'],
      concurrency: config.TRANSCRIPTION_CONCURRENCY,
    },
    {
      jobNames: ['analyze-dreams', 'extract-themes'],
      concurrency: config.TEXT_CONCURRENCY,
    },
    {jobNames: ['generate-image'], concurrency: config.IMAGE_CONCURRENCY},
    {jobNames: ['generate-video'], concurrency: config.VIDEO_CONCURRENCY},
    {
      jobNames: ['build-recaps', 'render-recap'],
      concurrency: 1,
      // By 18:00 UTC on the 1st, the month's last night has ended in every time zone.
      // The two later runs add users whose renewal was reported late.
      crontab: ['0 18 1-3 * * build-recaps ?fill=90d'],
    },
    {
      jobNames: [
        'send-push',
        'delete-files',
        'expire-jobs',
        'rebuild-map-stats',
        'refresh-subscriptions',
        'purge-deleted-data',
      ],
      concurrency: 5,
      crontab: [
        '* * * * * expire-jobs ?jobKey=expire-jobs',
        '0 * * * * rebuild-map-stats ?fill=1h&jobKey=rebuild-map-stats',
        '15 * * * * refresh-subscriptions ?jobKey=refresh-subscriptions',
        '30 * * * * purge-deleted-data ?jobKey=purge-deleted-data',
      ],
    },
  ];
}
