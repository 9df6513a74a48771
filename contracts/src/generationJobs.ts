import {ACTIVE_JOB_STATUSES, type JobStatus} from './jobStatus';

/** Counted from creation, so it includes the time in the queue. */
export const JOB_TIMEOUT_MS = 600_000;
export const MAX_ACTIVE_JOB_COUNT = 3;

/** The values of `error` on a failed media item or analysis. */
export const JOB_ERRORS = {
  timeout: 'Timed out',
  generationFailed: 'Generation failed',
  safetyRefused: 'Refused by the safety check',
  facePhotoDeleted: 'Face photo deleted',
} as const;

export type JobError = (typeof JOB_ERRORS)[keyof typeof JOB_ERRORS];

export function isActiveJob({status}: {status: JobStatus}): boolean {
  return ACTIVE_JOB_STATUSES.includes(status);
}
