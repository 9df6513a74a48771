import {EventEmitter, once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {run, type Runner, type WorkerEvents} from 'graphile-worker';

import type {Dependencies} from '../dependencies';
import {createJobQueueLogger} from '../db/jobQueueLogger';
import {startHeartbeat} from './heartbeat';
import {getJobGroups, type JobGroup} from './jobGroups';
import {createTask} from './runJob';

const RESTART_DELAY_MS = 1000;

type Worker = {
  /** Resolves once the running jobs have finished. */
  stop: () => Promise<void>;
};

function startRunner(
  dependencies: Dependencies,
  {jobNames, concurrency, crontab = []}: JobGroup,
  onPoolCreated: (poolId: string) => void,
): Promise<Runner> {
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({workerPool}) => onPoolCreated(workerPool.id));
  return run({
    pgPool: dependencies.database.$client,
    logger: createJobQueueLogger(dependencies.logger),
    noHandleSignals: true,
    // If recording a job's result fails, batch mode stops this runner only.
    // The default mode ends the process with an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    events,
    concurrency,
    crontab: crontab.join('\n'),
    taskList: Object.fromEntries(
      jobNames.map(name => [name, createTask(dependencies, name)]),
    ),
  });
}

export function startWorker(dependencies: Dependencies): Worker {
  const {config, logger} = dependencies;
  const poolIdsByGroup = new Map<JobGroup, string>();
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  // A runner stops itself after a database error. Its replacement has a new pool
  // id, so the heartbeat unlocks the jobs that the stopped one still held.
  async function superviseRunner(group: JobGroup): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        const runner = await startRunner(dependencies, group, poolId =>
          poolIdsByGroup.set(group, poolId),
        );
        await Promise.race([runner.promise, stopRequest]);
        if (stopController.signal.aborted) {
          await runner.stop();
        }
      } catch (error) {
        logger.error(
          {err: error, jobNames: group.jobNames},
          'Job runner failed',
        );
      }
      await Promise.race([setTimeout(RESTART_DELAY_MS), stopRequest]);
    }
  }

  const supervisors = getJobGroups(config).map(superviseRunner);
  const stopHeartbeat = startHeartbeat(dependencies, () => [
    ...poolIdsByGroup.values(),
  ]);

  return {
    async stop() {
      stopController.abort();
      await Promise.all(supervisors);
      stopHeartbeat();
    },
  };
}
