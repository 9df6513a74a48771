import {Logger as JobQueueLogger} from 'graphile-worker';
import type {Logger} from 'pino';

/** Forwards graphile-worker's errors and drops its per-job progress lines. */
export function createJobQueueLogger(logger: Logger): JobQueueLogger {
  return new JobQueueLogger(() => (level: string, message) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}
