import {ignoreError} from '@/utils/ignoreError';

import {getNextStep} from '../record/nextStep';
import type {RecordLoader} from '../storage/recordLoader';
import type {SyncContext} from '../syncContext';
import {confirmVisibilityChanges} from '../visibilityChanges';
import {pullChanges} from './pullChanges';
import {pushRecord} from './pushRecord';
import {
  createRetryingTask,
  type RetryingTask,
  type ScheduleTimer,
} from './retryingTask';

/** Each promise resolves after one attempt. Failed attempts are retried by timer. */
export type SyncQueue = {
  syncRecord: (recordId: string) => Promise<void>;
  pullRecords: () => Promise<void>;
  /** Loads the records if necessary, pushes every pending one, and pulls. */
  syncAllRecords: () => Promise<void>;
  stopQueue: () => void;
};

// Every record has its own task, so a slow upload delays no other record.
export function createSyncQueue(
  context: SyncContext,
  loader: RecordLoader,
  scheduleTimer: ScheduleTimer,
): SyncQueue {
  const tasksByRecordId = new Map<string, RetryingTask>();
  let isStopped = false;

  async function syncRecord(recordId: string): Promise<void> {
    if (isStopped) {
      return;
    }
    const task =
      tasksByRecordId.get(recordId) ??
      createRetryingTask(
        () => pushRecord(context, recordId, copyId => void syncRecord(copyId)),
        scheduleTimer,
      );
    tasksByRecordId.set(recordId, task);
    await task.runTask();
  }

  async function pushPendingRecords(): Promise<void> {
    const pendingRecords = context.index.getAllRecords().filter(getNextStep);
    await Promise.all(pendingRecords.map(({id}) => syncRecord(id)));
  }

  const pullTask = createRetryingTask(async () => {
    // A pull before the load would overwrite pending changes in storage.
    if (loader.loadStore.getState().status !== 'ready') {
      await loader.loadRecords();
      void pushPendingRecords();
    }
    const {unreadableIds, firstPullStatus} = loader.loadStore.getState();
    const pull = pullChanges(context, unreadableIds);
    if (firstPullStatus !== 'complete') {
      pull.then(
        () => loader.loadStore.setState({firstPullStatus: 'complete'}),
        () => loader.loadStore.setState({firstPullStatus: 'failed'}),
      );
    }
    await pull;
    await confirmVisibilityChanges(context);
    return 'done';
  }, scheduleTimer);

  return {
    syncRecord,
    pullRecords: pullTask.runTask,

    async syncAllRecords() {
      // `loadStore` reports a failure, and the pull task retries the load.
      await loader.loadRecords().catch(ignoreError);
      await Promise.all([pushPendingRecords(), pullTask.runTask()]);
    },

    stopQueue() {
      isStopped = true;
      pullTask.stopTask();
      tasksByRecordId.forEach(task => task.stopTask());
    },
  };
}
