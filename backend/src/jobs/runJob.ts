import type {Task} from 'graphile-worker';

import type {JobName, JobPayloads} from '../db/jobQueue';
import type {Dependencies} from '../dependencies';
import {JOB_HANDLERS} from './jobGroups';

export function runJob<Name extends JobName>(
  dependencies: Dependencies,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  return JOB_HANDLERS[name](dependencies, payload);
}

export function createTask(dependencies: Dependencies, name: JobName): Task {
  return (payload, {job}) =>
    runJob(dependencies, name, payload as JobPayloads[JobName]).catch(
      (error: unknown) => {
        dependencies.logger.error({err: error, jobId: job.id}, 'Job failed');
        // graphile-worker logs and stores the message, which can hold user text.
        throw new Error(`Job name=${name} id=${job.id} failed`);
      },
    );
}
