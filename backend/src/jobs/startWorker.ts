import {EventEmitter} from 'node:events';
import {run, type Task, type WorkerEvents} from 'graphile-worker';

import type {JobName, JobPayloads} from '../db/jobQueue';
import type {Dependencies} from '../dependencies';
import {createJobQueueLogger} from '../logger';
import {startHeartbeat} from './heartbeat';
import {getJobGroups, JOB_HANDLERS} from './jobGroups';

type Worker = {
  /** Resolves once the running jobs have finished. */
  stop: () => Promise<void>;
};

export function runJob<Name extends JobName>(
  dependencies: Dependencies,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  return JOB_HANDLERS[name](dependencies, payload);
}

function createTask(dependencies: Dependencies, name: JobName): Task {
  return (payload, {job}) =>
    runJob(dependencies, name, payload as JobPayloads[JobName]).catch(
      (error: unknown) => {
        dependencies.logger.error({err: error, jobId: job.id}, 'Job failed');
        // graphile-worker logs and stores the message, which can hold user text.
        throw new Error(`Job name=${name} id=${job.id} failed`);
      },
    );
}

export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const {config, database, logger} = dependencies;
  const poolIds: string[] = [];

  const runners = await Promise.all(
    getJobGroups(config).map(({jobNames, concurrency, crontab = []}) => {
      const events = new EventEmitter() as WorkerEvents;
      events.on('pool:create', ({workerPool}) => poolIds.push(workerPool.id));
      return run({
        pgPool: database.$client,
        logger: createJobQueueLogger(logger),
        noHandleSignals: true,
        // Only in batch mode is a job's result retried after a dropped connection.
        preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
        events,
        concurrency,
        crontab: crontab.join('\n'),
        taskList: Object.fromEntries(
          jobNames.map(name => [name, createTask(dependencies, name)]),
        ),
      });
    }),
  );
  const stopHeartbeat = startHeartbeat(dependencies, poolIds);

  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      stopHeartbeat();
    },
  };
}
