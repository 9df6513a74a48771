export const JOB_STATUSES = ['queued', 'running', 'ready', 'failed'] as const;

export type JobStatus = (typeof JOB_STATUSES)[number];

export const ACTIVE_JOB_STATUSES: JobStatus[] = ['queued', 'running'];
